import { pickNumber, type Random } from './random';

export interface Vector {
  readonly x: number;
  readonly y: number;
}

export function getDistance(from: Vector, to: Vector): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function translatePoint(point: Vector, direction: Vector, distance: number): Vector {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function interpolatePoint(start: Vector, end: Vector, fraction: number): Vector {
  return translatePoint(start, { x: end.x - start.x, y: end.y - start.y }, fraction);
}

export const FULL_TURN = 6.283185307179586;
const ROTATION_STEP_COUNT = 16;

/** Approximates the rotation by small rational ones, since sine and cosine differ by engine. */
export function rotateVector(vector: Vector, radians: number): Vector {
  const tangent = radians / ROTATION_STEP_COUNT / 2;
  const cosine = (1 - tangent * tangent) / (1 + tangent * tangent);
  const sine = (2 * tangent) / (1 + tangent * tangent);
  let { x, y } = vector;
  for (let step = 0; step < ROTATION_STEP_COUNT; step++) {
    const rotatedX = x * cosine - y * sine;
    y = x * sine + y * cosine;
    x = rotatedX;
  }
  return { x, y };
}

export function pickDirection(random: Random): Vector {
  return rotateVector({ x: 1, y: 0 }, pickNumber(random, 0, FULL_TURN));
}
