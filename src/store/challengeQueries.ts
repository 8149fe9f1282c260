import type { QueryClient } from '@tanstack/react-query';
import type { ApiSchemas } from '../api/apiTypes';
import { COMMUNITY_QUERY_KEY, ME_QUERY_KEY } from '../api/queryClient';
import type { AppServices } from '../services/appServices';
import { writeChallenge, type DailyChallenge } from '../services/challengeStorage';

export interface ChallengeResponse {
  readonly challenge: DailyChallenge;
  readonly streak: ApiSchemas['Streak'];
}

export const CHALLENGE_QUERY_KEY = ['challenge', 'today'] as const;

export function getLeaderboardQueryKey(date: string): readonly string[] {
  return [...COMMUNITY_QUERY_KEY, 'leaderboard', date];
}

/** The key of the last submission's result, which is never fetched. */
export function getResultQueryKey(date: string): readonly string[] {
  return ['challenge', 'result', date];
}

/** Fetches today's challenge and stores its rules for use offline. */
export async function fetchChallenge({
  apiClient,
  clock,
  keyValueStorage,
}: AppServices): Promise<ChallengeResponse> {
  const { streak, serverTime, ...fields } = await apiClient.callPublic((client) =>
    client.GET('/challenge/today'),
  );
  const clockOffsetMilliseconds = Date.parse(serverTime) - clock.getCurrentTime().getTime();
  const challenge = { ...fields, clockOffsetMilliseconds };
  // A failed write loses only the offline copy.
  writeChallenge(keyValueStorage, challenge).catch(() => undefined);
  return { challenge, streak };
}

export function cacheSubmissionResult(
  queryClient: QueryClient,
  result: ApiSchemas['ChallengeResult'],
): void {
  const { streak, leaderboard } = result;
  queryClient.setQueryData(getResultQueryKey(leaderboard.date), result);
  queryClient.setQueryData(getLeaderboardQueryKey(leaderboard.date), leaderboard);
  queryClient.setQueryData<ChallengeResponse>(
    CHALLENGE_QUERY_KEY,
    (response) => response && { ...response, streak },
  );
  void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
}
