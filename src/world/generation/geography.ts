import { scaleProgress, type Task } from '../task';
import { simulateClimate, type Climate } from './climate';
import { traceDrainage } from './drainage';
import type { Field, LandMask } from './field';
import { moistenFloodplains } from './floodplains';
import type { GeographyParams } from './genParams';
import { erodeRelief, levelRelief } from './relief';
import { traceRivers, type RiverSegment } from './riverNetwork';
import { shapeSeaFloor } from './seaFloor';

/** Where land and mountains are, from a layout or from a sketch. */
export interface Landforms {
  /** Has open water along its border. */
  readonly landMask: LandMask;
  readonly coastDistance: Field;
  readonly uplift: Field;
  /** As from `getElevationShares`. */
  readonly elevationShares: readonly number[];
}

/** A world at field resolution, before it has a size or tiles. */
export interface Geography {
  readonly coastDistance: Field;
  /** On the scale of tile heights. */
  readonly heights: Field;
  readonly climate: Climate;
  readonly rivers: readonly RiverSegment[];
}

/** Adds valleys, climate, the sea floor and rivers to `landforms`. */
export function* simulateGeography(
  seed: string,
  params: GeographyParams,
  landforms: Landforms,
): Task<Geography> {
  const { landMask, coastDistance, uplift, elevationShares } = landforms;
  const drainage = yield* scaleProgress(traceDrainage(seed, coastDistance, uplift), 0, 0.25);
  yield 0.25;
  const heights = levelRelief(erodeRelief(landMask, uplift, drainage), landMask, elevationShares);
  yield 0.45;
  const climate = simulateClimate(seed, params, landMask, heights);
  yield 0.65;
  shapeSeaFloor(seed, heights, landMask, coastDistance);
  yield 0.8;
  const rivers = traceRivers(drainage, landMask, climate.rainfall, params.rivers);
  yield 0.95;
  moistenFloodplains(climate.rainfall, rivers);
  return { coastDistance, heights, climate, rivers };
}
