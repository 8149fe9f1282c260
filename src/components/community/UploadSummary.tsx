import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import type { ProjectSummary } from '../../world/project/worldProject';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import type { InstallCheck } from '../install/useInstallCheck';
import { WorldThumbnail } from '../map/WorldThumbnail';

interface UploadSummaryProps {
  summary: ProjectSummary;
  check: InstallCheck;
}

/** The world that is about to be uploaded, and each problem that prevents it, with its fix. */
export function UploadSummary({ summary, check }: UploadSummaryProps): ReactElement {
  const errorMessage = check.checkErrorMessage ?? check.fixErrorMessage;
  return (
    <>
      <Card style={styles.card}>
        <WorldThumbnail summary={summary} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {summary.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatGridSize(summary)} · with its kingdoms and mods
          </AppText>
        </View>
      </Card>
      {errorMessage !== undefined && (
        <Banner
          tone="danger"
          text={errorMessage}
          action={{ label: 'Retry', onPress: check.repeatCheck }}
        />
      )}
      {check.problems.map((problem) => (
        <View key={problem.id} style={styles.problem}>
          <Banner tone="danger" title="Fix this before you upload" text={problem.message} />
          <Button
            label={problem.fixLabel}
            variant="secondary"
            icon="auto-fix"
            isCompact
            disabled={check.isRunning}
            onPress={() => check.fixProblem(problem)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumbnail: { width: 72, minHeight: 72 },
  text: { flex: 1, justifyContent: 'center', padding: spacing.md },
  problem: { gap: spacing.sm },
});
