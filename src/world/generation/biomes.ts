import type { Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { ELEVATION, ELEVATION_COUNT, getMinimumHeight, isSoilElevation } from '../tiles/elevation';
import { getTile } from '../tiles/tileCatalog';
import { ELEVATION_BY_HEIGHT, PLAIN_TILE_BY_ELEVATION } from '../tiles/tileTables';
import type { Tile } from '../tiles/tileTypes';
import { processInStrips, type IndexRange } from '../batches';
import type { Climate } from './climate';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { Theme } from './themes';

interface Snow {
  readonly tile: Tile;
  /** Temperature below which `tile` replaces the plain one. */
  readonly snowLine: number;
}

const SNOW_BY_ELEVATION: Readonly<Partial<Record<number, Snow>>> = {
  [ELEVATION.shallowWater]: { tile: getTile('shallow_waters:ice'), snowLine: 0.17 },
  [ELEVATION.sand]: { tile: getTile('sand:snow_sand'), snowLine: 0.26 },
  [ELEVATION.hills]: { tile: getTile('hills:snow_hills'), snowLine: -0.25 },
  [ELEVATION.mountains]: { tile: getTile('mountains:snow_block'), snowLine: 0.04 },
  [ELEVATION.summit]: { tile: getTile('summit:snow_summit'), snowLine: 0.8 },
};

/** Temperature and rainfall are rounded to this many classes for the tile table. */
const CLIMATE_CLASS_COUNT = 30;
/** The most that detail noise moves a biome border, in field cells. */
const BORDER_ROUGHNESS = 2;

function selectTile(theme: Theme, elevation: number, temperature: number, rainfall: number): Tile {
  if (!isSoilElevation(elevation)) {
    const snow = SNOW_BY_ELEVATION[elevation];
    return snow && temperature < snow.snowLine + theme.snowOffset
      ? snow.tile
      : PLAIN_TILE_BY_ELEVATION[elevation];
  }
  const row = theme.biomes[Math.floor(temperature * theme.biomes.length)];
  const biome = row[Math.floor(rainfall * row.length)];
  return elevation === ELEVATION.lowSoil ? biome.low : biome.high;
}

/** Returns the tile index for each elevation, temperature class and rainfall class. */
function createTileTable(theme: Theme): Uint8Array {
  const table = new Uint8Array(ELEVATION_COUNT * CLIMATE_CLASS_COUNT * CLIMATE_CLASS_COUNT);
  for (let elevation = 0, index = 0; elevation < ELEVATION_COUNT; elevation++) {
    for (let temperature = 0.5; temperature < CLIMATE_CLASS_COUNT; temperature++) {
      for (let rainfall = 0.5; rainfall < CLIMATE_CLASS_COUNT; rainfall++, index++) {
        table[index] = selectTile(
          theme,
          elevation,
          temperature / CLIMATE_CLASS_COUNT,
          rainfall / CLIMATE_CLASS_COUNT,
        ).index;
      }
    }
  }
  return table;
}

const TABLE_OFFSET_BY_HEIGHT = Uint16Array.from(
  ELEVATION_BY_HEIGHT,
  (elevation) => elevation * CLIMATE_CLASS_COUNT * CLIMATE_CLASS_COUNT,
);
const SHALLOW_WATER_HEIGHT = getMinimumHeight(ELEVATION.shallowWater);

/** Returns each field cell's offset within one elevation of the tile table. */
function classifyClimate({ temperature, rainfall }: Climate): Uint16Array {
  const lastClass = CLIMATE_CLASS_COUNT - 1;
  const offsets = new Uint16Array(FIELD_CELL_COUNT);
  for (let index = 0, count = offsets.length; index < count; index++) {
    const row = (temperature[index] * CLIMATE_CLASS_COUNT) | 0;
    const column = (rainfall[index] * CLIMATE_CLASS_COUNT) | 0;
    offsets[index] =
      (row < 0 ? 0 : row > lastClass ? lastClass : row) * CLIMATE_CLASS_COUNT +
      (column < 0 ? 0 : column > lastClass ? lastClass : column);
  }
  return offsets;
}

function writeTiles(
  { tiles, heights, width: side }: TileGrid,
  table: Uint8Array,
  climateOffsets: Uint16Array,
  detail: Field,
  rows: IndexRange,
): void {
  const fieldSide = FIELD_SIDE;
  const scale = fieldSide / side;
  const lastIndex = tiles.length - 1;
  const lastCell = climateOffsets.length - 1;
  for (let y = rows.start, index = y * side; y < rows.end; y++) {
    const mirroredRowOffset = (side - 1 - y) * side;
    for (let x = 0; x < side; x++, index++) {
      const height = heights[index];
      let tableIndex = TABLE_OFFSET_BY_HEIGHT[height];
      if (height >= SHALLOW_WATER_HEIGHT) {
        // Mirrored reads give two displacements that are unrelated to the detail of the heights.
        const column = ((x + 0.5) * scale + detail[lastIndex - index] * BORDER_ROUGHNESS) | 0;
        const row = ((y + 0.5) * scale + detail[mirroredRowOffset + x] * BORDER_ROUGHNESS) | 0;
        const cell = row * fieldSide + column;
        tableIndex += climateOffsets[cell < 0 ? 0 : cell > lastCell ? lastCell : cell];
      }
      tiles[index] = table[tableIndex];
    }
  }
}

/** Writes the tile of each cell of `grid` from its height, its climate and the theme. */
export function* assignTiles(
  grid: TileGrid,
  theme: Theme,
  climate: Climate,
  detail: Field,
): Task<void> {
  const table = createTileTable(theme);
  const climateOffsets = classifyClimate(climate);
  yield 0;
  yield* processInStrips(grid, (rows) => writeTiles(grid, table, climateOffsets, detail, rows));
}
