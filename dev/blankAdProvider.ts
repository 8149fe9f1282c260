import type { AdProvider } from '../src/services/adProvider';

export function createBlankAdProvider(): AdProvider {
  return { loadAd: () => Promise.resolve(undefined) };
}
