import type { TileGrid } from '../../src/world/tileGrid';
import { ELEVATION, getMinimumHeight } from '../../src/world/tiles/elevation';
import { getBiome, getTile, TILES } from '../../src/world/tiles/tileCatalog';
import type { Tile } from '../../src/world/tiles/tileTypes';
import { BIOME_IDS } from './biomeRules';
import { assignBiomes } from './biomes';
import { COVER, drawCoastline } from './coastline';
import { listNeighbors, mergeSmallComponents } from './components';
import type { RiverLine } from './earthData';
import { blurField, clampValue, createField, evaluateCurve, type Field } from './fields';
import { computeLandLevels } from './landLevels';
import type { MapFrame } from './mapFrame';
import { drawRivers } from './rivers';
import type { Samples } from './samples';
import { computeWaterLevels } from './waterLevels';

const WATER_TILES = ['deep_ocean', 'close_ocean', 'shallow_waters'].map(getTile);
const ROCK_TILES = ['hills', 'mountains', 'summit'].map(getTile);
const SNOW_TILES = ['hills:snow_hills', 'mountains:snow_block', 'summit:snow_summit'].map(getTile);
const SEA_ICE = getTile('shallow_waters:ice');
const SAND = getTile('sand');

/** In metres. It lies below the real snow line, because averaging over a cell lowers every peak. */
const SNOW_LINE_BY_LATITUDE = [
  [15, 2900],
  [32, 2100],
  [45, 1200],
  [60, 700],
  [70, 400],
] as const;

const MAXIMUM_BEACH_LEVEL = ELEVATION.lowSoil + 0.75;
/** Narrow land and the shores of narrow water have no beach. */
const BEACH_LAND_DENSITY = { minimum: 0.45, maximum: 0.8 };
const MINIMUM_PATCH_AREA = 6;
const MINIMUM_BEACH_LENGTH = 2;

interface Layers {
  readonly frame: MapFrame;
  readonly samples: Samples;
  readonly cover: Uint8Array;
  readonly biomes: Uint8Array;
  readonly levels: Field;
  /** The share of land around each cell. */
  readonly landDensity: Field;
  /** The share of ice sheets and ice shelves around each cell. */
  readonly iceDensity: Field;
  readonly altitude: Field;
}

function chooseWaterTile({ levels, iceDensity }: Layers, index: number): Tile {
  return iceDensity[index] > 0.2 ? SEA_ICE : WATER_TILES[Math.floor(levels[index])];
}

function isBeach({ frame, cover, levels, landDensity }: Layers, index: number): boolean {
  return (
    levels[index] < MAXIMUM_BEACH_LEVEL &&
    landDensity[index] > BEACH_LAND_DENSITY.minimum &&
    landDensity[index] < BEACH_LAND_DENSITY.maximum &&
    listNeighbors(frame, index).some(
      (cell) =>
        cover[cell] === COVER.water ||
        listNeighbors(frame, cell).some(
          (other) =>
            cover[other] === COVER.water &&
            Math.abs(other - index) !== 2 &&
            Math.abs(other - index) !== 2 * frame.width,
        ),
    )
  );
}

function chooseLandTile(layers: Layers, index: number): Tile {
  const elevation = Math.floor(layers.levels[index]);
  const biomeId = BIOME_IDS[layers.biomes[index]];
  if (elevation >= ELEVATION.hills) {
    const snowLine = evaluateCurve(SNOW_LINE_BY_LATITUDE, Math.abs(layers.samples.latitude[index]));
    const hasSnow =
      elevation === ELEVATION.summit
        ? layers.altitude[index] > snowLine
        : layers.iceDensity[index] > 0.6;
    return (hasSnow ? SNOW_TILES : ROCK_TILES)[elevation - ELEVATION.hills];
  }
  if (biomeId !== 'frozen' && biomeId !== 'permafrost' && isBeach(layers, index)) {
    return SAND;
  }
  return getBiome(biomeId)[elevation === ELEVATION.highSoil ? 'high' : 'low'];
}

function getMinimumArea(tileIndex: number): number {
  return tileIndex === SAND.index ? MINIMUM_BEACH_LENGTH : MINIMUM_PATCH_AREA;
}

/** The coastline stays, and deep ocean does not spread towards it. */
function canReplaceTile(ownIndex: number, otherIndex: number): boolean {
  const [own, other] = [TILES[ownIndex], TILES[otherIndex]];
  return own.isLand === other.isLand && (other.elevation > 0 || own.elevation === 1);
}

/** Returns the height for a fractional `level`, limited to the elevation level of `tile`. */
function computeHeight(level: number, { elevation }: Tile): number {
  return clampValue(
    getMinimumHeight(level),
    getMinimumHeight(elevation),
    getMinimumHeight(elevation + 1) - 1,
  );
}

export function buildTerrain(
  frame: MapFrame,
  samples: Samples,
  rivers: readonly RiverLine[],
): TileGrid {
  const cover = drawCoastline(frame, samples);
  const landDensity = blurField(frame, Float32Array.from(cover), 2);
  drawRivers(frame, cover, rivers);
  const landLevels = computeLandLevels(frame, samples, cover);
  const waterLevels = computeWaterLevels(frame, samples, cover);
  const iceShare = createField(
    frame,
    (index) =>
      samples.biomeShares[BIOME_IDS.indexOf('frozen')][index] + samples.iceShelfShare[index],
  );
  const layers: Layers = {
    frame,
    samples,
    cover,
    landDensity,
    biomes: assignBiomes(frame, samples, cover),
    levels: createField(frame, (i) => (cover[i] === COVER.land ? landLevels : waterLevels)[i]),
    iceDensity: blurField(frame, iceShare, 2),
    altitude: blurField(frame, samples.altitude, 1.2),
  };
  const tiles = cover.map(
    (value, index) =>
      (value === COVER.land ? chooseLandTile : chooseWaterTile)(layers, index).index,
  );
  mergeSmallComponents(frame, tiles, getMinimumArea, canReplaceTile);
  const heights = tiles.map((tile, index) => computeHeight(layers.levels[index], TILES[tile]));
  return { width: frame.width, height: frame.height, tiles, heights };
}
