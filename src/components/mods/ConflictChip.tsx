import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import type { ModConflict } from '../../world/mods/modStack';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ConflictChipProps {
  conflict: ModConflict;
  onPress: () => void;
}

export function ConflictChip({ conflict, onPress }: ConflictChipProps): ReactElement {
  const { winningMod, overriddenMod, switchIds } = conflict;
  const lawCount = formatCount(switchIds.length, 'law');
  const text = `${winningMod.name} overrides ${overriddenMod.name} on ${lawCount}`;
  return (
    <Touchable label={text} aria-live="polite" onPress={onPress} style={styles.chip}>
      <Icon name="alert-outline" color="accent" size={18} />
      <AppText variant="caption" color="accent" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" color="accent" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.textSelection,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
