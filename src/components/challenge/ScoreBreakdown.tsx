import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import type { Verdict } from '../../world/challenge/verdict';
import { AppText } from '../common/AppText';

export function ScoreBreakdown({ verdict }: { verdict: Verdict }): ReactElement {
  const parts = [
    { name: 'Precision', points: verdict.precisionPoints },
    {
      name: `Variety · ${formatCount(verdict.terrainCount, 'terrain')}`,
      points: verdict.varietyPoints,
    },
  ];
  return (
    <View style={styles.list}>
      {parts.map(({ name, points }) => (
        <View key={name} accessible aria-label={`${name}: ${points} points`} style={styles.row}>
          <AppText color="textSecondary" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="number">{points}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
