import type { Task } from '../task';

export const CELLS_PER_STEP = 64 * 1024;
export const RECORDS_PER_STEP = 256;

/** Calls `processRange` for consecutive ranges of the indexes below `count`, one range a step. */
export function* runInBatches(
  count: number,
  batchSize: number,
  processRange: (startIndex: number, endIndex: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < count; startIndex += batchSize) {
    const endIndex = Math.min(startIndex + batchSize, count);
    processRange(startIndex, endIndex);
    yield endIndex / count;
  }
}
