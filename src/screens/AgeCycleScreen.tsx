import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StackScreen } from '../components/common/StackScreen';
import { AgeCycleCard } from '../components/mods/AgeCycleCard';
import { AgeList } from '../components/mods/AgeList';
import { AgePresetList } from '../components/mods/AgePresetList';
import { AgeSlotList } from '../components/mods/AgeSlotList';
import { SaveFailureBanners } from '../components/worlds/SaveFailureBanners';
import { useWorldMods } from '../hooks/useWorldMods';
import type { RootScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { findAgeCyclePreset } from '../world/mods/ageCyclePresets';
import { fillAgeCycle, isAgeCyclePermanent, NAMED_AGE_IDS, type AgeId } from '../world/mods/ages';
import { getChosenAgeCycle } from '../world/mods/worldRules';

const MODE_OPTIONS = [
  { value: 'presets', label: 'Presets' },
  { value: 'permanent', label: 'One age' },
  { value: 'slots', label: 'By hand' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

const MODE_HINTS: Record<Mode, string> = {
  presets: 'The world goes through eight ages, then starts over.',
  permanent: 'The world stays in this age for good.',
  slots: 'Tap an age to swap it. The world starts in the first.',
};

function getInitialMode(ageCycle: readonly AgeId[] | undefined): Mode {
  if (!ageCycle || findAgeCyclePreset(ageCycle)) {
    return 'presets';
  }
  return isAgeCyclePermanent(ageCycle) ? 'permanent' : 'slots';
}

export function AgeCycleScreen({ navigation }: RootScreenProps<'AgeCycle'>): ReactElement | null {
  const world = useWorldMods();
  const [mode, setMode] = useState(getInitialMode(world?.project.ageCycle));
  if (!world) {
    return null;
  }
  const { project, rules, updateDetails } = world;
  const ageCycle = getChosenAgeCycle({ base: project.playedWorld, ageCycle: project.ageCycle });

  function handleChange(nextCycle: readonly AgeId[]): void {
    updateDetails(() => ({ ageCycle: [...nextCycle] }));
  }

  const footer = (
    <>
      <SaveFailureBanners />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <StackScreen title="Age cycle" footer={footer}>
      <View style={styles.content}>
        <AgeCycleCard world={world} />
        <SegmentedControl
          label="Kind of cycle"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      </View>
      <ScrollView key={mode} contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {MODE_HINTS[mode]}
        </AppText>
        {mode === 'presets' && (
          <AgePresetList
            ageCycle={ageCycle}
            playedCycle={project.playedWorld?.ageCycle}
            onChange={handleChange}
          />
        )}
        {mode === 'permanent' && (
          <AgeList
            ageIds={NAMED_AGE_IDS}
            selectedAgeId={isAgeCyclePermanent(ageCycle) ? ageCycle[0] : undefined}
            rules={rules}
            onSelect={(ageId) => handleChange(fillAgeCycle([ageId]))}
          />
        )}
        {mode === 'slots' && (
          <AgeSlotList ageCycle={ageCycle} rules={rules} onChange={handleChange} />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
