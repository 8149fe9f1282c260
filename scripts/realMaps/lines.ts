import type { Coordinates } from './earthData';
import type { Cell, MapFrame } from './mapFrame';

/** Meanders shorter than this many cells would fill blocks of cells. */
const MINIMUM_SEGMENT_LENGTH = 1.4;

/** Returns a 4-connected line of cells, with both ends. */
function traceSegment(start: Cell, end: Cell): Cell[] {
  const columnCount = Math.abs(end.x - start.x);
  const rowCount = Math.abs(end.y - start.y);
  const cells = [start];
  for (let column = 0, row = 0; column + row < columnCount + rowCount;) {
    if ((column + 0.5) * rowCount < (row + 0.5) * columnCount) {
      column++;
    } else {
      row++;
    }
    cells.push({
      x: start.x + column * Math.sign(end.x - start.x),
      y: start.y + row * Math.sign(end.y - start.y),
    });
  }
  return cells;
}

function projectVertices({ projection }: MapFrame, points: readonly Coordinates[]): Cell[] {
  const positions: Cell[] = [];
  points.forEach((point, index) => {
    const [x, y] = projection(point) ?? [NaN, NaN];
    const previous = positions.at(-1);
    const length = previous ? Math.hypot(x - previous.x, y - previous.y) : Infinity;
    if (length >= MINIMUM_SEGMENT_LENGTH || index === points.length - 1) {
      positions.push({ x, y });
    }
  });
  return positions.map(({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y) }));
}

/** Returns the indexes of the map's cells on a 4-connected line through `points`. */
export function traceLine(frame: MapFrame, points: readonly Coordinates[]): number[] {
  const { width, height } = frame;
  const vertices = projectVertices(frame, points);
  // Segments on the far side of the globe, or across the planet's edge, project to great lengths.
  const isContinuous = (start: Cell, end: Cell): boolean =>
    Math.hypot(end.x - start.x, end.y - start.y) < width / 2;
  return vertices
    .slice(1)
    .flatMap((end, index) =>
      isContinuous(vertices[index], end) ? traceSegment(vertices[index], end) : [],
    )
    .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height)
    .map(({ x, y }) => y * width + x);
}
