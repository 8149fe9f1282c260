import type JSZip from 'jszip';
import { runTask, TaskCancelledError, type TaskOptions } from '../task';
import { computeCrc32 } from './checksums';
import { assertRecognised, ImportError, MAXIMUM_JSON_BYTE_COUNT } from './importLimits';
import { readZipStream } from './zipStream';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, and missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

export interface ZipEntry {
  readonly file: JSZip.JSZipObject;
  /** The CRC-32 values that its zip declares, one of which is its own. */
  readonly checksums: ReadonlySet<number>;
}

function rethrowStreamError(cause: unknown): never {
  throw cause instanceof ImportError || cause instanceof TaskCancelledError
    ? cause
    : new ImportError('not-recognised', 'Expected an intact zip entry', { cause });
}

/** Rejects with `ImportError` for an entry that is damaged or inflates past the limit. */
export async function extractEntry(
  { file, checksums }: ZipEntry,
  options: TaskOptions,
): Promise<Uint8Array> {
  const stream = file.internalStream('uint8array');
  const bytes = await readZipStream(stream, options, MAXIMUM_JSON_BYTE_COUNT).catch(
    rethrowStreamError,
  );
  const checksum = await runTask(computeCrc32(bytes), { signal: options.signal });
  assertRecognised(checksums.has(checksum), `a zip entry with the CRC-32 ${checksum}`);
  return bytes;
}
