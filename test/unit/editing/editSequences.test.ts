import * as fc from 'fast-check';
import { flipLeftRight, flipTopBottom } from '../../../src/world/editing/gridTransforms';
import { MapEditor } from '../../../src/world/editing/mapEditor';
import { PAINTS } from '../../../src/world/editing/palette';
import type { ToolSettings } from '../../../src/world/editing/tools/toolTypes';
import { MIRROR_MODES } from '../../../src/world/editing/writeOptions';
import { runTaskSync } from '../../../src/world/task';
import { createTileGrid, type TileGrid, copyGrid } from '../../../src/world/tileGrid';
import { getElevationOfHeight } from '../../../src/world/tiles/elevation';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { createGridArbitrary } from '../../fakes/testWorlds';
import { applyShape, performGesture, undoAll } from './editorGestures';

type Edit = (editor: MapEditor, overrides?: Partial<ToolSettings>) => void;

const coordinate = fc.integer({ min: -50, max: 300 }).map((tenths) => tenths / 10);
const point = fc.record({ x: coordinate, y: coordinate });
const points = fc.array(point, { minLength: 1, maxLength: 5 });
const paint = fc.constantFrom(...PAINTS);
const sideLength = fc.integer({ min: 1, max: 24 });
const settings = fc.record({
  tool: fc.constantFrom('brush', 'eraser', 'fill', 'line', 'box', 'ellipse', 'raise', 'lower'),
  paint,
  brushSize: fc.integer({ min: 1, max: 20 }),
  mirror: fc.constantFrom(...MIRROR_MODES),
  replaceTarget: fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, paint),
  isLandOnly: fc.boolean(),
  isCoastEnabled: fc.boolean(),
  isShapeFilled: fc.boolean(),
});
const shape = fc.oneof(
  fc.record({ kind: fc.constant('polygon'), points }),
  fc.record({
    kind: fc.constant('text'),
    text: fc.constant('Qy'),
    scale: fc.integer({ min: 1, max: 3 }),
    center: point,
  }),
  fc.record({
    kind: fc.constant('paste'),
    stamp: createGridArbitrary(),
    isWaterSkipped: fc.boolean(),
    center: point,
  }),
);

const gestureEdit = fc.tuple(settings, points).map(
  ([toolSettings, gesturePoints]): Edit =>
    (editor, overrides) =>
      performGesture(editor, { ...toolSettings, ...overrides }, ...gesturePoints),
);
const shapeEdit = fc.tuple(settings, shape).map(
  ([toolSettings, floatingShape]): Edit =>
    (editor, overrides) =>
      applyShape(
        editor,
        { ...toolSettings, ...overrides, tool: floatingShape.kind },
        floatingShape,
      ),
);
const resizeEdit = fc
  .record({
    x: fc.integer({ min: -5, max: 5 }),
    y: fc.integer({ min: -5, max: 5 }),
    width: sideLength,
    height: sideLength,
  })
  .map(
    (rectangle): Edit =>
      (editor) =>
        editor.resize(rectangle),
  );
const cellEdit = fc.oneof({ arbitrary: gestureEdit, weight: 2 }, shapeEdit);

function assertAfterEdits(check: (editor: MapEditor, originalGrid: TileGrid) => void) {
  const edits = fc.array(fc.oneof({ arbitrary: cellEdit, weight: 6 }, resizeEdit), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(createGridArbitrary(), edits, (grid, sequence) => {
      const editor = new MapEditor(copyGrid(grid));
      sequence.forEach((applyEdit) => applyEdit(editor));
      check(editor, grid);
    }),
  );
}

describe('any sequence of edits', () => {
  it('is undone exactly', () => {
    assertAfterEdits((editor, originalGrid) => {
      undoAll(editor);
      expect([editor.grid, editor.previewGrid]).toEqual([originalGrid, originalGrid]);
    });
  });

  it('is redone exactly', () => {
    assertAfterEdits((editor) => {
      const editedGrid = copyGrid(editor.grid);
      undoAll(editor);
      while (editor.canRedo) {
        editor.redo();
      }
      expect([editor.grid, editor.previewGrid]).toEqual([editedGrid, editedGrid]);
    });
  });

  it('keeps each height inside the elevation of its tile', () => {
    assertAfterEdits(({ grid }) => {
      expect(Array.from(grid.heights, getElevationOfHeight)).toEqual(
        Array.from(grid.tiles, (index) => TILES[index].elevation),
      );
    });
  });

  it.each([
    ['left-right', [flipLeftRight]],
    ['top-bottom', [flipTopBottom]],
    ['both', [flipLeftRight, flipTopBottom]],
  ] as const)('stays symmetric under the mirror %s', (mirror, flips) => {
    fc.assert(
      fc.property(
        sideLength,
        sideLength,
        fc.array(cellEdit, { maxLength: 5 }),
        (width, height, edits) => {
          const editor = new MapEditor(createTileGrid(width, height));
          edits.forEach((applyEdit) => applyEdit(editor, { mirror }));
          flips.forEach((flipGrid) => expect(flipGrid(editor.grid)).toEqual(editor.grid));
        },
      ),
    );
  });
});

it('commits exactly what a floating shape previews', () => {
  fc.assert(
    fc.property(createGridArbitrary(), settings, shape, (grid, toolSettings, floatingShape) => {
      const editor = new MapEditor(grid);
      editor.showShape({ ...toolSettings, tool: floatingShape.kind }, floatingShape);
      editor.updatePreview();
      const previewedGrid = copyGrid(editor.previewGrid);
      runTaskSync(editor.commitEdit());
      expect(editor.grid).toEqual(previewedGrid);
    }),
  );
});
