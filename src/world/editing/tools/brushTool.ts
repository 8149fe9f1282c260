import type { CellWriter } from '../cellWriter';
import type { MapPoint, ToolGesture } from './toolTypes';

/** Shrinks the disc slightly, so that small brushes are round and size 3 is a plus sign. */
const RADIUS_REDUCTION = 0.1;

/** Returns, for each row of a round brush, the number of unpainted cells at each of its ends. */
function computeRowInsets(brushSize: number): number[] {
  const center = brushSize / 2;
  const radius = center - RADIUS_REDUCTION;
  return Array.from({ length: brushSize }, (_, row) => {
    const halfWidth = Math.sqrt(radius ** 2 - (row + 0.5 - center) ** 2);
    return Math.ceil(center - halfWidth - 0.5);
  });
}

/** Returns the top left cell of the square that a brush centred on `point` covers. */
function getBrushOrigin({ x, y }: MapPoint, brushSize: number): MapPoint {
  return { x: Math.round(x - brushSize / 2), y: Math.round(y - brushSize / 2) };
}

/** Paints what the brush covers between two origins. That area has one span in each row. */
function writeSegment(
  writer: CellWriter,
  rowInsets: number[],
  start: MapPoint,
  end: MapPoint,
): void {
  const brushSize = rowInsets.length;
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

export function startBrushGesture(
  writer: CellWriter,
  startPoint: MapPoint,
  brushSize: number,
): ToolGesture {
  const rowInsets = computeRowInsets(brushSize);
  let previousOrigin = getBrushOrigin(startPoint, brushSize);
  writeSegment(writer, rowInsets, previousOrigin, previousOrigin);
  return {
    movePointer(point) {
      const origin = getBrushOrigin(point, brushSize);
      writeSegment(writer, rowInsets, previousOrigin, origin);
      previousOrigin = origin;
    },
  };
}
