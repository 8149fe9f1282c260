import * as fc from 'fast-check';
import { ColorMatcher } from '../../../src/world/photo/colorMatcher';
import {
  computeSquaredDistance,
  findNearestTile,
  getPixelWords,
  getTileColor,
  unpackColor,
} from '../../../src/world/photo/colors';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { createPicture, parsePicture } from '../../fakes/testPictures';
import { formatGrid } from '../../fakes/testWorlds';
import { listTileKeys, mapPicture, mapUnscaled } from './photoMaps';

const channelArbitrary = fc.nat(255);
const colorArbitrary = fc.tuple(channelArbitrary, channelArbitrary, channelArbitrary);
const ALL_TILES_PICTURE = createPicture(TILES.length, 1, (x) => {
  const { r, g, b } = getTileColor(TILES[x]);
  return [r, g, b];
});

it('finds the first nearest colour of any palette', () => {
  const colorsArbitrary = fc.array(colorArbitrary, { minLength: 1, maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(colorsArbitrary, colorsArbitrary, (paletteColors, pixelColors) => {
      const palette = paletteColors.map(([r, g, b]) => ({ r, g, b }));
      const words = getPixelWords(createPicture(pixelColors.length, 1, (x) => pixelColors[x]));
      const indexes = new Uint8Array(words.length);
      new ColorMatcher(palette).matchWords(words, indexes, 0, words.length);

      const expectedIndexes = Array.from(words, (word) => {
        const distances = palette.map((entry) => computeSquaredDistance(unpackColor(word), entry));
        return distances.indexOf(Math.min(...distances));
      });
      expect([...indexes]).toEqual(expectedIndexes);
    }),
  );
});

it('agrees with a full search of the terrain, biome and snow tiles across colour space', () => {
  const picture = createPicture(256, 16, (x, y) => [x, (37 * x + 16 * y) % 256, (x * y) % 256]);
  const tiles = TILES.filter(({ kind }) => ['terrain', 'biome', 'snow'].includes(kind));
  expect([...mapPicture(picture).tiles]).toEqual(
    Array.from(getPixelWords(picture), (word) => findNearestTile(unpackColor(word), tiles).index),
  );
});

it.each([
  { hasHazardTiles: false, kinds: ['biome', 'snow', 'terrain'] },
  { hasHazardTiles: true, kinds: ['biome', 'explosive', 'goo', 'lava', 'snow', 'terrain'] },
])('uses the kinds $kinds when hasHazardTiles is $hasHazardTiles', ({ hasHazardTiles, kinds }) => {
  const { tiles } = mapPicture(ALL_TILES_PICTURE, { hasHazardTiles });
  expect([...new Set(Array.from(tiles, (index) => TILES[index].kind))].sort()).toEqual(kinds);
});

it('turns pixels that are less than half opaque into deep ocean', () => {
  const picture = createPicture(2, 1, (x) => [0xf7, 0xe8, 0x98, 127 + x]);
  expect(listTileKeys(mapPicture(picture))).toEqual(['deep_ocean', 'sand']);
});

describe('the clean-up', () => {
  const rows = ['sssgg', 'smsgg', 'sssgm'];

  it('is off by default', () => {
    expect(formatGrid(mapUnscaled(parsePicture(rows)))).toEqual(rows);
  });

  it('gives an isolated cell the tile around it', () => {
    const grid = mapUnscaled(parsePicture(rows), { isCleanedUp: true });
    expect(formatGrid(grid)).toEqual(['sssgg', 'sssgg', 'sssgg']);
  });

  it('leaves no isolated cell', () => {
    const row = fc.string({ unit: fc.constantFrom('s', 'm', 'g'), minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(fc.array(row, { minLength: 1, maxLength: 6 }), (pictureRows) => {
        const result = formatGrid(mapUnscaled(parsePicture(pictureRows), { isCleanedUp: true }));
        const getSymbol = (x: number, y: number) => (y in result ? result[y].charAt(x) : '');
        const isolatedSymbols = result.flatMap((symbols, y) =>
          Array.from(symbols).filter((symbol, x) =>
            [-1, 1].every(
              (step) => getSymbol(x + step, y) !== symbol && getSymbol(x, y + step) !== symbol,
            ),
          ),
        );
        expect(isolatedSymbols).toEqual([]);
      }),
    );
  });
});

describe('dithering', () => {
  it('brings the mean tile colour closer to a colour that no tile has', () => {
    const skinColor = { r: 230, g: 180, b: 160 };
    const picture = createPicture(256, 16, () => [skinColor.r, skinColor.g, skinColor.b]);
    const measureError = (isDithered: boolean) => {
      const colors = Array.from(mapPicture(picture, { isDithered }).tiles, (index) =>
        getTileColor(TILES[index]),
      );
      const [r, g, b] = (['r', 'g', 'b'] as const).map(
        (name) => colors.reduce((sum, entry) => sum + entry[name], 0) / colors.length,
      );
      return computeSquaredDistance({ r, g, b }, skinColor);
    };
    expect(measureError(true)).toBeLessThan(measureError(false) / 9);
  });

  it('changes neither exact tile colours nor transparent pixels', () => {
    const grid = mapUnscaled(parsePicture(['s_g', 'mg_']), { isDithered: true });
    expect(formatGrid(grid)).toEqual(['s.g', 'mg.']);
  });
});
