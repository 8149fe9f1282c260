import { createNoisyPicture } from '../../../benchmarks/samplePictures';
import { decodeImageOnNode } from '../../../scripts/decodeImageOnNode';
import { getPaintName, getPaintTiles } from '../../../src/world/editing/paint';
import { getTilePaint } from '../../../src/world/editing/palette';
import { suggestColorKey } from '../../../src/world/photo/colorKey';
import type { RgbaImage } from '../../../src/world/rgbaImage';
import { runTaskSync } from '../../../src/world/task';
import { getTile } from '../../../src/world/tiles/tileCatalog';
import { renderSvg } from '../../fakes/testImageFiles';
import { createPicture, parsePicture } from '../../fakes/testPictures';
import { formatGrid } from '../../fakes/testWorlds';
import { listTileKeys, mapPicture, mapUnscaled } from './photoMaps';

const BLACK_DISC_AND_GREY_BAR = `<rect width="200" height="200" fill="#fff"/>
  <circle cx="100" cy="80" r="60" fill="#000"/><rect x="20" y="170" width="160" height="20" fill="#888"/>`;

async function drawPicture(content: string, format: 'png' | 'jpeg' = 'png') {
  return decodeImageOnNode(await renderSvg(200, 200, content).toFormat(format).toBuffer());
}

function getColorKey(picture: RgbaImage) {
  return runTaskSync(suggestColorKey(picture));
}

function listPaintNames(picture: RgbaImage) {
  return getColorKey(picture).map(({ paint }) => getPaintName(paint));
}

describe('the dominant colours', () => {
  it.each(['png', 'jpeg'] as const)('include no edge blends of a %s', async (format) => {
    const colorKey = getColorKey(await drawPicture(BLACK_DISC_AND_GREY_BAR, format));
    expect(colorKey.map(({ color }) => Math.round(color.r / 17))).toEqual([15, 0, 8]);
  });

  it('include the colour of a line that is one pixel wide', () => {
    const picture = createPicture(200, 200, (x) => (x === 50 ? [255, 0, 0] : [0, 128, 0]));
    expect(getColorKey(picture).map(({ color }) => color.r)).toEqual([0, 255]);
  });

  it('include the single shading pixels of pixel art', () => {
    expect(getColorKey(createPicture(3, 1, (x) => [100 * x, 100 * x, 100 * x]))).toHaveLength(3);
  });

  it('are at most 16', () => {
    const picture = createPicture(8, 8, (x, y) => [36 * x, 36 * y, 0]);
    expect(getColorKey(picture)).toHaveLength(16);
  });

  it('have shares that add up to 1', () => {
    const shares = getColorKey(createNoisyPicture(70)).map(({ share }) => share);
    expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1);
  });

  it('are none for a transparent picture', () => {
    expect(getColorKey(parsePicture(['__']))).toEqual([]);
  });
});

describe('the suggested tiles', () => {
  it('make a blue logo on white an island', async () => {
    const picture = await drawPicture(
      '<rect width="200" height="200" fill="#fff"/><circle cx="100" cy="100" r="60" fill="#25c"/>',
    );
    const landFlags = getColorKey(picture).map(({ paint }) => getPaintTiles(paint)[0].isLand);
    expect(landFlags).toEqual([false, true]);
  });

  it('give a street map water and land', async () => {
    const picture = await drawPicture(
      '<rect width="200" height="200" fill="#aad3df"/><rect width="80" height="200" fill="#f2efe9"/>',
    );
    expect(listPaintNames(picture)).toEqual(['Shallow Water', 'Sand']);
  });

  it('keep the tiles of a screenshot of the game', () => {
    expect(listPaintNames(parsePicture(['....gggmms']))).toEqual([
      'Deep Ocean',
      'Grass',
      'Mountains',
      'Sand',
    ]);
  });
});

it('gives each colour its chosen tile', () => {
  const picture = parsePicture(['ssg']);
  const colorKey = getColorKey(picture).map((entry, index) => ({
    ...entry,
    paint: getTilePaint(getTile(['mountains', 'soil_high:grass_high'][index])),
  }));
  expect(formatGrid(mapUnscaled(picture, { mode: 'color-key', colorKey }))).toEqual(['mmG']);
});

it('keeps a shading pixel of pixel art between two other colours', () => {
  const picture = createPicture(3, 1, (x) => [100 * x, 100 * x, 100 * x]);
  const grid = mapPicture(picture, { mode: 'color-key', colorKey: getColorKey(picture) });
  expect(listTileKeys(grid)).toHaveLength(3);
});

it.each(['small', 'large'] as const)(
  'draws no outline of a third tile along a smoothed edge of a %s map',
  async (size) => {
    const picture = await drawPicture(BLACK_DISC_AND_GREY_BAR);
    const grid = mapPicture(picture, { mode: 'color-key', size, colorKey: getColorKey(picture) });
    const discTiles = grid.tiles.subarray(0, 0.8 * grid.tiles.length);
    expect(listTileKeys({ ...grid, tiles: discTiles })).toHaveLength(2);
  },
);
