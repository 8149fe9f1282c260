import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import type { InstallStep } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { CopyablePath } from './CopyablePath';
import { StepIllustration } from './StepIllustration';

export function StepList({ steps }: { steps: readonly InstallStep[] }): ReactElement {
  return (
    <RowList>
      {steps.map(({ text, illustrationId, paths }, index) => (
        <View key={text} style={styles.step}>
          <View accessible style={styles.instruction}>
            <View style={styles.number}>
              <AppText variant="code" color="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{text}</AppText>
            <StepIllustration id={illustrationId} />
          </View>
          {paths?.map((systemPath) => (
            <CopyablePath key={systemPath.system} {...systemPath} />
          ))}
        </View>
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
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
