import JSZip from 'jszip';
import { joinBytes } from '../jsonBytes';
import { TaskCancelledError, type TaskOptions } from '../task';
import {
  assertRecognised,
  assertWithinLimit,
  ImportError,
  MAXIMUM_JSON_BYTE_COUNT,
  MAXIMUM_ZIP_ENTRY_COUNT,
} from './importLimits';
import { MANIFEST_FILE_NAME } from './manifest';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, and missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** A save in a zip. */
export interface ArchivedSave {
  /** Tells it from the other saves of the zip, such as "save3". */
  readonly label: string;
  readonly saveEntry: JSZip.JSZipObject;
  readonly manifestEntry?: JSZip.JSZipObject;
}

const ZIP_SIGNATURE = [0x50, 0x4b];
const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCountOffset: 10 };
const MAXIMUM_COMMENT_BYTE_COUNT = 0xffff;
const SAVE_EXTENSION = /\.wb[oa]x$/;
const MACOS_METADATA = /(^|\/)(__macosx\/|\._)/;
const BYTES_PER_TURN = 128 * 1024;

export function isZipFile(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** JSZip would parse every entry before it gives a count, so this reads the count that is declared. */
function readDeclaredEntryCount({ buffer, byteOffset, byteLength }: Uint8Array): number {
  const view = new DataView(buffer, byteOffset, byteLength);
  const lastOffset = byteLength - END_RECORD.byteCount;
  const firstOffset = Math.max(lastOffset - MAXIMUM_COMMENT_BYTE_COUNT, 0);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return view.getUint16(offset + END_RECORD.entryCountOffset, true);
    }
  }
  throw new ImportError('not-recognised', 'Expected an end of central directory record');
}

function splitPath({ name }: JSZip.JSZipObject): string[] {
  return name.split(/[/\\]/).filter((segment) => segment !== '');
}

function normalizePath(segments: string[]): string {
  return segments.join('/').toLowerCase();
}

/** Returns the shortest end of the save's path that no other save shares. */
function formatLabel(segments: string[], allPaths: string[]): string {
  const hasUsualName = segments.length > 1 && /^map\.\w+$/i.test(segments[segments.length - 1]);
  const parts = hasUsualName ? segments.slice(0, -1) : segments;
  const ending = `/${normalizePath(segments.slice(parts.length - 1))}`;
  const isAmbiguous = allPaths.filter((path) => `/${path}`.endsWith(ending)).length > 1;
  return isAmbiguous ? parts.join('/') : parts[parts.length - 1];
}

/** Pads each number, so that save2 sorts before save10. */
function getSortKey(path: string): string {
  return path.replace(/\d+/g, (digits) => digits.padStart(16, '0'));
}

/** Lists the saves at any depth of a zip. A .wbax beside the .wbox of the same name is left out. */
export async function listArchivedSaves(zipBytes: Uint8Array): Promise<ArchivedSave[]> {
  assertWithinLimit(readDeclaredEntryCount(zipBytes), MAXIMUM_ZIP_ENTRY_COUNT, 'too-many-entries');
  const archive = await JSZip.loadAsync(zipBytes).catch((cause: unknown) => {
    throw new ImportError('not-recognised', 'Expected a readable zip', { cause });
  });
  const entries = Object.values(archive.files);
  assertWithinLimit(entries.length, MAXIMUM_ZIP_ENTRY_COUNT, 'too-many-entries');

  const filesByPath = new Map(
    entries.filter(({ dir }) => !dir).map((entry) => [normalizePath(splitPath(entry)), entry]),
  );
  const saveFiles = [...filesByPath]
    .filter(([path]) => SAVE_EXTENSION.test(path) && !MACOS_METADATA.test(path))
    .filter(([path]) => path.endsWith('.wbox') || !filesByPath.has(path.replace(/ax$/, 'ox')))
    .sort(([first], [second]) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  assertRecognised(saveFiles.length > 0, 'a .wbox or .wbax file in the zip');

  const savePaths = saveFiles.map(([path]) => path);
  return saveFiles.map(([, saveEntry]) => {
    const segments = splitPath(saveEntry);
    const findManifest = (levelCount: number): JSZip.JSZipObject | undefined =>
      filesByPath.get(normalizePath([...segments.slice(0, -levelCount), MANIFEST_FILE_NAME]));
    return {
      label: formatLabel(segments, savePaths),
      saveEntry,
      manifestEntry: findManifest(1) ?? findManifest(2),
    };
  });
}

/** Extracts an entry, and stops as soon as it passes the limit or `signal` is aborted. */
export function extractEntry(
  entry: JSZip.JSZipObject,
  { signal, onProgress }: TaskOptions,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let turnEndByteCount = BYTES_PER_TURN;

    function continueStream(): void {
      if (signal?.aborted) {
        reject(new TaskCancelledError());
      } else if (byteCount > MAXIMUM_JSON_BYTE_COUNT) {
        reject(new ImportError('save-too-large', `Entry has at least ${byteCount} bytes`));
      } else {
        turnEndByteCount = byteCount + BYTES_PER_TURN;
        stream.resume();
      }
    }

    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount >= turnEndByteCount) {
          // JSZip continues through setImmediate, which gives React Native no turn to render.
          turnEndByteCount = Infinity;
          stream.pause();
          onProgress?.(percent / 100);
          setTimeout(continueStream, 0);
        }
      })
      .on('error', (cause) =>
        reject(new ImportError('not-recognised', 'Expected an intact zip entry', { cause })),
      )
      .on('end', () => resolve(joinBytes(chunks)));
    continueStream();
  });
}
