import { randomInt } from 'node:crypto';
import { hasBlockedWord } from '../text/wordFilter.js';

const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
const LINK_PATTERN = /\/w\/([a-z]+)/i;

/** Returns a random code that spells no blocked word. The repository checks that it is unique. */
export function generateShareCode(): string {
  const letters = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  const code = letters.join('');
  return hasBlockedWord(code) ? generateShareCode() : code;
}

/** Accepts a code in any case, with spaces or hyphens, or as part of a share link. */
export function parseShareCode(text: string): string | undefined {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text.replace(/[\s-]/g, '')).toUpperCase();
  return CODE_PATTERN.test(code) ? code : undefined;
}
