import type { LayoutId } from './genParams';
import {
  drawCenteredLands,
  drawIslandChains,
  drawLakes,
  drawRing,
  drawScatteredLands,
  type Outline,
} from './outlines';
import type { Random } from './random';
import type { SliderRange } from './sliderRange';

/** Lengths are fractions of the map's width. */
export interface Layout {
  readonly name: string;
  readonly drawOutline: (random: Random) => Outline;
  /** Fraction of the map that is land. */
  readonly landShare: SliderRange;
  /** How far the domain warp bends the outline. */
  readonly warpAmplitude: number;
  /** How far noise moves the coast. */
  readonly noiseAmplitude: number;
  /** Bays and capes across the map in the first noise octave. */
  readonly noiseFrequency: number;
  /** Typical distance from a coast to the middle of a strait or to the map's edge. */
  readonly clearance: number;
}

export const LAYOUTS: Readonly<Record<LayoutId, Layout>> = {
  continents: {
    name: 'Continents',
    drawOutline: (random) =>
      drawScatteredLands(random, {
        count: [4, 5],
        radius: [0.08, 0.15],
        margin: 0.09,
        armCount: 3,
      }),
    landShare: [0.18, 0.39, 0.56],
    warpAmplitude: 0.09,
    noiseAmplitude: 0.13,
    noiseFrequency: 8,
    clearance: 0.026,
  },
  islands: {
    name: 'Islands',
    drawOutline: (random) =>
      drawScatteredLands(random, {
        count: [13, 17],
        radius: [0.03, 0.075],
        margin: 0.07,
        armCount: 2,
      }),
    landShare: [0.11, 0.26, 0.42],
    warpAmplitude: 0.07,
    noiseAmplitude: 0.07,
    noiseFrequency: 13,
    clearance: 0.018,
  },
  archipelago: {
    name: 'Archipelago',
    drawOutline: (random) =>
      drawIslandChains(random, {
        chainCount: 5,
        islandsPerChain: 9,
        radius: [0.01, 0.03],
        spacing: 0.07,
        turn: [0.08, 0.26],
        margin: 0.08,
      }),
    landShare: [0.06, 0.14, 0.26],
    warpAmplitude: 0.04,
    noiseAmplitude: 0.04,
    noiseFrequency: 22,
    clearance: 0.009,
  },
  pangaea: {
    name: 'Pangaea',
    drawOutline: (random) =>
      drawCenteredLands(random, {
        count: [1, 1],
        radius: [0.22, 0.24],
        distance: [0, 0.03],
        armCount: 4,
      }),
    landShare: [0.22, 0.45, 0.64],
    warpAmplitude: 0.11,
    noiseAmplitude: 0.17,
    noiseFrequency: 7,
    clearance: 0.026,
  },
  'twin-lands': {
    name: 'Twin lands',
    drawOutline: (random) =>
      drawCenteredLands(random, {
        count: [2, 2],
        radius: [0.16, 0.16],
        distance: [0.25, 0.25],
        armCount: 4,
      }),
    landShare: [0.2, 0.42, 0.6],
    warpAmplitude: 0.08,
    noiseAmplitude: 0.13,
    noiseFrequency: 8,
    clearance: 0.03,
  },
  'ring-atoll': {
    name: 'Ring atoll',
    drawOutline: (random) =>
      drawRing(random, {
        count: [30, 30],
        radius: [0.055, 0.095],
        distance: [0.3, 0.34],
        lagoonRadius: 0.12,
      }),
    landShare: [0.14, 0.31, 0.5],
    warpAmplitude: 0.07,
    noiseAmplitude: 0.085,
    noiseFrequency: 11,
    clearance: 0.02,
  },
  'lake-land': {
    name: 'Lake land',
    drawOutline: (random) =>
      drawLakes(random, {
        landRadius: 0.5,
        lakes: { count: [18, 23], radius: [0.004, 0.028], margin: 0.17 },
      }),
    landShare: [0.4, 0.6, 0.72],
    warpAmplitude: 0.06,
    noiseAmplitude: 0.13,
    noiseFrequency: 9,
    clearance: 0.012,
  },
};
