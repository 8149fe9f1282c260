import type { RuleMod } from '../mods/ruleMod';
import type { WorldProject } from '../project/worldProject';
import type { ChallengeRule, ChallengeRules } from './challengeRules';
import { summarizeSave } from './saveSummary';
import { computeVerdict, type RuleVerdict, type Verdict } from './verdict';

export interface ChecklistItem {
  readonly rule: ChallengeRule;
  readonly isMet: boolean;
  /** From 0 to 1, and 1 only when the rule is met. */
  readonly progress: number;
  /** The world's current value, such as "31.2%" or "3 of 4". */
  readonly valueText: string;
}

export interface Checklist {
  readonly items: readonly ChecklistItem[];
  readonly isComplete: boolean;
  readonly verdict: Verdict;
}

type Measurement = Pick<ChecklistItem, 'progress' | 'valueText'>;

/** Percentages round to the failing side, so that a failed rule never shows its target. */
function describeMeasurement(
  { type, value, param }: ChallengeRule,
  { measuredValue, isMet }: RuleVerdict,
  modIds: readonly string[],
): Measurement {
  switch (type) {
    case 'minPercentTile':
      return {
        progress: isMet ? 1 : measuredValue / value,
        valueText: `${Math.floor(measuredValue * 10) / 10}%`,
      };
    case 'maxPercentTile':
      return {
        progress: isMet ? 1 : (100 - measuredValue) / (100 - value),
        valueText: `${Math.ceil(measuredValue * 10) / 10}%`,
      };
    case 'kingdomCount':
      return {
        progress: isMet ? 1 : Math.min(measuredValue, value) / Math.max(measuredValue, value),
        valueText: `${measuredValue} of ${value}`,
      };
    case 'modRequired': {
      const failureText = modIds.includes(param) ? 'Overridden' : 'Off';
      return { progress: measuredValue, valueText: isMet ? 'On' : failureText };
    }
  }
}

/** Judges `project` as the server judges its export. Reads each cell once. */
export function createChecklist(
  challenge: ChallengeRules,
  project: WorldProject,
  customMods: readonly RuleMod[],
): Checklist {
  const verdict = computeVerdict(challenge, summarizeSave(project, customMods));
  const items = challenge.rules.map((rule, index) => ({
    rule,
    isMet: verdict.rules[index].isMet,
    ...describeMeasurement(rule, verdict.rules[index], project.modIds),
  }));
  return { items, isComplete: items.every(({ isMet }) => isMet), verdict };
}
