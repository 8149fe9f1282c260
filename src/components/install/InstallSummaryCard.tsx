import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount, formatGridSize } from '../../utils/formatting';
import { countKingdoms } from '../../world/kingdoms/kingdomWorld';
import type { ProjectSummary } from '../../world/project/worldProject';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WorldThumbnail } from '../map/WorldThumbnail';
import { InstallStatus } from './InstallStatus';
import type { InstallCheck } from './useInstallCheck';

interface InstallSummaryCardProps {
  summary: ProjectSummary;
  check: InstallCheck;
}

function formatDetails(summary: ProjectSummary): string {
  const kingdomCount = countKingdoms(summary);
  const modCount = summary.modIds.length;
  return [
    formatGridSize(summary),
    ...(kingdomCount > 0 ? [formatCount(kingdomCount, 'kingdom')] : []),
    ...(modCount > 0 ? [formatCount(modCount, 'mod')] : []),
  ].join(' · ');
}

export function InstallSummaryCard({ summary, check }: InstallSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <WorldThumbnail summary={summary} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={1}>
          {summary.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDetails(summary)}
        </AppText>
        <InstallStatus check={check} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumbnail: { width: 88, minHeight: 88 },
  text: { flex: 1, justifyContent: 'center', gap: 2, padding: spacing.md },
});
