import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../components/challenge/challengeTexts';
import { EarlierWorldRow } from '../components/challenge/EarlierWorldRow';
import { EntryPanel } from '../components/challenge/EntryPanel';
import { LeaderboardPreview } from '../components/challenge/LeaderboardPreview';
import { StartPanel } from '../components/challenge/StartPanel';
import { StreakCard } from '../components/challenge/StreakCard';
import { EmptyState } from '../components/common/EmptyState';
import { ParagraphSection } from '../components/common/ParagraphSection';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { RetryBanner } from '../components/common/RetryBanner';
import { Section } from '../components/common/Section';
import { Skeleton } from '../components/common/Skeleton';
import { TabScreen } from '../components/common/TabScreen';
import { WorldThumbnail } from '../components/map/WorldThumbnail';
import { MapFan } from '../components/worlds/MapFan';
import { useProjectsStore } from '../hooks/useAppContext';
import { useChallenge } from '../hooks/useChallenge';
import { useLeaderboard } from '../hooks/useLeaderboard';
import type { HomeScreenProps } from '../navigation/routes';
import { radii, spacing } from '../theme/tokens';

export function ChallengeScreen({ navigation }: HomeScreenProps<'Challenge'>): ReactElement {
  const { today, challenge, remainingMilliseconds, streak, error, reload } = useChallenge();
  const leaderboard = useLeaderboard(today);
  const entries = useProjectsStore((state) => state.entries);

  // The most recently edited comes first.
  const challengeWorlds = entries.flatMap((entry) =>
    'summary' in entry && entry.summary.challengeDate !== undefined ? [entry.summary] : [],
  );
  const todaysWorld = challengeWorlds.find(({ challengeDate }) => challengeDate === today);
  const earlierWorld = todaysWorld ? undefined : challengeWorlds.at(0);
  const leaderboardError = leaderboard.isFetching ? null : leaderboard.error;
  const reloadAll = (): Promise<unknown> => Promise.all([reload(), leaderboard.refetch()]);

  function renderContent(): ReactElement {
    if (!challenge && error) {
      return (
        <EmptyState
          illustration={<MapFan />}
          title="No rules yet"
          message="Connect once to get today’s three rules. After that you can build offline."
          action={{ label: 'My Worlds', onPress: () => navigation.navigate('MyWorlds') }}
        />
      );
    }
    if (!challenge) {
      return (
        <View accessible role="progressbar" aria-label="Loading challenge" style={styles.column}>
          <Skeleton style={styles.streakSkeleton} />
          <Skeleton style={styles.rulesSkeleton} />
        </View>
      );
    }
    return (
      <>
        <StreakCard streak={streak} today={today}>
          {todaysWorld && <WorldThumbnail summary={todaysWorld} style={styles.thumbnail} />}
        </StreakCard>
        <Section title="Today’s rules">
          <View style={styles.column}>
            {todaysWorld ? (
              // The key discards the refusal of an earlier revision.
              <EntryPanel
                key={todaysWorld.updatedAt}
                challenge={challenge}
                projectId={todaysWorld.id}
              />
            ) : (
              <StartPanel challenge={challenge} />
            )}
            {earlierWorld && <EarlierWorldRow summary={earlierWorld} />}
          </View>
        </Section>
        {(leaderboard.data !== undefined || !leaderboardError) && (
          <LeaderboardPreview leaderboard={leaderboard.data} />
        )}
        <ParagraphSection title="How the score works" paragraphs={challenge.scoring.explanation} />
      </>
    );
  }

  const overline = challenge
    ? `New challenge in ${formatCountdown(remainingMilliseconds)}`
    : 'Three rules a day';
  return (
    <TabScreen overline={overline} title="Challenge">
      <ScrollColumn onRefresh={reloadAll}>
        <RetryBanner error={error ?? leaderboardError} onRetry={() => void reloadAll()} />
        {renderContent()}
      </ScrollColumn>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  thumbnail: { width: 64, height: 64, overflow: 'hidden', borderRadius: radii.button },
  streakSkeleton: { height: 90, borderRadius: radii.card },
  rulesSkeleton: { height: 240, borderRadius: radii.card },
});
