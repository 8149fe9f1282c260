import {
  areAgeCyclesEqual,
  DEFAULT_AGE_CYCLE,
  fillAgeCycle,
  isAgeCyclePermanent,
  NAMED_AGE_IDS,
  RANDOM_AGE_ID,
  type AgeId,
} from './ages';
import { LAWS } from './laws';
import { mergeModLaws } from './modStack';
import type { RuleMod } from './ruleMod';

type SwitchValues = Readonly<Record<string, boolean>>;

export interface WorldRulesInput {
  /** The laws and the cycle of a played world's save. */
  readonly base?: { readonly laws: SwitchValues; readonly ageCycle?: readonly AgeId[] };
  /** In stacking order. */
  readonly mods: readonly RuleMod[];
  /** The project's own cycle. */
  readonly ageCycle?: readonly AgeId[];
}

export interface WorldRules {
  /** The value of all 59 switches, and of any other law of `base`, by the game's id. */
  readonly laws: SwitchValues;
  /** The entries of `laws` to write into a played world's save. Its other entries stay. */
  readonly changedLaws: SwitchValues;
  /** Eight slots. When `isAgeCycleChanged`, the first is not random, so a world can start in it. */
  readonly ageCycle: readonly AgeId[];
  /** Whether `ageCycle` is one permanent age. */
  readonly isAgeCyclePaused: boolean;
  /** False when a played world's save keeps all its age fields. Always true without `base`. */
  readonly isAgeCycleChanged: boolean;
  /** Whether the project has a cycle of its own that differs from that of `base`. */
  readonly isOwnCycleChosen: boolean;
}

const FALLBACK_AGE_ID = 'age_hope';

export const DEFAULT_SWITCH_VALUES: SwitchValues = {
  ...Object.fromEntries(LAWS.map((law) => [law.id, law.isOnByDefault])),
  ...Object.fromEntries(NAMED_AGE_IDS.map((ageId) => [ageId, true])),
};

/** Keeps the values of the 59 switches. They are in a fixed order, so equal laws have equal JSON. */
export function selectKnownSwitches(laws: SwitchValues): Record<string, boolean> {
  const switchIds = Object.keys(DEFAULT_SWITCH_VALUES).filter((id) => id in laws);
  return Object.fromEntries(switchIds.map((id) => [id, laws[id]]));
}

/** Leaves out the ages that are not in `enabledAgeIds`, and starts with a named age. */
function restrictAgeCycle(ageCycle: readonly AgeId[], enabledAgeIds: readonly AgeId[]): AgeId[] {
  if (enabledAgeIds.length <= 1) {
    return fillAgeCycle([enabledAgeIds.at(0) ?? FALLBACK_AGE_ID]);
  }
  const slots = ageCycle.filter((id) => id === RANDOM_AGE_ID || enabledAgeIds.includes(id));
  const startIndex = slots.findIndex((ageId) => ageId !== RANDOM_AGE_ID);
  return fillAgeCycle(
    startIndex === -1
      ? [enabledAgeIds[0], ...slots]
      : [...slots.slice(startIndex), ...slots.slice(0, startIndex)],
  );
}

/** Returns the cycle before switched-off ages are left out. */
export function getChosenAgeCycle({
  base,
  ageCycle,
}: Omit<WorldRulesInput, 'mods'>): readonly AgeId[] {
  return ageCycle ?? base?.ageCycle ?? DEFAULT_AGE_CYCLE;
}

/** Applies a stack of mods and a cycle to a played world's rules, or to the game's defaults. */
export function computeWorldRules({ base, mods, ageCycle }: WorldRulesInput): WorldRules {
  const baseLaws = { ...DEFAULT_SWITCH_VALUES, ...base?.laws };
  const chosenCycle = getChosenAgeCycle({ base, ageCycle });
  const laws = { ...baseLaws, ...selectKnownSwitches(mergeModLaws(mods)) };

  const enabledAgeIds = NAMED_AGE_IDS.filter((ageId) => laws[ageId]);
  const removedAgeIds = NAMED_AGE_IDS.filter((ageId) => baseLaws[ageId] && !laws[ageId]);
  const isAffectedByMods = removedAgeIds.some(
    (ageId) => chosenCycle.includes(ageId) || enabledAgeIds.length <= 1,
  );
  const isOwnCycleChosen =
    ageCycle !== undefined && !areAgeCyclesEqual(ageCycle, base?.ageCycle ?? []);
  const isAgeCycleChanged = base === undefined || isOwnCycleChosen || isAffectedByMods;
  if (isAgeCycleChanged && enabledAgeIds.length === 0) {
    laws[FALLBACK_AGE_ID] = true;
  }

  const writtenCycle = isAgeCycleChanged
    ? restrictAgeCycle(chosenCycle, enabledAgeIds)
    : chosenCycle;
  return {
    laws,
    changedLaws: Object.fromEntries(
      Object.entries(laws).filter(([id, isOn]) => isOn !== baseLaws[id]),
    ),
    ageCycle: writtenCycle,
    isAgeCyclePaused: isAgeCyclePermanent(writtenCycle),
    isAgeCycleChanged,
    isOwnCycleChosen,
  };
}
