import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { MapRenderer } from '../../src/components/map/mapRenderer';
import { MapEditor } from '../../src/world/editing/mapEditor';
import { renderGridImage } from '../../src/world/rgbaImage';
import { createTileGrid, type TileGrid } from '../../src/world/tileGrid';
import { TILES } from '../../src/world/tiles/tileCatalog';
import { parseGrid } from '../fakes/testWorlds';
import { getCellCenter, performGesture, SAND_BRUSH } from '../unit/editing/editorGestures';

function drawPixels(renderer: MapRenderer, grid: TileGrid, scale = 1) {
  const size = { width: grid.width * scale, height: grid.height * scale };
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface?.getCanvas();
  canvas?.scale(scale, scale);
  canvas?.drawPicture(renderer.recordPicture());
  const pixels = surface
    ?.makeImageSnapshot()
    .readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  return Buffer.from(pixels as Uint8Array);
}

function drawGrid(grid: TileGrid, scale = 1) {
  return drawPixels(new MapRenderer(grid), grid, scale);
}

function createConnectedEditor(isReliefShown = false) {
  const editor = new MapEditor(createTileGrid(260, 140));
  const renderer = new MapRenderer(editor.previewGrid, isReliefShown);
  const drawFrame = () => renderer.updateChunks(editor.updatePreview());
  return { editor, renderer, drawFrame };
}

afterEach(() => jest.restoreAllMocks());

it('draws every tile within 4% of its catalog colour on level ground', () => {
  const tilesByRisingElevation = [...TILES].sort(
    (first, second) => first.elevation - second.elevation,
  );
  const grid = createTileGrid(TILES.length * 3, 2);
  grid.tiles.forEach((_, cellIndex) => {
    grid.tiles[cellIndex] = tilesByRisingElevation[Math.floor((cellIndex % grid.width) / 3)].index;
  });
  const pixels = drawGrid(grid);
  const deviatingBytes = renderGridImage(grid).pixels.filter(
    (expected, index) => Math.abs(pixels[index] - expected) > expected * 0.04 + 1,
  );
  expect(deviatingBytes).toHaveLength(0);
});

it('draws a cell in one colour when zoomed in', () => {
  const pixelWords = new Uint32Array(new Uint8Array(drawGrid(parseGrid(['sg', 'm.']), 16)).buffer);
  expect(new Set(pixelWords).size).toBe(4);
});

it('darkens a cell where the ground drops, also across a chunk border', () => {
  const getLastRedOfChunk = (row: string) => drawGrid(parseGrid([row]))[127 * 4];
  expect(getLastRedOfChunk(`${'s'.repeat(128)}.`)).toBeLessThan(
    getLastRedOfChunk('s'.repeat(129)) * 0.9,
  );
});

it('lights a slope that faces the top left in the terrain view', () => {
  const ridge = parseGrid(['gggggg']);
  ridge.heights.set([114, 114, 140, 140, 114, 114]);
  const pixels = drawPixels(new MapRenderer(ridge, true), ridge);
  expect(pixels[2 * 4]).toBeGreaterThan(pixels[3 * 4] * 1.3);
});

it.each([
  { isReliefShown: false, cell: 128 },
  { isReliefShown: true, cell: 128 },
  { isReliefShown: true, cell: 127 },
])(
  'shows an edit at a chunk corner exactly as a full redraw does: %o',
  ({ isReliefShown, cell }) => {
    const { editor, renderer, drawFrame } = createConnectedEditor(isReliefShown);
    performGesture(editor, { ...SAND_BRUSH, brushSize: 9 }, getCellCenter(cell, cell));
    drawFrame();
    performGesture(editor, { ...SAND_BRUSH, tool: 'eraser' }, getCellCenter(cell, cell));
    drawFrame();
    const expectedPixels = drawPixels(new MapRenderer(editor.grid, isReliefShown), editor.grid);
    expect(drawPixels(renderer, editor.grid).equals(expectedPixels)).toBe(true);
  },
);

describe('an edit inside one chunk', () => {
  function listCreatedImages() {
    const { editor, drawFrame } = createConnectedEditor();
    const makeImage = Skia.Image.MakeImage.bind(Skia.Image);
    const disposeSpies: jest.SpyInstance[] = [];
    jest.spyOn(Skia.Image, 'MakeImage').mockImplementation((...parameters) => {
      const image = makeImage(...parameters) as SkImage;
      disposeSpies.push(jest.spyOn(image, 'dispose'));
      return image;
    });
    performGesture(editor, SAND_BRUSH, getCellCenter(200, 50));
    drawFrame();
    return disposeSpies;
  }

  it('creates one texture', () => {
    expect(listCreatedImages()).toHaveLength(1);
  });

  it('disposes the image of that texture', () => {
    expect(listCreatedImages()[0]).toHaveBeenCalledTimes(1);
  });
});
