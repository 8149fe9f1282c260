import { randomUUID } from 'node:crypto';
import type { ChallengeRule } from '../../../server/src/challenge/schemas.js';
import { createGeneratedDraft } from '../../../src/world/generation/generatedDraft';
import { generateWorld } from '../../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS, type GenParams } from '../../../src/world/generation/genParams';
import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import type { ProjectDraft } from '../../../src/world/project/worldProject';
import { loadRealMap } from '../../../src/world/realMaps/loadRealMap';
import { runTaskSync } from '../../../src/world/task';
import { getDefaultHeight } from '../../../src/world/tiles/elevation';
import { getTile, TILES } from '../../../src/world/tiles/tileCatalog';
import type { SeedWorld } from './seedWorlds';

function generateDraft(seed: string, paramChanges: Partial<GenParams>): ProjectDraft {
  const params = { ...DEFAULT_GEN_PARAMS, ...paramChanges };
  return createGeneratedDraft(seed, params, runTaskSync(generateWorld(seed, params)));
}

export function createSeedDraft(world: SeedWorld): ProjectDraft {
  const { title, source, kingdomCount = 0, modIds } = world;
  const draft =
    typeof source === 'string'
      ? runTaskSync(loadRealMap(source, 'medium'))
      : generateDraft(title, source);
  return addKingdoms({ ...draft, name: title, modIds }, kingdomCount, randomUUID);
}

/**
 * Returns a generated world that meets `rules`, with `marginPercent` to spare on each percentage.
 * The terrains are painted in bands from the highest ground down, so that they follow the relief.
 */
export function createChallengeDraft(
  rules: readonly ChallengeRule[],
  seed: string,
  marginPercent: number,
): ProjectDraft {
  const draft = generateDraft(seed, { layout: 'lake-land', size: 'small', land: 70 });
  const { tiles, heights } = draft;
  const cellIndexes = [...tiles.keys()].sort((first, second) => heights[second] - heights[first]);
  const countCells = (percent: number): number => Math.ceil((percent * tiles.length) / 100);
  function paintCells(indexes: number[], tileId: string): void {
    const tile = getTile(tileId);
    for (const cellIndex of indexes) {
      tiles[cellIndex] = tile.index;
      heights[cellIndex] = getDefaultHeight(tile.elevation);
    }
  }

  // Water is the only terrain with a maximum. The shallowest cells become beaches.
  for (const rule of rules.filter(({ type }) => type === 'maxPercentTile')) {
    const waterCells = cellIndexes.filter((index) =>
      rule.tileIds.includes(TILES[tiles[index]].key),
    );
    paintCells(waterCells.slice(0, 1 - countCells(rule.value - marginPercent)), 'sand');
  }
  for (const rule of rules.filter(({ type }) => type === 'minPercentTile')) {
    paintCells(cellIndexes.splice(0, countCells(rule.value + marginPercent)), rule.tileIds[0]);
  }

  const modIds = rules.filter(({ type }) => type === 'modRequired').map(({ param }) => param);
  const kingdomCount = rules.find(({ type }) => type === 'kingdomCount')?.value ?? 0;
  return addKingdoms({ ...draft, modIds }, kingdomCount, randomUUID);
}
