import type { Point } from '../../geometry';
import type { Task } from '../../task';
import type { TileGrid } from '../../tileGrid';
import type { CellWriter } from '../cellWriter';
import type { Paint } from '../paint';
import type { Shape, ShapeStyle } from '../shapes/shape';
import type { WriteOptions } from '../writeOptions';

export type ToolId =
  | 'brush'
  | 'eraser'
  | 'fill'
  | 'line'
  | 'box'
  | 'ellipse'
  | 'polygon'
  | 'raise'
  | 'lower'
  | 'picker'
  | 'text'
  | 'copy'
  | 'paste'
  | 'move';

export const MINIMUM_BRUSH_SIZE = 1;
export const MAXIMUM_BRUSH_SIZE = 20;

export interface ToolSettings extends WriteOptions, ShapeStyle {
  readonly tool: ToolId;
  readonly paint: Paint;
}

/** What a tool works with from pointer down to pointer up. */
export interface ToolContext {
  readonly settings: ToolSettings;
  readonly grid: TileGrid;
  readonly writer: CellWriter;
  readonly startPoint: Point;
  /** Two points within this many cells of each other count as the same point for a finger. */
  readonly touchRadius: number;
  /** The shape that was floating at pointer down. */
  readonly floatingShape?: Shape;
  readonly showShape: (shape: Shape) => void;
}

export interface ToolGesture {
  movePointer?(point: Point): void;
  /** Returns `float` to leave the shape uncommitted, or the work that precedes the commit. */
  releasePointer?(point: Point): 'float' | Task<void> | undefined;
}

export type StartGesture = (context: ToolContext) => ToolGesture;
