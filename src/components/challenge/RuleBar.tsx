import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import type { ChecklistItem } from '../../world/challenge/checklist';

/** Decorative: the label of the row or control around it has the value. */
export function RuleBar({ item: { isMet, progress } }: { item: ChecklistItem }): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, isMet && styles.metFill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  metFill: { backgroundColor: colors.success },
});
