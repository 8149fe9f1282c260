import type { ApiClient } from '../api/apiClient';
import type { AdProvider } from './adProvider';

export function createPromotionAdProvider(_apiClient: ApiClient): AdProvider {
  return { loadAd: () => Promise.resolve(undefined) };
}
