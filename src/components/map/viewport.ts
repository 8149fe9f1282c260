import type { GridSize } from '../../world/tileGrid';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface ScreenRectangle extends Point {
  readonly width: number;
  readonly height: number;
}

/** The screen position of the map's top left corner, and the side length of a cell, in dp. */
export interface Viewport extends Point {
  readonly scale: number;
}

/** The map's size, and the part of the screen that no control covers. */
export interface ViewportBounds {
  readonly mapSize: GridSize;
  readonly visibleArea: ScreenRectangle;
}

const MAXIMUM_SCALE = 48;
/** Zooming out stops at this fraction of the scale that fits the whole map. */
const MINIMUM_SCALE_RATIO = 0.75;

// A worklet captures the functions that it calls when it is defined, so callees come first.

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** `contain` shows the whole map; `cover` leaves no part of the visible area empty. */
export function fitViewport(
  { mapSize, visibleArea }: ViewportBounds,
  mode: 'contain' | 'cover',
): Viewport {
  'worklet';
  const scaleX = visibleArea.width / mapSize.width;
  const scaleY = visibleArea.height / mapSize.height;
  const scale = mode === 'contain' ? Math.min(scaleX, scaleY) : Math.max(scaleX, scaleY);
  return {
    scale,
    x: visibleArea.x + (visibleArea.width - mapSize.width * scale) / 2,
    y: visibleArea.y + (visibleArea.height - mapSize.height * scale) / 2,
  };
}

export function convertToMapPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - viewport.x) / viewport.scale,
    y: (screenPoint.y - viewport.y) / viewport.scale,
  };
}

/** Returns the midpoint of the first two pointers and their distance, which is 0 for one pointer. */
function measurePointers(pointers: readonly Point[]): { center: Point; distance: number } {
  'worklet';
  const first = pointers[0];
  const second = pointers.length > 1 ? pointers[1] : first;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * Pans and zooms so that the map stays under the pointers as they move. The centre of the visible
 * area always stays on the map, so the map cannot be lost off the screen.
 */
export function moveViewport(
  viewport: Viewport,
  previousPointers: readonly Point[],
  nextPointers: readonly Point[],
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const { mapSize, visibleArea } = bounds;
  const previous = measurePointers(previousPointers);
  const next = measurePointers(nextPointers);
  const zoomFactor = previous.distance > 0 ? next.distance / previous.distance : 1;
  const minimumScale = fitViewport(bounds, 'contain').scale * MINIMUM_SCALE_RATIO;
  const scale = clampNumber(viewport.scale * zoomFactor, minimumScale, MAXIMUM_SCALE);

  const anchor = convertToMapPoint(viewport, previous.center);
  const centerX = visibleArea.x + visibleArea.width / 2;
  const centerY = visibleArea.y + visibleArea.height / 2;
  return {
    scale,
    x: clampNumber(next.center.x - anchor.x * scale, centerX - mapSize.width * scale, centerX),
    y: clampNumber(next.center.y - anchor.y * scale, centerY - mapSize.height * scale, centerY),
  };
}

export function getViewportTransform({
  x,
  y,
  scale,
}: Viewport): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { scale }];
}
