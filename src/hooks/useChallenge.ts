import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiSchemas } from '../api/apiTypes';
import { readChallenge, type DailyChallenge } from '../services/challengeStorage';
import { CHALLENGE_QUERY_KEY, fetchChallenge } from '../store/challengeQueries';
import { useServices } from './useAppContext';
import { useCurrentTime } from './useCurrentTime';

export interface ChallengeStatus {
  /** The UTC date by the server's clock, as far as the device knows it. */
  readonly today: string;
  /** From the server or from storage. Absent while the rules of `today` are unknown. */
  readonly challenge?: DailyChallenge;
  readonly remainingMilliseconds: number;
  /** Absent until the server has responded today. */
  readonly streak?: ApiSchemas['Streak'];
  /** The failure of the last request. Null while a request is running. */
  readonly error: Error | null;
  readonly reload: () => Promise<unknown>;
}

/** Returns today's challenge, and fetches the next one after 00:00 UTC. */
export function useChallenge(): ChallengeStatus {
  const services = useServices();
  const deviceTime = useCurrentTime();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: CHALLENGE_QUERY_KEY,
    queryFn: () => fetchChallenge(services),
    subscribed: useIsFocused(),
  });
  const { data: storedChallenge } = useQuery({
    queryKey: ['challenge', 'stored'],
    queryFn: () => readChallenge(services.keyValueStorage),
    enabled: data === undefined,
    staleTime: 0,
  });

  const challenge = data?.challenge ?? storedChallenge;
  const serverTime = deviceTime.getTime() + (challenge?.clockOffsetMilliseconds ?? 0);
  const remainingMilliseconds = challenge ? Date.parse(challenge.resetsAt) - serverTime : 0;
  const hasEnded = data !== undefined && remainingMilliseconds <= 0;

  useEffect(() => {
    if (hasEnded) {
      void refetch({ cancelRefetch: false });
    }
  }, [hasEnded, refetch]);

  const status = { remainingMilliseconds, error: isFetching ? null : error, reload: refetch };
  return challenge && remainingMilliseconds > 0
    ? { ...status, today: challenge.date, challenge, streak: data?.streak }
    : { ...status, today: new Date(serverTime).toISOString().slice(0, 10) };
}
