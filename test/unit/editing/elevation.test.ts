import { MapEditor } from '../../../src/world/editing/mapEditor';
import { createTileGrid } from '../../../src/world/tileGrid';
import { getTile, TILES } from '../../../src/world/tiles/tileCatalog';
import { formatGrid, parseGrid } from '../../fakes/testWorlds';
import { createEditor, getCellCenter, performGesture, SAND_BRUSH } from './editorGestures';

function shiftCell(tool: 'raise' | 'lower', tileKey: string) {
  const editor = new MapEditor(createTileGrid(1, 1, getTile(tileKey)));
  performGesture(editor, { ...SAND_BRUSH, tool }, getCellCenter(0, 0));
  return { tileKey: TILES[editor.grid.tiles[0]].key, height: editor.grid.heights[0] };
}

it('moves a cell one level however often a stroke crosses it', () => {
  const editor = createEditor(['.s']);
  const [left, right] = [getCellCenter(0, 0), getCellCenter(1, 0)];
  performGesture(editor, { ...SAND_BRUSH, tool: 'raise' }, left, right, left, right);
  expect(formatGrid(editor.grid)).toEqual(['-l']);
});

it.each([
  ['raise', 'soil_low:jungle_low', 'soil_high:jungle_high'],
  ['lower', 'soil_high:jungle_high', 'soil_low:jungle_low'],
  ['raise', 'soil_high:jungle_high', 'hills'],
  ['lower', 'soil_low:jungle_low', 'sand'],
  ['raise', 'hills:snow_hills', 'mountains:snow_block'],
  ['lower', 'sand', 'shallow_waters'],
] as const)('%s turns %s into %s', (tool, tileKey, expectedKey) => {
  expect(shiftCell(tool, tileKey).tileKey).toBe(expectedKey);
});

it('clamps at 255', () => {
  expect(shiftCell('raise', 'summit')).toEqual({ tileKey: 'summit', height: 255 });
});

it('clamps at 0', () => {
  expect(shiftCell('lower', 'deep_ocean')).toEqual({ tileKey: 'deep_ocean', height: 0 });
});

it('keeps the differences in height within a level', () => {
  const editor = new MapEditor({ ...parseGrid(['ll']), heights: Uint8Array.of(115, 125) });
  performGesture(
    editor,
    { ...SAND_BRUSH, tool: 'raise' },
    getCellCenter(0, 0),
    getCellCenter(1, 0),
  );
  expect(editor.grid.heights[1] - editor.grid.heights[0]).toBe(10);
});
