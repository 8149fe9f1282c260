import * as fc from 'fast-check';
import { MapEditor } from '../../../src/world/editing/mapEditor';
import { getPalettePaint } from '../../../src/world/editing/palette';
import { createTileGrid, type TileGrid, copyGrid } from '../../../src/world/tileGrid';
import { DEEP_OCEAN, getBiome, getTile } from '../../../src/world/tiles/tileCatalog';
import { createGridArbitrary, formatGrid } from '../../fakes/testWorlds';
import {
  createEditor,
  formatPreview,
  getCellCenter,
  GRASS_PAINT,
  performGesture,
  SAND_FILL,
} from './editorGestures';

/** The textbook recursive fill, as an independent oracle. */
function fillRecursively(grid: TileGrid, x: number, y: number, oldTile: number) {
  const { width, height, tiles } = grid;
  if (x >= 0 && x < width && y >= 0 && y < height && tiles[y * width + x] === oldTile) {
    tiles[y * width + x] = getTile('sand').index;
    for (const [deltaX, deltaY] of [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ]) {
      fillRecursively(grid, x + deltaX, y + deltaY, oldTile);
    }
  }
}

it('does not cross a diagonal', () => {
  const editor = createEditor(['..m', '.m.', 'm..']);
  performGesture(editor, SAND_FILL, getCellCenter(0, 0));
  expect(formatGrid(editor.grid)).toEqual(['ssm', 'sm.', 'm..']);
});

it('writes nothing before the pointer is released', () => {
  const editor = createEditor(['..']);
  editor.beginGesture(SAND_FILL, getCellCenter(0, 0));
  expect(formatPreview(editor)).toEqual(['..']);
});

it('starts where the pointer is released', () => {
  const editor = createEditor(['.m.']);
  performGesture(editor, SAND_FILL, getCellCenter(0, 0), getCellCenter(2, 0));
  expect(formatGrid(editor.grid)).toEqual(['.ms']);
});

it.each([
  [-1, 1],
  [2, 0],
  [0, -1],
  [0, 2],
])('changes nothing from (%i, %i), outside the map', (x, y) => {
  expect(performGesture(createEditor(['..', '..']), SAND_FILL, getCellCenter(x, y))).toBe(false);
});

it('changes nothing in a region that already has the tile', () => {
  expect(performGesture(createEditor(['ss']), SAND_FILL, getCellCenter(0, 0))).toBe(false);
});

it('fills the same cells as a recursive 4-connected fill', () => {
  const grids = createGridArbitrary([DEEP_OCEAN, DEEP_OCEAN, getTile('mountains')]);
  fc.assert(
    fc.property(grids, fc.nat(), (grid, seedNumber) => {
      const cellIndex = seedNumber % grid.tiles.length;
      const [x, y] = [cellIndex % grid.width, Math.floor(cellIndex / grid.width)];
      const [expectedGrid, editor] = [copyGrid(grid), new MapEditor(copyGrid(grid))];
      fillRecursively(expectedGrid, x, y, grid.tiles[cellIndex]);
      performGesture(editor, SAND_FILL, getCellCenter(x, y));
      expect(formatGrid(editor.grid)).toEqual(formatGrid(expectedGrid));
    }),
    { numRuns: 300 },
  );
});

it('changes nothing in a region that already has the biome, even with a mirror', () => {
  const settings = { ...SAND_FILL, paint: GRASS_PAINT, mirror: 'left-right' } as const;
  expect(performGesture(createEditor(['G.']), settings, getCellCenter(0, 0))).toBe(false);
});

it('fills a maze of 2,048 tiles a side whose one corridor passes every row', () => {
  const sideLength = 2048;
  const maze = createTileGrid(sideLength, sideLength);
  for (let y = 1; y < sideLength; y += 2) {
    const firstX = y % 4 === 1 ? 0 : 1;
    maze.tiles.fill(
      getTile('pit_deep_ocean').index,
      y * sideLength + firstX,
      (y + 1) * sideLength + firstX - 1,
    );
  }
  performGesture(new MapEditor(maze), SAND_FILL, getCellCenter(0, 0));
  expect(maze.tiles.includes(DEEP_OCEAN.index)).toBe(false);
});

it('replaces both levels of a biome with another biome', () => {
  const editor = createEditor(['gGm']);
  const { low, high } = getBiome('candy');
  performGesture(editor, { ...SAND_FILL, paint: getPalettePaint(low) }, getCellCenter(0, 0));
  expect([...editor.grid.tiles]).toEqual([low.index, high.index, getTile('mountains').index]);
});

it('leaves no moat inside an outline that was drawn with a coast', () => {
  const editor = createEditor(['~sgs~-.-~sgs~']);
  performGesture(
    editor,
    { ...SAND_FILL, paint: GRASS_PAINT, isCoastEnabled: true },
    getCellCenter(6, 0),
  );
  expect(formatGrid(editor.grid)).toEqual(['~sgggggggggs~']);
});
