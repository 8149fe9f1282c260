import { runInBatches } from '../batches';
import { scaleProgress, type Task } from '../task';
import type { GridSize } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';
import type { PaddedGrid } from './chunks';
import { flipRow } from './flipRow';
import { hasPositionedRecords, readInteger, readList, TILE_INDEX_LIST_KEYS } from './gameRecords';
import type { GameSave } from './gameSave';
import type { MemberChanges } from './rawJson';
import { CELLS_PER_STEP } from './stepSizes';
import { createFrameFields } from './saveDocument';
import { createCatalogTerrain, encodeTerrainMembers } from './terrainRuns';
import { matchPalette } from './tileMatching';

export function isResized({ terrain }: GameSave, paddedSize: GridSize): boolean {
  return terrain.width !== paddedSize.width || terrain.height !== paddedSize.height;
}

/** No cell of a resized map corresponds to a cell of the save, so it is written from the catalog. */
function* replaceTerrain(save: GameSave, grid: PaddedGrid): Task<MemberChanges> {
  if (hasPositionedRecords(save.records)) {
    throw new RangeError(`A save with records cannot be resized to ${grid.width}x${grid.height}`);
  }
  const { hotkey_tabs_data, ...frameFields } = createFrameFields(grid);
  return {
    ...frameFields,
    ...(yield* encodeTerrainMembers(createCatalogTerrain(grid))),
    ...Object.fromEntries(TILE_INDEX_LIST_KEYS.map((key) => [key, []])),
  };
}

/** Fire and frost end on a cell that was painted over. */
function* filterTileIndexLists(save: GameSave, newCells: ArrayLike<number>): Task<MemberChanges> {
  const { width, height, cells } = save.terrain;
  const changes: Record<string, unknown[]> = {};
  for (const key of TILE_INDEX_LIST_KEYS) {
    const tileIndexes = readList(save.document[key]);
    const keptIndexes: unknown[] = [];
    yield* runInBatches(tileIndexes.length, CELLS_PER_STEP / 4, (startIndex, endIndex) => {
      for (const value of tileIndexes.slice(startIndex, endIndex)) {
        const tileIndex = readInteger(value, -1);
        const cellIndex =
          flipRow(Math.floor(tileIndex / width), height) * width + (tileIndex % width);
        if (tileIndex < 0 || newCells[cellIndex] === cells[cellIndex]) {
          keptIndexes.push(value);
        }
      }
    });
    if (keptIndexes.length < tileIndexes.length) {
      changes[key] = keptIndexes;
    }
  }
  return changes;
}

/**
 * Returns the top-level values that `grid` changes in `save`. A cell whose tile still equals the
 * imported one keeps its id, which may be a mod's.
 */
export function* createTerrainChanges(save: GameSave, grid: PaddedGrid): Task<MemberChanges> {
  if (isResized(save, grid)) {
    return yield* replaceTerrain(save, grid);
  }
  const { tiles } = grid;
  const importedTiles = yield* scaleProgress(matchPalette(save.terrain.palette), 0, 0);
  const palette = [...save.terrain.palette];
  const paletteIndexByTile = TILES.map(({ key }) =>
    palette.includes(key) ? palette.indexOf(key) : palette.push(key) - 1,
  );
  const cells = save.terrain.cells.slice();
  let changedCellCount = 0;
  const comparison = runInBatches(cells.length, CELLS_PER_STEP, (startIndex, endIndex) => {
    for (let cellIndex = startIndex; cellIndex < endIndex; cellIndex++) {
      if (tiles[cellIndex] !== importedTiles[cells[cellIndex]]) {
        cells[cellIndex] = paletteIndexByTile[tiles[cellIndex]];
        changedCellCount++;
      }
    }
  });
  yield* scaleProgress(comparison, 0, 0.4);
  if (changedCellCount === 0) {
    return {};
  }
  return {
    ...(yield* scaleProgress(encodeTerrainMembers({ ...save.terrain, palette, cells }), 0.4, 1)),
    ...(yield* scaleProgress(filterTileIndexLists(save, cells), 1, 1)),
  };
}
