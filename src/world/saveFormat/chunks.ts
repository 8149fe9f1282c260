import type { TileGrid } from '../tileGrid';
import { DEEP_OCEAN } from '../tiles/tileCatalog';

/** The game measures a map in square chunks with this many tiles a side. */
export const CHUNK_SIDE_LENGTH = 64;

function roundUpToChunk(tileCount: number): number {
  return Math.ceil(tileCount / CHUNK_SIDE_LENGTH) * CHUNK_SIDE_LENGTH;
}

/** Returns a copy of the tiles of `grid`, with deep ocean added on the right and at the bottom. */
export function padToChunks(grid: TileGrid): Omit<TileGrid, 'heights'> {
  const width = roundUpToChunk(grid.width);
  const height = roundUpToChunk(grid.height);
  const tiles = new Uint8Array(width * height).fill(DEEP_OCEAN.index);
  for (let y = 0; y < grid.height; y++) {
    tiles.set(grid.tiles.subarray(y * grid.width, (y + 1) * grid.width), y * width);
  }
  return { width, height, tiles };
}
