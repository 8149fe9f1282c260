import type { Point } from '../../geometry';
import { clipRectangle } from '../chunks';
import { extractGrid } from '../gridTransforms';
import { getCellCenter, getDistance, getRectangleBetween, getRectangleCenter } from '../mapPoint';
import type { DraggedShape } from '../shapes/shape';
import type { ToolContext, ToolGesture } from './toolTypes';

export const MINIMUM_POLYGON_POINT_COUNT = 3;
/** A polygon's first point is a larger target than the tolerance for a tap. */
const CLOSING_RADIUS_FACTOR = 2;

export function startDragGesture(
  kind: DraggedShape['kind'],
  { startPoint, showShape }: ToolContext,
): ToolGesture {
  const movePointer = (end: Point): void => showShape({ kind, start: startPoint, end });
  movePointer(startPoint);
  return { movePointer };
}

/** Each touch adds a point, which follows the finger. A release on the first point closes the shape. */
export function startPolygonGesture(context: ToolContext): ToolGesture {
  const { startPoint, touchRadius, floatingShape, showShape } = context;
  const points = floatingShape?.kind === 'polygon' ? floatingShape.points : [];
  const isClosing = (point: Point): boolean =>
    points.length >= MINIMUM_POLYGON_POINT_COUNT &&
    getDistance(point, points[0]) <= touchRadius * CLOSING_RADIUS_FACTOR;
  const movePointer = (point: Point): void =>
    showShape({
      kind: 'polygon',
      points: isClosing(point) ? points : [...points, getCellCenter(point)],
    });

  movePointer(startPoint);
  return { movePointer, releasePointer: (point) => (isClosing(point) ? undefined : 'float') };
}

/** A drag from anywhere moves the floating text or paste, and a tap centres it on the finger. */
export function startPlacementGesture(context: ToolContext): ToolGesture {
  const { startPoint, touchRadius, floatingShape, showShape } = context;
  if (!floatingShape || !('center' in floatingShape)) {
    return {};
  }
  const { x, y } = floatingShape.center;
  let isDrag = false;
  return {
    movePointer(point) {
      isDrag ||= getDistance(point, startPoint) > touchRadius;
      if (isDrag) {
        const center = { x: x + point.x - startPoint.x, y: y + point.y - startPoint.y };
        showShape({ ...floatingShape, center });
      }
    },
    releasePointer() {
      if (!isDrag) {
        showShape({ ...floatingShape, center: startPoint });
      }
      return 'float';
    },
  };
}

/** The dragged rectangle becomes a floating paste over its source. A tap copies nothing. */
export function startCopyGesture(context: ToolContext): ToolGesture {
  const { grid, startPoint, touchRadius, showShape } = context;
  return {
    ...startDragGesture('selection', context),
    releasePointer(point) {
      const area = clipRectangle(getRectangleBetween(startPoint, point), grid);
      if (getDistance(point, startPoint) <= touchRadius || area.width * area.height === 0) {
        return undefined;
      }
      const center = getRectangleCenter(area);
      showShape({ kind: 'paste', stamp: extractGrid(grid, area), isWaterSkipped: false, center });
      return 'float';
    },
  };
}
