import type { Task } from '../task';
import type { GridSize } from '../tileGrid';
import { processRowsInSteps, TRANSPARENT_INDEX } from './cellLayers';

/**
 * Gives each opaque cell that differs from all four neighbours the index that two of them share,
 * or else that of one of them.
 */
export function removeIsolatedCells(indexes: Uint8Array, size: GridSize): Task<void> {
  const { width, height } = size;
  const lastRowStart = width * (height - 1);
  return processRowsInSteps(size, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const index = indexes[cell];
      const x = cell % width;
      // At an edge of the map, another neighbour replaces the missing one.
      const left = indexes[x > 0 ? cell - 1 : Math.min(cell + 1, end - 1)];
      if (index === left || index === TRANSPARENT_INDEX) {
        continue;
      }
      const right = x < width - 1 ? indexes[cell + 1] : left;
      const above = cell >= width ? indexes[cell - width] : right;
      const below = cell < lastRowStart ? indexes[cell + width] : above;
      if (index === right || index === above || index === below) {
        continue;
      }
      if (left === right || left === above || left === below) {
        indexes[cell] = left;
      } else {
        indexes[cell] = right === below ? right : above;
      }
    }
  });
}
