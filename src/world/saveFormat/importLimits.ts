const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAXIMUM_FILE_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
export const MAXIMUM_JSON_BYTE_COUNT = 64 * BYTES_PER_MEGABYTE;
export const MAXIMUM_ZIP_ENTRY_COUNT = 2000;
export const MAXIMUM_SIDE_LENGTH = 2048;

/** Each reason to refuse a file, in the user's words. */
export const IMPORT_PROBLEMS = {
  'not-recognised': {
    title: 'File not recognised',
    message: 'It is damaged, or it is not a world. Choose a map.wbox, a map.wbax or a world zip.',
  },
  'file-too-large': {
    title: 'File too large',
    message: `Terraquill imports files of up to ${MAXIMUM_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. If this is a zip, extract it and choose one map.wbox.`,
  },
  'save-too-large': {
    title: 'World too large',
    message: `This save unpacks to more than ${MAXIMUM_JSON_BYTE_COUNT / BYTES_PER_MEGABYTE} MB, the most that Terraquill can open. Choose a smaller world.`,
  },
  'too-many-entries': {
    title: 'Zip too large',
    message: `This zip holds more than ${MAXIMUM_ZIP_ENTRY_COUNT} files. Extract it and choose one map.wbox.`,
  },
  'map-too-large': {
    title: 'Map too large',
    message: `Terraquill opens maps of up to ${MAXIMUM_SIDE_LENGTH} tiles a side. Choose a smaller world.`,
  },
} as const;

export type ImportProblem = keyof typeof IMPORT_PROBLEMS;

export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function assertWithinLimit(count: number, limit: number, problem: ImportProblem): void {
  if (count > limit) {
    throw new ImportError(problem, `Count is ${count}, expected at most ${limit}`);
  }
}

export function assertFileSize(byteCount: number): void {
  assertWithinLimit(byteCount, MAXIMUM_FILE_BYTE_COUNT, 'file-too-large');
}

/** Throws a `not-recognised` error that names the `expectation` which the file does not meet. */
export function assertRecognised(condition: boolean, expectation: string): asserts condition {
  if (!condition) {
    throw new ImportError('not-recognised', `Expected ${expectation}`);
  }
}
