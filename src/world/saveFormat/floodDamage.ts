import { runInBatches } from '../batches';
import { getSquaredDistance, type Point } from '../geometry';
import { scaleProgress, type Task } from '../task';
import { TILES } from '../tiles/tileCatalog';
import type { PaddedGrid } from './chunks';
import { flipRow } from './flipRow';
import { type GameRecord, readInteger } from './gameRecords';
import type { GameSave } from './gameSave';
import { RECORDS_PER_STEP } from './stepSizes';
import { matchPalette } from './tileMatching';

/** What stands on land that the editor turned into water, lava or goo. */
export interface FloodDamage {
  readonly floodedBuildings: ReadonlySet<GameRecord>;
  /** Each with its new position, with row 0 at the bottom. */
  readonly movedActors: ReadonlyMap<GameRecord, Point>;
  /** Those with no land within `MAXIMUM_MOVE_DISTANCE`. */
  readonly removedActors: ReadonlySet<GameRecord>;
}

const MAXIMUM_MOVE_DISTANCE = 12;
const ACTORS_PER_STEP = 32;
const ORIGIN = { x: 0, y: 0 };

const IS_WALKABLE_BY_TILE = TILES.map(
  ({ isLand, group, kind }) =>
    isLand && group !== 'mountain' && kind !== 'wall' && kind !== 'explosive',
);

/** Nearest first. */
function listMoveOffsets(): Point[] {
  const range = Array.from(
    { length: 2 * MAXIMUM_MOVE_DISTANCE + 1 },
    (_, index) => index - MAXIMUM_MOVE_DISTANCE,
  );
  const getDistance = (offset: Point): number => getSquaredDistance(offset, ORIGIN);
  return range
    .flatMap((y) => range.map((x) => ({ x, y })))
    .filter((offset) => getDistance(offset) <= MAXIMUM_MOVE_DISTANCE * MAXIMUM_MOVE_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/** `grid` must have the size of `save` if that has buildings or actors. */
export function* assessFloodDamage(save: GameSave, grid: PaddedGrid): Task<FloodDamage> {
  const { width, height, tiles } = grid;
  const { buildings, actors_data: actors } = save.records;
  const importedTiles = yield* scaleProgress(matchPalette(save.terrain.palette), 0, 0);
  const moveOffsets = listMoveOffsets();
  const floodedBuildings = new Set<GameRecord>();
  const movedActors = new Map<GameRecord, Point>();
  const removedActors = new Set<GameRecord>();

  /** Returns -1 outside the map. */
  function getCellIndex(x: number, y: number): number {
    return x >= 0 && x < width && y >= 0 && y < height ? flipRow(y, height) * width + x : -1;
  }

  function isFlooded(x: number, y: number): boolean {
    const cellIndex = getCellIndex(x, y);
    return (
      cellIndex !== -1 &&
      !TILES[tiles[cellIndex]].isLand &&
      TILES[importedTiles[save.terrain.cells[cellIndex]]].isLand
    );
  }

  function assessActor(actor: GameRecord): void {
    const x = readInteger(actor.x);
    const y = readInteger(actor.y);
    if (!isFlooded(x, y)) {
      return;
    }
    const offset = moveOffsets.find((candidate) => {
      const cellIndex = getCellIndex(x + candidate.x, y + candidate.y);
      return cellIndex !== -1 && IS_WALKABLE_BY_TILE[tiles[cellIndex]];
    });
    if (offset) {
      movedActors.set(actor, { x: x + offset.x, y: y + offset.y });
    } else {
      removedActors.add(actor);
    }
  }

  const buildingTask = runInBatches(buildings.length, RECORDS_PER_STEP, (startIndex, endIndex) =>
    buildings
      .slice(startIndex, endIndex)
      .filter(({ mainX, mainY }) => isFlooded(readInteger(mainX), readInteger(mainY)))
      .forEach((building) => floodedBuildings.add(building)),
  );
  const actorTask = runInBatches(actors.length, ACTORS_PER_STEP, (startIndex, endIndex) =>
    actors.slice(startIndex, endIndex).forEach(assessActor),
  );
  yield* scaleProgress(buildingTask, 0, 0.2);
  yield* scaleProgress(actorTask, 0.2, 1);
  return { floodedBuildings, movedActors, removedActors };
}
