import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { decodeBanner } from '../../world/kingdoms/banner';
import { relationSchema, type Relation, type RelationState } from '../../world/kingdoms/kingdom';
import {
  createRelationMatrix,
  findRelationRefusal,
  leaveAlliance,
  listAllianceMembers,
  setRelation,
  type Diplomacy,
  type KingdomPair,
} from '../../world/kingdoms/relations';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Option } from '../common/Touchable';
import { KingdomBanner } from './KingdomBanner';
import { RELATION_STYLES } from './kingdomLabels';

interface RelationSheetProps {
  diplomacy: Diplomacy;
  pair: KingdomPair;
  onChange: (relations: Relation[]) => void;
  onClose: () => void;
}

export function RelationSheet({
  diplomacy,
  pair,
  onChange,
  onClose,
}: RelationSheetProps): ReactElement {
  const [refusal, setRefusal] = useState<string>();
  const [rowIndex, columnIndex] = pair.map((kingdom) => diplomacy.kingdoms.indexOf(kingdom));
  const currentState = createRelationMatrix(diplomacy)[rowIndex][columnIndex];
  const members = [...new Set(pair.flatMap((kingdom) => listAllianceMembers(diplomacy, kingdom)))];
  const memberNames = members.map(({ name }) => name).join(', ');
  const hasOtherAllies = members.length > pair.length;

  function applyRelations(relations: Relation[]): void {
    onChange(relations);
    onClose();
  }

  function selectState(state: RelationState): void {
    const reason = findRelationRefusal(diplomacy, pair, state);
    if (reason === undefined) {
      applyRelations(setRelation(diplomacy, pair, state));
    } else {
      playHaptic('refusal');
      setRefusal(reason);
    }
  }

  return (
    <Sheet title="Relation" isVisible onClose={onClose}>
      <View style={styles.row}>
        {pair.map(({ id, name, bannerId }) => (
          <View key={id} style={styles.kingdom}>
            <KingdomBanner design={decodeBanner(bannerId)} width={36} />
            <AppText variant="itemTitle" style={styles.centeredText}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {refusal !== undefined && <Banner tone="danger" text={refusal} />}
      {refusal === undefined && hasOtherAllies && (
        <AppText variant="caption" color="textSecondary" style={styles.centeredText}>
          {currentState === 'allied'
            ? `One alliance: ${memberNames}.`
            : `A kingdom has one alliance, so allying these two unites ${memberNames}.`}
        </AppText>
      )}
      {currentState === 'allied' &&
        hasOtherAllies &&
        pair.map(({ id, name }) => (
          <Button
            key={id}
            label={`${name} leaves the alliance`}
            variant="secondary"
            isCompact
            onPress={() => applyRelations(leaveAlliance(diplomacy, id))}
          />
        ))}
      <View role="radiogroup" aria-label="Relation" style={styles.row}>
        {relationSchema.shape.state.options.map((state) => {
          const { label, icon, color, fill } = RELATION_STYLES[state];
          const isSelected = state === currentState;
          return (
            <Option
              key={state}
              label={label}
              isSelected={isSelected}
              onSelect={() => selectState(state)}
              style={[
                styles.option,
                isSelected && {
                  borderWidth: 2,
                  borderColor: colors[color],
                  backgroundColor: colors[fill],
                },
              ]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="bodyStrong" color={color}>
                {label}
              </AppText>
            </Option>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  kingdom: { flex: 1, alignItems: 'center', gap: spacing.sm },
  centeredText: { alignSelf: 'stretch', textAlign: 'center' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
});
