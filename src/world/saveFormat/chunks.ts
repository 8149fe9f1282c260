import { extractGrid } from '../editing/gridTransforms';
import type { GridSize, TileGrid } from '../tileGrid';

/** The game measures a map in square chunks with this many tiles a side. */
export const CHUNK_SIDE_LENGTH = 64;

export type PaddedGrid = Omit<TileGrid, 'heights'>;

function roundUpToChunk(tileCount: number): number {
  return Math.ceil(tileCount / CHUNK_SIDE_LENGTH) * CHUNK_SIDE_LENGTH;
}

export function getPaddedSize({ width, height }: GridSize): GridSize {
  return { width: roundUpToChunk(width), height: roundUpToChunk(height) };
}

/** Returns a copy of `grid` with deep ocean added on the right and at the bottom. */
export function padToChunks(grid: TileGrid): PaddedGrid {
  return extractGrid(grid, { x: 0, y: 0, ...getPaddedSize(grid) });
}

export function removePadding(grid: TileGrid, { width, height }: GridSize): TileGrid {
  return extractGrid(grid, { x: 0, y: 0, width, height });
}
