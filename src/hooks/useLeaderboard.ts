import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiSchemas } from '../api/apiTypes';
import { getLeaderboardQueryKey } from '../store/challengeQueries';
import { useServices } from './useAppContext';

/** The server returns its current day. `today` makes the query start anew when the day changes. */
export function useLeaderboard(today: string): UseQueryResult<ApiSchemas['Leaderboard']> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: getLeaderboardQueryKey(today),
    queryFn: () => apiClient.callPublic((client) => client.GET('/challenge/leaderboard')),
    subscribed: useIsFocused(),
  });
}
