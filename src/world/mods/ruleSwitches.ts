import { NAMED_AGE_IDS } from './ages';
import { AGE_TEXTS } from './ageTexts';
import { LAW_TEXTS_BY_GROUP } from './lawTexts';
import { DEFAULT_SWITCH_VALUES } from './worldRules';

/** A law or an age that a mod can turn on or off. */
export interface RuleSwitch {
  /** The game's id. */
  readonly id: string;
  readonly name: string;
  readonly explanation: string;
  readonly groupName: string;
  readonly isOnByDefault: boolean;
}

const lawSwitches = Object.entries(LAW_TEXTS_BY_GROUP).flatMap(([groupName, textsById]) =>
  Object.entries(textsById).map(([id, [name, explanation]]) => ({
    id,
    name,
    explanation,
    groupName,
  })),
);

const ageSwitches = NAMED_AGE_IDS.map((id) => ({
  id,
  name: `Age of ${AGE_TEXTS[id].name}`,
  explanation: `${AGE_TEXTS[id].description} Off leaves it out of the age cycle.`,
  groupName: 'Ages',
}));

/** The 59 switches, group by group. */
export const RULE_SWITCHES: readonly RuleSwitch[] = [...lawSwitches, ...ageSwitches].map(
  (texts) => ({ ...texts, isOnByDefault: DEFAULT_SWITCH_VALUES[texts.id] }),
);

export const SWITCH_GROUP_NAMES = [...new Set(RULE_SWITCHES.map(({ groupName }) => groupName))];

/** Returns the switches that `laws` has a value for. */
export function listSetSwitches(laws: Readonly<Record<string, boolean>>): RuleSwitch[] {
  return RULE_SWITCHES.filter(({ id }) => id in laws);
}

/** Matches each word of `query` against the switch's texts and the words of its id in the game. */
export function matchesSwitchQuery(ruleSwitch: RuleSwitch, query: string): boolean {
  const { id, name, explanation, groupName } = ruleSwitch;
  const text = [name, explanation, groupName, id.replace('world_law_', '')].join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}
