import { Deflate, type DeflateOptions } from 'pako';
import type { Task } from '../task';

const BYTES_PER_STEP = 8 * 1024;

/** Compresses `bytes` to a zlib stream. */
export function* deflateInSteps(bytes: Uint8Array, options: DeflateOptions): Task<Uint8Array> {
  const deflate = new Deflate(options);
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    deflate.push(bytes.subarray(offset, offset + BYTES_PER_STEP));
    yield offset / bytes.length;
  }
  deflate.push(new Uint8Array(0), true);
  return deflate.result;
}
