import { z } from 'zod';
import { GLYPHS } from './glyphs';

export const MAXIMUM_TEXT_LENGTH = 24;

/** Latin letters and typographic marks that Unicode does not decompose into the font's characters. */
const REPLACEMENTS: Readonly<Partial<Record<string, string>>> = {
  ...{ ß: 'ss', ẞ: 'SS', æ: 'ae', Æ: 'AE', œ: 'oe', Œ: 'OE', þ: 'th', Þ: 'Th', ı: 'i' },
  ...{ ø: 'o', Ø: 'O', ł: 'l', Ł: 'L', đ: 'd', Đ: 'D', ð: 'd', Ð: 'D', ħ: 'h', Ħ: 'H' },
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"', '–': '-', '—': '-' },
};

/** Accents, and the joiners and variation selectors that are invisible on their own. */
const IGNORED_MARKS = /[\u0300-\u036f]|\u200d|\ufe0f/g;

/** Replaces each accented letter and typographic mark with its plain form. */
export function foldText(text: string): string {
  const baseCharacters = Array.from(text.normalize('NFKD').replace(IGNORED_MARKS, ''));
  return baseCharacters.map((character) => REPLACEMENTS[character] ?? character).join('');
}

function listUnsupportedCharacters(text: string): string[] {
  const isSupported = (character: string): boolean =>
    Array.from(foldText(character)).every((foldedCharacter) => GLYPHS.has(foldedCharacter));
  return [...new Set(Array.from(text))].filter((character) => !isSupported(character));
}

export const mapTextSchema = z
  .string()
  .normalize()
  .trim()
  .refine((text) => foldText(text).trim() !== '', 'Type the text to write')
  .superRefine((text, context) => {
    const characters = listUnsupportedCharacters(text);
    if (characters.length > 0) {
      context.addIssue(
        `The map font has no ${characters.join(' ')}. It has Latin letters, digits and punctuation.`,
      );
    }
  })
  .max(MAXIMUM_TEXT_LENGTH, `A text has at most ${MAXIMUM_TEXT_LENGTH} characters`);
