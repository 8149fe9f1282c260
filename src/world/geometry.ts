import type { GridSize } from './tileGrid';

// The generator calls these functions, so they use only operations that are equal on every engine.

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A rectangle of whole cells, positioned by its top left one. */
export interface CellRectangle extends Point, GridSize {}

export interface Disc extends Point {
  readonly radius: number;
}

export function getSquaredDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY;
}

export function containsPoint({ x, y, width, height }: CellRectangle, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

export function isInsideGrid({ width, height }: GridSize, { x, y }: Point): boolean {
  return x >= 0 && x < width && y >= 0 && y < height;
}

/** Returns the distance from `point` to the nearest edge of `discs`, negative inside one. */
export function measureClearance(point: Point, discs: readonly Disc[]): number {
  const { sqrt } = Math;
  let clearance = Infinity;
  for (let index = 0; index < discs.length; index++) {
    const { x, y, radius } = discs[index];
    const deltaX = point.x - x;
    const deltaY = point.y - y;
    const distance = sqrt(deltaX * deltaX + deltaY * deltaY) - radius;
    clearance = distance < clearance ? distance : clearance;
  }
  return clearance;
}

/** Returns the cells of a 4-connected line, from the cell `start` to the cell `end` inclusive. */
export function listLineCells(start: Point, end: Point): Point[] {
  const stepX = end.x < start.x ? -1 : 1;
  const stepY = end.y < start.y ? -1 : 1;
  const columnCount = (end.x - start.x) * stepX;
  const rowCount = (end.y - start.y) * stepY;
  const cells = [start];
  for (let column = 0, row = 0; column + row < columnCount + rowCount;) {
    if ((column + 0.5) * rowCount < (row + 0.5) * columnCount) {
      column++;
    } else {
      row++;
    }
    cells.push({ x: start.x + column * stepX, y: start.y + row * stepY });
  }
  return cells;
}
