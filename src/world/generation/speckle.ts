import type { TileGrid } from '../tileGrid';
import { DEEP_OCEAN, TILES } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import type { IndexRange } from '../batches';

// Added to a neighbour's height difference, which is always smaller, to rank it after the others.
const DEEP_OCEAN_PENALTY = 256;
const SHORE_PENALTY = 512;

function getPenalty(tile: Tile, replacement: Tile): number {
  if (replacement.isLand !== tile.isLand) {
    return SHORE_PENALTY;
  }
  return replacement === DEEP_OCEAN ? DEEP_OCEAN_PENALTY : 0;
}

/** The order breaks ties, so it is part of the frozen output. */
function listNeighborsVerticalFirst({ tiles, width }: TileGrid, index: number): number[] {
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
  let closestNeighbor = index;
  let smallestDifference = Infinity;
  for (const neighbor of listNeighborsVerticalFirst(grid, index)) {
    const rise = heights[neighbor] - heights[index];
    const penalty = getPenalty(TILES[tiles[index]], TILES[tiles[neighbor]]);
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
 * it, so no river is interrupted, and deep ocean does not spread towards land.
 */
export function removeSpeckle(
  grid: TileGrid,
  rows: IndexRange = { start: 0, end: grid.height },
): void {
  const { tiles, width } = grid;
  for (let index = rows.start * width, end = rows.end * width; index < end; index++) {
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
