import { ELEVATION } from './elevation';
import { BIOME_DEFINITIONS, SINGLE_TILE_DEFINITIONS } from './tileDefinitions';
import type { Biome, SingleTileDefinition, Tile } from './tileTypes';

const ELEVATION_BY_MAIN_TILE: Readonly<Record<string, number>> = {
  deep_ocean: ELEVATION.deepOcean,
  pit_deep_ocean: ELEVATION.deepOcean,
  close_ocean: ELEVATION.coastalOcean,
  pit_close_ocean: ELEVATION.coastalOcean,
  shallow_waters: ELEVATION.shallowWater,
  pit_shallow_waters: ELEVATION.shallowWater,
  sand: ELEVATION.sand,
  lava0: ELEVATION.sand,
  lava1: ELEVATION.sand,
  lava2: ELEVATION.sand,
  lava3: ELEVATION.sand,
  grey_goo: ELEVATION.sand,
  soil_low: ELEVATION.lowSoil,
  soil_high: ELEVATION.highSoil,
  hills: ELEVATION.hills,
  mountains: ELEVATION.mountains,
  summit: ELEVATION.summit,
};

function formatBiomeTileKey(biomeId: string, level: Tile['level']): string {
  return `soil_${level}:${biomeId}_${level}`;
}

function createTile([key, name, group, kind, color]: SingleTileDefinition, index: number): Tile {
  const elevation = ELEVATION_BY_MAIN_TILE[key.split(':')[0]];
  const level = elevation >= ELEVATION.highSoil ? 'high' : 'low';
  const isLand = group !== 'water' && kind !== 'lava' && kind !== 'goo';
  return { index, key, name, group, kind, color, level, elevation, isLand };
}

const biomeTileDefinitions = BIOME_DEFINITIONS.flatMap(
  ([id, name, group, kind, lowColor, highColor]): SingleTileDefinition[] => [
    [formatBiomeTileKey(id, 'low'), `${name} (low)`, group, kind, lowColor],
    [formatBiomeTileKey(id, 'high'), `${name} (high)`, group, kind, highColor],
  ],
);

export const TILES: readonly Tile[] = [...SINGLE_TILE_DEFINITIONS, ...biomeTileDefinitions].map(
  createTile,
);

export const TILE_KEYS = TILES.map((tile) => tile.key);

const TILES_BY_KEY = new Map(TILES.map((tile) => [tile.key, tile]));

export function findTile(key: string): Tile | undefined {
  return TILES_BY_KEY.get(key);
}

export function getTile(key: string): Tile {
  const tile = findTile(key);
  if (!tile) {
    throw new RangeError(`Tile key "${key}" is not in the catalog`);
  }
  return tile;
}

export const DEEP_OCEAN = getTile('deep_ocean');

export const BIOMES: readonly Biome[] = BIOME_DEFINITIONS.map(([id, name]) => ({
  id,
  name,
  low: getTile(formatBiomeTileKey(id, 'low')),
  high: getTile(formatBiomeTileKey(id, 'high')),
}));

export function getBiome(id: string): Biome {
  const biome = BIOMES.find((candidate) => candidate.id === id);
  if (!biome) {
    throw new RangeError(`Biome id "${id}" is not in the catalog`);
  }
  return biome;
}
