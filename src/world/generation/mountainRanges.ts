import { createRandom } from '../random';
import type { Task } from '../task';
import { createDomainWarp, OBLIQUE_AXIS, warpField } from './domainWarp';
import { FIELD_CELL_COUNT, getSideLength, type Field } from './field';
import { createNoiseField, type NoiseSpectrum } from './valueNoise';

/** Crests are smooth until they are warped, so a low resolution is enough. */
const CREST_SIDE = 96;

interface RangeSystem {
  readonly spectrum: NoiseSpectrum;
  /** Distance from a crest, in map widths, at which the uplift has halved. */
  readonly halfWidth: number;
  readonly strength: number;
}

const RANGE_SYSTEMS: readonly RangeSystem[] = [
  {
    spectrum: { frequency: 3.4, octaveCount: 2, persistence: 0.4 },
    halfWidth: 0.028,
    strength: 0.8,
  },
  {
    spectrum: { frequency: 8, octaveCount: 2, persistence: 0.4 },
    halfWidth: 0.016,
    strength: 0.52,
  },
];

const STRENGTH_SPECTRUM: NoiseSpectrum = { frequency: 5, octaveCount: 2, persistence: 0.5 };
const STRENGTH_VARIATION = 0.35;
/** Keeps ranges narrow where the noise is almost flat. */
const MINIMUM_GRADIENT = 0.7;
const WARP_AMPLITUDE = 0.05;

const SPUR_SPECTRUM: NoiseSpectrum = { frequency: 30, octaveCount: 2, persistence: 0.5 };
/** Fraction of the uplift that is lost between spurs. */
const SPUR_DEPTH = 0.5;
/** Distance in cells from the coast at which a range has half its strength. */
const COAST_HALF_DISTANCE = 2;

/** Crests follow the zero contour of `noise`; dividing by its gradient evens their width. */
function raiseCrests(crests: Field, system: RangeSystem, noise: Field, strengthNoise: Field): void {
  const side = getSideLength(crests);
  const { halfWidth, strength } = system;
  for (let index = 0, end = crests.length - side; index < end; index++) {
    const value = noise[index];
    const gradientX = (noise[index + 1] - value) * side;
    const gradientY = (noise[index + side] - value) * side;
    const squaredGradient =
      gradientX * gradientX + gradientY * gradientY + MINIMUM_GRADIENT * MINIMUM_GRADIENT;
    const profile = 1 / (1 + (value * value) / (squaredGradient * halfWidth * halfWidth));
    const uplift = profile * strength * (1 + strengthNoise[index] * STRENGTH_VARIATION);
    if (uplift > crests[index]) {
      crests[index] = uplift;
    }
  }
}

function shapeFlanks(crests: Field, spurNoise: Field, coastDistance: Field): Field {
  const uplift = new Float32Array(FIELD_CELL_COUNT);
  for (let index = 0, count = uplift.length; index < count; index++) {
    const distance = coastDistance[index];
    if (distance > 0) {
      const noise = spurNoise[index];
      const spurFactor = 1 - (noise < 0 ? -noise : noise) * SPUR_DEPTH;
      uplift[index] = (crests[index] * spurFactor * distance) / (distance + COAST_HALF_DISTANCE);
    }
  }
  return uplift;
}

/** Returns the tectonic uplift of each land cell, from 0 on plains to about 1 on crests. */
export function* createUplift(seed: string, coastDistance: Field): Task<Field> {
  const random = createRandom(seed, 'uplift');
  const crests = new Float32Array(CREST_SIDE * CREST_SIDE);
  for (const system of RANGE_SYSTEMS) {
    const noise = createNoiseField(random, system.spectrum, CREST_SIDE);
    const strengthNoise = createNoiseField(random, STRENGTH_SPECTRUM, CREST_SIDE);
    raiseCrests(crests, system, noise, strengthNoise);
  }
  yield 0.3;
  const warp = createDomainWarp(random);
  yield 0.6;
  const spurNoise = createNoiseField(random, SPUR_SPECTRUM);
  return shapeFlanks(
    warpField(crests, warp, WARP_AMPLITUDE, OBLIQUE_AXIS),
    spurNoise,
    coastDistance,
  );
}
