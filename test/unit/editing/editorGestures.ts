import { MapEditor } from '../../../src/world/editing/mapEditor';
import type { Paint } from '../../../src/world/editing/paint';
import type { Shape } from '../../../src/world/editing/shapes/shape';
import type { ToolSettings } from '../../../src/world/editing/tools/toolTypes';
import { DEFAULT_WRITE_OPTIONS } from '../../../src/world/editing/writeOptions';
import type { Point } from '../../../src/world/geometry';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid } from '../../../src/world/tileGrid';
import { getBiome } from '../../../src/world/tiles/tileCatalog';
import { formatGrid, parseGrid, SAND_PAINT } from '../../fakes/testWorlds';

export const GRASS_PAINT: Paint = { kind: 'biome', biome: getBiome('grass') };
export const SAND_BRUSH: ToolSettings = {
  ...DEFAULT_WRITE_OPTIONS,
  tool: 'brush',
  paint: SAND_PAINT,
  brushSize: 1,
  isShapeFilled: false,
};
export const SAND_FILL: ToolSettings = { ...SAND_BRUSH, tool: 'fill' };

export function createEditor(rows: string[]) {
  return new MapEditor(parseGrid(rows));
}

export function createOceanEditor(width: number, height: number) {
  return new MapEditor(createTileGrid(width, height));
}

export function getCellCenter(x: number, y: number): Point {
  return { x: x + 0.5, y: y + 0.5 };
}

/** Returns whether the editor has anything to undo afterwards. */
export function performGesture(
  editor: MapEditor,
  settings: ToolSettings,
  ...[start, ...moves]: Point[]
) {
  editor.beginGesture(settings, start, 0.25);
  moves.forEach((point) => editor.moveGesture(point));
  runTaskSync(editor.endGesture());
  return editor.canUndo;
}

export function applyShape(editor: MapEditor, settings: ToolSettings, shape: Shape) {
  editor.showShape(settings, shape);
  runTaskSync(editor.commitEdit());
}

export function formatPreview(editor: MapEditor) {
  editor.updatePreview();
  return formatGrid(editor.previewGrid);
}

/** Returns the number of undone steps. */
export function undoAll(editor: MapEditor) {
  let stepCount = 0;
  for (; editor.canUndo; stepCount++) {
    editor.undo();
  }
  return stepCount;
}
