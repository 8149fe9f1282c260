import { Deflate, Inflate } from 'pako';
import { joinBytes } from '../jsonBytes';
import { scaleProgress, type Task } from '../task';
import { computeAdler32 } from './checksums';
import { assertRecognised, assertWithinLimit, MAXIMUM_JSON_BYTE_COUNT } from './importLimits';

/*
 * A zlib stream (RFC 1950) is a header, deflate data, and the big-endian Adler-32 of the content.
 * pako handles the deflate data only, since `computeAdler32` is faster than its checksum.
 */

const DEFLATED_BYTES_PER_STEP = 8 * 1024;
/** Deflate expands at most about 1,000 times, so a step writes 1 MB at most. */
const INFLATED_BYTES_PER_STEP = 1024;
const FASTEST_LEVEL = 1;
const DEFLATE_METHOD = 8;
const ADLER32_BYTE_COUNT = 4;
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** The game's header. It names the highest level in FLEVEL, which is only informational. */
const GAME_ZLIB_HEADER = Uint8Array.of(0x78, 0xda);

/** Returns the last four bytes of a zlib stream. */
export function readAdler32({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return new DataView(buffer).getUint32(byteOffset + byteLength - ADLER32_BYTE_COUNT);
}

/** Compresses the JSON of a save to the bytes of map.wbox. */
export function* compressSave(jsonBytes: Uint8Array): Task<Uint8Array> {
  const deflate = new Deflate({ level: FASTEST_LEVEL, raw: true });
  for (let offset = 0; offset < jsonBytes.length; offset += DEFLATED_BYTES_PER_STEP) {
    deflate.push(jsonBytes.subarray(offset, offset + DEFLATED_BYTES_PER_STEP));
    yield offset / jsonBytes.length;
  }
  deflate.push(new Uint8Array(0), true);
  const trailer = new DataView(new ArrayBuffer(ADLER32_BYTE_COUNT));
  trailer.setUint32(0, yield* scaleProgress(computeAdler32(jsonBytes), 1, 1));
  return joinBytes([GAME_ZLIB_HEADER, deflate.result, new Uint8Array(trailer.buffer)]);
}

/** No JSON text starts with a byte whose low four bits are the zlib header's method, 8. */
function isZlibStream(bytes: Uint8Array): boolean {
  return (bytes[0] & 0x0f) === DEFLATE_METHOD;
}

/** Ignores bytes after the stream, which a file keeps when it is overwritten without truncation. */
function* inflateSave(saveBytes: Uint8Array): Task<Uint8Array> {
  const inflate = new Inflate({ raw: true });
  const chunks: Uint8Array[] = [];
  let stream = { total_in: 0 };
  let byteCount = 0;
  inflate.onStart = (startedStream) => {
    stream = startedStream;
  };
  inflate.onData = (chunk) => {
    byteCount += chunk.length;
    assertWithinLimit(byteCount, MAXIMUM_JSON_BYTE_COUNT, 'save-too-large');
    chunks.push(chunk);
  };
  const data = saveBytes.subarray(GAME_ZLIB_HEADER.length);
  for (let offset = 0; offset < data.length; offset += INFLATED_BYTES_PER_STEP) {
    const endOffset = offset + INFLATED_BYTES_PER_STEP;
    const isValid = inflate.push(data.subarray(offset, endOffset), endOffset >= data.length);
    assertRecognised(isValid, 'complete deflate data');
    yield (0.9 * offset) / data.length;
  }
  const jsonBytes = joinBytes(chunks);
  const checksum = yield* scaleProgress(computeAdler32(jsonBytes), 0.9, 1);
  const streamEnd = stream.total_in + ADLER32_BYTE_COUNT;
  assertRecognised(
    streamEnd <= data.length && readAdler32(data.subarray(0, streamEnd)) === checksum,
    `the Adler-32 ${checksum}`,
  );
  return jsonBytes;
}

/** Returns the JSON in the bytes of a map.wbox or a map.wbax, without a byte order mark. */
export function* readSaveJson(saveBytes: Uint8Array): Task<Uint8Array> {
  const jsonBytes = isZlibStream(saveBytes) ? yield* inflateSave(saveBytes) : saveBytes;
  assertWithinLimit(jsonBytes.length, MAXIMUM_JSON_BYTE_COUNT, 'save-too-large');
  const hasByteOrderMark = UTF8_BYTE_ORDER_MARK.every((byte, index) => jsonBytes[index] === byte);
  return jsonBytes.subarray(hasByteOrderMark ? UTF8_BYTE_ORDER_MARK.length : 0);
}
