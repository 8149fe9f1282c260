import type { TileGrid } from '../tileGrid';
import {
  ELEVATION,
  ELEVATION_COUNT,
  getElevationOfHeight,
  getMinimumHeight,
} from '../tiles/elevation';
import { DEEP_OCEAN, getTile } from '../tiles/tileCatalog';
import type { Tile } from '../tiles/tileTypes';
import type { Climate } from './climate';
import type { Field } from './field';
import type { Theme } from './themes';

interface Terrain {
  readonly bare: Tile;
  readonly snowy?: Tile;
  /** Temperature below which the snowy tile is used. */
  readonly snowLine?: number;
}

const TERRAIN_BY_ELEVATION: Readonly<Partial<Record<number, Terrain>>> = {
  [ELEVATION.deepOcean]: { bare: DEEP_OCEAN },
  [ELEVATION.coastalOcean]: { bare: getTile('close_ocean') },
  [ELEVATION.shallowWater]: {
    bare: getTile('shallow_waters'),
    snowy: getTile('shallow_waters:ice'),
    snowLine: 0.17,
  },
  [ELEVATION.sand]: { bare: getTile('sand'), snowy: getTile('sand:snow_sand'), snowLine: 0.26 },
  [ELEVATION.hills]: { bare: getTile('hills'), snowy: getTile('hills:snow_hills'), snowLine: -0.1 },
  [ELEVATION.mountains]: {
    bare: getTile('mountains'),
    snowy: getTile('mountains:snow_block'),
    snowLine: 0.1,
  },
  [ELEVATION.summit]: {
    bare: getTile('summit'),
    snowy: getTile('summit:snow_summit'),
    snowLine: 0.7,
  },
};

/** Temperature and rainfall are rounded to this many steps for the tile table. */
const STEP_COUNT = 30;
const TEMPERATURE_ROUGHNESS = 0.03;
const RAINFALL_ROUGHNESS = 0.05;

function selectTile(theme: Theme, elevation: number, temperature: number, rainfall: number): Tile {
  const terrain = TERRAIN_BY_ELEVATION[elevation];
  if (terrain) {
    const { bare, snowy = bare, snowLine = 0 } = terrain;
    return temperature < snowLine + theme.snowOffset ? snowy : bare;
  }
  const row = theme.biomes[Math.floor(temperature * theme.biomes.length)];
  const biome = row[Math.floor(rainfall * row.length)];
  return elevation === ELEVATION.lowSoil ? biome.low : biome.high;
}

/** Returns the tile index for each elevation, temperature step and rainfall step. */
export function createTileTable(theme: Theme): Uint8Array {
  const table = new Uint8Array(ELEVATION_COUNT * STEP_COUNT * STEP_COUNT);
  for (let elevation = 0, index = 0; elevation < ELEVATION_COUNT; elevation++) {
    for (let temperature = 0.5; temperature < STEP_COUNT; temperature++) {
      for (let rainfall = 0.5; rainfall < STEP_COUNT; rainfall++, index++) {
        table[index] = selectTile(
          theme,
          elevation,
          temperature / STEP_COUNT,
          rainfall / STEP_COUNT,
        ).index;
      }
    }
  }
  return table;
}

const TABLE_OFFSET_BY_HEIGHT = Uint16Array.from(
  { length: getMinimumHeight(ELEVATION_COUNT) },
  (_, height) => getElevationOfHeight(height) * STEP_COUNT * STEP_COUNT,
);
const SHALLOW_WATER_HEIGHT = getMinimumHeight(ELEVATION.shallowWater);

export function assignTiles(
  { tiles, heights }: TileGrid,
  table: Uint8Array,
  { temperature, rainfall }: Climate,
  detail: Field,
  start: number,
  end: number,
): void {
  const lastIndex = tiles.length - 1;
  const lastStep = STEP_COUNT - 1;
  for (let index = start; index < end; index++) {
    const height = heights[index];
    let tableIndex = TABLE_OFFSET_BY_HEIGHT[height];
    if (height >= SHALLOW_WATER_HEIGHT) {
      const noise = detail[lastIndex - index];
      const row = ((temperature[index] + noise * TEMPERATURE_ROUGHNESS) * STEP_COUNT) | 0;
      const column = ((rainfall[index] + noise * RAINFALL_ROUGHNESS) * STEP_COUNT) | 0;
      tableIndex +=
        (row < 0 ? 0 : row > lastStep ? lastStep : row) * STEP_COUNT +
        (column < 0 ? 0 : column > lastStep ? lastStep : column);
    }
    tiles[index] = table[tableIndex];
  }
}
