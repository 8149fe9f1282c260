import { drawStroke } from '../shapes/stroke';
import type { ToolContext, ToolGesture } from './toolTypes';

export function startBrushGesture({ writer, startPoint, settings }: ToolContext): ToolGesture {
  let previousPoint = startPoint;
  drawStroke(writer, startPoint, startPoint, settings.brushSize);
  return {
    movePointer(point) {
      drawStroke(writer, previousPoint, point, settings.brushSize);
      previousPoint = point;
    },
  };
}
