import { clamp } from '../../arithmetic';
import type { GridSize } from '../../tileGrid';
import type { IndexRange } from '../../batches';
import { FIELD_SIDE } from '../field';
import { SIDE_LENGTH_BY_SIZE } from '../genParams';

/** The position of a map in the centre of a larger square, which the fields cover. */
export interface SketchFrame extends GridSize {
  /** Of the square, in tiles. */
  readonly side: number;
  readonly left: number;
  readonly top: number;
  /** The map's mean side as a fraction of `side`, which scales the features of a small map. */
  readonly scale: number;
  /** The field columns and rows that hold a part of the map. */
  readonly columns: IndexRange;
  readonly rows: IndexRange;
}

/** Land at the map's edge continues for this many cells, so that no coast shows there. */
export const OVERHANG_CELL_COUNT = 4;
/** Leaves the open water along the border that drainage needs. */
const MARGIN_CELL_COUNT = OVERHANG_CELL_COUNT + 5;
const MINIMUM_SCALE = 0.3;

/** Returns the field column or row of a tile's column or row in a square of `side` tiles. */
export function getFieldPosition(tilePosition: number, side: number): number {
  return Math.floor(((tilePosition + 0.5) * FIELD_SIDE) / side);
}

export function createSketchFrame({ width, height }: GridSize): SketchFrame {
  const longerSide = width > height ? width : height;
  const paddedSide = Math.floor((longerSide * FIELD_SIDE) / (FIELD_SIDE - 2 * MARGIN_CELL_COUNT));
  // The stages need a field cell to be larger than a tile.
  const side = paddedSide > SIDE_LENGTH_BY_SIZE.small ? paddedSide : SIDE_LENGTH_BY_SIZE.small;
  const left = (side - width) >> 1;
  const top = (side - height) >> 1;
  const getRange = (offset: number, length: number): IndexRange => ({
    start: getFieldPosition(offset, side),
    end: getFieldPosition(offset + length - 1, side) + 1,
  });
  const scale = clamp(Math.sqrt(width * height) / side, MINIMUM_SCALE, 1);
  return {
    width,
    height,
    side,
    left,
    top,
    scale,
    columns: getRange(left, width),
    rows: getRange(top, height),
  };
}
