import { useMemo } from 'react';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppContext } from '../../hooks/useAppContext';
import {
  convertToMapPoint,
  moveViewport,
  type Point,
  type Viewport,
  type ViewportBounds,
} from '../map/viewport';

interface Pointer extends Point {
  readonly id: number;
}

interface MapGestureOptions {
  viewport: SharedValue<Viewport>;
  /** Receives the screen position of the finger that is drawing, and `null` otherwise. */
  drawingPoint: SharedValue<Point | null>;
  bounds: ViewportBounds;
  isDrawingEnabled: boolean;
}

function convertToPointer({ id, x, y }: TouchData): Pointer {
  'worklet';
  return { id, x, y };
}

/**
 * One finger draws and two fingers pan and zoom. It reads raw touches, because a pan recogniser
 * would drop the start of a stroke. The viewport moves on the UI thread, and only drawing reaches
 * the JS thread.
 */
export function useMapGesture({
  viewport,
  drawingPoint,
  bounds,
  isDrawingEnabled,
}: MapGestureOptions): ManualGesture {
  const { editorStore } = useAppContext();
  const pointers = useSharedValue<Pointer[]>([]);

  return useMemo(() => {
    const { beginGesture, moveGesture, endGesture, cancelGesture } = editorStore.getState();

    function drawAt(sendPoint: (mapPoint: Point) => void, screenPoint: Point): void {
      'worklet';
      drawingPoint.set(screenPoint);
      scheduleOnRN(sendPoint, convertToMapPoint(viewport.get(), screenPoint));
    }

    function stopDrawing(sendResult: () => void): void {
      'worklet';
      if (drawingPoint.get()) {
        drawingPoint.set(null);
        scheduleOnRN(sendResult);
      }
    }

    return Gesture.Manual()
      .withTestId('map-gesture')
      .onTouchesDown(({ changedTouches }, stateManager) => {
        const nextPointers = [...pointers.get(), ...changedTouches.map(convertToPointer)];
        pointers.set(nextPointers);
        stateManager.activate();
        if (nextPointers.length === 1 && isDrawingEnabled) {
          drawAt(beginGesture, nextPointers[0]);
        } else {
          stopDrawing(cancelGesture);
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        const previousPointers = pointers.get();
        const movedPointers = changedTouches.map(convertToPointer);
        const nextPointers = previousPointers.map(
          (pointer) => movedPointers.find(({ id }) => id === pointer.id) ?? pointer,
        );
        pointers.set(nextPointers);
        if (drawingPoint.get()) {
          drawAt(moveGesture, nextPointers[0]);
        } else if (nextPointers.length > 0) {
          viewport.set(moveViewport(viewport.get(), previousPointers, nextPointers, bounds));
        }
      })
      .onTouchesUp(({ changedTouches }, stateManager) => {
        const nextPointers = pointers
          .get()
          .filter((pointer) => changedTouches.every(({ id }) => id !== pointer.id));
        pointers.set(nextPointers);
        stopDrawing(endGesture);
        if (nextPointers.length === 0) {
          stateManager.end();
        }
      })
      .onTouchesCancelled(() => {
        // The system took the touch, as for a call or a back swipe.
        pointers.set([]);
        stopDrawing(cancelGesture);
      });
  }, [editorStore, viewport, drawingPoint, pointers, bounds, isDrawingEnabled]);
}
