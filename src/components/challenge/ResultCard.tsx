import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiSchemas } from '../../api/apiTypes';
import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScoreBreakdown } from './ScoreBreakdown';

export function ResultCard({ result }: { result: ApiSchemas['ChallengeResult'] }): ReactElement {
  const { verdict, isBest } = result;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="trophy" color="accent" size={40} />
        <View accessible role="alert" style={styles.text}>
          <AppText variant="screenTitle">{verdict.score} points</AppText>
          <AppText variant="caption" color="textSecondary">
            {isBest
              ? 'Submitted. This is your best entry today.'
              : 'Submitted. Your earlier entry still counts.'}
          </AppText>
        </View>
      </View>
      <ScoreBreakdown verdict={verdict} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
