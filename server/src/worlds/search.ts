import { normalizeText } from '../text/publicText.js';

/** Removes the differences that a search ignores: case, width and Latin accents. */
function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** Every word has a space before it, the first one too. */
export function createSearchText(title: string, tags: string[]): string {
  return ` ${foldText([title, ...tags].join(' '))}`;
}

/**
 * A leading # is dropped, so `#islands` finds the tag `islands`. A term of one or two letters matches
 * the start of a word only, because the trigram index cannot find it inside one.
 */
export function parseSearchTerms(search: string): string[] {
  const terms = foldText(search)
    .split(' ')
    .map((term) => term.replace(/^#/, ''))
    .map((term) => (/^[a-z0-9]{1,2}$/.test(term) ? ` ${term}` : term));
  return [...new Set(terms)].filter((term) => term !== '');
}
