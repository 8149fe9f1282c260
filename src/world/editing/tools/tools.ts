import { DEEP_OCEAN } from '../../tiles/tileCatalog';
import { createElevationRule, createPaintRule, type CellRule } from '../cellRules';
import { getTilePaint } from '../palette';
import { startBrushGesture } from './brushTool';
import { startFillGesture } from './fillTool';
import {
  startCopyGesture,
  startDragGesture,
  startPlacementGesture,
  startPolygonGesture,
} from './shapeTools';
import type { StartGesture, ToolId, ToolSettings } from './toolTypes';

interface Tool {
  readonly startGesture: StartGesture;
  /** The rule of a tool that does not write the selected paint. */
  readonly rule?: CellRule;
  readonly usesPaint?: true;
  /** `outline` means that the size applies unless the shape is filled. */
  readonly usesSize?: 'always' | 'outline';
}

const startPassiveGesture: StartGesture = () => ({});

export const TOOLS: Readonly<Record<ToolId, Tool>> = {
  brush: { startGesture: startBrushGesture, usesPaint: true, usesSize: 'always' },
  eraser: {
    startGesture: startBrushGesture,
    rule: createPaintRule(getTilePaint(DEEP_OCEAN)),
    usesSize: 'always',
  },
  raise: { startGesture: startBrushGesture, rule: createElevationRule(1), usesSize: 'always' },
  lower: { startGesture: startBrushGesture, rule: createElevationRule(-1), usesSize: 'always' },
  fill: { startGesture: startFillGesture, usesPaint: true },
  line: {
    startGesture: (context) => startDragGesture('line', context),
    usesPaint: true,
    usesSize: 'always',
  },
  box: {
    startGesture: (context) => startDragGesture('box', context),
    usesPaint: true,
    usesSize: 'outline',
  },
  ellipse: {
    startGesture: (context) => startDragGesture('ellipse', context),
    usesPaint: true,
    usesSize: 'outline',
  },
  polygon: { startGesture: startPolygonGesture, usesPaint: true, usesSize: 'outline' },
  text: { startGesture: startPlacementGesture, usesPaint: true },
  copy: { startGesture: startCopyGesture },
  paste: { startGesture: startPlacementGesture },
  picker: { startGesture: startPassiveGesture },
  move: { startGesture: startPassiveGesture },
};

export function getCellRule({ tool, paint }: ToolSettings): CellRule {
  return TOOLS[tool].rule ?? createPaintRule(paint);
}

export function isBrushSizeUsed({ tool, isShapeFilled }: ToolSettings): boolean {
  const { usesSize } = TOOLS[tool];
  return usesSize === 'always' || (usesSize === 'outline' && !isShapeFilled);
}
