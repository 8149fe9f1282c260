import type { Point } from '../geometry';

/** The game gives land to cities in square zones with this many cells a side. */
export const ZONE_SIDE_LENGTH = 8;

export function getZone({ x, y }: Point): Point {
  return { x: Math.floor(x / ZONE_SIDE_LENGTH), y: Math.floor(y / ZONE_SIDE_LENGTH) };
}

/** Returns the top left cell of `zone`. */
export function getZoneOrigin(zone: Point): Point {
  return { x: zone.x * ZONE_SIDE_LENGTH, y: zone.y * ZONE_SIDE_LENGTH };
}

export function getZoneCenter(zone: Point): Point {
  return getZoneOrigin({ x: zone.x + 0.5, y: zone.y + 0.5 });
}

/** Returns the number of zones that cover `cellCount` cells along one axis. */
export function countZones(cellCount: number): number {
  return Math.ceil(cellCount / ZONE_SIDE_LENGTH);
}
