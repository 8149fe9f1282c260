import { countTiles } from './editing/mapStatistics';
import { sumValues } from './numberArrays';
import type { TileGrid } from './tileGrid';
import { TILES } from './tiles/tileCatalog';

const LAND_TILES = TILES.filter(({ isLand }) => isLand);

/** Returns the fraction of cells that are land, from 0 to 1. */
export function computeLandShare(grid: TileGrid): number {
  const counts = countTiles(grid);
  return sumValues(LAND_TILES.map(({ index }) => counts[index])) / grid.tiles.length;
}
