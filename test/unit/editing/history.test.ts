import { MapEditor } from '../../../src/world/editing/mapEditor';
import { createTileGrid } from '../../../src/world/tileGrid';
import { formatGrid, parseGrid } from '../../fakes/testWorlds';
import {
  createEditor,
  formatPreview,
  getCellCenter,
  performGesture,
  SAND_BRUSH,
  SAND_FILL,
  undoAll,
} from './editorGestures';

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
  expect(undoAll(editor)).toBe(100);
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

it('shows a stroke in progress in the preview and keeps it out of the map', () => {
  const editor = createEditor(['..']);
  editor.beginGesture(SAND_BRUSH, getCellCenter(0, 0));
  expect([formatPreview(editor), formatGrid(editor.grid)]).toEqual([['s.'], ['..']]);
});

it('leaves no mark of a cancelled stroke in the preview', () => {
  const editor = createEditor(['..']);
  editor.beginGesture(SAND_BRUSH, getCellCenter(0, 0));
  editor.cancelGesture();
  expect(formatPreview(editor)).toEqual(['..']);
});

it('replaces all cells in one step', () => {
  const editor = createEditor(['..', 'mm']);
  editor.replaceCells(parseGrid(['sg', 'm.']));
  const replacedRows = formatGrid(editor.grid);
  editor.undo();
  expect([replacedRows, formatGrid(editor.grid)]).toEqual([
    ['sg', 'm.'],
    ['..', 'mm'],
  ]);
});

describe('stale chunks', () => {
  const createLargeEditor = () => new MapEditor(createTileGrid(300, 300));
  const takeChunks = (editor: MapEditor) => [...editor.updatePreview()].sort();

  it.each([
    { name: 'only the chunk of a dot', cell: 200, expectedChunks: [4] },
    { name: 'the chunks before a corner cell', cell: 128, expectedChunks: [0, 1, 3, 4] },
    { name: 'the chunks after a corner cell', cell: 127, expectedChunks: [0, 1, 3, 4] },
  ])('are $name', ({ cell, expectedChunks }) => {
    const editor = createLargeEditor();
    performGesture(editor, SAND_BRUSH, getCellCenter(cell, cell));
    expect(takeChunks(editor)).toEqual(expectedChunks);
  });

  it('of an undo are those of the edit', () => {
    const editor = createLargeEditor();
    performGesture(editor, SAND_FILL, getCellCenter(0, 0));
    const editChunks = takeChunks(editor);
    editor.undo();
    expect(takeChunks(editor)).toEqual(editChunks);
  });
});
