import { type Task, scaleProgress } from '../task';
import type { GridSize } from '../tileGrid';
import { TILE_KEYS } from '../tiles/tileCatalog';
import type { PaddedGrid } from './chunks';
import { encodeRows } from './jsonEncoding';
import type { MemberChanges } from './rawJson';

/** A map of game tile ids, which need not be in the catalog. Row 0 is the top. */
export interface PalettedTerrain extends GridSize {
  /** Distinct game tile ids. */
  readonly palette: readonly string[];
  /** Index into `palette` of each cell, in row-major order. */
  readonly cells: Uint8Array | Uint16Array;
}

/** The game's run-length encoding of a map, under its key names. Row 0 is the bottom. */
export interface TerrainRuns {
  /** The tile ids in use, in order of first occurrence. */
  tileMap: string[];
  /** For each row, the index into `tileMap` of each run. */
  tileArray: number[][];
  /** For each row, the length of each run. */
  tileAmounts: number[][];
}

const ROWS_PER_STEP = 32;
const UNASSIGNED_INDEX = -1;

export function* encodeTerrainRuns(terrain: PalettedTerrain): Task<TerrainRuns> {
  const { width, height, palette, cells } = terrain;
  const runs: TerrainRuns = { tileMap: [], tileArray: [], tileAmounts: [] };
  const tileMapIndexes = new Int32Array(palette.length).fill(UNASSIGNED_INDEX);

  function appendRow(row: PalettedTerrain['cells']): void {
    const runIndexes: number[] = [];
    const runLengths: number[] = [];
    for (let x = 0; x < width;) {
      const runStart = x;
      const paletteIndex = row[x];
      while (x < width && row[x] === paletteIndex) {
        x++;
      }
      if (tileMapIndexes[paletteIndex] === UNASSIGNED_INDEX) {
        tileMapIndexes[paletteIndex] = runs.tileMap.length;
        runs.tileMap.push(palette[paletteIndex]);
      }
      runIndexes.push(tileMapIndexes[paletteIndex]);
      runLengths.push(x - runStart);
    }
    runs.tileArray.push(runIndexes);
    runs.tileAmounts.push(runLengths);
  }

  for (let y = height - 1; y >= 0; y--) {
    appendRow(cells.subarray(y * width, (y + 1) * width));
    if (y % ROWS_PER_STEP === 0) {
      yield 1 - y / height;
    }
  }
  return runs;
}

/** Returns the members of `TerrainRuns`, with the two long ones as encoded JSON. */
export function* encodeTerrainMembers(terrain: PalettedTerrain): Task<MemberChanges> {
  const { tileMap, tileArray, tileAmounts } = yield* scaleProgress(
    encodeTerrainRuns(terrain),
    0,
    0.6,
  );
  return {
    tileMap,
    tileArray: yield* scaleProgress(encodeRows(tileArray), 0.6, 0.8),
    tileAmounts: yield* scaleProgress(encodeRows(tileAmounts), 0.8, 1),
  };
}

export function createCatalogTerrain({ width, height, tiles }: PaddedGrid): PalettedTerrain {
  return { width, height, palette: TILE_KEYS, cells: tiles };
}
