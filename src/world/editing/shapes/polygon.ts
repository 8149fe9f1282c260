import type { Point } from '../../geometry';
import type { CellWriter } from '../cellWriter';
import { drawStroke } from './stroke';

function listEdges(points: readonly Point[]): [Point, Point][] {
  return points.map((point, index) => [point, points[(index + 1) % points.length]]);
}

export function drawPolygonOutline(
  writer: CellWriter,
  points: readonly Point[],
  brushSize: number,
): void {
  listEdges(points).forEach(([start, end]) => drawStroke(writer, start, end, brushSize));
}

/** Paints the edges and the cells whose centre is inside by the even-odd rule. */
export function drawFilledPolygon(writer: CellWriter, points: readonly Point[]): void {
  const edges = listEdges(points);
  const pointYs = points.map(({ y }) => y);
  const bottomY = Math.max(...pointYs);
  for (let y = Math.floor(Math.min(...pointYs)); y <= bottomY; y++) {
    const centerY = y + 0.5;
    const crossingXs = edges
      .filter(([start, end]) => start.y <= centerY !== end.y <= centerY)
      .map(
        ([start, end]) => start.x + ((end.x - start.x) * (centerY - start.y)) / (end.y - start.y),
      )
      .sort((first, second) => first - second);
    for (let index = 0; index < crossingXs.length; index += 2) {
      writer.writeSpan(
        y,
        Math.ceil(crossingXs[index] - 0.5),
        Math.floor(crossingXs[index + 1] - 0.5),
      );
    }
  }
  drawPolygonOutline(writer, points, 1);
}
