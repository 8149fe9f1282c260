import { clamp } from '../../arithmetic';
import type { Task } from '../../task';
import type { TileGrid } from '../../tileGrid';
import { ELEVATION } from '../../tiles/elevation';
import { TILES } from '../../tiles/tileCatalog';
import { processInStrips, type IndexRange } from '../../batches';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from '../field';
import { getFieldPosition, type SketchFrame } from './sketchFrame';

/** The mean over the tiles of each field cell, from 0 to 1. */
export interface SketchCoverage {
  readonly land: Field;
  /** Mountains count fully and hills in part. */
  readonly mountains: Field;
}

interface CoverageSums extends SketchCoverage {
  readonly tileCounts: Field;
}

const HILL_WEIGHT = 0.26;
/** Lava and goo are not land in the game, but they are no sea either. */
const LAND_WEIGHT_BY_TILE = Float32Array.from(TILES, ({ group }) => Number(group !== 'water'));
const MOUNTAIN_WEIGHT_BY_TILE = Float32Array.from(TILES, ({ elevation }) =>
  elevation === ELEVATION.hills ? HILL_WEIGHT : Number(elevation > ELEVATION.hills),
);

export function hasDrawnLand({ tiles }: TileGrid): boolean {
  return TILES.some(({ index }) => LAND_WEIGHT_BY_TILE[index] && tiles.includes(index));
}

function addRows(
  sums: CoverageSums,
  tiles: Uint8Array,
  frame: SketchFrame,
  rows: IndexRange,
): void {
  const { land, mountains, tileCounts } = sums;
  const { width, side, left, top } = frame;
  const columns = Int32Array.from({ length: width }, (_, x) => getFieldPosition(left + x, side));
  for (let y = rows.start, index = y * width; y < rows.end; y++) {
    const rowOffset = getFieldPosition(top + y, side) * FIELD_SIDE;
    for (let x = 0; x < width; x++, index++) {
      const cell = rowOffset + columns[x];
      const tile = tiles[index];
      tileCounts[cell]++;
      if (LAND_WEIGHT_BY_TILE[tile]) {
        land[cell]++;
        mountains[cell] += MOUNTAIN_WEIGHT_BY_TILE[tile];
      }
    }
  }
}

/** A cell outside the map takes the mean of the nearest cell inside it. */
function computeMeans(sums: Field, tileCounts: Field, { columns, rows }: SketchFrame): Field {
  const side = FIELD_SIDE;
  const means = new Float32Array(FIELD_CELL_COUNT);
  for (let y = 0; y < side; y++) {
    const sourceOffset = clamp(y, rows.start, rows.end - 1) * side;
    const row = means.subarray(y * side, (y + 1) * side);
    for (let x = columns.start, end = columns.end; x < end; x++) {
      row[x] = sums[sourceOffset + x] / tileCounts[sourceOffset + x];
    }
    row.fill(row[columns.start], 0, columns.start).fill(row[columns.end - 1], columns.end);
  }
  return means;
}

export function* measureCoverage(sketch: TileGrid, frame: SketchFrame): Task<SketchCoverage> {
  const sums = {
    land: new Float32Array(FIELD_CELL_COUNT),
    mountains: new Float32Array(FIELD_CELL_COUNT),
    tileCounts: new Float32Array(FIELD_CELL_COUNT),
  };
  yield* processInStrips(sketch, (rows) => addRows(sums, sketch.tiles, frame, rows));
  return {
    land: computeMeans(sums.land, sums.tileCounts, frame),
    mountains: computeMeans(sums.mountains, sums.tileCounts, frame),
  };
}
