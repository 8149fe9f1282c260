import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Names and words that suit a map, and that the library's list would match. */
const ALLOWED_TERMS = [
  'annals',
  'assorted',
  'assyria',
  'booby trap',
  'cockpit',
  'fukuoka',
  'fukushima',
  'georgy',
  'moby dick',
  'rapeseed',
  'rio negro',
  'shiitake',
];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  ...englishRecommendedTransformers,
});

export function hasBlockedWord(text: string): boolean {
  // A joiner between letters is invisible, and would otherwise hide a word.
  return matcher.hasMatch(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));
}
