import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorldMods } from '../../hooks/useWorldMods';
import { spacing } from '../../theme/tokens';
import { getAgeCycleName } from '../../world/mods/ageCyclePresets';
import { NAMED_AGE_IDS } from '../../world/mods/ages';
import { getChosenAgeCycle } from '../../world/mods/worldRules';
import { AppText } from '../common/AppText';
import { Card, TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { AgeStrip, formatAgeNames } from './AgeStrip';

export const PLAYED_CYCLE_NAME = 'From the game';

interface AgeCycleCardProps {
  world: WorldMods;
  onChange?: () => void;
}

/** Shows the cycle that the save will have, and which of the chosen ages it leaves out. */
export function AgeCycleCard({ world, onChange }: AgeCycleCardProps): ReactElement {
  const { project, rules } = world;
  const chosenCycle = getChosenAgeCycle({ base: project.playedWorld, ageCycle: project.ageCycle });
  const omittedAgeIds = NAMED_AGE_IDS.filter(
    (ageId) => chosenCycle.includes(ageId) && !rules.ageCycle.includes(ageId),
  );
  const chosenName = getAgeCycleName(rules.isAgeCyclePaused ? rules.ageCycle : chosenCycle);
  const name = rules.isAgeCycleChanged ? chosenName : PLAYED_CYCLE_NAME;
  const description = `${name}: ${formatAgeNames(rules.ageCycle)}`;

  const content = (
    <>
      <View style={styles.header}>
        <AppText variant="itemTitle" style={styles.name}>
          {name}
        </AppText>
        {onChange && (
          <>
            <AppText variant="caption" color="textSecondary">
              Change
            </AppText>
            <Icon name="chevron-right" color="textSecondary" size={18} />
          </>
        )}
      </View>
      <AgeStrip ageCycle={rules.ageCycle} />
      {omittedAgeIds.length > 0 && (
        <AppText variant="caption" color="accent">
          Switched off, so left out: {formatAgeNames(omittedAgeIds)}
        </AppText>
      )}
    </>
  );
  return onChange ? (
    <TouchableCard
      label={`Change age cycle. ${description}`}
      onPress={onChange}
      style={styles.card}
    >
      {content}
    </TouchableCard>
  ) : (
    <Card accessible aria-label={description} aria-live="polite" style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
