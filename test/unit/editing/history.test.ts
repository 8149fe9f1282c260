import * as fc from 'fast-check';
import { MapEditor } from '../../../src/world/editing/mapEditor';
import { PAINTS } from '../../../src/world/editing/palette';
import { createTileGrid } from '../../../src/world/tileGrid';
import { getElevationOfHeight } from '../../../src/world/tiles/elevation';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { copyGrid, createGridArbitrary, formatGrid } from '../../fakes/testWorlds';
import {
  createEditor,
  getCellCenter,
  performGesture,
  SAND_BRUSH,
  SAND_FILL,
} from './editorGestures';

function repeatUntilFalse(operation: () => boolean) {
  let repeatCount = 0;
  while (operation()) {
    repeatCount++;
  }
  return repeatCount;
}

it('undoes a whole stroke in one step', () => {
  const editor = createEditor(['...']);
  performGesture(editor, SAND_BRUSH, getCellCenter(0, 0), getCellCenter(1, 0), getCellCenter(2, 0));
  editor.undo();
  expect(formatGrid(editor.grid)).toEqual(['...']);
});

it('records no step for a stroke that changes nothing', () => {
  const editor = createEditor(['s']);
  performGesture(editor, SAND_BRUSH, getCellCenter(0, 0));
  expect(editor.canUndo).toBe(false);
});

it('keeps the last 100 steps', () => {
  const editor = new MapEditor(createTileGrid(105, 1));
  for (let x = 0; x < 105; x++) {
    performGesture(editor, SAND_BRUSH, getCellCenter(x, 0));
  }
  expect(repeatUntilFalse(() => editor.undo())).toBe(100);
});

describe('after an undo', () => {
  function createUndoneEditor() {
    const editor = createEditor(['..']);
    performGesture(editor, SAND_BRUSH, getCellCenter(0, 0));
    editor.undo();
    return editor;
  }

  it('clears redo on a new stroke', () => {
    const editor = createUndoneEditor();
    performGesture(editor, SAND_BRUSH, getCellCenter(1, 0));
    expect(editor.canRedo).toBe(false);
  });

  it('redoes as if a cancelled stroke had not happened', () => {
    const editor = createUndoneEditor();
    editor.beginGesture(SAND_BRUSH, getCellCenter(1, 0));
    editor.cancelGesture();
    editor.redo();
    expect(formatGrid(editor.grid)).toEqual(['s.']);
  });
});

describe('chunk reports', () => {
  function recordChunks(edit: (editor: MapEditor) => void) {
    const editor = new MapEditor(createTileGrid(300, 300));
    const reports: number[][] = [];
    editor.subscribe((chunkIndexes) => reports.push([...chunkIndexes].sort()));
    edit(editor);
    return reports;
  }

  it('name only the chunk of a dot', () => {
    expect(
      recordChunks((editor) => performGesture(editor, SAND_BRUSH, getCellCenter(200, 200))),
    ).toEqual([[4]]);
  });

  it('include the neighbours whose edge shading reads the cell', () => {
    expect(
      recordChunks((editor) => performGesture(editor, SAND_BRUSH, getCellCenter(128, 128))),
    ).toEqual([[0, 1, 3, 4]]);
  });

  it('name the same chunks for a fill and its undo', () => {
    const allChunks = [0, 1, 2, 3, 4, 5, 6, 7, 8];
    const reports = recordChunks((editor) => {
      performGesture(editor, SAND_FILL, getCellCenter(0, 0));
      editor.undo();
    });
    expect(reports).toEqual([allChunks, allChunks]);
  });
});

describe('any sequence of gestures', () => {
  const coordinate = fc.double({ min: -5, max: 30, noNaN: true });
  const gesture = fc.record({
    settings: fc.record({
      tool: fc.constantFrom('brush', 'eraser', 'fill'),
      paint: fc.constantFrom(...PAINTS),
      brushSize: fc.integer({ min: 1, max: 20 }),
    }),
    points: fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, maxLength: 5 }),
  });

  function assertAfterGestures(
    check: (editor: MapEditor, originalGrid: MapEditor['grid']) => void,
  ) {
    fc.assert(
      fc.property(createGridArbitrary(), fc.array(gesture, { maxLength: 8 }), (grid, gestures) => {
        const editor = new MapEditor(copyGrid(grid));
        gestures.forEach(({ settings, points }) => performGesture(editor, settings, ...points));
        check(editor, grid);
      }),
    );
  }

  it('is undone exactly', () => {
    assertAfterGestures((editor, originalGrid) => {
      repeatUntilFalse(() => editor.undo());
      expect(editor.grid).toEqual(originalGrid);
    });
  });

  it('is redone exactly', () => {
    assertAfterGestures((editor) => {
      const editedGrid = copyGrid(editor.grid);
      repeatUntilFalse(() => editor.undo());
      repeatUntilFalse(() => editor.redo());
      expect(editor.grid).toEqual(editedGrid);
    });
  });

  it('keeps each height inside the elevation of its tile', () => {
    assertAfterGestures(({ grid }) => {
      expect(Array.from(grid.heights, getElevationOfHeight)).toEqual(
        Array.from(grid.tiles, (index) => TILES[index].elevation),
      );
    });
  });
});
