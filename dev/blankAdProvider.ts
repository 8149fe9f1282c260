import type { AdProvider } from '../src/services/adProvider';

/** Gives a banner with its label and no content. */
export function createBlankAdProvider(): AdProvider {
  return { loadAd: () => Promise.resolve({ title: '', text: '' }) };
}
