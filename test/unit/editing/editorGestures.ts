import { MapEditor } from '../../../src/world/editing/mapEditor';
import type { MapPoint, ToolSettings } from '../../../src/world/editing/tools/toolTypes';
import { parseGrid, SAND_PAINT } from '../../fakes/testWorlds';

export const SAND_BRUSH: ToolSettings = { tool: 'brush', paint: SAND_PAINT, brushSize: 1 };
export const SAND_FILL: ToolSettings = { ...SAND_BRUSH, tool: 'fill' };

export function createEditor(rows: string[]) {
  return new MapEditor(parseGrid(rows));
}

export function getCellCenter(x: number, y: number): MapPoint {
  return { x: x + 0.5, y: y + 0.5 };
}

export function performGesture(
  editor: MapEditor,
  settings: ToolSettings,
  ...[start, ...moves]: MapPoint[]
) {
  editor.beginGesture(settings, start);
  moves.forEach((point) => editor.moveGesture(point));
  return editor.endGesture();
}
