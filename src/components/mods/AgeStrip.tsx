import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import type { AgeId } from '../../world/mods/ages';
import { AGE_TEXTS } from '../../world/mods/ageTexts';
import { Icon } from '../common/Icon';
import { AGE_SYMBOLS } from './modSymbols';

export function formatAgeNames(ageIds: readonly AgeId[]): string {
  return ageIds.map((ageId) => AGE_TEXTS[ageId].name).join(', ');
}

/** The eight slots of a cycle as icons. */
export function AgeStrip({ ageCycle }: { ageCycle: readonly AgeId[] }): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {ageCycle.map((ageId, slotIndex) => {
        const { icon, color } = AGE_SYMBOLS[ageId];
        return (
          <View key={slotIndex} style={[styles.slot, { backgroundColor: colors[`${color}Fill`] }]}>
            <Icon name={icon} color={color} size={18} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  slot: {
    flex: 1,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.badge,
  },
});
