import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorldMods } from '../../hooks/useWorldMods';
import { spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { swapMods, type ModConflict } from '../../world/mods/modStack';
import type { RuleMod } from '../../world/mods/ruleMod';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { LawValueList } from './LawValueList';

interface ModOrderSheetProps {
  world: WorldMods;
  conflicts: readonly ModConflict[];
  isVisible: boolean;
  onClose: () => void;
}

/** Reorders the stack, and shows how each conflict ends in the current order. */
export function ModOrderSheet({
  world,
  conflicts,
  ...sheetProps
}: ModOrderSheetProps): ReactElement {
  const { enabledMods, updateDetails } = world;
  const disputedLaws = Object.fromEntries(
    conflicts.flatMap(({ winningMod, switchIds }) =>
      switchIds.map((switchId) => [switchId, winningMod.laws[switchId]]),
    ),
  );

  function describeWinner(switchId: string): string | undefined {
    const conflict = conflicts.find(({ switchIds }) => switchIds.includes(switchId));
    return conflict && `${conflict.winningMod.name} wins`;
  }

  function handleSwap(mod: RuleMod, neighborMod: RuleMod): void {
    playHaptic('selection');
    updateDetails(({ modIds }) => ({ modIds: swapMods(modIds, mod.id, neighborMod.id) }));
  }

  return (
    <Sheet {...sheetProps} title="Mod order">
      <AppText color="textSecondary">When two mods disagree, the one further down wins.</AppText>
      <RowList>
        {enabledMods.map((mod, index) => (
          <View key={mod.id} style={styles.row}>
            <AppText variant="label" color="textSecondary">
              #{index + 1}
            </AppText>
            <AppText variant="itemTitle" style={styles.name}>
              {mod.name}
            </AppText>
            <IconButton
              label={`Move ${mod.name} up`}
              icon="arrow-up"
              disabled={index === 0}
              onPress={() => handleSwap(mod, enabledMods[index - 1])}
            />
            <IconButton
              label={`Move ${mod.name} down`}
              icon="arrow-down"
              disabled={index === enabledMods.length - 1}
              onPress={() => handleSwap(mod, enabledMods[index + 1])}
            />
          </View>
        ))}
      </RowList>
      {conflicts.length > 0 && (
        <Section title="Where they disagree">
          <LawValueList laws={disputedLaws} getNote={describeWinner} />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
  name: { flex: 1, marginLeft: spacing.md },
});
