import { z } from 'zod';
import type { Kingdom } from '../kingdoms/kingdom';
import type { GridSize } from '../tileGrid';
import type { CellRectangle } from './chunks';
import { findCellIndex, type MapPoint } from './mapPoint';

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
  anchor: MapPoint,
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
  return kingdoms.filter(
    ({ capitalX, capitalY }) =>
      findCellIndex(rectangle, { x: capitalX - rectangle.x, y: capitalY - rectangle.y }) ===
      undefined,
  );
}

/** A capital that was placed after a resize can lie beyond the map once that resize is undone. */
export function moveCapitals(
  kingdoms: readonly Kingdom[],
  offset: MapPoint,
  { width, height }: GridSize,
): Kingdom[] {
  return kingdoms.map((kingdom) => ({
    ...kingdom,
    capitalX: Math.min(Math.max(kingdom.capitalX + offset.x, 0), width - 1),
    capitalY: Math.min(Math.max(kingdom.capitalY + offset.y, 0), height - 1),
  }));
}
