import type { IndexRange } from '../batches';
import type { TileGrid } from '../tileGrid';

/** Changed cells as columns, in ascending cell order: entry `i` of each array is the same cell. */
export interface CellChanges {
  readonly cellIndexes: Uint32Array;
  readonly oldTiles: Uint8Array;
  readonly newTiles: Uint8Array;
  readonly oldHeights: Uint8Array;
  readonly newHeights: Uint8Array;
}

/** A block of consecutive cells is copied natively, which on Hermes is far faster than a loop. */
const BLOCK_LENGTH = 128;

/** Appends the indexes of a range at which the grids differ. Returns the new count. */
export function appendDifferingCells(
  { tiles: oldTiles, heights: oldHeights }: TileGrid,
  { tiles: newTiles, heights: newHeights }: TileGrid,
  { start, end }: IndexRange,
  cellIndexes: Uint32Array,
  previousCount: number,
): number {
  let count = previousCount;
  for (let cellIndex = start; cellIndex < end; cellIndex++) {
    if (
      oldTiles[cellIndex] !== newTiles[cellIndex] ||
      oldHeights[cellIndex] !== newHeights[cellIndex]
    ) {
      cellIndexes[count++] = cellIndex;
    }
  }
  return count;
}

function isConsecutive(cellIndexes: Uint32Array, start: number, end: number): boolean {
  return cellIndexes[end - 1] - cellIndexes[start] === end - 1 - start;
}

/** Returns the `values` at the ascending `cellIndexes`. */
export function gatherValues(values: Uint8Array, cellIndexes: Uint32Array): Uint8Array {
  const column = new Uint8Array(cellIndexes.length);
  for (let start = 0; start < column.length; start += BLOCK_LENGTH) {
    const end = Math.min(start + BLOCK_LENGTH, column.length);
    if (isConsecutive(cellIndexes, start, end)) {
      column.set(values.subarray(cellIndexes[start], cellIndexes[end - 1] + 1), start);
    } else {
      for (let index = start; index < end; index++) {
        column[index] = values[cellIndexes[index]];
      }
    }
  }
  return column;
}

/** Writes `column` to the `values` at the ascending `cellIndexes`. */
export function scatterValues(
  values: Uint8Array,
  cellIndexes: Uint32Array,
  column: Uint8Array,
): void {
  for (let start = 0; start < column.length; start += BLOCK_LENGTH) {
    const end = Math.min(start + BLOCK_LENGTH, column.length);
    if (isConsecutive(cellIndexes, start, end)) {
      values.set(column.subarray(start, end), cellIndexes[start]);
    } else {
      for (let index = start; index < end; index++) {
        values[cellIndexes[index]] = column[index];
      }
    }
  }
}
