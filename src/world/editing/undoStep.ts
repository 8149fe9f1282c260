import type { Point } from '../geometry';
import type { TileGrid } from '../tileGrid';
import type { CellChanges } from './cellChanges';

/** The result of one edit. It lists each cell at most once. */
export interface CellStep extends CellChanges {
  readonly kind: 'cells';
  /** The row segments of `MapDraft` that contain the cells. */
  readonly segmentIndexes: Uint32Array;
}

export interface ResizeStep {
  readonly kind: 'resize';
  readonly oldGrid: TileGrid;
  readonly newGrid: TileGrid;
  /** The position of the old top left corner in the new grid. */
  readonly offset: Point;
}

export type UndoStep = CellStep | ResizeStep;

const BYTES_PER_CHANGE = 8;
const BYTES_PER_CELL = 2;

/** Returns the step that undoes `step`. It shares the arrays of `step`. */
export function invertStep(step: UndoStep): UndoStep {
  if (step.kind === 'resize') {
    const { oldGrid, newGrid, offset } = step;
    return { ...step, oldGrid: newGrid, newGrid: oldGrid, offset: { x: -offset.x, y: -offset.y } };
  }
  return {
    ...step,
    oldTiles: step.newTiles,
    newTiles: step.oldTiles,
    oldHeights: step.newHeights,
    newHeights: step.oldHeights,
  };
}

export function getStepByteCount(step: UndoStep): number {
  return step.kind === 'resize'
    ? step.oldGrid.tiles.length * BYTES_PER_CELL
    : step.cellIndexes.length * BYTES_PER_CHANGE;
}
