import { z } from 'zod';
import { type CellRectangle, containsPoint, type Point } from '../geometry';
import type { Kingdom } from '../kingdoms/kingdom';
import { getCapital } from '../kingdoms/kingdomWorld';
import type { GridSize } from '../tileGrid';

export const MINIMUM_SIDE_LENGTH = 64;
export const MAXIMUM_SIDE_LENGTH = 1024;

/** Parses a typed side length. An imported map's `currentLength` is allowed even beyond the limits. */
export function createSideLengthSchema(currentLength?: number): z.ZodType<number, string> {
  const message = `Enter ${MINIMUM_SIDE_LENGTH} to ${MAXIMUM_SIDE_LENGTH}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(
      (length) =>
        length === currentLength ||
        (length >= MINIMUM_SIDE_LENGTH && length <= MAXIMUM_SIDE_LENGTH),
      message,
    );
}

/**
 * Returns the new map's rectangle in the coordinates of the old one. Each `anchor` coordinate is 0,
 * 0.5 or 1: the edge or centre that stays fixed.
 */
export function getResizeRectangle(
  oldSize: GridSize,
  newSize: GridSize,
  anchor: Point,
): CellRectangle {
  const { width, height } = newSize;
  return {
    x: Math.trunc((oldSize.width - width) * anchor.x),
    y: Math.trunc((oldSize.height - height) * anchor.y),
    width,
    height,
  };
}

export function listKingdomsOutside(
  kingdoms: readonly Kingdom[],
  rectangle: CellRectangle,
): Kingdom[] {
  return kingdoms.filter((kingdom) => !containsPoint(rectangle, getCapital(kingdom)));
}

/** Undoing a resize can leave a later capital outside the map. It stays there, so a redo is exact. */
export function moveCapitals(kingdoms: readonly Kingdom[], offset: Point): Kingdom[] {
  return kingdoms.map((kingdom) => ({
    ...kingdom,
    capitalX: kingdom.capitalX + offset.x,
    capitalY: kingdom.capitalY + offset.y,
  }));
}
