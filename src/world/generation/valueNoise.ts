import { smoothstep } from './arithmetic';
import {
  addInterpolated,
  createAxisSamples,
  FIELD_SIDE,
  getSide,
  type AxisSamples,
  type Field,
} from './field';
import type { Random } from './random';
import type { Steps } from './steps';

export interface NoiseSpectrum {
  /** Lattice cells across the map in the first octave. */
  readonly frequency: number;
  readonly octaveCount: number;
  /** Amplitude of each octave relative to the one before. */
  readonly persistence: number;
}

/** Not a whole number, so that the lattice lines of different octaves do not coincide. */
const LACUNARITY = 1.93;
/** Lattice points beyond the frequency: for rounding, the random offset and the last cell. */
const LATTICE_PADDING = 3;

/** Returns independent values from `-amplitude` to `amplitude`. */
export function createWhiteNoise(random: Random, side: number, amplitude: number): Field {
  const noise = new Float32Array(side * side);
  for (let index = 0, count = noise.length; index < count; index++) {
    noise[index] = (random() * 2 - 1) * amplitude;
  }
  return noise;
}

function addOctave(target: Field, random: Random, frequency: number, amplitude: number): void {
  const side = getSide(target);
  const lattice = createWhiteNoise(random, Math.floor(frequency) + LATTICE_PADDING, amplitude);
  const createSamples = (offset: number): AxisSamples =>
    createAxisSamples(side, (index) => offset + ((index + 0.5) * frequency) / side, smoothstep);
  addInterpolated(target, lattice, createSamples(random()), createSamples(random()));
}

/** Returns layered value noise from -1 to 1. Every `side` samples the same pattern. */
export function* createNoise(
  random: Random,
  { frequency, octaveCount, persistence }: NoiseSpectrum,
  side = FIELD_SIDE,
): Steps<Field> {
  const amplitudes = [1];
  while (amplitudes.length < octaveCount) {
    amplitudes.push(amplitudes[amplitudes.length - 1] * persistence);
  }
  const amplitudeSum = amplitudes.reduce((sum, amplitude) => sum + amplitude);
  const noise = new Float32Array(side * side);
  let octaveFrequency = frequency;
  for (const amplitude of amplitudes) {
    addOctave(noise, random, octaveFrequency, amplitude / amplitudeSum);
    octaveFrequency *= LACUNARITY;
    yield;
  }
  return noise;
}
