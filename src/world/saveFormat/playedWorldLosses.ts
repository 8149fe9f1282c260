import type { WorldProject } from '../project/worldProject';
import type { Task } from '../task';
import { findTile } from '../tiles/tileCatalog';
import { padToChunks } from './chunks';
import { assessFloodDamage, type FloodDamage } from './floodDamage';
import { isCityBuilding, readText } from './gameRecords';
import { type GameSave, parseGameSave } from './gameSave';
import { listRemovedIds } from './recordChanges';
import { scaleProgress } from './scaleProgress';
import { isResized } from './terrainChanges';

const RESIZE_LOSS =
  'The map was resized, so its tiles from game mods become the closest standard tiles.';

/** Returns no sentence for a count of 0. */
function describeCount(count: number, singularText: string, pluralText: string): string[] {
  return count === 0 ? [] : [`${count} ${count === 1 ? singularText : pluralText}`];
}

function describeFloodDamage({ records }: GameSave, damage: FloodDamage): string[] {
  const removedIds = listRemovedIds(damage);
  const cityBuildingCount = [...damage.removedBuildings].filter(isCityBuilding).length;
  return [
    ...describeCount(
      cityBuildingCount,
      'town building is flooded and will be removed.',
      'town buildings are flooded and will be removed.',
    ),
    ...describeCount(
      removedIds.books?.size ?? 0,
      'book in a flooded building will be removed.',
      'books in flooded buildings will be removed.',
    ),
    ...describeCount(
      damage.removedBuildings.size - cityBuildingCount,
      'tree, plant, rock or ruin is flooded and will be removed.',
      'trees, plants, rocks or ruins are flooded and will be removed.',
    ),
    ...describeCount(
      damage.movedActors.size,
      'creature is in the flood and will move to the nearest land.',
      'creatures are in the flood and will move to the nearest land.',
    ),
    ...describeCount(
      damage.removedActors.size,
      'creature is too far from land and will be removed with what it carries.',
      'creatures are too far from land and will be removed with what they carry.',
    ),
    ...records.kingdoms
      .filter(({ kingID }) => removedIds.actors_data?.has(kingID))
      .map(({ name }) => `${readText(name)} will lose its ruler.`),
  ];
}

/**
 * Returns one sentence for each kind of record that the edits remove from a played world, in the
 * user's words. The list is empty for other worlds.
 */
export function* describePlayedWorldLosses(project: WorldProject): Task<string[]> {
  if (!project.sourceSave) {
    return [];
  }
  const grid = padToChunks(project);
  const save = yield* scaleProgress(parseGameSave(project.sourceSave), 0, 0.9);
  if (isResized(save, grid)) {
    return save.terrain.palette.every((tileId) => findTile(tileId)) ? [] : [RESIZE_LOSS];
  }
  return describeFloodDamage(save, yield* scaleProgress(assessFloodDamage(save, grid), 0.9, 1));
}
