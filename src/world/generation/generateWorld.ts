import { scaleProgress, type Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { measureCoastDistance } from './coastDistance';
import { SIDE_LENGTH_BY_SIZE, type GenParams } from './genParams';
import { simulateGeography } from './geography';
import { createLandMask } from './landMask';
import { createUplift } from './mountainRanges';
import { rasterizeGeography } from './rasterization';
import { getElevationShares } from './relief';

/** Generates the world of `params` for a `seed` that `seedSchema` has parsed. */
export function* generateWorld(seed: string, params: GenParams): Task<TileGrid> {
  const landMask = yield* createLandMask(seed, params);
  const coastDistance = measureCoastDistance(landMask);
  yield 0.25;
  const uplift = yield* scaleProgress(createUplift(seed, coastDistance), 0.25, 0.35);
  yield 0.35;
  const elevationShares = getElevationShares(params.mountains);
  const landforms = { landMask, coastDistance, uplift, elevationShares };
  const geography = yield* scaleProgress(simulateGeography(seed, params, landforms), 0.35, 0.65);
  const side = SIDE_LENGTH_BY_SIZE[params.size];
  return yield* scaleProgress(rasterizeGeography(seed, params.theme, geography, side), 0.65, 1);
}
