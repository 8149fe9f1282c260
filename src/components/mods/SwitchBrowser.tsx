import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { RuleMod } from '../../world/mods/ruleMod';
import {
  matchesSwitchQuery,
  RULE_SWITCHES,
  SWITCH_GROUP_NAMES,
  type RuleSwitch,
} from '../../world/mods/ruleSwitches';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { Section } from '../common/Section';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

const ALL_FILTER = 'All';
const SET_FILTER = 'In this mod';
const FILTER_OPTIONS = [ALL_FILTER, SET_FILTER, ...SWITCH_GROUP_NAMES].map((label) => ({
  label,
  value: label,
}));

export const INFERRED_EFFECT_NOTE =
  'Where a law says “should”, its effect is a guess from its name in the game.';

interface SwitchBrowserProps extends Pick<SwitchRowProps, 'onChange'> {
  laws: RuleMod['laws'];
}

/** The switches in groups, with a search field and a filter. A search covers every group. */
export function SwitchBrowser({ laws, onChange }: SwitchBrowserProps): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);

  function matchesFilter({ id, groupName }: RuleSwitch): boolean {
    return filter === SET_FILTER ? id in laws : filter === ALL_FILTER || filter === groupName;
  }

  function handleQueryChange(text: string): void {
    setQuery(text);
    setFilter(ALL_FILTER);
  }

  function handleFilterChange(nextFilter: string): void {
    setQuery('');
    setFilter(nextFilter);
  }

  const visibleSwitches = RULE_SWITCHES.filter(
    (ruleSwitch) => matchesFilter(ruleSwitch) && matchesSwitchQuery(ruleSwitch, query),
  );
  const visibleGroupNames = [...new Set(visibleSwitches.map(({ groupName }) => groupName))];
  const emptyMessage =
    filter === SET_FILTER
      ? 'Nothing yet. Open All, then pick On or Off for a law.'
      : 'No law matches. Try a word such as war, trees or snow.';

  return (
    <>
      <SearchField
        placeholder={`${RULE_SWITCHES.length} laws and ages`}
        value={query}
        onChangeText={handleQueryChange}
      />
      <ChipGroup
        label="Show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={handleFilterChange}
      />
      {visibleGroupNames.map((groupName) => (
        <Section key={groupName} title={groupName}>
          <RowList>
            {visibleSwitches
              .filter((ruleSwitch) => ruleSwitch.groupName === groupName)
              .map((ruleSwitch) => (
                <SwitchRow
                  key={ruleSwitch.id}
                  ruleSwitch={ruleSwitch}
                  isOn={laws[ruleSwitch.id]}
                  onChange={onChange}
                />
              ))}
          </RowList>
        </Section>
      ))}
      {visibleSwitches.length === 0 ? (
        <AppText color="textSecondary" aria-live="polite" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {INFERRED_EFFECT_NOTE}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: spacing.xl, textAlign: 'center' } });
