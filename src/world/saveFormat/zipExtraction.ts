import type JSZip from 'jszip';
import { joinBytes } from '../jsonBytes';
import { runTask, TaskCancelledError, type TaskOptions } from '../task';
import { computeCrc32 } from './checksums';
import { assertRecognised, ImportError, MAXIMUM_JSON_BYTE_COUNT } from './importLimits';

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

const BYTES_PER_TURN = 128 * 1024;

/** Stops as soon as it passes the limit or `signal` is aborted. */
function streamEntry(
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

/** Rejects with `ImportError` for an entry that is damaged or inflates past the limit. */
export async function extractEntry(
  { file, checksums }: ZipEntry,
  options: TaskOptions,
): Promise<Uint8Array> {
  const bytes = await streamEntry(file, options);
  const checksum = await runTask(computeCrc32(bytes), { signal: options.signal });
  assertRecognised(checksums.has(checksum), `a zip entry with the CRC-32 ${checksum}`);
  return bytes;
}
