import type { SaveSummary } from '../uploads/saveSummary.js';
import { areLawsInForce } from './presetMods.js';
import type { ChallengeRule, RuleVerdict, Scoring, Verdict } from './schemas.js';
import { matchTileId, TERRAINS } from './terrains.js';

const POINTS_PER_RULE = 200;
const PENALTY_PER_PERCENT = 20;
const POINTS_PER_TERRAIN = 20;
const MINIMUM_TERRAIN_PERCENT = 1;
const MAXIMUM_TERRAIN_COUNT = 20;

export const SCORING: Scoring = {
  explanation: [
    `Precision: each rule is worth ${POINTS_PER_RULE} points. A percentage rule loses ` +
      `${PENALTY_PER_PERCENT} for every 1% that you are away from its target, so aim close.`,
    `Variety: ${POINTS_PER_TERRAIN} points for each kind of terrain that covers at least ` +
      `${MINIMUM_TERRAIN_PERCENT}% of the map, up to ${MAXIMUM_TERRAIN_COUNT} kinds.`,
    'Your best entry of the day counts. In a tie, the earlier entry ranks higher.',
  ],
  pointsPerRule: POINTS_PER_RULE,
  penaltyPerPercent: PENALTY_PER_PERCENT,
  pointsPerTerrain: POINTS_PER_TERRAIN,
  minimumTerrainPercent: MINIMUM_TERRAIN_PERCENT,
  maximumTerrainCount: MAXIMUM_TERRAIN_COUNT,
  terrains: [...TERRAINS],
};

type JudgedSave = Pick<SaveSummary, 'tileCounts' | 'kingdomCount' | 'laws'>;

/** Counts tiles by their id in the app's catalog. */
class TileCounter {
  readonly totalCount: number = 0;
  private readonly countByTileId = new Map<string, number>();

  constructor(saveTileCounts: SaveSummary['tileCounts']) {
    for (const [saveTileId, count] of saveTileCounts) {
      const tileId = matchTileId(saveTileId);
      this.countByTileId.set(tileId, this.countTiles([tileId]) + count);
      this.totalCount += count;
    }
  }

  countTiles(tileIds: readonly string[]): number {
    return tileIds.reduce((sum, tileId) => sum + (this.countByTileId.get(tileId) ?? 0), 0);
  }
}

function judgePercentRule(rule: ChallengeRule, counter: TileCounter): RuleVerdict {
  const count = counter.countTiles(rule.tileIds);
  // Integer arithmetic, so that a world exactly on the target meets the rule on every engine.
  const excess = 100 * count - rule.value * counter.totalCount;
  const isMet = rule.type === 'minPercentTile' ? excess >= 0 : excess <= 0;
  const penalty = Math.floor((PENALTY_PER_PERCENT * Math.abs(excess)) / counter.totalCount);
  return {
    isMet,
    measuredValue: (100 * count) / counter.totalCount,
    points: isMet ? Math.max(0, POINTS_PER_RULE - penalty) : 0,
  };
}

function judgeRule(rule: ChallengeRule, save: JudgedSave, counter: TileCounter): RuleVerdict {
  if (rule.type === 'minPercentTile' || rule.type === 'maxPercentTile') {
    return judgePercentRule(rule, counter);
  }
  const measuredValue =
    rule.type === 'kingdomCount' ? save.kingdomCount : Number(areLawsInForce(rule.laws, save.laws));
  const isMet = measuredValue === rule.value;
  return { isMet, measuredValue, points: isMet ? POINTS_PER_RULE : 0 };
}

export function judgeSave(rules: readonly ChallengeRule[], save: JudgedSave): Verdict {
  const counter = new TileCounter(save.tileCounts);
  const ruleVerdicts = rules.map((rule) => judgeRule(rule, save, counter));
  const precisionPoints = ruleVerdicts.reduce((sum, { points }) => sum + points, 0);
  const terrainCount = TERRAINS.filter(
    ({ tileIds }) =>
      100 * counter.countTiles(tileIds) >= MINIMUM_TERRAIN_PERCENT * counter.totalCount,
  ).length;
  const varietyPoints = POINTS_PER_TERRAIN * Math.min(terrainCount, MAXIMUM_TERRAIN_COUNT);
  const score = ruleVerdicts.every(({ isMet }) => isMet) ? precisionPoints + varietyPoints : 0;
  return { rules: ruleVerdicts, precisionPoints, terrainCount, varietyPoints, score };
}
