import type JSZip from 'jszip';
import { joinBytes } from '../jsonBytes';
import { TaskCancelledError, type TaskOptions } from '../task';
import { ImportError } from './importLimits';

const BYTES_PER_SLICE = 128 * 1024;

/**
 * Collects `stream` in slices, between which the event loop runs. Rejects with `TaskCancelledError`
 * once `signal` is aborted, and with `ImportError` once the stream passes `maximumByteCount`.
 */
export function readZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  { signal, onProgress }: TaskOptions,
  maximumByteCount = Infinity,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let sliceEndByteCount = BYTES_PER_SLICE;

    function startSlice(): void {
      if (signal?.aborted) {
        reject(new TaskCancelledError());
      } else if (byteCount > maximumByteCount) {
        reject(new ImportError('save-too-large', `Entry has at least ${byteCount} bytes`));
      } else {
        sliceEndByteCount = byteCount + BYTES_PER_SLICE;
        stream.resume();
      }
    }

    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount >= sliceEndByteCount) {
          // JSZip continues through setImmediate, which gives React Native no turn to render.
          sliceEndByteCount = Infinity;
          stream.pause();
          onProgress?.(percent / 100);
          setTimeout(startSlice, 0);
        }
      })
      .on('error', reject)
      .on('end', () => resolve(joinBytes(chunks)));
    startSlice();
  });
}
