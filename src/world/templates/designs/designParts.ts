import { interpolate } from '../../arithmetic';
import { FULL_TURN, rotateVector, translatePoint } from '../../generation/vector';
import type { Point } from '../../geometry';
import { DESIGN_SIDE } from '../designedMap';
import { createBiomeRule, createTileRule, type Stroke } from '../strokes';

export const MAP_CENTER: Point = { x: DESIGN_SIDE / 2, y: DESIGN_SIDE / 2 };

export const LAND_RULE = createTileRule('soil_low');
export const WATER_RULE = createTileRule('deep_ocean');
export const HILL_RULE = createTileRule('hills');
export const MOUNTAIN_RULE = createTileRule('mountains');

const POINTS_PER_TURN = 32;

/** Returns the point `distance` from `center`, `turns` clockwise from north. */
export function getPolarPoint(turns: number, distance: number, center = MAP_CENTER): Point {
  const direction = rotateVector({ x: 0, y: -1 }, (turns - Math.round(turns)) * FULL_TURN);
  return translatePoint(center, direction, distance);
}

/** Returns an arc, or a spiral when the two distances differ. */
export function createArc(
  [startTurns, endTurns]: readonly [number, number],
  [startDistance, endDistance]: readonly [number, number],
  center = MAP_CENTER,
): Point[] {
  const segmentCount = Math.ceil(Math.abs(endTurns - startTurns) * POINTS_PER_TURN);
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPolarPoint(
      interpolate(startTurns, endTurns, index / segmentCount),
      interpolate(startDistance, endDistance, index / segmentCount),
      center,
    ),
  );
}

export function createBiomeStroke(
  biomeId: string,
  points: readonly Point[],
  radius: number,
  roughness = 16,
): Stroke {
  return { rule: createBiomeRule(biomeId), points, radius, roughness };
}
