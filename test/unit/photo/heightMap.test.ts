import * as fc from 'fast-check';
import { computeLandShare } from '../../../src/world/landShare';
import type { PhotoSettings } from '../../../src/world/photo/photoSettings';
import { createPicture } from '../../fakes/testPictures';
import { listTileKeys, mapPicture } from './photoMaps';

const GREY_RAMP = createPicture(256, 1, (x) => [x, x, x]);
const TILE_KEYS = [
  'deep_ocean',
  'close_ocean',
  'shallow_waters',
  'sand',
  'soil_low',
  'soil_high',
  'hills',
  'mountains',
];

function mapHeights(settings: Partial<PhotoSettings> = {}, picture = GREY_RAMP) {
  return mapPicture(picture, { mode: 'height-map', ...settings });
}

it('goes from deep sea at black to mountains at white', () => {
  expect(listTileKeys(mapHeights())).toEqual(TILE_KEYS);
});

it('reverses the heights when inverted', () => {
  expect(mapHeights({ isInverted: true }).heights).toEqual(mapHeights().heights.reverse());
});

it('weights the channels 0.299, 0.587 and 0.114', () => {
  const rampHeights = mapHeights().heights;
  const primaries = createPicture(256, 1, (x) => [
    x === 0 ? 255 : 0,
    x === 1 ? 255 : 0,
    x === 2 ? 255 : 0,
  ]);
  expect([...mapHeights({}, primaries).heights.subarray(0, 3)]).toEqual(
    [76, 150, 29].map((luminance) => rampHeights[luminance]),
  );
});

it('floods the share of the luminance range that the sea level names', () => {
  fc.assert(
    fc.property(fc.nat(100), (seaLevel) => {
      expect(computeLandShare(mapHeights({ seaLevel }))).toBeCloseTo(1 - seaLevel / 100, 2);
    }),
    { numRuns: 20, examples: [[0], [100]] },
  );
});

it('gives a dull picture every level with the contrast stretch', () => {
  const dullRamp = createPicture(256, 1, (x) => [120 + x / 8, 120 + x / 8, 120 + x / 8]);
  expect(listTileKeys(mapHeights({}, dullRamp))).toEqual(['soil_low']);
  expect(listTileKeys(mapHeights({ isContrastStretched: true }, dullRamp))).toEqual(TILE_KEYS);
});

it('does not stretch a picture of one colour', () => {
  const picture = createPicture(256, 1, () => [130, 130, 130]);
  expect(listTileKeys(mapHeights({ isContrastStretched: true }, picture))).toEqual(['soil_low']);
});

it('keeps transparent pixels as ocean at sea level 0', () => {
  const picture = createPicture(256, 1, () => [255, 255, 255, 0]);
  expect(listTileKeys(mapHeights({ seaLevel: 0 }, picture))).toEqual(['deep_ocean']);
});

it('grows grass on both soil levels', () => {
  expect(listTileKeys(mapHeights({ hasGrass: true })).slice(4, 6)).toEqual([
    'soil_low:grass_low',
    'soil_high:grass_high',
  ]);
});

it('mixes the two tiles of a threshold when dithered', () => {
  const picture = createPicture(256, 4, () => [102, 102, 102]);
  expect(listTileKeys(mapHeights({ isDithered: true }, picture))).toEqual([
    'shallow_waters',
    'sand',
  ]);
});
