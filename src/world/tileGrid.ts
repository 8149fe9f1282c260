import { getDefaultHeight } from './tiles/elevation';
import { DEEP_OCEAN } from './tiles/tileCatalog';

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
