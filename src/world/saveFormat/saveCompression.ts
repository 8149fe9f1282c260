import { Deflate } from 'pako';
import type { Task } from '../task';

const BYTES_PER_STEP = 8 * 1024;
const FASTEST_LEVEL = 1;

/**
 * The game's header differs from that of the fastest level only in FLEVEL, which RFC 1950 defines
 * as informational, and in the check bits that follow from it.
 */
const GAME_ZLIB_HEADER = [0x78, 0xda];

/** Compresses the JSON of a save to the bytes of map.wbox. */
export function* compressSave(jsonBytes: Uint8Array): Task<Uint8Array> {
  const deflate = new Deflate({ level: FASTEST_LEVEL });
  for (let offset = 0; offset < jsonBytes.length; offset += BYTES_PER_STEP) {
    deflate.push(jsonBytes.subarray(offset, offset + BYTES_PER_STEP));
    yield offset / jsonBytes.length;
  }
  deflate.push(new Uint8Array(0), true);
  deflate.result.set(GAME_ZLIB_HEADER);
  return deflate.result;
}
