import { normalizeText } from '../text/publicText.js';

/** Removes the differences that a search ignores: case, width and Latin accents. */
function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function createSearchText(title: string, tags: string[]): string {
  return foldText([title, ...tags].join(' '));
}

/** A leading # is dropped, so `#islands` finds the tag `islands`. */
export function parseSearchTerms(search: string): string[] {
  const terms = foldText(search)
    .split(' ')
    .map((term) => term.replace(/^#/, ''));
  return [...new Set(terms)].filter((term) => term !== '');
}
