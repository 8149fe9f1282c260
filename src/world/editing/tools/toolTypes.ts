import type { Paint } from '../paint';

export type ToolId = 'brush' | 'eraser' | 'fill';

export const MINIMUM_BRUSH_SIZE = 1;
export const MAXIMUM_BRUSH_SIZE = 20;

export interface ToolSettings {
  readonly tool: ToolId;
  readonly paint: Paint;
  readonly brushSize: number;
}

/** A position in cell units: (2.5, 0.5) is the centre of the third cell of the top row. */
export interface MapPoint {
  readonly x: number;
  readonly y: number;
}

/** A tool between pointer down and pointer up. */
export interface ToolGesture {
  movePointer(point: MapPoint): void;
  releasePointer?(): void;
}
