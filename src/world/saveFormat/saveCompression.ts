import { Deflate, Inflate } from 'pako';
import { joinBytes } from '../jsonBytes';
import type { Task } from '../task';
import { assertRecognised, assertWithinLimit, MAXIMUM_JSON_BYTE_COUNT } from './importLimits';

const DEFLATED_BYTES_PER_STEP = 8 * 1024;
/** Deflate expands at most about 1,000 times, so a step writes 1 MB at most. */
const INFLATED_BYTES_PER_STEP = 1024;
const FASTEST_LEVEL = 1;
const DEFLATE_METHOD = 8;
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/**
 * The game's header differs from that of the fastest level only in FLEVEL, which RFC 1950 defines
 * as informational, and in the check bits that follow from it.
 */
const GAME_ZLIB_HEADER = [0x78, 0xda];

/** Compresses the JSON of a save to the bytes of map.wbox. */
export function* compressSave(jsonBytes: Uint8Array): Task<Uint8Array> {
  const deflate = new Deflate({ level: FASTEST_LEVEL });
  for (let offset = 0; offset < jsonBytes.length; offset += DEFLATED_BYTES_PER_STEP) {
    deflate.push(jsonBytes.subarray(offset, offset + DEFLATED_BYTES_PER_STEP));
    yield offset / jsonBytes.length;
  }
  deflate.push(new Uint8Array(0), true);
  deflate.result.set(GAME_ZLIB_HEADER);
  return deflate.result;
}

/** No JSON text starts with a byte whose low four bits are the zlib header's method, 8. */
function isZlibStream(bytes: Uint8Array): boolean {
  return (bytes[0] & 0x0f) === DEFLATE_METHOD;
}

function* inflateSave(saveBytes: Uint8Array): Task<Uint8Array> {
  const inflate = new Inflate();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  inflate.onData = (chunk) => {
    byteCount += chunk.length;
    assertWithinLimit(byteCount, MAXIMUM_JSON_BYTE_COUNT, 'save-too-large');
    chunks.push(chunk);
  };
  for (let offset = 0; offset < saveBytes.length; offset += INFLATED_BYTES_PER_STEP) {
    const endOffset = offset + INFLATED_BYTES_PER_STEP;
    const isValid = inflate.push(
      saveBytes.subarray(offset, endOffset),
      endOffset >= saveBytes.length,
    );
    assertRecognised(isValid, 'a complete zlib stream');
    yield offset / saveBytes.length;
  }
  return joinBytes(chunks);
}

/** Returns the JSON in the bytes of a map.wbox or a map.wbax, without a byte order mark. */
export function* readSaveJson(saveBytes: Uint8Array): Task<Uint8Array> {
  const jsonBytes = isZlibStream(saveBytes) ? yield* inflateSave(saveBytes) : saveBytes;
  assertWithinLimit(jsonBytes.length, MAXIMUM_JSON_BYTE_COUNT, 'save-too-large');
  const hasByteOrderMark = UTF8_BYTE_ORDER_MARK.every((byte, index) => jsonBytes[index] === byte);
  return jsonBytes.subarray(hasByteOrderMark ? UTF8_BYTE_ORDER_MARK.length : 0);
}
