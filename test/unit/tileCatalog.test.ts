import { getPaintTiles } from '../../src/world/editing/paint';
import { listPaintsInGroup } from '../../src/world/editing/palette';
import { computeLandShare } from '../../src/world/landShare';
import {
  ELEVATION_COUNT,
  getDefaultHeight,
  getElevationOfHeight,
  getMinimumHeight,
} from '../../src/world/tiles/elevation';
import { BIOMES, getBiome, getTile, TILES } from '../../src/world/tiles/tileCatalog';
import { TILE_GROUPS } from '../../src/world/tiles/tileTypes';
import { parseGrid } from '../fakes/testWorlds';

const ELEVATIONS = Array.from({ length: ELEVATION_COUNT }, (_, elevation) => elevation);

it.each(['key', 'name', 'color'] as const)('has 93 tiles, each with its own %s', (field) => {
  expect(new Set(TILES.map((tile) => tile[field])).size).toBe(93);
});

it('gives every tile one of the nine elevations', () => {
  expect(new Set(TILES.map((tile) => tile.elevation))).toEqual(new Set(ELEVATIONS));
});

it('gives every biome a low and a high variant', () => {
  expect(new Set(BIOMES.map(({ low, high }) => `${low.level} ${high.level}`))).toEqual(
    new Set(['low high']),
  );
});

it('offers every tile exactly once in the grouped palette', () => {
  const offeredKeys = TILE_GROUPS.flatMap(listPaintsInGroup)
    .flatMap(getPaintTiles)
    .map((tile) => tile.key);
  expect(offeredKeys.sort()).toEqual(TILES.map((tile) => tile.key).sort());
});

it('names an unknown tile key in the error', () => {
  expect(() => getTile('cheese')).toThrow('"cheese"');
});

it('names an unknown biome id in the error', () => {
  expect(() => getBiome('cheese')).toThrow('"cheese"');
});

it('puts the default height of each elevation inside that elevation', () => {
  expect(ELEVATIONS.map(getDefaultHeight).map(getElevationOfHeight)).toEqual(ELEVATIONS);
});

it.each(ELEVATIONS.slice(1))('starts elevation %i at its minimum height', (elevation) => {
  const height = getMinimumHeight(elevation);
  expect([height - 1, height].map(getElevationOfHeight)).toEqual([elevation - 1, elevation]);
});

it('computes the share of cells that are land', () => {
  expect(computeLandShare(parseGrid(['..sm', '...g']))).toBe(3 / 8);
});
