import {
  convertToMapPoint,
  type Point,
  type ScreenRectangle,
  type Viewport,
} from '../../map/viewport';

export const LOUPE_RADIUS = 52;
/** From the finger to the loupe's centre, in dp. */
const LOUPE_DISTANCE = 100;
/** A brush up to this many dp wide is hidden under a fingertip. */
const FINGERTIP_WIDTH = 20;
const MINIMUM_LOUPE_SCALE = 7;
const MAGNIFICATION = 2;

export interface LoupeGeometry {
  readonly center: Point;
  /** Maps the cell under the finger to `center`. */
  readonly viewport: Viewport;
}

/** Returns `null` when the brush is large enough to see around the finger. */
export function getLoupeGeometry(
  finger: Point,
  viewport: Viewport,
  cursorSize: number,
  visibleArea: ScreenRectangle,
): LoupeGeometry | null {
  'worklet';
  if (cursorSize === 0 || cursorSize * viewport.scale > FINGERTIP_WIDTH) {
    return null;
  }
  const topY = visibleArea.y + LOUPE_RADIUS;
  const y = Math.max(finger.y - LOUPE_DISTANCE, topY);
  // Near the top, the loupe swings round the finger towards the middle of the screen.
  const sidewaysDistance = Math.sqrt(Math.max(LOUPE_DISTANCE ** 2 - (finger.y - y) ** 2, 0));
  const direction = finger.x < visibleArea.width / 2 ? 1 : -1;
  const x = Math.min(
    Math.max(finger.x + direction * sidewaysDistance, LOUPE_RADIUS),
    visibleArea.width - LOUPE_RADIUS,
  );

  const scale = Math.max(
    viewport.scale * MAGNIFICATION,
    Math.min(MINIMUM_LOUPE_SCALE, LOUPE_RADIUS / cursorSize),
  );
  const mapPoint = convertToMapPoint(viewport, finger);
  return {
    center: { x, y },
    viewport: { scale, x: x - mapPoint.x * scale, y: y - mapPoint.y * scale },
  };
}
