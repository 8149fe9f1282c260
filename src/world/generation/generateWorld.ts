import type { Task } from '../task';
import type { TileGrid } from '../tileGrid';
import type { GenParams } from './genParams';
import { simulateGeography } from './geography';
import { createLandMask } from './landMask';
import { rasterizeGeography } from './rasterization';
import { reportProgress, type Steps } from './steps';

/** How often `runStages` pauses, whatever its arguments. */
const STEP_COUNT = 78;

function* runStages(seed: string, params: GenParams): Steps<TileGrid> {
  const landMask = yield* createLandMask(seed, params);
  yield;
  const geography = yield* simulateGeography(seed, params, landMask);
  yield;
  return yield* rasterizeGeography(seed, params, geography);
}

/** Generates the world of `params` for a `seed` that `seedSchema` has parsed. */
export function generateWorld(seed: string, params: GenParams): Task<TileGrid> {
  return reportProgress(runStages(seed, params), STEP_COUNT);
}
