import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';

/** Larger than any height difference, so that a neighbour across the shore is the last choice. */
const SHORE_PENALTY = 256;

function copyClosestNeighbor({ tiles, heights, width }: TileGrid, index: number): void {
  const { isLand } = TILES[tiles[index]];
  let closestNeighbor = index;
  let smallestDifference = Infinity;
  for (const neighbor of [index - 1, index + 1, index - width, index + width]) {
    const rise = heights[neighbor] - heights[index];
    const penalty = TILES[tiles[neighbor]].isLand === isLand ? 0 : SHORE_PENALTY;
    const difference = (rise < 0 ? -rise : rise) + penalty;
    if (difference < smallestDifference) {
      smallestDifference = difference;
      closestNeighbor = neighbor;
    }
  }
  tiles[index] = tiles[closestNeighbor];
  heights[index] = heights[closestNeighbor];
}

/**
 * Replaces each tile that differs from all four neighbours. Water stays water unless land encloses
 * it, so no river is interrupted.
 */
export function removeSpeckle(grid: TileGrid): void {
  const { tiles, width } = grid;
  for (let index = width, end = tiles.length - width; index < end; index++) {
    const tile = tiles[index];
    if (
      tile !== tiles[index - 1] &&
      tile !== tiles[index + 1] &&
      tile !== tiles[index - width] &&
      tile !== tiles[index + width]
    ) {
      copyClosestNeighbor(grid, index);
    }
  }
}
