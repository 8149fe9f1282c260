import { MapEditor } from '../../../src/world/editing/mapEditor';
import { createTileGrid } from '../../../src/world/tileGrid';
import { formatGrid, parseGrid } from '../../fakes/testWorlds';
import {
  createEditor,
  getCellCenter,
  GRASS_PAINT,
  performGesture,
  SAND_BRUSH,
} from './editorGestures';

const GRASS_BRUSH = { ...SAND_BRUSH, paint: GRASS_PAINT };

it('paints only the cell under the pointer at size 1', () => {
  const editor = createEditor(['...', '...']);
  performGesture(editor, SAND_BRUSH, { x: 1.99, y: 1 });
  expect(formatGrid(editor.grid)).toEqual(['...', '.s.']);
});

it('is round', () => {
  const editor = new MapEditor(createTileGrid(5, 5));
  performGesture(editor, { ...SAND_BRUSH, brushSize: 5 }, getCellCenter(2, 2));
  expect(formatGrid(editor.grid)).toEqual(['.sss.', 'sssss', 'sssss', 'sssss', '.sss.']);
});

it.each(Array.from({ length: 20 }, (_, index) => index + 1))(
  'is as wide and as tall as size %i',
  (brushSize) => {
    const editor = new MapEditor(createTileGrid(30, 30));
    performGesture(editor, { ...SAND_BRUSH, brushSize }, getCellCenter(15, 15));
    const rowWidths = formatGrid(editor.grid)
      .map((row) => row.replaceAll('.', '').length)
      .filter(Boolean);
    expect({ width: Math.max(...rowWidths), height: rowWidths.length }).toEqual({
      width: brushSize,
      height: brushSize,
    });
  },
);

it('leaves no gap between two distant pointer positions', () => {
  const editor = new MapEditor(createTileGrid(6, 3));
  performGesture(editor, SAND_BRUSH, getCellCenter(0, 0), getCellCenter(5, 2));
  expect(formatGrid(editor.grid)).toEqual(['ss....', '..ss..', '....ss']);
});

it('is clipped at the edge and does not wrap to the next row', () => {
  const editor = new MapEditor(createTileGrid(4, 3));
  performGesture(editor, { ...SAND_BRUSH, brushSize: 3 }, getCellCenter(3, 0));
  expect(formatGrid(editor.grid)).toEqual(['..ss', '...s', '....']);
});

it('keeps the low or high level of each cell when it paints a biome', () => {
  const editor = createEditor(['.slhm']);
  performGesture(editor, GRASS_BRUSH, getCellCenter(0, 0), getCellCenter(4, 0));
  expect(formatGrid(editor.grid)).toEqual(['gggGG']);
});

it('keeps the height of a cell whose elevation does not change', () => {
  const editor = new MapEditor({ ...parseGrid(['l']), heights: Uint8Array.of(117) });
  performGesture(editor, GRASS_BRUSH, getCellCenter(0, 0));
  expect(editor.grid.heights[0]).toBe(117);
});

it('erases to deep ocean whatever paint is selected', () => {
  const editor = createEditor(['gmg']);
  performGesture(editor, { ...SAND_BRUSH, tool: 'eraser' }, getCellCenter(1, 0));
  expect(formatGrid(editor.grid)).toEqual(['g.g']);
});
