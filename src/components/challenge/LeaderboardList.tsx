import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../api/apiTypes';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { Skeleton } from '../common/Skeleton';
import { LeaderboardRow } from './LeaderboardRow';

interface LeaderboardListProps {
  /** Absent while loading. */
  entries?: readonly ApiSchemas['LeaderboardEntry'][];
}

export function LeaderboardList({ entries }: LeaderboardListProps): ReactElement {
  if (!entries) {
    return <Skeleton style={styles.skeleton} />;
  }
  return (
    <RowList>
      {entries.length === 0 ? (
        <AppText color="textSecondary">No entries yet today. Submit a world to lead.</AppText>
      ) : (
        entries.map((entry) => <LeaderboardRow key={entry.creatorId} entry={entry} />)
      )}
    </RowList>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 160, borderRadius: radii.card } });
