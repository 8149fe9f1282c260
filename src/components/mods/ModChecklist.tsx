import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useModsStore } from '../../hooks/useAppContext';
import type { WorldMods } from '../../hooks/useWorldMods';
import { spacing } from '../../theme/tokens';
import { resolveMods, setModEnabled, type ModConflict } from '../../world/mods/modStack';
import { PRESET_MODS } from '../../world/mods/presetMods';
import type { RuleMod } from '../../world/mods/ruleMod';
import { RowList } from '../common/RowList';
import { ModRow } from './ModRow';
import { PresetOffer } from './PresetOffer';

interface ModChecklistProps {
  world: WorldMods;
  /** The mods to list first. They are not the current stack, so that a tapped row stays put. */
  leadingModIds: readonly string[];
  conflicts: readonly ModConflict[];
  onOpenMod: (mod: RuleMod) => void;
}

export function ModChecklist({
  world,
  leadingModIds,
  conflicts,
  onOpenMod,
}: ModChecklistProps): ReactElement {
  const customMods = useModsStore((state) => state.customMods);
  const mods = new Set([...resolveMods(leadingModIds, customMods), ...customMods, ...PRESET_MODS]);
  return (
    <RowList>
      {[...mods].map((mod) => (
        <View key={mod.id} style={styles.item}>
          <ModRow
            mod={mod}
            stackIndex={world.enabledMods.indexOf(mod)}
            isOverridden={conflicts.some(({ overriddenMod }) => overriddenMod === mod)}
            onToggle={(isEnabled) =>
              world.updateDetails(({ modIds }) => ({
                modIds: setModEnabled(modIds, mod.id, isEnabled),
              }))
            }
            onOpen={() => onOpenMod(mod)}
          />
          {world.enabledMods.includes(mod) && <PresetOffer modId={mod.id} world={world} />}
        </View>
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
