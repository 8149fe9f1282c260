import * as fc from 'fast-check';
import {
  extractGrid,
  flipLeftRight,
  flipTopBottom,
  rotateClockwise,
} from '../../../src/world/editing/gridTransforms';
import type { PasteShape, Shape } from '../../../src/world/editing/shapes/shape';
import type { Point } from '../../../src/world/geometry';
import { formatGrid, parseGrid } from '../../fakes/testWorlds';
import {
  applyShape,
  createEditor,
  createOceanEditor,
  formatPreview,
  getCellCenter,
  performGesture,
  SAND_BRUSH,
} from './editorGestures';

const COPY = { ...SAND_BRUSH, tool: 'copy' } as const;
const PASTE = { ...SAND_BRUSH, tool: 'paste' } as const;

function createPaste(rows: string[], center: Point, isWaterSkipped = false): PasteShape {
  return { kind: 'paste', stamp: parseGrid(rows), center, isWaterSkipped };
}

it('copies the part of a dragged rectangle that is on the map', () => {
  const editor = createEditor(['.sm', '.gh', '...']);
  performGesture(editor, COPY, getCellCenter(5, -3), getCellCenter(1, 1));
  expect(editor.shape).toMatchObject({ kind: 'paste', stamp: parseGrid(['sm', 'gh']) });
});

it('copies nothing on a tap', () => {
  const editor = createEditor(['s']);
  performGesture(editor, COPY, getCellCenter(0, 0));
  expect(editor.shape).toBeUndefined();
});

it('centres a floating paste on a tap', () => {
  const editor = createOceanEditor(5, 1);
  editor.showShape(PASTE, createPaste(['m'], getCellCenter(0, 0)));
  performGesture(editor, PASTE, getCellCenter(3, 0));
  expect(formatPreview(editor)).toEqual(['...m.']);
});

it('moves a floating paste by the length of a drag that starts anywhere', () => {
  const editor = createOceanEditor(5, 1);
  editor.showShape(PASTE, createPaste(['m'], getCellCenter(0, 0)));
  performGesture(editor, PASTE, getCellCenter(3, 0), getCellCenter(4, 0));
  expect(formatPreview(editor)).toEqual(['.m...']);
});

it.each([
  [false, 'm.m'],
  [true, 'mgm'],
])('with isWaterSkipped %s stamps %s', (isWaterSkipped, expectedRow) => {
  const editor = createEditor(['ggg']);
  applyShape(editor, PASTE, createPaste(['m.m'], getCellCenter(1, 0), isWaterSkipped));
  expect(formatGrid(editor.grid)).toEqual([expectedRow]);
});

it('cancels a floating paste before it undoes a step', () => {
  const editor = createOceanEditor(2, 1);
  performGesture(editor, SAND_BRUSH, getCellCenter(0, 0));
  editor.showShape(PASTE, createPaste(['m'], getCellCenter(1, 0)));
  editor.undo();
  expect(formatPreview(editor)).toEqual(['s.']);
});

it.each([
  ['flips left-right', flipLeftRight, ['m.s', 'hgl']],
  ['flips top-bottom', flipTopBottom, ['lgh', 's.m']],
  ['rotates clockwise', rotateClockwise, ['ls', 'g.', 'hm']],
])('%s, with the heights', (_, transformGrid, expectedRows) => {
  expect(transformGrid(parseGrid(['s.m', 'lgh']))).toEqual(parseGrid(expectedRows));
});

describe.each<[string, (point: Point) => Shape]>([
  ['stamp', (center) => createPaste(['smsms', 'ghghg', 'lllll', 'smsms'], center)],
  ['text', (center) => ({ kind: 'text', text: 'Wg', scale: 1, center })],
  ['line', (start) => ({ kind: 'line', start, end: { x: start.x + 7, y: start.y - 7 } })],
  ['box', (start) => ({ kind: 'box', start, end: { x: start.x - 6, y: start.y + 5 } })],
  ['ellipse', (start) => ({ kind: 'ellipse', start, end: { x: start.x + 8, y: start.y + 5 } })],
  [
    'polygon',
    ({ x, y }) => ({
      kind: 'polygon',
      points: [
        { x, y },
        { x: x + 8, y },
        { x, y: y - 8 },
      ],
    }),
  ],
])('a %s over an edge', (_, createShape) => {
  it('equals the same part of a larger map', () => {
    const margin = 20;
    const coordinate = fc.integer({ min: -8, max: 16 });
    fc.assert(
      fc.property(coordinate, coordinate, fc.boolean(), (x, y, isShapeFilled) => {
        const settings = { ...SAND_BRUSH, brushSize: 2, isShapeFilled };
        const [editor, largerEditor] = [createOceanEditor(8, 8), createOceanEditor(48, 48)];
        applyShape(editor, settings, createShape(getCellCenter(x, y)));
        applyShape(largerEditor, settings, createShape(getCellCenter(x + margin, y + margin)));
        const expectedGrid = extractGrid(largerEditor.grid, {
          x: margin,
          y: margin,
          width: 8,
          height: 8,
        });
        expect(formatGrid(editor.grid)).toEqual(formatGrid(expectedGrid));
      }),
    );
  });
});
