import type { Random } from '../random';
import { OBLIQUE_AXIS, warpField, type DomainWarp } from './domainWarp';
import type { Field } from './field';
import { createNoiseField, type NoiseSpectrum } from './valueNoise';

const BAY_OCTAVE_COUNT = 3;
const BAY_PERSISTENCE = 0.65;
const INLET_SPECTRUM: NoiseSpectrum = { frequency: 42, octaveCount: 2, persistence: 0.6 };
const RUGGEDNESS_SPECTRUM: NoiseSpectrum = { frequency: 6, octaveCount: 1, persistence: 1 };
/** Weight of the inlet noise against the bay noise. The ruggedness noise varies it by region. */
const MEAN_INLET_WEIGHT = 0.42;
const INLET_WEIGHT_VARIATION = 0.38;
const NOISE_WARP_AMPLITUDE = 0.05;

function addInlets(bayNoise: Field, inletNoise: Field, ruggedness: Field): void {
  for (let index = 0, count = bayNoise.length; index < count; index++) {
    const weight = MEAN_INLET_WEIGHT + ruggedness[index] * INLET_WEIGHT_VARIATION;
    bayNoise[index] += inletNoise[index] * weight;
  }
}

/** Returns broad bays everywhere, with inlets and islets on some stretches of coast. */
export function createCoastNoise(random: Random, frequency: number, warp: DomainWarp): Field {
  const noise = createNoiseField(random, {
    frequency,
    octaveCount: BAY_OCTAVE_COUNT,
    persistence: BAY_PERSISTENCE,
  });
  const inletNoise = createNoiseField(random, INLET_SPECTRUM);
  const ruggedness = createNoiseField(random, RUGGEDNESS_SPECTRUM);
  addInlets(noise, inletNoise, ruggedness);
  return warpField(noise, warp, NOISE_WARP_AMPLITUDE, OBLIQUE_AXIS);
}
