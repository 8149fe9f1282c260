import { ELEVATION, getMinimumHeight, getMaximumHeight } from '../tiles/elevation';
import type { Field } from './field';

/** Fields with one value per tile. */
export interface TerrainSamples {
  /** In field cells. */
  readonly coastDistance: Field;
  readonly heights: Field;
  /** Noise from -1 to 1 for features that are smaller than a field cell. */
  readonly detail: Field;
}

const COASTAL_OCEAN_HEIGHT = getMinimumHeight(ELEVATION.coastalOcean);
const SAND_HEIGHT = getMinimumHeight(ELEVATION.sand);
const SOIL_HEIGHT = getMinimumHeight(ELEVATION.lowSoil);
const MAXIMUM_WATER_HEIGHT = getMaximumHeight(ELEVATION.shallowWater);
const MAXIMUM_HEIGHT = getMaximumHeight(ELEVATION.summit);

/** The most that detail noise moves the coast, in field cells. */
export const COAST_ROUGHNESS = 1.4;
/** In field cells: more than a tile's diagonal beyond the farthest that land can reach. */
const DEEP_OCEAN_DISTANCE = COAST_ROUGHNESS + 1.5;
/** The steepest drop in height from the shore per field cell. */
const SHORE_SLOPE = 19;
const SEA_FLOOR_ROUGHNESS = 4;

/** In field cells. Beaches narrow as the land behind them rises, and cliffs have none. */
const BEACH_WIDTH = 0.95;
const BEACH_NARROWING_PER_HEIGHT = 0.04;
const PLAIN_ROUGHNESS = 2.5;
const ROUGHNESS_PER_HEIGHT = 0.23;

/** Writes the height of each tile, which also decides its coast band or elevation. */
export function writeTileHeights(target: Uint8Array, samples: TerrainSamples): void {
  const { coastDistance, heights, detail } = samples;
  for (let index = 0, count = target.length; index < count; index++) {
    const noise = detail[index];
    const smoothDistance = coastDistance[index];
    const smoothHeight = heights[index];
    const distance = smoothDistance + noise * COAST_ROUGHNESS;
    if (distance <= 0) {
      const shore = MAXIMUM_WATER_HEIGHT + distance * SHORE_SLOPE;
      const floor = smoothHeight + noise * SEA_FLOOR_ROUGHNESS;
      const height = floor > shore && floor < SAND_HEIGHT ? floor : shore;
      const minimum = smoothDistance > -DEEP_OCEAN_DISTANCE ? COASTAL_OCEAN_HEIGHT : 0;
      target[index] = height > minimum ? height : minimum;
      continue;
    }
    const altitude = smoothHeight > SOIL_HEIGHT ? smoothHeight - SOIL_HEIGHT : 0;
    if (distance < BEACH_WIDTH - altitude * BEACH_NARROWING_PER_HEIGHT) {
      target[index] = SAND_HEIGHT + (distance / BEACH_WIDTH) * (SOIL_HEIGHT - SAND_HEIGHT);
      continue;
    }
    const roughness = PLAIN_ROUGHNESS + altitude * ROUGHNESS_PER_HEIGHT;
    const height = SOIL_HEIGHT + altitude + noise * roughness;
    target[index] =
      height < SOIL_HEIGHT ? SOIL_HEIGHT : height > MAXIMUM_HEIGHT ? MAXIMUM_HEIGHT : height;
  }
}
