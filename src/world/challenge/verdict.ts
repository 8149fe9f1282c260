import { sumValues } from '../numberArrays';
import type { ChallengeRule, ChallengeRules, Scoring } from './challengeRules';
import type { SaveSummary } from './saveSummary';

// The server judges entries with its own code. server/test/vectors holds both to the same results.

export interface RuleVerdict {
  readonly isMet: boolean;
  /** In the unit of the rule's `value`. */
  readonly measuredValue: number;
  readonly points: number;
}

export interface Verdict {
  readonly rules: readonly RuleVerdict[];
  readonly precisionPoints: number;
  readonly terrainCount: number;
  readonly varietyPoints: number;
  /** 0 while any rule fails. */
  readonly score: number;
}

/** Compares with integers only, so that a map exactly on `percent` has an `excess` of 0. */
function measureCoverage(
  { tileCounts }: SaveSummary,
  tileIds: readonly string[],
  percent: number,
): { count: number; totalCount: number; excess: number } {
  const count = sumValues(tileIds.map((tileId) => tileCounts.get(tileId) ?? 0));
  const totalCount = sumValues([...tileCounts.values()]);
  return { count, totalCount, excess: 100 * count - percent * totalCount };
}

function judgeRule(rule: ChallengeRule, scoring: Scoring, save: SaveSummary): RuleVerdict {
  const createVerdict = (isMet: boolean, measuredValue: number, penalty = 0): RuleVerdict => ({
    isMet,
    measuredValue,
    points: isMet ? Math.max(0, scoring.pointsPerRule - penalty) : 0,
  });
  switch (rule.type) {
    case 'kingdomCount':
      return createVerdict(save.kingdomCount === rule.value, save.kingdomCount);
    case 'modRequired': {
      const isInForce = Object.entries(rule.laws).every(([id, isOn]) => save.laws[id] === isOn);
      return createVerdict(isInForce, Number(isInForce));
    }
    case 'minPercentTile':
    case 'maxPercentTile': {
      const { count, totalCount, excess } = measureCoverage(save, rule.tileIds, rule.value);
      return createVerdict(
        rule.type === 'minPercentTile' ? excess >= 0 : excess <= 0,
        (100 * count) / totalCount,
        Math.floor((scoring.penaltyPerPercent * Math.abs(excess)) / totalCount),
      );
    }
  }
}

export function computeVerdict({ rules, scoring }: ChallengeRules, save: SaveSummary): Verdict {
  const ruleVerdicts = rules.map((rule) => judgeRule(rule, scoring, save));
  const precisionPoints = sumValues(ruleVerdicts.map(({ points }) => points));
  const terrainCount = scoring.terrains.filter(
    ({ tileIds }) => measureCoverage(save, tileIds, scoring.minimumTerrainPercent).excess >= 0,
  ).length;
  const varietyPoints =
    scoring.pointsPerTerrain * Math.min(terrainCount, scoring.maximumTerrainCount);
  return {
    rules: ruleVerdicts,
    precisionPoints,
    terrainCount,
    varietyPoints,
    score: ruleVerdicts.every(({ isMet }) => isMet) ? precisionPoints + varietyPoints : 0,
  };
}
