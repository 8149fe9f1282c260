import { clamp } from '../../src/world/arithmetic';
import type { TileGrid } from '../../src/world/tileGrid';
import { ELEVATION, getMinimumHeight, getMaximumHeight } from '../../src/world/tiles/elevation';
import { getBiome, getTile, TILES } from '../../src/world/tiles/tileCatalog';
import { PLAIN_TILE_BY_ELEVATION } from '../../src/world/tiles/tileTables';
import type { Tile } from '../../src/world/tiles/tileTypes';
import { selectBeaches } from './beaches';
import { BIOME_IDS, type BiomeId } from './biomeRules';
import { assignBiomes } from './biomes';
import { COVER, drawCoastline } from './coastline';
import type { RiverLine } from './earthData';
import { blurField, createField } from './fields';
import { computeLandLevels } from './landLevels';
import type { MapFrame } from './mapFrame';
import { removeSmallPatches } from './patches';
import { drawRivers } from './rivers';
import type { Samples } from './samples';
import { computeWaterLevels } from './waterLevels';

/** From hills upwards. */
const ROCK_TILES = ['hills', 'mountains', 'summit:snow_summit'].map(getTile);
const GLACIATED_ROCK_TILES = ['hills:snow_hills', 'mountains:snow_block', 'summit:snow_summit'].map(
  getTile,
);
const SEA_ICE = getTile('shallow_waters:ice');
const SAND = getTile('sand');

/** Water freezes where more than this share of its surroundings is ice sheet or ice shelf. */
const SEA_ICE_DENSITY = 0.2;
/** Heights are rounded to multiples of this, which makes the files smaller and faster to inflate. */
const HEIGHT_STEP = 3;

function chooseLandTile(elevation: number, biomeId: BiomeId, isBeach: boolean): Tile {
  if (elevation >= ELEVATION.hills) {
    return (biomeId === 'frozen' ? GLACIATED_ROCK_TILES : ROCK_TILES)[elevation - ELEVATION.hills];
  }
  if (isBeach && biomeId !== 'frozen' && biomeId !== 'permafrost') {
    return SAND;
  }
  return getBiome(biomeId)[elevation === ELEVATION.highSoil ? 'high' : 'low'];
}

/** Returns the height for a fractional `level`, limited to the elevation level of the tile. */
function computeHeight(level: number, { elevation }: Tile): number {
  return clamp(
    HEIGHT_STEP * Math.round(getMinimumHeight(level) / HEIGHT_STEP),
    getMinimumHeight(elevation),
    getMaximumHeight(elevation),
  );
}

export function buildTerrain(
  frame: MapFrame,
  samples: Samples,
  rivers: readonly RiverLine[],
): TileGrid {
  const cover = drawCoastline(frame, samples);
  drawRivers(frame, cover, samples, rivers);
  const landLevels = computeLandLevels(frame, samples, cover);
  const waterLevels = computeWaterLevels(frame, samples, cover);
  const levels = createField(frame, (index) =>
    cover[index] === COVER.land ? landLevels[index] : waterLevels[index],
  );
  const biomes = assignBiomes(frame, samples, cover);
  const beaches = selectBeaches(frame, cover, levels);
  const iceDensity = blurField(frame, samples.iceShare, 2);
  const tiles = cover.map((value, index) => {
    const elevation = Math.floor(levels[index]);
    if (value === COVER.land) {
      return chooseLandTile(elevation, BIOME_IDS[biomes[index]], beaches[index] === 1).index;
    }
    const isFrozen = value === COVER.water && iceDensity[index] > SEA_ICE_DENSITY;
    return (isFrozen ? SEA_ICE : PLAIN_TILE_BY_ELEVATION[elevation]).index;
  });
  removeSmallPatches(frame, tiles);
  const heights = tiles.map((tile, index) => computeHeight(levels[index], TILES[tile]));
  return { width: frame.width, height: frame.height, tiles, heights };
}
