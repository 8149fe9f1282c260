import { z } from 'zod';
import { hasBlockedWord } from './wordFilter.js';

/** Control characters, lone surrogates and format characters, except the two joiners. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200c|\u200d)[\p{Cc}\p{Cs}\p{Cf}]/gu;
/** No script stacks more marks on a letter. A taller stack would cover the lines around it. */
const EXCESS_MARK_PATTERN = /(\p{M}{4})\p{M}+/gu;
const VISIBLE_CHARACTER_PATTERN = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}\p{S}\p{P}]/u;

/** Reduces `text` to one trimmed line without invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC')
    .replace(EXCESS_MARK_PATTERN, '$1');
}

/** Returns the schema of a line of text that other users see. `noun` names it in the messages. */
export function createPublicTextSchema(
  noun: string,
  minimumLength: number,
  maximumLength: number,
): z.ZodString {
  const error = `A ${noun} has ${minimumLength} to ${maximumLength} characters.`;
  return z
    .string(error)
    .overwrite(normalizeText)
    .min(minimumLength, { error, abort: true })
    .max(maximumLength, { error, abort: true })
    .refine((text) => VISIBLE_CHARACTER_PATTERN.test(text), error)
    .refine((text) => !hasBlockedWord(text), `That ${noun} has a word that is not allowed here.`);
}
