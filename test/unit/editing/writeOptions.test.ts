import { getPalettePaint, getTilePaint } from '../../../src/world/editing/palette';
import { getBiome, getTile, TILES } from '../../../src/world/tiles/tileCatalog';
import { formatGrid, parseGrid, SAND_PAINT } from '../../fakes/testWorlds';
import {
  applyShape,
  createEditor,
  createOceanEditor,
  getCellCenter,
  GRASS_PAINT,
  performGesture,
  SAND_BRUSH,
} from './editorGestures';

const GRASS_BRUSH = { ...SAND_BRUSH, paint: GRASS_PAINT };
const ACROSS_ROW = [getCellCenter(0, 0), getCellCenter(9, 0)];

describe('mirror', () => {
  it.each([
    ['left-right', ['.s.s.', '.....', '.....']],
    ['top-bottom', ['.s...', '.....', '.s...']],
    ['both', ['.s.s.', '.....', '.s.s.']],
  ] as const)('%s reflects a dot', (mirror, expectedRows) => {
    const editor = createOceanEditor(5, 3);
    performGesture(editor, { ...SAND_BRUSH, mirror }, getCellCenter(1, 0));
    expect(formatGrid(editor.grid)).toEqual(expectedRows);
  });

  it('reflects the cells of an even brush and not its centre', () => {
    const editor = createOceanEditor(9, 1);
    performGesture(
      editor,
      { ...SAND_BRUSH, brushSize: 2, mirror: 'left-right' },
      getCellCenter(1, 0),
    );
    expect(formatGrid(editor.grid)).toEqual(['.ss...ss.']);
  });

  it('raises a cell on both axes once', () => {
    const editor = createEditor(['sss', 'sss', 'sss']);
    performGesture(editor, { ...SAND_BRUSH, tool: 'raise', mirror: 'both' }, getCellCenter(1, 1));
    expect(formatGrid(editor.grid)).toEqual(['sss', 'sls', 'sss']);
  });

  it('flips the reflection of a paste', () => {
    const editor = createOceanEditor(5, 1);
    const shape = {
      kind: 'paste',
      stamp: parseGrid(['sm']),
      isWaterSkipped: false,
      center: { x: 1, y: 0.5 },
    } as const;
    applyShape(editor, { ...SAND_BRUSH, mirror: 'left-right' }, shape);
    expect(formatGrid(editor.grid)).toEqual(['sm.ms']);
  });
});

describe('replace mode', () => {
  it('changes only the cells of the target tile', () => {
    const editor = createEditor(['slsl']);
    const paint = getPalettePaint(getBiome('desert').low);
    performGesture(editor, { ...SAND_BRUSH, paint, replaceTarget: SAND_PAINT }, ...ACROSS_ROW);
    expect(Array.from(editor.grid.tiles, (index) => TILES[index].name)).toEqual([
      'Desert (low)',
      'Low Soil',
      'Desert (low)',
      'Low Soil',
    ]);
  });

  it('takes both levels of a target biome', () => {
    const editor = createEditor(['gGl']);
    performGesture(editor, { ...SAND_BRUSH, replaceTarget: GRASS_PAINT }, ...ACROSS_ROW);
    expect(formatGrid(editor.grid)).toEqual(['ssl']);
  });

  it('takes one level of a biome when that tile is the target', () => {
    const editor = createEditor(['gGl']);
    const replaceTarget = getTilePaint(getBiome('grass').high);
    performGesture(editor, { ...SAND_BRUSH, replaceTarget }, ...ACROSS_ROW);
    expect(formatGrid(editor.grid)).toEqual(['gsl']);
  });

  it('judges a reflected cell by its own tile', () => {
    const editor = createEditor(['l.s']);
    performGesture(
      editor,
      { ...GRASS_BRUSH, replaceTarget: SAND_PAINT, mirror: 'left-right' },
      getCellCenter(0, 0),
    );
    expect(formatGrid(editor.grid)).toEqual(['l.g']);
  });
});

it('leaves water alone under the land lock', () => {
  const editor = createEditor(['.s.h']);
  performGesture(editor, { ...GRASS_BRUSH, isLandOnly: true }, ...ACROSS_ROW);
  expect(formatGrid(editor.grid)).toEqual(['.g.G']);
});

describe('the coast brush', () => {
  const COAST_BRUSH = { ...GRASS_BRUSH, isCoastEnabled: true };

  it('adds a beach, shallows and coastal water around new land', () => {
    const editor = createOceanEditor(10, 1);
    performGesture(editor, COAST_BRUSH, getCellCenter(0, 0));
    expect(formatGrid(editor.grid)).toEqual(['gs~~----..']);
  });

  it('leaves other land and shallower water as they are', () => {
    const editor = createEditor(['.m.l.~..']);
    performGesture(editor, COAST_BRUSH, getCellCenter(0, 0));
    expect(formatGrid(editor.grid)).toEqual(['gm~l-~--']);
  });

  it('adds nothing where it paints over land', () => {
    const editor = createEditor(['l...']);
    performGesture(editor, COAST_BRUSH, getCellCenter(0, 0));
    expect(formatGrid(editor.grid)).toEqual(['g...']);
  });

  it('adds nothing around painted water', () => {
    const editor = createOceanEditor(3, 1);
    performGesture(
      editor,
      { ...COAST_BRUSH, paint: getTilePaint(getTile('shallow_waters')) },
      getCellCenter(0, 0),
    );
    expect(formatGrid(editor.grid)).toEqual(['~..']);
  });

  it('gives the same coast however often the preview was drawn during the stroke', () => {
    const points = [
      getCellCenter(10, 10),
      getCellCenter(12, 11),
      getCellCenter(13, 16),
      getCellCenter(20, 14),
    ];
    const settings = { ...COAST_BRUSH, brushSize: 5 };
    const [drawnOnce, drawnEachMove] = [createOceanEditor(32, 32), createOceanEditor(32, 32)];
    drawnEachMove.subscribe(() => drawnEachMove.updatePreview());
    [drawnOnce, drawnEachMove].forEach((editor) => performGesture(editor, settings, ...points));
    expect(formatGrid(drawnEachMove.grid)).toEqual(formatGrid(drawnOnce.grid));
  });
});
