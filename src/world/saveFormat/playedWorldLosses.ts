import type { WorldProject } from '../project/worldProject';
import { scaleProgress, type Task } from '../task';
import { findTile } from '../tiles/tileCatalog';
import { padToChunks } from './chunks';
import { assessEditDamage, type EditDamage } from './editDamage';
import { type GameRecord, isNaturalObject, readText } from './gameRecords';
import { type GameSave, parseGameSave } from './gameSave';
import { listRemovedIds } from './recordChanges';
import { isResized } from './terrainChanges';

const RESIZE_LOSS =
  'The map was resized, so its tiles from game mods become the closest standard tiles.';

/** Returns no sentence for a count of 0. */
function describeCount(count: number, singularText: string, pluralText: string): string[] {
  return count === 0 ? [] : [`${count} ${count === 1 ? singularText : pluralText}`];
}

/** `cause` completes "1 building is" and "2 buildings are". */
function describeRemovedBuildings(buildings: ReadonlySet<GameRecord>, cause: string): string[] {
  const naturalCount = [...buildings].filter(isNaturalObject).length;
  const suffix = `${cause} and will be removed.`;
  return [
    ...describeCount(
      buildings.size - naturalCount,
      `building is ${suffix}`,
      `buildings are ${suffix}`,
    ),
    ...describeCount(
      naturalCount,
      `tree, plant or rock is ${suffix}`,
      `trees, plants or rocks are ${suffix}`,
    ),
  ];
}

function describeDamage({ records }: GameSave, damage: EditDamage): string[] {
  const removedIds = listRemovedIds(damage);
  return [
    ...describeRemovedBuildings(damage.floodedBuildings, 'flooded'),
    ...describeRemovedBuildings(damage.coveredBuildings, 'in the way of a new town'),
    ...describeCount(
      removedIds.books?.size ?? 0,
      'book will be lost with its building.',
      'books will be lost with their buildings.',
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
  return describeDamage(save, yield* scaleProgress(assessEditDamage(save, project, grid), 0.9, 1));
}
