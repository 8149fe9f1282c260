import * as fc from 'fast-check';
import type { MapEditor } from '../../../src/world/editing/mapEditor';
import type { ToolSettings } from '../../../src/world/editing/tools/toolTypes';
import { formatGrid } from '../../fakes/testWorlds';
import {
  createOceanEditor,
  formatPreview,
  getCellCenter,
  GRASS_PAINT,
  performGesture,
  SAND_BRUSH,
  SAND_FILL,
} from './editorGestures';

function dragAcrossMap(width: number, height: number, settings: Partial<ToolSettings>) {
  const editor = createOceanEditor(width, height);
  performGesture(
    editor,
    { ...SAND_BRUSH, ...settings },
    getCellCenter(width - 1, height - 1),
    getCellCenter(0, 0),
  );
  return editor;
}

it.each([
  [{ tool: 'line' }, ['s....', '.s...', '..s..', '...s.', '....s']],
  [{ tool: 'box' }, ['sssss', 's...s', 's...s', 's...s', 'sssss']],
  [{ tool: 'box', brushSize: 2 }, ['sssss', 'sssss', 'ss.ss', 'sssss', 'sssss']],
  [{ tool: 'box', isShapeFilled: true }, ['sssss', 'sssss', 'sssss', 'sssss', 'sssss']],
  [{ tool: 'ellipse' }, ['.sss.', 's...s', 's...s', 's...s', '.sss.']],
  [{ tool: 'ellipse', isShapeFilled: true }, ['.sss.', 'sssss', 'sssss', 'sssss', '.sss.']],
] as const)('draws %o between the ends of a drag', (settings, expectedRows) => {
  expect(formatGrid(dragAcrossMap(5, 5, settings).grid)).toEqual(expectedRows);
});

it('previews only the latest position of a dragged shape', () => {
  const editor = createOceanEditor(3, 3);
  editor.beginGesture({ ...SAND_BRUSH, tool: 'line' }, getCellCenter(0, 0));
  editor.moveGesture(getCellCenter(2, 0));
  editor.updatePreview();
  editor.moveGesture(getCellCenter(0, 2));
  expect(formatPreview(editor)).toEqual(['s..', 's..', 's..']);
});

it('draws an ellipse outline that a fill from inside cannot leave', () => {
  const sideLength = fc.integer({ min: 3, max: 60 });
  fc.assert(
    fc.property(sideLength, sideLength, (width, height) => {
      const editor = dragAcrossMap(width, height, { tool: 'ellipse' });
      performGesture(editor, { ...SAND_FILL, paint: GRASS_PAINT }, { x: width / 2, y: height / 2 });
      const filledEllipse = dragAcrossMap(width, height, { tool: 'ellipse', isShapeFilled: true });
      const listOcean = ({ grid }: MapEditor) =>
        formatGrid(grid).map((row) => row.replace(/[sg]/g, '#'));
      expect(listOcean(editor)).toEqual(listOcean(filledEllipse));
    }),
  );
});

describe('a polygon', () => {
  function tapPoints(isShapeFilled: boolean, ...cells: [number, number][]) {
    const editor = createOceanEditor(5, 5);
    for (const [x, y] of cells) {
      performGesture(
        editor,
        { ...SAND_BRUSH, tool: 'polygon', isShapeFilled },
        getCellCenter(x, y),
      );
    }
    return editor;
  }

  it('closes on its first point', () => {
    const { grid } = tapPoints(false, [0, 0], [4, 0], [0, 4], [0, 0]);
    expect(formatGrid(grid)).toEqual(['sssss', 's..s.', 's.s..', 'ss...', 's....']);
  });

  it('is filled around a concave corner', () => {
    const { grid } = tapPoints(true, [0, 0], [2, 2], [4, 0], [4, 4], [0, 4], [0, 0]);
    expect(formatGrid(grid)).toEqual(['s...s', 'ss.ss', 'sssss', 'sssss', 'sssss']);
  });

  it('does not change the map before it is closed', () => {
    expect(formatGrid(tapPoints(true, [0, 0], [4, 0], [0, 4]).grid).join('')).not.toContain('s');
  });

  it('loses its last point on undo', () => {
    const editor = tapPoints(true, [0, 0], [4, 0], [0, 4]);
    editor.undo();
    expect(formatPreview(editor)).toEqual(['sssss', '.....', '.....', '.....', '.....']);
  });

  it('keeps its points when a pinch cancels the next one', () => {
    const editor = tapPoints(true, [0, 0], [4, 0]);
    editor.beginGesture({ ...SAND_BRUSH, tool: 'polygon' }, getCellCenter(0, 4));
    editor.cancelGesture();
    expect(formatPreview(editor)).toEqual(['sssss', '.....', '.....', '.....', '.....']);
  });
});
