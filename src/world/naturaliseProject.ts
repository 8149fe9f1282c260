import { processInStrips } from './batches';
import type { NaturaliseParams } from './generation/sketch/naturaliseParams';
import { naturaliseSketch } from './generation/sketch/naturaliseSketch';
import { countZones, ZONE_SIDE_LENGTH } from './kingdoms/zones';
import type { WorldProject } from './project/worldProject';
import { parseGameSave } from './saveFormat/gameSave';
import { convertToTileGrid } from './saveFormat/tileMatching';
import { scaleProgress, type Task } from './task';
import { copyGrid, type TileGrid } from './tileGrid';
import { TILES } from './tiles/tileCatalog';

/** New land's ragged coast and shallows stay within this many zones of it. */
const COAST_ZONE_DISTANCE = 3;

const IS_WATER_BY_TILE = TILES.map(({ group }) => group === 'water');

/** Returns, for each zone in row-major order, whether land was added in it or near it. */
function* findZonesNearNewLand(grid: TileGrid, importedTiles: Uint8Array): Task<Uint8Array> {
  const { width, tiles } = grid;
  const columnCount = countZones(width);
  const rowCount = countZones(grid.height);
  const zonesWithNewLand = new Set<number>();
  yield* processInStrips(grid, ({ start, end }) => {
    for (let y = start; y < end; y++) {
      for (let x = 0, cellIndex = y * width; x < width; x++, cellIndex++) {
        if (IS_WATER_BY_TILE[importedTiles[cellIndex]] && !IS_WATER_BY_TILE[tiles[cellIndex]]) {
          zonesWithNewLand.add(
            Math.floor(y / ZONE_SIDE_LENGTH) * columnCount + Math.floor(x / ZONE_SIDE_LENGTH),
          );
        }
      }
    }
  });
  const isNearByZone = new Uint8Array(columnCount * rowCount);
  zonesWithNewLand.forEach((zoneIndex) => {
    const column = zoneIndex % columnCount;
    const firstColumn = Math.max(column - COAST_ZONE_DISTANCE, 0);
    const endColumn = Math.min(column + COAST_ZONE_DISTANCE + 1, columnCount);
    const row = Math.floor(zoneIndex / columnCount);
    for (let y = Math.max(row - COAST_ZONE_DISTANCE, 0); y <= row + COAST_ZONE_DISTANCE; y++) {
      isNearByZone.fill(1, y * columnCount + firstColumn, y * columnCount + endColumn);
    }
  });
  return isNearByZone;
}

/** Returns `grid` with the cells of `naturalGrid` for its new land, and for sea that rises around it. */
function* mergeNewLand(
  grid: TileGrid,
  importedTiles: Uint8Array,
  naturalGrid: TileGrid,
): Task<TileGrid> {
  const isNearByZone = yield* scaleProgress(findZonesNearNewLand(grid, importedTiles), 0, 0.5);
  const { width, height, tiles, heights } = copyGrid(grid);
  const merge = processInStrips(grid, ({ start, end }) => {
    for (let y = start; y < end; y++) {
      const firstZoneIndex = Math.floor(y / ZONE_SIDE_LENGTH) * countZones(width);
      for (let x = 0, cellIndex = y * width; x < width; x++, cellIndex++) {
        if (
          isNearByZone[firstZoneIndex + Math.floor(x / ZONE_SIDE_LENGTH)] &&
          IS_WATER_BY_TILE[importedTiles[cellIndex]] &&
          (!IS_WATER_BY_TILE[tiles[cellIndex]] ||
            TILES[naturalGrid.tiles[cellIndex]].elevation > TILES[tiles[cellIndex]].elevation)
        ) {
          tiles[cellIndex] = naturalGrid.tiles[cellIndex];
          heights[cellIndex] = naturalGrid.heights[cellIndex];
        }
      }
    }
  });
  yield* scaleProgress(merge, 0.5, 1);
  return { width, height, tiles, heights };
}

/** In a world with records from the game, the land that it came with stays as it is. */
export function* naturaliseProject(
  project: WorldProject,
  seed: string,
  params: NaturaliseParams,
): Task<TileGrid> {
  const naturalisation = naturaliseSketch(project, seed, params);
  if (!project.sourceSave || !project.playedWorld?.hasRecords) {
    return yield* naturalisation;
  }
  const { terrain } = yield* scaleProgress(parseGameSave(project.sourceSave), 0, 0.3);
  const importedGrid = yield* scaleProgress(convertToTileGrid(terrain), 0.3, 0.35);
  const naturalGrid = yield* scaleProgress(naturalisation, 0.35, 0.9);
  return yield* scaleProgress(mergeNewLand(project, importedGrid.tiles, naturalGrid), 0.9, 1);
}
