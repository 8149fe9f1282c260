import { encodeJson, decodeJson, joinBytes } from '../jsonBytes';
import { ProjectFormatError } from './projectFormatError';

/*
 * A project file is two sections in every format version: a JSON header and a binary body. A
 * section is its content's length and checksum, as little-endian 32-bit words, followed by the
 * content, zero-padded to whole words. The header can therefore be verified without the body.
 */

const WORD_SIZE = Uint32Array.BYTES_PER_ELEMENT;
export const SECTION_PREFIX_LENGTH = 2 * WORD_SIZE;

function getSectionLength(contentLength: number): number {
  return SECTION_PREFIX_LENGTH + Math.ceil(contentLength / WORD_SIZE) * WORD_SIZE;
}

/**
 * FNV-1a over words with an xorshift, because a byte-wise CRC is too slow for autosave on Hermes.
 * It covers the length word and the content of the section that fills `words`.
 */
function computeChecksum(words: Uint32Array): number {
  const { imul } = Math;
  const wordCount = words.length;
  let checksum = 0x811c9dc5 ^ words[0];
  for (let wordIndex = 2; wordIndex < wordCount; wordIndex++) {
    checksum = imul(checksum ^ words[wordIndex], 0x01000193);
    checksum ^= checksum >>> 15;
  }
  return checksum >>> 0;
}

function encodeSection(parts: Uint8Array[]): Uint8Array {
  const contentLength = parts.reduce((sum, part) => sum + part.length, 0);
  const paddingLength = getSectionLength(contentLength) - SECTION_PREFIX_LENGTH - contentLength;
  const section = joinBytes([
    new Uint8Array(SECTION_PREFIX_LENGTH),
    ...parts,
    new Uint8Array(paddingLength),
  ]);
  const words = new Uint32Array(section.buffer);
  words[0] = contentLength;
  words[1] = computeChecksum(words);
  return section;
}

/** Returns the first `byteCount` bytes as words, in a new buffer so that they are aligned. */
function copyWords(bytes: Uint8Array, byteCount: number): Uint32Array {
  if (bytes.length < byteCount) {
    throw new ProjectFormatError(
      'damaged',
      `Section has ${bytes.length} bytes, expected ${byteCount}`,
    );
  }
  return new Uint32Array(new Uint8Array(bytes.subarray(0, byteCount)).buffer);
}

/** Returns the total length of a section, given at least its first `SECTION_PREFIX_LENGTH` bytes. */
export function readSectionLength(bytes: Uint8Array): number {
  return getSectionLength(copyWords(bytes, SECTION_PREFIX_LENGTH)[0]);
}

function decodeSection(bytes: Uint8Array): Uint8Array {
  const words = copyWords(bytes, readSectionLength(bytes));
  const [contentLength, expectedChecksum] = words;
  const checksum = computeChecksum(words);
  if (checksum !== expectedChecksum) {
    throw new ProjectFormatError(
      'damaged',
      `Section checksum is ${checksum}, expected ${expectedChecksum}`,
    );
  }
  return new Uint8Array(words.buffer, SECTION_PREFIX_LENGTH, contentLength);
}

export function encodeContainer(header: object, bodyParts: Uint8Array[]): Uint8Array {
  return joinBytes([encodeSection([encodeJson(header)]), encodeSection(bodyParts)]);
}

/** Returns the parsed header, given at least the first section of a file. */
export function decodeContainerHeader(fileBytes: Uint8Array): unknown {
  return decodeJson(decodeSection(fileBytes));
}

export function decodeContainerBody(fileBytes: Uint8Array): Uint8Array {
  return decodeSection(fileBytes.subarray(readSectionLength(fileBytes)));
}
