import type { Random } from '../random';
import type { LayoutId } from './genParams';
import {
  hasArchipelago,
  hasContinents,
  hasIslands,
  hasLagoon,
  hasManyLakes,
  hasSupercontinent,
  hasTwinLands,
  type LayoutRule,
} from './layoutRules';
import {
  drawArchipelago,
  drawContinents,
  drawIslands,
  drawLakeLand,
  drawPangaea,
  drawRingAtoll,
  drawTwinLands,
  type Outline,
} from './outlines';
import type { SliderRange } from './sliderRange';

/** Lengths are fractions of the map's width. */
export interface Layout {
  readonly name: string;
  readonly drawOutline: (random: Random) => Outline;
  readonly rule: LayoutRule;
  /** Fraction of the map that is land, by the land slider. */
  readonly landShare: SliderRange;
  /** How far the domain warp bends the outline. */
  readonly warpAmplitude: number;
  /** How far noise moves the coast. */
  readonly noiseAmplitude: number;
  /** Frequency of the largest bays and capes. */
  readonly noiseFrequency: number;
  /** Distance that land keeps from a basin or from the middle of a strait, before noise. */
  readonly typicalClearance: number;
  /** The same distance where noise narrows it most. */
  readonly minimumClearance: number;
}

export const LAYOUTS: Readonly<Record<LayoutId, Layout>> = {
  continents: {
    name: 'Continents',
    drawOutline: drawContinents,
    rule: hasContinents,
    landShare: [0.18, 0.37, 0.5],
    warpAmplitude: 0.09,
    noiseAmplitude: 0.14,
    noiseFrequency: 10,
    typicalClearance: 0.028,
    minimumClearance: 0.018,
  },
  islands: {
    name: 'Islands',
    drawOutline: drawIslands,
    rule: hasIslands,
    landShare: [0.11, 0.27, 0.42],
    warpAmplitude: 0.07,
    noiseAmplitude: 0.08,
    noiseFrequency: 16,
    typicalClearance: 0.018,
    minimumClearance: 0.011,
  },
  archipelago: {
    name: 'Archipelago',
    drawOutline: drawArchipelago,
    rule: hasArchipelago,
    landShare: [0.07, 0.14, 0.24],
    warpAmplitude: 0.05,
    noiseAmplitude: 0.058,
    noiseFrequency: 24,
    typicalClearance: 0.009,
    minimumClearance: 0.008,
  },
  pangaea: {
    name: 'Pangaea',
    drawOutline: drawPangaea,
    rule: hasSupercontinent,
    landShare: [0.22, 0.45, 0.6],
    warpAmplitude: 0.1,
    noiseAmplitude: 0.17,
    noiseFrequency: 10,
    typicalClearance: 0.026,
    minimumClearance: 0.018,
  },
  'twin-lands': {
    name: 'Twin lands',
    drawOutline: drawTwinLands,
    rule: hasTwinLands,
    landShare: [0.2, 0.4, 0.54],
    warpAmplitude: 0.075,
    noiseAmplitude: 0.13,
    noiseFrequency: 11,
    typicalClearance: 0.03,
    minimumClearance: 0.022,
  },
  'ring-atoll': {
    name: 'Ring atoll',
    drawOutline: drawRingAtoll,
    rule: hasLagoon,
    landShare: [0.16, 0.32, 0.46],
    warpAmplitude: 0.07,
    noiseAmplitude: 0.078,
    noiseFrequency: 14,
    typicalClearance: 0.016,
    minimumClearance: 0.008,
  },
  'lake-land': {
    name: 'Lake land',
    drawOutline: drawLakeLand,
    rule: hasManyLakes,
    landShare: [0.4, 0.565, 0.64],
    warpAmplitude: 0.09,
    noiseAmplitude: 0.15,
    noiseFrequency: 12,
    typicalClearance: 0.012,
    minimumClearance: 0.002,
  },
};
