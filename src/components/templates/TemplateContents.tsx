import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodeBanner } from '../../world/kingdoms/banner';
import type { RelationState } from '../../world/kingdoms/kingdom';
import { createRelationMatrix, type Diplomacy } from '../../world/kingdoms/relations';
import { getAgeCycleName } from '../../world/mods/ageCyclePresets';
import { isAgeCyclePermanent } from '../../world/mods/ages';
import { findPresetMod } from '../../world/mods/presetMods';
import type { Template } from '../../world/templates/template';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';
import { RACE_NAMES } from '../kingdoms/kingdomLabels';
import { KingdomRow } from '../kingdoms/KingdomRow';
import { formatAgeNames } from '../mods/AgeStrip';
import { AGE_SYMBOLS, getModSymbol } from '../mods/modSymbols';
import { SymbolLabel } from '../mods/SymbolLabel';

const RELATION_PREFIXES = [
  ['allied', 'Allied with'],
  ['war', 'At war with'],
] as const;

function describeRelations({ kingdoms }: Diplomacy, states: RelationState[]): string[] {
  return RELATION_PREFIXES.flatMap(([state, prefix]) => {
    const names = kingdoms.filter((_, index) => states[index] === state).map(({ name }) => name);
    return names.length > 0 ? `${prefix} ${names.join(', ')}` : [];
  });
}

export function TemplateKingdoms({ diplomacy }: { diplomacy: Diplomacy }): ReactElement | null {
  if (diplomacy.kingdoms.length === 0) {
    return null;
  }
  const matrix = createRelationMatrix(diplomacy);
  return (
    <Section title={`Kingdoms · ${diplomacy.kingdoms.length}`}>
      <RowList>
        {diplomacy.kingdoms.map(({ id, name, race, bannerId }, index) => (
          <KingdomRow
            key={id}
            design={decodeBanner(bannerId)}
            title={name}
            caption={[RACE_NAMES[race], ...describeRelations(diplomacy, matrix[index])].join(' · ')}
          />
        ))}
      </RowList>
    </Section>
  );
}

export function TemplateRules({ template }: { template: Template }): ReactElement | null {
  const { modIds = [], ageCycle } = template;
  const rows = modIds
    .flatMap((modId) => findPresetMod(modId) ?? [])
    .map((mod) => ({ symbol: getModSymbol(mod.id), title: mod.name, caption: mod.description }));
  if (ageCycle) {
    const isPermanent = isAgeCyclePermanent(ageCycle);
    rows.push({
      symbol: AGE_SYMBOLS[ageCycle[0]],
      title: isPermanent ? getAgeCycleName(ageCycle) : 'Cycle of ages',
      caption: isPermanent ? 'The age never changes' : formatAgeNames([...new Set(ageCycle)]),
    });
  }
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Mods and ages">
      <RowList>
        {rows.map((row) => (
          <View key={row.title} style={styles.row}>
            <SymbolLabel {...row} />
          </View>
        ))}
      </RowList>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
