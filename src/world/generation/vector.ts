import type { Point } from '../geometry';
import { pickNumber, type Random } from '../random';

export function translatePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export const FULL_TURN = 6.283185307179586;
/** The angle is halved this often; the approximation is close for angles of that size. */
const HALVING_COUNT = 5;

/** Uses a rational approximation and the double-angle formulas, as sine differs by engine. */
export function rotateVector({ x, y }: Point, radians: number): Point {
  const tangent = radians / (2 << HALVING_COUNT);
  let cosine = (1 - tangent * tangent) / (1 + tangent * tangent);
  let sine = (2 * tangent) / (1 + tangent * tangent);
  for (let step = 0; step < HALVING_COUNT; step++) {
    const doubledSine = 2 * sine * cosine;
    cosine = cosine * cosine - sine * sine;
    sine = doubledSine;
  }
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function pickDirection(random: Random): Point {
  return rotateVector({ x: 1, y: 0 }, pickNumber(random, 0, FULL_TURN));
}
