import type { Task } from '../task';

/** Work that pauses after each short step. Unlike a `Task`, it does not know its progress. */
export type Steps<Result> = Generator<undefined, Result, undefined>;

/** Reports the progress of `steps`, which pauses `stepCount` times. */
export function* reportProgress<Result>(steps: Steps<Result>, stepCount: number): Task<Result> {
  let step = steps.next();
  for (let completedCount = 1; !step.done; completedCount++) {
    yield completedCount / stepCount;
    step = steps.next();
  }
  return step.value;
}

/** From row `start` up to but excluding row `end`. */
export interface RowRange {
  readonly start: number;
  readonly end: number;
}

/** Every world's side is a multiple of this. */
const STRIP_COUNT = 4;

/** Passes the rows of a map to `processRows` in strips, one step each. */
export function* processInStrips(side: number, processRows: (rows: RowRange) => void): Steps<void> {
  const rowCount = side / STRIP_COUNT;
  for (let start = 0; start < side; start += rowCount) {
    processRows({ start, end: start + rowCount });
    yield;
  }
}
