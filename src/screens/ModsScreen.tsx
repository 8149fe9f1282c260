import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { HeaderCount } from '../components/common/HeaderCount';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { AgeCycleCard } from '../components/mods/AgeCycleCard';
import { ConflictChip } from '../components/mods/ConflictChip';
import { ModChecklist } from '../components/mods/ModChecklist';
import { ModOrderSheet } from '../components/mods/ModOrderSheet';
import { ModSheet } from '../components/mods/ModSheet';
import { ModsStatus } from '../components/mods/ModsStatus';
import { SaveFailureBanners } from '../components/worlds/SaveFailureBanners';
import { useWorldMods } from '../hooks/useWorldMods';
import type { RootScreenProps, RootStackRoutes } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { findModConflicts } from '../world/mods/modStack';
import type { RuleMod } from '../world/mods/ruleMod';

export function ModsScreen({ navigation }: RootScreenProps<'Mods'>): ReactElement | null {
  const world = useWorldMods();
  const [leadingModIds, setLeadingModIds] = useState(world?.project.modIds ?? []);
  const [openMod, setOpenMod] = useState<RuleMod>();
  const [isOrderSheetVisible, setIsOrderSheetVisible] = useState(false);
  if (!world) {
    return null;
  }
  const { project, enabledMods, rules } = world;
  const conflicts = findModConflicts(enabledMods);
  const areWarsAtRisk =
    !rules.laws.world_law_diplomacy && project.relations.some(({ state }) => state === 'war');

  function openBuilder(params?: RootStackRoutes['ModBuilder']): void {
    setOpenMod(undefined);
    navigation.navigate('ModBuilder', params);
  }

  function closeOrderSheet(): void {
    setIsOrderSheetVisible(false);
    setLeadingModIds(project.modIds);
  }

  const footer = (
    <>
      <SaveFailureBanners />
      <ButtonRow>
        {enabledMods.length > 1 && (
          <Button
            label="Reorder"
            variant="secondary"
            icon="swap-vertical"
            onPress={() => setIsOrderSheetVisible(true)}
          />
        )}
        <Button label="New mod" icon="plus" onPress={() => openBuilder()} />
      </ButtonRow>
    </>
  );
  const enabledCount = <HeaderCount text={`${enabledMods.length} on`} />;

  return (
    <StackScreen title="Mods" headerAccessory={enabledCount} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Age cycle">
          <AgeCycleCard world={world} onChange={() => navigation.navigate('AgeCycle')} />
        </Section>
        {conflicts.map((conflict) => (
          <ConflictChip
            key={`${conflict.winningMod.id} ${conflict.overriddenMod.id}`}
            conflict={conflict}
            onPress={() => setIsOrderSheetVisible(true)}
          />
        ))}
        {areWarsAtRisk && (
          <Banner
            tone="warning"
            text="“Wars and treaties” is off, so the game may end the wars you set up in Kingdoms."
          />
        )}
        <Section title="Rule mods · tap for details">
          <ModsStatus />
          <ModChecklist
            world={world}
            leadingModIds={leadingModIds}
            conflicts={conflicts}
            onOpenMod={setOpenMod}
          />
        </Section>
      </ScrollView>
      <ModOrderSheet
        world={world}
        conflicts={conflicts}
        isVisible={isOrderSheetVisible}
        onClose={closeOrderSheet}
      />
      {openMod && (
        <ModSheet
          mod={openMod}
          conflicts={conflicts}
          onOpenBuilder={openBuilder}
          onClose={() => setOpenMod(undefined)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
});
