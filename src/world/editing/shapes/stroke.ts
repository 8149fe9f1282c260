import type { Point } from '../../geometry';
import type { CellWriter } from '../cellWriter';
import { centerRectangle } from '../mapPoint';

/** Shrinks the disc slightly, so that small brushes are round and size 3 is a plus sign. */
const RADIUS_REDUCTION = 0.1;

/** Returns, for each row of an ellipse, the number of cells outside it at each end of the row. */
export function computeEllipseInsets(width: number, height: number): number[] {
  const radiusX = width / 2 - RADIUS_REDUCTION;
  const radiusY = height / 2 - RADIUS_REDUCTION;
  const maximumInset = Math.floor((width - 1) / 2);
  return Array.from({ length: height }, (_, row) => {
    const halfWidth = radiusX * Math.sqrt(1 - ((row + 0.5 - height / 2) / radiusY) ** 2);
    return Math.min(Math.ceil(width / 2 - halfWidth - 0.5), maximumInset);
  });
}

/** Paints what a round brush covers between two points. That area has one span in each row. */
export function drawStroke(
  writer: CellWriter,
  startPoint: Point,
  endPoint: Point,
  brushSize: number,
): void {
  const rowInsets = computeEllipseInsets(brushSize, brushSize);
  const brushBounds = { width: brushSize, height: brushSize };
  const start = centerRectangle(brushBounds, startPoint);
  const end = centerRectangle(brushBounds, endPoint);
  const topY = Math.min(start.y, end.y);
  const rowCount = Math.abs(end.y - start.y) + brushSize;
  const firstXByRow = new Array<number>(rowCount).fill(Infinity);
  const lastXByRow = new Array<number>(rowCount).fill(-Infinity);
  const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y), 1);

  for (let step = 0; step <= stepCount; step++) {
    const originX = Math.round(start.x + ((end.x - start.x) * step) / stepCount);
    const originY = Math.round(start.y + ((end.y - start.y) * step) / stepCount);
    for (let brushRow = 0; brushRow < brushSize; brushRow++) {
      const row = originY - topY + brushRow;
      firstXByRow[row] = Math.min(firstXByRow[row], originX + rowInsets[brushRow]);
      lastXByRow[row] = Math.max(lastXByRow[row], originX + brushSize - 1 - rowInsets[brushRow]);
    }
  }
  for (let row = 0; row < rowCount; row++) {
    writer.writeSpan(topY + row, firstXByRow[row], lastXByRow[row]);
  }
}
