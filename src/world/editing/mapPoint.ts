import { type CellRectangle, isInsideGrid, type Point } from '../geometry';
import type { GridSize } from '../tileGrid';

// Points are in cell units: (2.5, 0.5) is the centre of the third cell of the top row.

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCellCenter({ x, y }: Point): Point {
  return { x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 };
}

export function getRectangleCenter({ x, y, width, height }: CellRectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the index of the cell that contains `point`, or `undefined` outside the map. */
export function findCellIndex(size: GridSize, point: Point): number | undefined {
  return isInsideGrid(size, point)
    ? Math.floor(point.y) * size.width + Math.floor(point.x)
    : undefined;
}

/** Returns the rectangle of whole cells that has `size` and whose centre is nearest to `center`. */
export function centerRectangle({ width, height }: GridSize, center: Point): CellRectangle {
  return {
    x: Math.round(center.x - width / 2),
    y: Math.round(center.y - height / 2),
    width,
    height,
  };
}

/** Returns the rectangle whose opposite corner cells contain the two points. */
export function getRectangleBetween(first: Point, second: Point): CellRectangle {
  const x = Math.floor(Math.min(first.x, second.x));
  const y = Math.floor(Math.min(first.y, second.y));
  return {
    x,
    y,
    width: Math.floor(Math.max(first.x, second.x)) - x + 1,
    height: Math.floor(Math.max(first.y, second.y)) - y + 1,
  };
}
