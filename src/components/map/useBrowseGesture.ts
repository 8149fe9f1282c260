import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  convertToMapPoint,
  moveViewport,
  type Point,
  type Viewport,
  type ViewportBounds,
} from './viewport';

const MAXIMUM_TAP_DISTANCE = 10;

/** Scales by `factor` around the screen point `focus`, within the limits of a pinch. */
export function zoomViewport(
  viewport: Viewport,
  { x, y }: Point,
  factor: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const previousPointers = [
    { x: x - 1, y },
    { x: x + 1, y },
  ];
  const nextPointers = [
    { x: x - factor, y },
    { x: x + factor, y },
  ];
  return moveViewport(viewport, previousPointers, nextPointers, bounds);
}

/** Pans and pinches `viewport` on the UI thread. `onTapCell` can get a cell outside the map. */
export function useBrowseGesture(
  viewport: SharedValue<Viewport>,
  bounds: ViewportBounds,
  onTapCell?: (cell: Point) => void,
): ComposedGesture {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const offset = { x: changeX, y: changeY };
        viewport.set(moveViewport(viewport.get(), [{ x: 0, y: 0 }], [offset], bounds));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ focalX, focalY, scaleChange }) => {
        viewport.set(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange, bounds));
      });
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAXIMUM_TAP_DISTANCE)
      .onStart((event) => {
        const { x, y } = convertToMapPoint(viewport.get(), event);
        if (onTapCell) {
          scheduleOnRN(onTapCell, { x: Math.floor(x), y: Math.floor(y) });
        }
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [viewport, bounds, onTapCell]);
}
