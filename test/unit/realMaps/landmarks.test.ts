/**
 * Jest does not load the .mjs build of d3-geo, so this selects the UMD build.
 * @jest-environment-options {"customExportConditions": ["node", "umd"]}
 */
import type { Coordinates } from '../../../scripts/realMaps/earthData';
import type { RegionId } from '../../../src/world/realMaps/regions';
import { listFailingMaps } from './realMapFixtures';

type Passage = [name: string, regionIds: RegionId[], start: Coordinates, end: Coordinates];
type Landmark = [name: string, regionId: RegionId, point: Coordinates];

it.each<Passage>([
  ['Gibraltar', ['planet', 'europe', 'africa'], [-8.5, 35.5], [1, 37.5]],
  ['the Bosporus', ['planet', 'europe', 'asia'], [25.2, 38.7], [31, 43]],
  ['the English Channel', ['planet', 'europe'], [-6, 49], [3, 54]],
  ['the Bering Strait', ['planet', 'asia', 'north-america'], [-171.5, 64], [-170, 68.5]],
  ['the Danish straits', ['planet', 'europe'], [6, 57], [18.5, 55.8]],
  ['Bab-el-Mandeb', ['planet', 'africa', 'asia'], [39.5, 18], [48, 12.5]],
])('keeps %s open', (_, regionIds, start, end) => {
  expect(listFailingMaps(regionIds, (map) => map.isConnected('water', start, end))).toEqual([]);
});

it.each<Passage>([
  ['Panama', ['planet', 'north-america', 'south-america'], [-86, 14], [-75.6, 6.5]],
  ['Suez', ['planet', 'africa', 'asia', 'europe'], [31.7, 29.95], [36, 31]],
])('keeps the land connected at %s', (_, regionIds, start, end) => {
  expect(listFailingMaps(regionIds, (map) => map.isConnected('land', start, end))).toEqual([]);
});

it.each<Landmark>([
  ['Britain', 'europe', [-1.6, 52.6]],
  ['Ireland', 'europe', [-7.5, 52.8]],
  ['Iceland', 'europe', [-18.5, 64.9]],
  ['Japan', 'asia', [138.5, 36.2]],
  ['the North Island of New Zealand', 'oceania', [175.6, -39.2]],
  ['the South Island of New Zealand', 'oceania', [170, -44.7]],
  ['Madagascar', 'africa', [46.5, -19]],
])('keeps %s as an island', (_, regionId, point) => {
  const failingMaps = listFailingMaps(['planet', regionId], (map) => {
    const area = map.fillSurface(point, 'land').size;
    return area >= 8 && area < 0.02 * map.grid.tiles.length;
  });
  expect(failingMaps).toEqual([]);
});

it.each<[...Landmark, tileKey: RegExp]>([
  ['the Sahara', 'africa', [12.1, 23.1], /desert/],
  ['the Gobi', 'asia', [103.1, 42.6], /desert/],
  ['the Outback', 'oceania', [128.1, -28.6], /desert/],
  ['the Amazon basin', 'south-america', [-68, -7], /jungle/],
  ['the Congo basin', 'africa', [22.6, -1.1], /jungle/],
  ['the Sudanian savanna', 'africa', [18, 11], /savanna/],
  ['the Siberian taiga', 'asia', [97, 60.6], /clover/],
  ['the Canadian tundra', 'north-america', [-97, 65.5], /permafrost/],
  ['the Greenland ice sheet', 'north-america', [-38.4, 72.6], /frozen/],
  ['Antarctica', 'planet', [80.1, -80.1], /frozen/],
  ['Lake Superior', 'north-america', [-87.1, 47.6], /water|ocean/],
  ['Lake Victoria', 'africa', [33, -1.1], /water|ocean/],
  ['the Caspian Sea', 'asia', [51.1, 38.6], /water|ocean/],
  ['the Caspian Depression', 'europe', [49.6, 48], /soil/],
])('covers %s with its tile', (_, regionId, point, tileKey) => {
  const failingMaps = listFailingMaps(['planet', regionId], (map) =>
    tileKey.test(map.listTiles(point, 0)[0].key),
  );
  expect(failingMaps).toEqual([]);
});

it.each<[...Landmark, tileKey: RegExp]>([
  ['the Himalaya', 'asia', [86.9, 28], /snow_summit/],
  ['the Andes', 'south-america', [-70, -32.6], /snow_summit|mountains/],
  ['the Alps', 'europe', [8, 46.2], /snow_summit|mountains/],
  ['the Rockies', 'north-america', [-106.3, 39.2], /snow_summit|mountains/],
  ['the Urals', 'europe', [59.5, 64.5], /summit|mountains|hills/],
])('raises %s', (_, regionId, point, tileKey) => {
  const failingMaps = listFailingMaps(['planet', regionId], (map) =>
    map.listTiles(point, 2).some(({ key }) => tileKey.test(key)),
  );
  expect(failingMaps).toEqual([]);
});

it('leaves soil on the high but flat plateau of Tibet', () => {
  const failingMaps = listFailingMaps(['asia'], (map) =>
    map.listTiles([88, 34], 1).some(({ key }) => key.startsWith('soil_high')),
  );
  expect(failingMaps).toEqual([]);
});

it.each<[...Landmark, sea: Coordinates]>([
  ['the Nile', 'africa', [32.9, 24.5], [30, 33.3]],
  ['the Congo', 'africa', [18.2, 0], [10, -6]],
  ['the Amazon', 'south-america', [-60, -3.2], [-47, 2]],
  ['the Mississippi', 'north-america', [-90.1, 35.1], [-90, 27]],
  ['the Yangtze', 'asia', [111.3, 30.7], [124.5, 31]],
  ['the Danube', 'europe', [20.5, 44.8], [31, 43.5]],
])('runs %s to the sea', (_, regionId, point, sea) => {
  const failingMaps = listFailingMaps(['planet', regionId], (map) => {
    const seaCells = map.fillSurface(sea, 'water', new Set(map.listCells(point, 110)));
    return map.listCells(point, 2).some((index) => seaCells.has(index));
  });
  expect(failingMaps).toEqual([]);
});
