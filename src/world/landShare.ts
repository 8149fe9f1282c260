import type { TileGrid } from './tileGrid';
import { TILES } from './tiles/tileCatalog';

const LAND_FLAG_BY_TILE = Uint8Array.from(TILES, (tile) => Number(tile.isLand));

/** Returns the fraction of cells that are land, from 0 to 1. */
export function computeLandShare({ tiles }: TileGrid): number {
  const cellCount = tiles.length;
  let landCellCount = 0;
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    landCellCount += LAND_FLAG_BY_TILE[tiles[cellIndex]];
  }
  return landCellCount / cellCount;
}
