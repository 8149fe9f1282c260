import type { Point } from '../../map/viewport';

/** A finger that stays within this many dp of where it landed has not moved. */
export const TOUCH_SLOP = 8;
const MAXIMUM_TAP_MILLISECONDS = 350;

interface Touch extends Point {
  readonly id: number;
}

interface Pointer extends Touch {
  readonly startPoint: Point;
}

/** The fingers from the first one's landing to the last one's lifting. */
export interface TouchSequence {
  readonly pointers: readonly Pointer[];
  readonly startTime: number;
  readonly maximumPointerCount: number;
  readonly hasMoved: boolean;
}

export const NO_TOUCHES: TouchSequence = {
  pointers: [],
  startTime: 0,
  maximumPointerCount: 0,
  hasMoved: false,
};

export function addTouches(sequence: TouchSequence, touches: readonly Touch[]): TouchSequence {
  'worklet';
  const previous =
    sequence.pointers.length > 0 ? sequence : { ...NO_TOUCHES, startTime: Date.now() };
  const pointers = [
    ...previous.pointers,
    ...touches.map(({ id, x, y }) => ({ id, x, y, startPoint: { x, y } })),
  ];
  return {
    ...previous,
    pointers,
    maximumPointerCount: Math.max(previous.maximumPointerCount, pointers.length),
  };
}

export function moveTouches(sequence: TouchSequence, touches: readonly Touch[]): TouchSequence {
  'worklet';
  const pointers = sequence.pointers.map((pointer) => {
    const { x, y } = touches.find(({ id }) => id === pointer.id) ?? pointer;
    return { ...pointer, x, y };
  });
  const hasMoved =
    sequence.hasMoved ||
    pointers.some(
      ({ x, y, startPoint }) => Math.hypot(x - startPoint.x, y - startPoint.y) > TOUCH_SLOP,
    );
  return { ...sequence, pointers, hasMoved };
}

export function removeTouches(sequence: TouchSequence, touches: readonly Touch[]): TouchSequence {
  'worklet';
  return {
    ...sequence,
    pointers: sequence.pointers.filter((pointer) => touches.every(({ id }) => id !== pointer.id)),
  };
}

/** Returns the number of fingers of a sequence that has just ended as a tap, and otherwise 0. */
export function countTapFingers(sequence: TouchSequence): number {
  'worklet';
  const isTap = !sequence.hasMoved && Date.now() - sequence.startTime <= MAXIMUM_TAP_MILLISECONDS;
  return isTap ? sequence.maximumPointerCount : 0;
}
