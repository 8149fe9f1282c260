import { getDefaultHeight } from './tiles/elevation';
import { DEEP_OCEAN, TILES } from './tiles/tileCatalog';
import type { Tile } from './tiles/tileTypes';

export interface GridSize {
  readonly width: number;
  readonly height: number;
}

/**
 * A map in row-major order with row 0 at the top. Each cell's height lies in the elevation level
 * of its tile.
 */
export interface TileGrid extends GridSize {
  /** Catalog index of each cell's tile. */
  readonly tiles: Uint8Array;
  readonly heights: Uint8Array;
}

export function createTileGrid(width: number, height: number, tile = DEEP_OCEAN): TileGrid {
  return {
    width,
    height,
    tiles: new Uint8Array(width * height).fill(tile.index),
    heights: new Uint8Array(width * height).fill(getDefaultHeight(tile.elevation)),
  };
}

export function copyGrid({ width, height, tiles, heights }: TileGrid): TileGrid {
  return { width, height, tiles: tiles.slice(), heights: heights.slice() };
}

/** A cell whose elevation level changes takes the default height of the new level. */
export function setTile({ tiles, heights }: TileGrid, cellIndex: number, tile: Tile): void {
  if (tile.elevation !== TILES[tiles[cellIndex]].elevation) {
    heights[cellIndex] = getDefaultHeight(tile.elevation);
  }
  tiles[cellIndex] = tile.index;
}
