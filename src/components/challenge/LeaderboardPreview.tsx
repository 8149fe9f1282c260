import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/apiTypes';
import type { RootNavigation } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { LeaderboardList } from './LeaderboardList';

const PREVIEW_ENTRY_COUNT = 5;

type Leaderboard = ApiSchemas['Leaderboard'];

function listPreviewEntries({ entries, ownEntry }: Leaderboard): Leaderboard['entries'] {
  const topEntries = entries.slice(0, PREVIEW_ENTRY_COUNT);
  return ownEntry && !topEntries.some(({ isMine }) => isMine)
    ? [...topEntries, ownEntry]
    : topEntries;
}

/** The first entries and the user's own. `leaderboard` is absent while loading. */
export function LeaderboardPreview({ leaderboard }: { leaderboard?: Leaderboard }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Section title="Leaderboard">
      <LeaderboardList entries={leaderboard && listPreviewEntries(leaderboard)} />
      {leaderboard && leaderboard.entries.length > PREVIEW_ENTRY_COUNT && (
        <Button
          label="See the top 50"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Leaderboard')}
        />
      )}
    </Section>
  );
}
