import type { NetworkStatus } from '../../src/services/appServices';

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => abortController.abort();
  },
};
