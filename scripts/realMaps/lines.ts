import { type Point, isInsideGrid, listLineCells } from '../../src/world/geometry';
import type { Coordinates } from './earthData';
import type { MapFrame } from './mapFrame';

/** Meanders shorter than this many cells would fill blocks of cells. */
const MINIMUM_SEGMENT_LENGTH = 1.4;

function projectVertices({ projection }: MapFrame, points: readonly Coordinates[]): Point[] {
  const positions: Point[] = [];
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
  const { width } = frame;
  const vertices = projectVertices(frame, points);
  // Segments on the far side of the globe, or across the planet's edge, project to great lengths.
  const isContinuous = (start: Point, end: Point): boolean =>
    Math.hypot(end.x - start.x, end.y - start.y) < width / 2;
  return vertices
    .slice(1)
    .flatMap((end, index) =>
      isContinuous(vertices[index], end) ? listLineCells(vertices[index], end) : [],
    )
    .filter((cell) => isInsideGrid(frame, cell))
    .map(({ x, y }) => y * width + x);
}
