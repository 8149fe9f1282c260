import type { Task } from '../task';
import { runInBatches } from '../batches';

const BYTES_PER_STEP = 128 * 1024;
const WORD_SIZE = Uint32Array.BYTES_PER_ELEMENT;
const ADLER32_MODULUS = 65521;
const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? CRC32_POLYNOMIAL : 0);
  }
  return remainder;
});

/**
 * The checksum of a zlib stream. It reads little-endian words, because pako's loop over bytes takes
 * a fifth of the time of an import on Hermes.
 */
export function* computeAdler32(bytes: Uint8Array): Task<number> {
  const sums = { low: 1, high: 0 };
  yield* runInBatches(bytes.length, BYTES_PER_STEP, (startIndex, endIndex) => {
    const wordCount = Math.floor((endIndex - startIndex) / WORD_SIZE);
    const wordsEnd = startIndex + wordCount * WORD_SIZE;
    const words = new Uint32Array(new Uint8Array(bytes.subarray(startIndex, wordsEnd)).buffer);
    let { low, high } = sums;
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
      const word = words[wordIndex];
      high += low += word & 0xff;
      high += low += (word >> 8) & 0xff;
      high += low += (word >> 16) & 0xff;
      high += low += word >>> 24;
    }
    for (const byte of bytes.subarray(wordsEnd, endIndex)) {
      high += low += byte;
    }
    Object.assign(sums, { low: low % ADLER32_MODULUS, high: high % ADLER32_MODULUS });
  });
  return sums.high * 0x10000 + sums.low;
}

/** The checksum of a zip entry. */
export function* computeCrc32(bytes: Uint8Array): Task<number> {
  let remainder = ~0;
  yield* runInBatches(bytes.length, BYTES_PER_STEP, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      remainder = (remainder >>> 8) ^ CRC32_TABLE[(remainder ^ bytes[index]) & 0xff];
    }
  });
  return ~remainder >>> 0;
}
