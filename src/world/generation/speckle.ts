import type { TileGrid } from '../tileGrid';
import { TILES } from '../tiles/tileCatalog';

/** Larger than any height difference, so that a neighbour across the shore is the last choice. */
const SHORE_PENALTY = 256;

function listNeighbors({ tiles, width }: TileGrid, index: number): number[] {
  const neighbors = [index - width, index + width].filter(
    (cell) => cell >= 0 && cell < tiles.length,
  );
  if (index % width > 0) {
    neighbors.push(index - 1);
  }
  if (index % width < width - 1) {
    neighbors.push(index + 1);
  }
  return neighbors;
}

function copyClosestNeighbor(grid: TileGrid, index: number): void {
  const { tiles, heights } = grid;
  const { isLand } = TILES[tiles[index]];
  let closestNeighbor = index;
  let smallestDifference = Infinity;
  for (const neighbor of listNeighbors(grid, index)) {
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
  for (let index = 0, count = tiles.length; index < count; index++) {
    const tile = tiles[index];
    if (
      tile !== tiles[index - width] &&
      tile !== tiles[index + width] &&
      (tile !== tiles[index - 1] || index % width === 0) &&
      (tile !== tiles[index + 1] || index % width === width - 1)
    ) {
      copyClosestNeighbor(grid, index);
    }
  }
}
