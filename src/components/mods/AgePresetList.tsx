import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AGE_CYCLE_PRESETS } from '../../world/mods/ageCyclePresets';
import { areAgeCyclesEqual, type AgeId } from '../../world/mods/ages';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { PLAYED_CYCLE_NAME } from './AgeCycleCard';
import { AgeStrip, formatAgeNames } from './AgeStrip';
import { RadioRow } from './RadioRow';

interface AgePresetListProps {
  ageCycle: readonly AgeId[];
  /** The cycle of a played world's save, which is offered first. */
  playedCycle?: readonly AgeId[];
  onChange: (ageCycle: readonly AgeId[]) => void;
}

export function AgePresetList({
  ageCycle,
  playedCycle,
  onChange,
}: AgePresetListProps): ReactElement {
  const presets = playedCycle
    ? [{ name: PLAYED_CYCLE_NAME, ageCycle: playedCycle }, ...AGE_CYCLE_PRESETS]
    : AGE_CYCLE_PRESETS;
  const selectedPreset = presets.find((preset) => areAgeCyclesEqual(preset.ageCycle, ageCycle));
  return (
    <RowList>
      {presets.map((preset) => {
        const ageNames = formatAgeNames([...new Set(preset.ageCycle)]);
        return (
          <RadioRow
            key={preset.name}
            label={preset.name}
            accessibilityHint={ageNames}
            isSelected={preset === selectedPreset}
            onSelect={() => onChange(preset.ageCycle)}
          >
            <View style={styles.content}>
              <View>
                <AppText variant="itemTitle">{preset.name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {ageNames}
                </AppText>
              </View>
              <AgeStrip ageCycle={preset.ageCycle} />
            </View>
          </RadioRow>
        );
      })}
    </RowList>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.sm } });
