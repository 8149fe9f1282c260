import { smoothstep } from '../arithmetic';
import { sumValues } from '../numberArrays';
import type { Random } from '../random';
import {
  createAxisSamples,
  FIELD_SIDE,
  sumLayers,
  type AxisSamples,
  type Field,
  type Layer,
} from './field';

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

function createOctave(random: Random, side: number, frequency: number, amplitude: number): Layer {
  const source = createWhiteNoise(random, Math.floor(frequency) + LATTICE_PADDING, amplitude);
  const createSamples = (offset: number): AxisSamples =>
    createAxisSamples(side, (index) => offset + ((index + 0.5) * frequency) / side, smoothstep);
  return { source, columns: createSamples(random()), rows: createSamples(random()) };
}

/** Returns layers whose sum is value noise from -1 to 1. Every `side` samples the same pattern. */
export function createOctaves(random: Random, spectrum: NoiseSpectrum, side: number): Layer[] {
  const amplitudes = [1];
  const frequencies = [spectrum.frequency];
  for (let index = 1; index < spectrum.octaveCount; index++) {
    amplitudes.push(amplitudes[index - 1] * spectrum.persistence);
    frequencies.push(frequencies[index - 1] * LACUNARITY);
  }
  const amplitudeSum = sumValues(amplitudes);
  return amplitudes.map((amplitude, index) =>
    createOctave(random, side, frequencies[index], amplitude / amplitudeSum),
  );
}

export function createNoiseField(
  random: Random,
  spectrum: NoiseSpectrum,
  side = FIELD_SIDE,
): Field {
  return sumLayers(createOctaves(random, spectrum, side), { start: 0, end: side });
}
