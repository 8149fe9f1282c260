import { runInBatches } from '../batches';
import { scaleProgress, type Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { findTile, getTile, TILES } from '../tiles/tileCatalog';
import { DEFAULT_HEIGHT_BY_TILE } from '../tiles/tileTables';
import type { Tile } from '../tiles/tileTypes';
import { CELLS_PER_STEP } from './stepSizes';
import type { PalettedTerrain } from './terrainRuns';

const FALLBACK_TILE = getTile('soil_low');

/**
 * Returns the catalog tile for a game tile id of the form `main` or `main:top`. It matches the full
 * id, then the top tile, then the main tile, and gives bare soil when a mod defines both.
 */
export function matchTile(tileId: string): Tile {
  const [mainId] = tileId.split(':');
  const topSuffix = tileId.slice(mainId.length);
  const findByTopTile = (): Tile | undefined =>
    topSuffix === '' ? undefined : TILES.find((tile) => tile.key.endsWith(topSuffix));
  return findTile(tileId) ?? findByTopTile() ?? findTile(mainId) ?? FALLBACK_TILE;
}

/** Returns the catalog index of the tile that matches each id of `palette`. */
export function* matchPalette(palette: readonly string[]): Task<Uint8Array> {
  const tileIndexes = new Uint8Array(palette.length);
  for (const [paletteIndex, tileId] of palette.entries()) {
    tileIndexes[paletteIndex] = matchTile(tileId).index;
    yield paletteIndex / palette.length;
  }
  return tileIndexes;
}

/** A save stores no heights, so each cell takes the default height of its tile. */
export function* convertToTileGrid(terrain: PalettedTerrain): Task<TileGrid> {
  const { width, height, palette, cells } = terrain;
  const paletteTiles = yield* scaleProgress(matchPalette(palette), 0, 0);
  const paletteHeights = paletteTiles.map((index) => DEFAULT_HEIGHT_BY_TILE[index]);
  const tiles = new Uint8Array(cells.length);
  const heights = new Uint8Array(cells.length);
  yield* runInBatches(cells.length, CELLS_PER_STEP, (startIndex, endIndex) => {
    for (let cellIndex = startIndex; cellIndex < endIndex; cellIndex++) {
      const paletteIndex = cells[cellIndex];
      tiles[cellIndex] = paletteTiles[paletteIndex];
      heights[cellIndex] = paletteHeights[paletteIndex];
    }
  });
  return { width, height, tiles, heights };
}
