import { simulateClimate, type Climate } from './climate';
import { measureCoastDistance } from './coastDistance';
import { traceDrainage } from './drainage';
import type { Field } from './field';
import type { GenParams } from './genParams';
import type { LandMask } from './landMask';
import { createUplift } from './mountainRanges';
import { erodeRelief, levelRelief } from './relief';
import { traceRivers, type RiverSegment } from './riverNetwork';
import { shapeSeaFloor } from './seaFloor';
import type { Steps } from './steps';

/** A world at field resolution, before it has a size or tiles. */
export interface Geography {
  readonly coastDistance: Field;
  /** On the scale of tile heights. */
  readonly heights: Field;
  readonly climate: Climate;
  readonly rivers: readonly RiverSegment[];
}

/** Adds mountains, climate and rivers to any `landMask` that has open water along its border. */
export function* simulateGeography(
  seed: string,
  params: GenParams,
  landMask: LandMask,
): Steps<Geography> {
  const coastDistance = measureCoastDistance(landMask);
  yield;
  const uplift = yield* createUplift(seed, coastDistance);
  yield;
  const drainage = yield* traceDrainage(seed, coastDistance, uplift);
  yield;
  const heights = levelRelief(erodeRelief(landMask, uplift, drainage), landMask, params.mountains);
  yield;
  const climate = yield* simulateClimate(seed, params, landMask, heights);
  yield;
  yield* shapeSeaFloor(seed, heights, coastDistance);
  const rivers = traceRivers(drainage, landMask, climate.rainfall, params.rivers);
  return { coastDistance, heights, climate, rivers };
}
