import { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './apiClient';

const STALE_MILLISECONDS = 30_000;

export const ME_QUERY_KEY = ['me'] as const;
/** The prefix of every query whose result depends on the blocked creators. */
export const COMMUNITY_QUERY_KEY = ['community'] as const;
export const BLOCKS_QUERY_KEY = ['blocks'] as const;

export function createQueryClient(apiClient: ApiClient): QueryClient {
  const queryClient = new QueryClient({
    // A call fails at once when offline, and only the user or a reconnection repeats it.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_MILLISECONDS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  apiClient.subscribeToIdentity((event) => {
    void (event === 'deleted'
      ? queryClient.resetQueries()
      : queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }));
  });
  return queryClient;
}

/** Reloads the blocked list and every query under `COMMUNITY_QUERY_KEY`. */
export async function invalidateAfterBlockChange(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [BLOCKS_QUERY_KEY, COMMUNITY_QUERY_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
