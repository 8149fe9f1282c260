import type { Task } from '../task';

export const JSON_BYTES = {
  quote: 0x22,
  comma: 0x2c,
  colon: 0x3a,
  openBracket: 0x5b,
  backslash: 0x5c,
  closeBracket: 0x5d,
  openBrace: 0x7b,
  closeBrace: 0x7d,
} as const;

const WHITESPACE_BYTES = [0x20, 0x09, 0x0a, 0x0d];
const BYTES_PER_STEP = 128 * 1024;

export function trimWhitespace(bytes: Uint8Array): Uint8Array {
  let start = 0;
  let end = bytes.length;
  while (start < end && WHITESPACE_BYTES.includes(bytes[start])) {
    start++;
  }
  while (end > start && WHITESPACE_BYTES.includes(bytes[end - 1])) {
    end--;
  }
  return bytes.subarray(start, end);
}

/** Returns the offset after the string that `bytes` starts with. */
export function findStringEnd(bytes: Uint8Array): number {
  let offset = 1;
  while (offset < bytes.length && bytes[offset] !== JSON_BYTES.quote) {
    offset += bytes[offset] === JSON_BYTES.backslash ? 2 : 1;
  }
  return offset + 1;
}

/**
 * Reports the commas in `content`, the text between the brackets of an array or an object: with
 * depth 0 those between its children, and with depth 1 those between its grandchildren. It does
 * not validate the text.
 */
export function* scanCommas(
  content: Uint8Array,
  onComma: (offset: number, depth: number) => void,
): Task<void> {
  const position = { offset: 0, depth: 0 };

  function scanUntil(bytes: Uint8Array, endOffset: number): void {
    const { quote, comma, backslash, openBracket, closeBracket, openBrace, closeBrace } =
      JSON_BYTES;
    let { offset, depth } = position;
    for (; offset < endOffset; offset++) {
      const byte = bytes[offset];
      if (byte === quote) {
        // The native search is much faster on Hermes, and is exact unless it stops at an escape.
        const quoteOffset = bytes.indexOf(quote, offset + 1);
        const isClosing = quoteOffset !== -1 && bytes[quoteOffset - 1] !== backslash;
        offset = isClosing ? quoteOffset : offset + findStringEnd(bytes.subarray(offset)) - 1;
      } else if (byte < openBracket) {
        if (byte === comma && depth <= 1) {
          onComma(offset, depth);
        }
      } else if (byte === openBrace || byte === openBracket) {
        depth++;
      } else if (byte === closeBrace || byte === closeBracket) {
        depth--;
      }
    }
    Object.assign(position, { offset, depth });
  }

  while (position.offset < content.length) {
    scanUntil(content, Math.min(position.offset + BYTES_PER_STEP, content.length));
    yield Math.min(position.offset / content.length, 1);
  }
}
