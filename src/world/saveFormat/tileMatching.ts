import type { TileGrid } from '../tileGrid';
import { getDefaultHeight } from '../tiles/elevation';
import { findTile, getTile, TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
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

/** A save stores no heights, so each cell takes the default height of its tile. */
export function convertToTileGrid({ width, height, palette, cells }: PalettedTerrain): TileGrid {
  const paletteTiles = palette.map(matchTile);
  const paletteHeights = paletteTiles.map((tile) => getDefaultHeight(tile.elevation));
  const tiles = new Uint8Array(cells.length);
  const heights = new Uint8Array(cells.length);
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const paletteIndex = cells[cellIndex];
    tiles[cellIndex] = paletteTiles[paletteIndex].index;
    heights[cellIndex] = paletteHeights[paletteIndex];
  }
  return { width, height, tiles, heights };
}
