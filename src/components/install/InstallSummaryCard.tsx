import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import type { ProjectSummary } from '../../world/project/worldProject';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { WorldThumbnail } from '../map/WorldThumbnail';

interface InstallSummaryCardProps {
  summary: ProjectSummary;
  slot: number;
  progress?: number;
}

export function InstallSummaryCard({
  summary,
  slot,
  progress,
}: InstallSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <WorldThumbnail summary={summary} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {summary.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatGridSize(summary)} · Slot {slot}
        </AppText>
        {progress !== undefined && <ProgressBar label="Building the zip" progress={progress} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumbnail: { width: 88, minHeight: 88 },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
});
