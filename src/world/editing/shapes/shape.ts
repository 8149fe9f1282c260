import type { CellRectangle, Point } from '../../geometry';
import type { TileGrid } from '../../tileGrid';
import type { CellWriter } from '../cellWriter';
import { centerRectangle, getRectangleBetween } from '../mapPoint';
import { drawText, measureText } from '../text/pixelText';
import { drawBox, drawEllipse } from './boxAndEllipse';
import { drawFilledPolygon, drawPolygonOutline } from './polygon';
import { drawStroke } from './stroke';

export interface DraggedShape {
  readonly kind: 'line' | 'box' | 'ellipse' | 'selection';
  readonly start: Point;
  readonly end: Point;
}

export interface PolygonShape {
  readonly kind: 'polygon';
  readonly points: readonly Point[];
}

export interface TextShape {
  readonly kind: 'text';
  readonly text: string;
  /** The side length of a font pixel, in cells. */
  readonly scale: number;
  readonly center: Point;
}

export interface PasteShape {
  readonly kind: 'paste';
  readonly stamp: TileGrid;
  readonly isWaterSkipped: boolean;
  readonly center: Point;
}

/** An edit that is shown on the map, and drawn anew after each change, until it is committed. */
export type Shape = DraggedShape | PolygonShape | TextShape | PasteShape;

export interface ShapeStyle {
  readonly brushSize: number;
  readonly isShapeFilled: boolean;
}

function getShapeBounds(shape: Exclude<Shape, PolygonShape>): CellRectangle {
  switch (shape.kind) {
    case 'text':
      return centerRectangle(measureText(shape.text, shape.scale), shape.center);
    case 'paste':
      return centerRectangle(shape.stamp, shape.center);
    default:
      return getRectangleBetween(shape.start, shape.end);
  }
}

/** Gives both the preview and the result of `shape`. A selection writes nothing. */
export function drawShape(
  writer: CellWriter,
  shape: Shape,
  { brushSize, isShapeFilled }: ShapeStyle,
): void {
  const thickness = isShapeFilled ? Infinity : brushSize;
  if (shape.kind === 'line') {
    drawStroke(writer, shape.start, shape.end, brushSize);
  } else if (shape.kind === 'box') {
    drawBox(writer, getShapeBounds(shape), thickness);
  } else if (shape.kind === 'ellipse') {
    drawEllipse(writer, getShapeBounds(shape), thickness);
  } else if (shape.kind === 'polygon' && isShapeFilled) {
    drawFilledPolygon(writer, shape.points);
  } else if (shape.kind === 'polygon') {
    drawPolygonOutline(writer, shape.points, brushSize);
  } else if (shape.kind === 'text') {
    drawText(writer, shape.text, shape.scale, getShapeBounds(shape));
  } else if (shape.kind === 'paste') {
    writer.writeStamp(shape.stamp, getShapeBounds(shape), shape.isWaterSkipped);
  }
}

/** Returns the corners of the guide line that marks `shape`. Shapes that end with the drag have none. */
export function listGuidePoints(shape: Shape): readonly Point[] {
  if (shape.kind === 'polygon') {
    return shape.points;
  }
  if (shape.kind !== 'selection' && shape.kind !== 'text' && shape.kind !== 'paste') {
    return [];
  }
  const { x, y, width, height } = getShapeBounds(shape);
  const margin = shape.kind === 'text' ? shape.scale : 0;
  return [
    { x: x - margin, y: y - margin },
    { x: x + width + margin, y: y - margin },
    { x: x + width + margin, y: y + height + margin },
    { x: x - margin, y: y + height + margin },
  ];
}
