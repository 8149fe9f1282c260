import type { Task } from './task';
import type { GridSize } from './tileGrid';

/** From `start` up to but excluding `end`. */
export interface IndexRange {
  readonly start: number;
  readonly end: number;
}

const CELLS_PER_STRIP = 40_000;

/** Passes the indexes below `count` to `processRange`, at most `batchSize` in each step. */
export function* runInBatches(
  count: number,
  batchSize: number,
  processRange: (start: number, end: number) => void,
): Task<void> {
  for (let start = 0; start < count; start += batchSize) {
    const end = Math.min(start + batchSize, count);
    processRange(start, end);
    yield end / count;
  }
}

/** Passes the rows of a map to `processRows` in strips whose area does not depend on its size. */
export function processInStrips(
  { width, height }: GridSize,
  processRows: (rows: IndexRange) => void,
  cellsPerStrip = CELLS_PER_STRIP,
): Task<void> {
  return runInBatches(height, Math.ceil(cellsPerStrip / width), (start, end) =>
    processRows({ start, end }),
  );
}
