import { ELEVATION, ELEVATION_COUNT, getMinimumHeight } from '../tiles/elevation';
import type { Field } from './field';

const SHALLOW_WATER_HEIGHT = getMinimumHeight(ELEVATION.shallowWater);
const SAND_HEIGHT = getMinimumHeight(ELEVATION.sand);
const SOIL_HEIGHT = getMinimumHeight(ELEVATION.lowSoil);
const HILLS_HEIGHT = getMinimumHeight(ELEVATION.hills);
const MAXIMUM_HEIGHT = getMinimumHeight(ELEVATION_COUNT) - 1;

const COAST_ROUGHNESS = 1.25;
const HEIGHT_PER_SHORE_DISTANCE = 18;
const BEACH_WIDTH = 0.75;
const BEACH_NARROWING_PER_HEIGHT = 0.03;
const PLAIN_ROUGHNESS = 4;
const ROUGHNESS_PER_HEIGHT = 0.2;
const SEA_FLOOR_ROUGHNESS = 4;

export function computeTileHeights(
  heights: Uint8Array,
  coastDistance: Field,
  surface: Field,
  seaFloor: Field,
  detail: Field,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index++) {
    const noise = detail[index];
    const distance = coastDistance[index] + noise * COAST_ROUGHNESS;
    if (distance <= 0) {
      const shore = SAND_HEIGHT - 1 + distance * HEIGHT_PER_SHORE_DISTANCE;
      const floor = seaFloor[index] + noise * SEA_FLOOR_ROUGHNESS;
      heights[index] = shore > floor ? shore : floor;
    } else {
      const altitude = surface[index] - SOIL_HEIGHT;
      if (distance < BEACH_WIDTH - altitude * BEACH_NARROWING_PER_HEIGHT) {
        heights[index] = SAND_HEIGHT + (distance / BEACH_WIDTH) * (SOIL_HEIGHT - SAND_HEIGHT);
      } else {
        const height =
          SOIL_HEIGHT + altitude + noise * (PLAIN_ROUGHNESS + altitude * ROUGHNESS_PER_HEIGHT);
        heights[index] =
          height < SOIL_HEIGHT ? SOIL_HEIGHT : height > MAXIMUM_HEIGHT ? MAXIMUM_HEIGHT : height;
      }
    }
  }
}
