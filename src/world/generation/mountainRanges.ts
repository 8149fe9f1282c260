import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { Random } from './random';
import type { Steps } from './steps';
import { createNoise, type NoiseSpectrum } from './valueNoise';

const RIDGE_SPECTRUM: NoiseSpectrum = { frequency: 3.4, octaveCount: 3, persistence: 0.36 };
const STRENGTH_SPECTRUM: NoiseSpectrum = { frequency: 5, octaveCount: 2, persistence: 0.5 };

/** Distance in cells from a crest at which the uplift has halved. */
const RANGE_HALF_WIDTH = 6;
/** Keeps ranges narrow where the noise is almost flat. */
const MINIMUM_GRADIENT = 0.006;
/** Distance in cells from the coast at which a range has half its strength. */
const COAST_HALF_DISTANCE = 2.5;
const MEAN_STRENGTH = 0.7;
const STRENGTH_VARIATION = 0.6;

/** Crests follow the zero contour of `ridgeNoise`; dividing by its gradient evens their width. */
function raiseRidges(ridgeNoise: Field, strengthNoise: Field, coastDistance: Field): Field {
  const side = FIELD_SIDE;
  const uplift = new Float32Array(FIELD_CELL_COUNT);
  for (let index = side, end = FIELD_CELL_COUNT - side; index < end; index++) {
    const inlandDistance = coastDistance[index];
    if (inlandDistance > 0) {
      const value = ridgeNoise[index];
      const gradientX = ridgeNoise[index + 1] - value;
      const gradientY = ridgeNoise[index + side] - value;
      const squaredGradient =
        gradientX * gradientX + gradientY * gradientY + MINIMUM_GRADIENT * MINIMUM_GRADIENT;
      const squaredCrestDistance = (value * value) / squaredGradient;
      const profile = 1 / (1 + squaredCrestDistance / (RANGE_HALF_WIDTH * RANGE_HALF_WIDTH));
      const strength = MEAN_STRENGTH + strengthNoise[index] * STRENGTH_VARIATION;
      uplift[index] =
        (profile * strength * inlandDistance) / (inlandDistance + COAST_HALF_DISTANCE);
    }
  }
  return uplift;
}

/** Returns the tectonic uplift of each land cell, from 0 on plains to about 1 on crests. */
export function* createUplift(random: Random, coastDistance: Field): Steps<Field> {
  const ridgeNoise = yield* createNoise(random, RIDGE_SPECTRUM);
  const strengthNoise = yield* createNoise(random, STRENGTH_SPECTRUM);
  return raiseRidges(ridgeNoise, strengthNoise, coastDistance);
}
