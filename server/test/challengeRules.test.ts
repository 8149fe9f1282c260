import { describe, expect, it } from 'vitest';
import { createDailyRules } from '../src/challenge/dailyRules.js';
import { getUtcDate } from '../src/challenge/dates.js';
import { judgeSave, SCORING } from '../src/challenge/judge.js';
import { PRESET_MODS } from '../src/challenge/presetMods.js';
import type { ChallengeRule } from '../src/challenge/schemas.js';
import { matchTileId, TERRAINS } from '../src/challenge/terrains.js';
import presetModVectors from './vectors/presetMods.json' with { type: 'json' };
import scoringVector from './vectors/scoring.json' with { type: 'json' };
import tileMatchVectors from './vectors/tileMatches.json' with { type: 'json' };
import verdictVectors from './vectors/verdicts.json' with { type: 'json' };

const TEN_YEARS_OF_RULES = Array.from({ length: 3653 }, (_, dayIndex) =>
  createDailyRules(getUtcDate(new Date(Date.UTC(2027, 0, 1 + dayIndex)))),
);

/** Returns a save of 100 tiles that is on each target and spreads the rest over other terrains. */
function createPerfectSave(rules: ChallengeRule[]) {
  const tileCounts = new Map<string, number>();
  const addTiles = ([tileId = '']: string[], count: number) =>
    tileCounts.set(tileId, (tileCounts.get(tileId) ?? 0) + count);
  const percentRules = rules.filter(({ tileIds }) => tileIds.length > 0);
  const otherTerrains = TERRAINS.filter(({ id }) => rules.every(({ param }) => param !== id));
  percentRules.forEach(({ tileIds, value }) => addTiles(tileIds, value));
  const remainingCount = percentRules.reduce((count, { value }) => count - value, 100);
  for (let index = 0; index < remainingCount; index++) {
    addTiles(otherTerrains[index % otherTerrains.length]?.tileIds ?? [], 1);
  }
  return {
    tileCounts,
    kingdomCount: rules.find(({ type }) => type === 'kingdomCount')?.value ?? 0,
    laws: new Map(rules.flatMap(({ laws }) => Object.entries(laws))),
  };
}

describe('the daily rules of ten years', () => {
  it('are three a day, and one world can meet them with a perfect score', () => {
    const scores = TEN_YEARS_OF_RULES.map(
      (rules) => judgeSave(rules, createPerfectSave(rules)).score,
    );

    expect(new Set(TEN_YEARS_OF_RULES.map(({ length }) => length))).toEqual(new Set([3]));
    expect(new Set(scores)).toEqual(new Set([1000]));
  });

  it('feature another terrain than the day before', () => {
    const terrainIds = TEN_YEARS_OF_RULES.map(([rule]) => rule?.param);

    expect(terrainIds.filter((id, index) => id === terrainIds[index - 1])).toEqual([]);
  });

  it('seldom repeat', () => {
    const texts = TEN_YEARS_OF_RULES.map((rules) => rules.map(({ text }) => text).join());

    expect(new Set(texts).size).toBeGreaterThan(0.9 * texts.length);
  });

  it('use every preset mod', () => {
    const modRules = TEN_YEARS_OF_RULES.flat().filter(({ type }) => type === 'modRequired');

    expect(new Set(modRules.map(({ param }) => param)).size).toBe(PRESET_MODS.length);
  });
});

describe('the vectors that the app shares', () => {
  it.each(verdictVectors)('give the verdict of $name', (vector) => {
    const save = {
      tileCounts: new Map(Object.entries(vector.tileCounts) as [string, number][]),
      kingdomCount: vector.kingdomCount,
      laws: new Map(Object.entries(vector.laws) as [string, boolean][]),
    };

    expect(judgeSave(vector.rules as ChallengeRule[], save)).toEqual(vector.expectedVerdict);
  });

  it.each(tileMatchVectors)('match $saveTileId to $catalogTileId', (vector) => {
    expect(matchTileId(vector.saveTileId)).toBe(vector.catalogTileId);
  });

  it('hold the preset mods', () => {
    expect(PRESET_MODS).toEqual(presetModVectors);
  });

  it('hold the scoring parameters', () => {
    expect(SCORING).toEqual(scoringVector);
  });
});
