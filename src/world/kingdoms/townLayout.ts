import { getSquaredDistance, type Point, type CellRectangle } from '../geometry';
import type { GridSize } from '../tileGrid';
import { ZONE_SIDE_LENGTH } from './zones';

/** The footprints of a town's two buildings. */
export interface TownLayout {
  readonly stockpile: CellRectangle;
  readonly bonfire: CellRectangle;
}

const STOCKPILE_SIZE = { width: 7, height: 6 };
const BONFIRE_SIZE = { width: 5, height: 3 };
/** The most cells between the two footprints, so that they are on one piece of land. */
const MAXIMUM_GAP = 2;

/** Returns the positions from `first` to `last`, the nearest to their midpoint first. */
function listPositions(first: Point, last: Point): Point[] {
  const midpoint = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
  const positions: Point[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) {
      positions.push({ x, y });
    }
  }
  return positions.sort(
    (a, b) =>
      getSquaredDistance(a, midpoint) - getSquaredDistance(b, midpoint) || b.y - a.y || b.x - a.x,
  );
}

/** Top left corners that keep the stockpile's centre in the middle one of 3 x 3 zones. */
const STOCKPILE_POSITIONS = listPositions(
  { x: ZONE_SIDE_LENGTH - 3, y: ZONE_SIDE_LENGTH - 3 },
  { x: 2 * ZONE_SIDE_LENGTH - 4, y: 2 * ZONE_SIDE_LENGTH - 3 },
);

/**
 * Every one of `STOCKPILE_POSITIONS` covers a cell of the middle zone that is in one of these
 * columns and in one of these rows.
 */
export const STOCKPILE_PROBES = { columns: [3, 4], rows: [2, 5] } as const;

/** Top left corners relative to the stockpile's, without those at which the two overlap. */
const BONFIRE_OFFSETS = listPositions(
  { x: -BONFIRE_SIZE.width - MAXIMUM_GAP, y: -BONFIRE_SIZE.height - MAXIMUM_GAP },
  { x: STOCKPILE_SIZE.width + MAXIMUM_GAP, y: STOCKPILE_SIZE.height + MAXIMUM_GAP },
).filter(
  ({ x, y }) =>
    x <= -BONFIRE_SIZE.width ||
    y <= -BONFIRE_SIZE.height ||
    x >= STOCKPILE_SIZE.width ||
    y >= STOCKPILE_SIZE.height,
);

function canBuildAt(rowMasks: readonly number[], x: number, y: number, size: GridSize): boolean {
  if (x < 0 || y < 0 || y + size.height > rowMasks.length) {
    return false;
  }
  const footprintMask = ((1 << size.width) - 1) << x;
  for (let rowIndex = y; rowIndex < y + size.height; rowIndex++) {
    if ((rowMasks[rowIndex] & footprintMask) !== footprintMask) {
      return false;
    }
  }
  return true;
}

/**
 * Fits both buildings into a window of 3 x 3 zones whose top left cell is `origin`. Bit `x` of
 * `rowMasks[y]` is set where the window's cell can be built on.
 */
export function findTownLayout(rowMasks: readonly number[], origin: Point): TownLayout | undefined {
  for (const { x, y } of STOCKPILE_POSITIONS) {
    const offset =
      canBuildAt(rowMasks, x, y, STOCKPILE_SIZE) &&
      BONFIRE_OFFSETS.find((next) => canBuildAt(rowMasks, x + next.x, y + next.y, BONFIRE_SIZE));
    if (offset) {
      const stockpile = { x: origin.x + x, y: origin.y + y, ...STOCKPILE_SIZE };
      const bonfire = { x: stockpile.x + offset.x, y: stockpile.y + offset.y, ...BONFIRE_SIZE };
      return { stockpile, bonfire };
    }
  }
  return undefined;
}
