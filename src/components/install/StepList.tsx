import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { addPathBreakPoints } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';

export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <RowList>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="code" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{addPathBreakPoints(step)}</AppText>
        </View>
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.pill,
  },
  text: { flex: 1, minWidth: 0 },
});
