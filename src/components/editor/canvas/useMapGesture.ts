import { useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppContext } from '../../../hooks/useAppContext';
import { playHaptic } from '../../../utils/haptics';
import {
  convertToMapPoint,
  moveViewport,
  type Point,
  type Viewport,
  type ViewportBounds,
} from '../../map/viewport';
import {
  addTouches,
  countTapFingers,
  moveTouches,
  NO_TOUCHES,
  removeTouches,
  TOUCH_SLOP,
} from './touchSequence';

const LONG_PRESS_MILLISECONDS = 600;
/** Smaller than `TOUCH_SLOP`, so that a slow and careful stroke does not turn into a pick. */
const LONG_PRESS_MAXIMUM_DISTANCE = 4;

interface MapGestureOptions {
  viewport: SharedValue<Viewport>;
  /** Receives the screen position of the finger that is drawing, and `null` otherwise. */
  drawingPoint: SharedValue<Point | null>;
  bounds: ViewportBounds;
  isDrawingEnabled: boolean;
}

/**
 * One finger draws, and picks a tile when it rests. Two fingers pan and zoom. A tap of two fingers
 * undoes and one of three redoes. It reads raw touches, because a pan recogniser would drop the
 * start of a stroke. The viewport moves on the UI thread, and only drawing reaches the JS thread.
 */
export function useMapGesture({
  viewport,
  drawingPoint,
  bounds,
  isDrawingEnabled,
}: MapGestureOptions): SimultaneousGesture {
  const { editorStore } = useAppContext();
  const touchSequence = useSharedValue(NO_TOUCHES);

  return useMemo(() => {
    const { beginGesture, moveGesture, endGesture, cancelGesture } = editorStore.getState();

    function handleTap(fingerCount: number): void {
      const { canUndo, canRedo, undo, redo } = editorStore.getState();
      const [isPossible, stepHistory] = fingerCount === 2 ? [canUndo, undo] : [canRedo, redo];
      playHaptic(isPossible ? 'selection' : 'refusal');
      stepHistory();
    }

    function handleLongPress(): void {
      if (editorStore.getState().switchToPicker()) {
        playHaptic('selection');
      }
    }

    function drawAt(sendPoint: typeof beginGesture, { x, y }: Point): void {
      'worklet';
      drawingPoint.set({ x, y });
      scheduleOnRN(
        sendPoint,
        convertToMapPoint(viewport.get(), { x, y }),
        TOUCH_SLOP / viewport.get().scale,
      );
    }

    function stopDrawing(sendResult: () => void): void {
      'worklet';
      if (drawingPoint.get()) {
        drawingPoint.set(null);
        scheduleOnRN(sendResult);
      }
    }

    const touchGesture = Gesture.Manual()
      .withTestId('map-gesture')
      .onTouchesDown(({ changedTouches }, stateManager) => {
        const sequence = addTouches(touchSequence.get(), changedTouches);
        touchSequence.set(sequence);
        stateManager.activate();
        if (sequence.maximumPointerCount === 1 && isDrawingEnabled) {
          drawAt(beginGesture, sequence.pointers[0]);
        } else {
          stopDrawing(cancelGesture);
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        const previousPointers = touchSequence.get().pointers;
        const sequence = moveTouches(touchSequence.get(), changedTouches);
        touchSequence.set(sequence);
        if (drawingPoint.get()) {
          drawAt(moveGesture, sequence.pointers[0]);
        } else if (sequence.hasMoved) {
          viewport.set(moveViewport(viewport.get(), previousPointers, sequence.pointers, bounds));
        }
      })
      .onTouchesUp(({ changedTouches }, stateManager) => {
        const sequence = removeTouches(touchSequence.get(), changedTouches);
        stopDrawing(endGesture);
        if (sequence.pointers.length > 0) {
          touchSequence.set(sequence);
          return;
        }
        touchSequence.set(NO_TOUCHES);
        stateManager.end();
        const fingerCount = countTapFingers(sequence);
        if (fingerCount === 2 || fingerCount === 3) {
          scheduleOnRN(handleTap, fingerCount);
        }
      })
      .onTouchesCancelled(() => {
        // The system took the touch, as for a call or a back swipe.
        touchSequence.set(NO_TOUCHES);
        stopDrawing(cancelGesture);
      });

    const longPressGesture = Gesture.LongPress()
      .withTestId('map-long-press')
      .minDuration(LONG_PRESS_MILLISECONDS)
      .maxDistance(LONG_PRESS_MAXIMUM_DISTANCE)
      .onStart(() => scheduleOnRN(handleLongPress));

    return Gesture.Simultaneous(touchGesture, longPressGesture);
  }, [editorStore, viewport, drawingPoint, touchSequence, bounds, isDrawingEnabled]);
}
