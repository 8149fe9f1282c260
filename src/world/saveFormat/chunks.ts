import type { GridSize, TileGrid } from '../tileGrid';
import { DEEP_OCEAN } from '../tiles/tileCatalog';

/** The game measures a map in square chunks with this many tiles a side. */
export const CHUNK_SIDE_LENGTH = 64;

export type PaddedGrid = Omit<TileGrid, 'heights'>;

function roundUpToChunk(tileCount: number): number {
  return Math.ceil(tileCount / CHUNK_SIDE_LENGTH) * CHUNK_SIDE_LENGTH;
}

export function getPaddedSize({ width, height }: GridSize): GridSize {
  return { width: roundUpToChunk(width), height: roundUpToChunk(height) };
}

/** Returns `cells` with the size `newSize`, anchored at the top left. New cells are `fillValue`. */
function reframeCells(
  cells: Uint8Array,
  size: GridSize,
  newSize: GridSize,
  fillValue = 0,
): Uint8Array {
  const newCells = new Uint8Array(newSize.width * newSize.height).fill(fillValue);
  const rowLength = Math.min(size.width, newSize.width);
  for (let y = 0; y < Math.min(size.height, newSize.height); y++) {
    newCells.set(cells.subarray(y * size.width, y * size.width + rowLength), y * newSize.width);
  }
  return newCells;
}

/** Returns a copy of the tiles of `grid`, with deep ocean added on the right and at the bottom. */
export function padToChunks(grid: TileGrid): PaddedGrid {
  const size = getPaddedSize(grid);
  return { ...size, tiles: reframeCells(grid.tiles, grid, size, DEEP_OCEAN.index) };
}

export function removePadding(grid: TileGrid, { width, height }: GridSize): TileGrid {
  const size = { width, height };
  return {
    ...size,
    tiles: reframeCells(grid.tiles, grid, size),
    heights: reframeCells(grid.heights, grid, size),
  };
}
