import type { CellRectangle } from '../../geometry';
import type { CellWriter } from '../cellWriter';
import { computeEllipseInsets } from './stroke';

/** Paints one row from each side of `bounds`, from `outerInset` up to `innerInset`, exclusive. */
function drawRowEnds(
  writer: CellWriter,
  { x, y, width }: CellRectangle,
  row: number,
  outerInset: number,
  innerInset: number,
): void {
  const lastX = x + width - 1;
  if (2 * innerInset >= width) {
    writer.writeSpan(y + row, x + outerInset, lastX - outerInset);
  } else {
    writer.writeSpan(y + row, x + outerInset, x + innerInset - 1);
    writer.writeSpan(y + row, lastX - innerInset + 1, lastX - outerInset);
  }
}

/** The outline lies inside `bounds`. A `thickness` of `Infinity` fills the box. */
export function drawBox(writer: CellWriter, bounds: CellRectangle, thickness: number): void {
  for (let row = 0; row < bounds.height; row++) {
    const isSolid = row < thickness || row >= bounds.height - thickness;
    drawRowEnds(writer, bounds, row, 0, isSolid ? Infinity : thickness);
  }
}

/** Returns the inset in `row` of the cells that are more than `thickness` cells inside the shape. */
function getHoleInset(outerInsets: number[], row: number, thickness: number): number {
  if (row < thickness || row >= outerInsets.length - thickness) {
    return Infinity;
  }
  let holeInset = 0;
  for (let offset = -thickness; offset <= thickness; offset++) {
    const horizontalThickness = Math.floor(Math.sqrt(thickness * thickness - offset * offset));
    holeInset = Math.max(holeInset, outerInsets[row + offset] + horizontalThickness);
  }
  return holeInset;
}

/** The outline lies inside `bounds`. A `thickness` of `Infinity` fills the ellipse. */
export function drawEllipse(writer: CellWriter, bounds: CellRectangle, thickness: number): void {
  const outerInsets = computeEllipseInsets(bounds.width, bounds.height);
  outerInsets.forEach((outerInset, row) =>
    drawRowEnds(writer, bounds, row, outerInset, getHoleInset(outerInsets, row, thickness)),
  );
}
