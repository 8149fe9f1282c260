import { toByteArray } from 'base64-js';
import { inflateRaw } from 'pako';
import type { Task } from '../task';
import type { GridSize, TileGrid } from '../tileGrid';
import { getTile } from '../tiles/tileCatalog';

/** The content of a file in assets/real-maps/grids. Both byte fields are raw deflate in Base64. */
export interface StoredGrid extends GridSize {
  readonly tileKeys: readonly string[];
  /** Byte pairs in row-major order: an index into `tileKeys` and a run length. */
  readonly tileRuns: string;
  /** One byte per cell. */
  readonly heights: string;
}

function expandTileRuns(runs: Uint8Array, { width, height, tileKeys }: StoredGrid): Uint8Array {
  const catalogIndexes = tileKeys.map((key) => getTile(key).index);
  const tiles = new Uint8Array(width * height);
  for (let offset = 0, runStart = 0, byteCount = runs.length; offset < byteCount; offset += 2) {
    const runEnd = runStart + runs[offset + 1];
    tiles.fill(catalogIndexes[runs[offset]], runStart, runEnd);
    runStart = runEnd;
  }
  return tiles;
}

export function* decodeStoredGrid(storedGrid: StoredGrid): Task<TileGrid> {
  const { width, height } = storedGrid;
  const tiles = expandTileRuns(inflateRaw(toByteArray(storedGrid.tileRuns)), storedGrid);
  yield 0.25;
  const deflatedHeights = toByteArray(storedGrid.heights);
  yield 0.4;
  return { width, height, tiles, heights: inflateRaw(deflatedHeights) };
}
