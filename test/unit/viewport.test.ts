import { convertToMapPoint, fitViewport, moveViewport } from '../../src/components/map/viewport';

const BOUNDS = {
  mapSize: { width: 100, height: 100 },
  visibleArea: { x: 0, y: 50, width: 400, height: 600 },
};
const VIEWPORT = { x: 0, y: 150, scale: 4 };

function createFingerPair(distance: number) {
  return [
    { x: 150 - distance / 2, y: 300 },
    { x: 150 + distance / 2, y: 300 },
  ];
}

it('centres the whole map in the visible area', () => {
  expect(fitViewport(BOUNDS, 'contain')).toEqual(VIEWPORT);
});

it('covers the visible area', () => {
  expect(fitViewport(BOUNDS, 'cover')).toEqual({ x: -100, y: 50, scale: 6 });
});

it('converts a screen position to cells', () => {
  expect(convertToMapPoint(VIEWPORT, { x: 10, y: 170 })).toEqual({ x: 2.5, y: 5 });
});

it('pans with one pointer', () => {
  expect(moveViewport(VIEWPORT, [{ x: 10, y: 10 }], [{ x: 30, y: 5 }], BOUNDS)).toEqual({
    x: 20,
    y: 145,
    scale: 4,
  });
});

it('keeps the same cells under both fingers during a pinch', () => {
  const [before, after] = [createFingerPair(40), createFingerPair(120)];
  const zoomedViewport = moveViewport(VIEWPORT, before, after, BOUNDS);
  expect(after.map((point) => convertToMapPoint(zoomedViewport, point))).toEqual(
    before.map((point) => convertToMapPoint(VIEWPORT, point)),
  );
});

it.each([
  [0, 3],
  [4000, 48],
])('limits a pinch from 40 to %i dp to scale %i', (distance, expectedScale) => {
  expect(
    moveViewport(VIEWPORT, createFingerPair(40), createFingerPair(distance), BOUNDS).scale,
  ).toBe(expectedScale);
});

it('keeps the centre of the visible area on the map', () => {
  const viewport = moveViewport(VIEWPORT, [{ x: 0, y: 0 }], [{ x: 9000, y: -9000 }], BOUNDS);
  expect(convertToMapPoint(viewport, { x: 200, y: 350 })).toEqual({ x: 0, y: 100 });
});
