import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me } from '../api/apiTypes';
import { ME_QUERY_KEY } from '../api/queryClient';
import { useServices } from './useAppContext';

/** `data` is `null` while the device has no account. Reading it never creates one. */
export function useMe(): UseQueryResult<Me | null> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: () => apiClient.callIfSignedIn((client) => client.GET('/me')),
  });
}
