import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../api/apiTypes';
import { formatChallengeDate } from '../components/challenge/challengeTexts';
import { LeaderboardList } from '../components/challenge/LeaderboardList';
import { ResultCard } from '../components/challenge/ResultCard';
import { StreakCard } from '../components/challenge/StreakCard';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { RetryBanner } from '../components/common/RetryBanner';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { useChallenge } from '../hooks/useChallenge';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { getResultQueryKey } from '../store/challengeQueries';

export function LeaderboardScreen(): ReactElement {
  const { today } = useChallenge();
  const { data: leaderboard, error, isFetching, refetch } = useLeaderboard(today);
  const { data: result } = useQuery<ApiSchemas['ChallengeResult']>({
    queryKey: getResultQueryKey(today),
    queryFn: skipToken,
  });

  return (
    <StackScreen title="Leaderboard">
      <ScrollColumn onRefresh={refetch}>
        {!isFetching && <RetryBanner error={error} onRetry={() => void refetch()} />}
        {result && (
          <>
            <ResultCard result={result} />
            <StreakCard streak={result.streak} today={today} />
          </>
        )}
        {leaderboard?.ownEntry && (
          <Section title="Your rank">
            <LeaderboardList entries={[leaderboard.ownEntry]} />
          </Section>
        )}
        {(leaderboard !== undefined || isFetching) && (
          <Section title={`Top 50 · ${formatChallengeDate(today)}`}>
            <LeaderboardList entries={leaderboard?.entries} />
          </Section>
        )}
      </ScrollColumn>
    </StackScreen>
  );
}
