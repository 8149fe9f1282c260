import type { Task } from '../task';
import type { GridSize, TileGrid } from '../tileGrid';

const ROWS_PER_STEP = 32;

/** The signed Exp-Golomb code of each residual, indexed by the residual modulo 256. */
const CODE_VALUES = Uint16Array.from({ length: 256 }, (_, index) => {
  const residual = index < 128 ? index : index - 256;
  return residual > 0 ? 2 * residual : 1 - 2 * residual;
});
const CODE_BIT_COUNTS = CODE_VALUES.map((value) => 2 * value.toString(2).length - 1);
const MAXIMUM_CODE_BIT_COUNT = Math.max(...CODE_BIT_COUNTS);

/**
 * Encodes each height as its difference from `left + above - aboveLeft` in signed Exp-Golomb code,
 * as docs/save-format.md specifies. On terrain this is smaller than deflate, which alone would take
 * the whole time budget of an export on Hermes.
 */
export function* encodeHeights({ width, height, heights }: TileGrid): Task<Uint8Array> {
  const bytes = new Uint8Array(Math.ceil((heights.length * MAXIMUM_CODE_BIT_COUNT) / 8));
  const output = { byteCount: 0, bitBuffer: 0, bitCount: 0 };

  function appendRow(row: Uint8Array, rowAbove: Uint8Array): void {
    const codeValues = CODE_VALUES;
    const codeBitCounts = CODE_BIT_COUNTS;
    let { byteCount, bitBuffer, bitCount } = output;
    for (let x = 0, leftDifference = 0, rowLength = width; x < rowLength; x++) {
      const difference = row[x] - rowAbove[x];
      const codeIndex = (difference - leftDifference) & 0xff;
      const codeBitCount = codeBitCounts[codeIndex];
      leftDifference = difference;
      bitBuffer = (bitBuffer << codeBitCount) | codeValues[codeIndex];
      bitCount += codeBitCount;
      while (bitCount >= 8) {
        bitCount -= 8;
        bytes[byteCount++] = bitBuffer >> bitCount;
      }
    }
    Object.assign(output, { byteCount, bitBuffer, bitCount });
  }

  let rowAbove: Uint8Array = new Uint8Array(width);
  for (let y = 0; y < height; y++) {
    const row = heights.subarray(y * width, (y + 1) * width);
    appendRow(row, rowAbove);
    rowAbove = row;
    if (y % ROWS_PER_STEP === 0) {
      yield y / height;
    }
  }
  if (output.bitCount > 0) {
    bytes[output.byteCount++] = output.bitBuffer << (8 - output.bitCount);
  }
  return bytes.subarray(0, output.byteCount);
}

/** Reverses `encodeHeights`. Returns `undefined` unless `bytes` is the code of a map of that size. */
export function* decodeHeights(
  bytes: Uint8Array,
  { width, height }: GridSize,
): Task<Uint8Array | undefined> {
  const heights = new Uint8Array(width * height);

  /** Returns the bit offset after the row, or `Infinity` at an invalid code. */
  function readRow(row: Uint8Array, rowAbove: Uint8Array, startBitOffset: number): number {
    const { clz32 } = Math;
    let bitOffset = startBitOffset;
    for (let x = 0, difference = 0; x < width; x++) {
      const index = bitOffset >> 3;
      const word = (bytes[index] << 24) | (bytes[index + 1] << 16) | (bytes[index + 2] << 8);
      const bits = word << (bitOffset & 7);
      const codeBitCount = 2 * clz32(bits) + 1;
      if (codeBitCount > MAXIMUM_CODE_BIT_COUNT) {
        return Infinity;
      }
      const code = bits >>> (32 - codeBitCount);
      bitOffset += codeBitCount;
      difference += code & 1 ? -(code >> 1) : code >> 1;
      row[x] = rowAbove[x] + difference;
    }
    return bitOffset;
  }

  let bitOffset = 0;
  let rowAbove: Uint8Array = new Uint8Array(width);
  for (let y = 0; y < height && bitOffset !== Infinity; y++) {
    const row = heights.subarray(y * width, (y + 1) * width);
    bitOffset = readRow(row, rowAbove, bitOffset);
    rowAbove = row;
    if (y % ROWS_PER_STEP === 0) {
      yield y / height;
    }
  }
  return Math.ceil(bitOffset / 8) === bytes.length ? heights : undefined;
}
