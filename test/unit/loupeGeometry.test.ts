import * as fc from 'fast-check';
import { getLoupeGeometry, LOUPE_RADIUS } from '../../src/components/editor/canvas/loupeGeometry';
import { convertToMapPoint } from '../../src/components/map/viewport';

const VISIBLE_AREA = { x: 0, y: 100, width: 360, height: 500 };
const VIEWPORT = { x: -40, y: 30, scale: 2 };
const fingerPoints = fc.record({
  x: fc.integer({ min: 0, max: 360 }),
  y: fc.integer({ min: 100, max: 600 }),
});

it('has no loupe for a brush that is wider than a fingertip', () => {
  expect(getLoupeGeometry({ x: 100, y: 300 }, VIEWPORT, 20, VISIBLE_AREA)).toBeNull();
});

it('shows the point under the finger at its centre', () => {
  const finger = { x: 100, y: 300 };
  const loupe = getLoupeGeometry(finger, VIEWPORT, 1, VISIBLE_AREA);
  expect(loupe && convertToMapPoint(loupe.viewport, loupe.center)).toEqual(
    convertToMapPoint(VIEWPORT, finger),
  );
});

it('is never under the finger', () => {
  fc.assert(
    fc.property(fingerPoints, (finger) => {
      const { x, y } = getLoupeGeometry(finger, VIEWPORT, 1, VISIBLE_AREA)?.center ?? finger;
      expect(Math.hypot(x - finger.x, y - finger.y)).toBeGreaterThan(LOUPE_RADIUS + 20);
    }),
  );
});
