import type { TileGrid } from '../tileGrid';

/** Changed cells as columns: entry `i` of every array describes the same cell. */
export interface CellChanges {
  readonly cellIndexes: Uint32Array;
  readonly oldTiles: Uint8Array;
  readonly newTiles: Uint8Array;
  readonly oldHeights: Uint8Array;
  readonly newHeights: Uint8Array;
}

/** The result of one gesture. It lists each cell at most once. */
export interface UndoStep extends CellChanges {
  readonly chunkIndexes: ReadonlySet<number>;
}

export function allocateCellChanges(capacity: number): CellChanges {
  return {
    cellIndexes: new Uint32Array(capacity),
    oldTiles: new Uint8Array(capacity),
    newTiles: new Uint8Array(capacity),
    oldHeights: new Uint8Array(capacity),
    newHeights: new Uint8Array(capacity),
  };
}

/** Returns a copy of `changes` that is truncated or zero-padded to `capacity` entries. */
export function resizeCellChanges(changes: CellChanges, capacity: number): CellChanges {
  const resized = allocateCellChanges(capacity);
  resized.cellIndexes.set(changes.cellIndexes.subarray(0, capacity));
  resized.oldTiles.set(changes.oldTiles.subarray(0, capacity));
  resized.newTiles.set(changes.newTiles.subarray(0, capacity));
  resized.oldHeights.set(changes.oldHeights.subarray(0, capacity));
  resized.newHeights.set(changes.newHeights.subarray(0, capacity));
  return resized;
}

function writeCells(
  { tiles, heights }: TileGrid,
  cellIndexes: Uint32Array,
  sourceTiles: Uint8Array,
  sourceHeights: Uint8Array,
): void {
  const changeCount = cellIndexes.length;
  for (let changeIndex = 0; changeIndex < changeCount; changeIndex++) {
    const cellIndex = cellIndexes[changeIndex];
    tiles[cellIndex] = sourceTiles[changeIndex];
    heights[cellIndex] = sourceHeights[changeIndex];
  }
}

export function revertStep(grid: TileGrid, step: UndoStep): void {
  writeCells(grid, step.cellIndexes, step.oldTiles, step.oldHeights);
}

export function applyStep(grid: TileGrid, step: UndoStep): void {
  writeCells(grid, step.cellIndexes, step.newTiles, step.newHeights);
}
