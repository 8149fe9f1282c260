import { createRandom, type Random } from '../random';
import type { Task } from '../task';
import { createCoastNoise } from './coastNoise';
import { createDomainWarp, warpField } from './domainWarp';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from './field';
import { DEFAULT_GEN_PARAMS, type GenParams } from './genParams';
import { satisfiesRule } from './layoutRules';
import { LAYOUTS, type Layout } from './layouts';
import { rasterizeOutline, type OutlineFields } from './outlineFields';
import { findThresholds } from './quantiles';
import { mapSlider, type SliderRange } from './sliderRange';

/** How quickly bays fade with depth in the outline. */
const BAY_DAMPING = 2.5;

// The margin of water at the map's edge, in map widths.
const MINIMUM_EDGE_DISTANCE = 0.015;
const TYPICAL_EDGE_DISTANCE = 0.048;
const EDGE_NOISE_AMPLITUDE = 0.085;

/** Distance outside the outline at which land can still rise, in noise amplitudes. */
const OUTLINE_REACH_RATIO = 1.3;
/** Straits and lakes narrow as the land slider rises. */
const CLEARANCE_SCALE: SliderRange = [1.4, 1, 0.6];
/** How strongly noise varies the clearance. */
const CLEARANCE_NOISE_RATIO = 1.6;
/** Land is lowered within this many clearances of a strait, so that few coasts run along it. */
const STRAIT_SLOPE_RATIO = 2.5;
/** Land is lowered outside a rounded square, so that coasts rarely run along the map's edge. */
const EDGE_SLOPE_START = 0.38;
const EDGE_SLOPE_CURVATURE = 9;

/** Returns the cells that may be land: those clear of straits, basins and the map's edge. */
function findCandidateCells(
  clearance: Field,
  noise: Field,
  layout: Layout,
  land: number,
): LandMask {
  const side = FIELD_SIDE;
  const { minimumClearance } = layout;
  const typicalClearance = layout.typicalClearance * mapSlider(land, CLEARANCE_SCALE);
  const candidates = new Uint8Array(FIELD_CELL_COUNT);
  const edgeDistances = Float32Array.from({ length: side }, (_, position) =>
    position < side / 2 ? position / side : (side - 1 - position) / side,
  );
  for (let y = 0, index = 0; y < side; y++) {
    const edgeY = edgeDistances[y];
    for (let x = 0; x < side; x++, index++) {
      const edgeX = edgeDistances[x];
      const edgeDistance = edgeX < edgeY ? edgeX : edgeY;
      const cellNoise = noise[index];
      const cellClearance = clearance[index];
      if (
        edgeDistance > MINIMUM_EDGE_DISTANCE &&
        edgeDistance > TYPICAL_EDGE_DISTANCE - cellNoise * EDGE_NOISE_AMPLITUDE &&
        cellClearance > minimumClearance &&
        cellClearance > typicalClearance * (1 - cellNoise * CLEARANCE_NOISE_RATIO)
      ) {
        candidates[index] = 1;
      }
    }
  }
  return candidates;
}

/** Returns the land potential of each cell; the highest candidates become land. */
function computePotential(
  { depth, clearance }: OutlineFields,
  noise: Field,
  layout: Layout,
): Field {
  const side = FIELD_SIDE;
  const { noiseAmplitude } = layout;
  const straitSlopeWidth = layout.typicalClearance * STRAIT_SLOPE_RATIO;
  const edgeSlopes = Float32Array.from({ length: side }, (_, position) => {
    const offset = (position + 0.5) / side - 0.5;
    const excess = (offset < 0 ? -offset : offset) - EDGE_SLOPE_START;
    return excess > 0 ? excess * excess * EDGE_SLOPE_CURVATURE : 0;
  });
  const potential = new Float32Array(FIELD_CELL_COUNT);
  for (let y = 0, index = 0; y < side; y++) {
    const rowSlope = edgeSlopes[y];
    for (let x = 0; x < side; x++, index++) {
      const straitSlope = straitSlopeWidth - clearance[index];
      const lowering = edgeSlopes[x] + rowSlope + (straitSlope > 0 ? straitSlope : 0);
      const cellDepth = depth[index];
      const cellNoise = noise[index];
      // Bays fade towards the core of a landmass, so that they do not cut it in two.
      const coreDepth = cellDepth > 0 && cellNoise < 0 ? cellDepth / noiseAmplitude : 0;
      const displacement = (cellNoise * noiseAmplitude) / (1 + coreDepth * BAY_DAMPING);
      potential[index] = cellDepth + displacement - lowering;
    }
  }
  return potential;
}

function floodBelow(landMask: LandMask, potential: Field, seaLevel: number): void {
  for (let index = 0, count = landMask.length; index < count; index++) {
    if (potential[index] < seaLevel) {
      landMask[index] = 0;
    }
  }
}

/** Yields no progress, since the number of attempts is not known. */
function* drawLandMask(random: Random, layout: Layout, land: number): Task<LandMask | undefined> {
  const outline = layout.drawOutline(random);
  yield 0;
  const { depth, clearance } = rasterizeOutline(
    outline,
    layout.noiseAmplitude * OUTLINE_REACH_RATIO,
    layout.typicalClearance,
  );
  yield 0;
  const warp = createDomainWarp(random);
  yield 0;
  const warpedOutline = {
    depth: warpField(depth, warp, layout.warpAmplitude),
    clearance: warpField(clearance, warp, layout.warpAmplitude),
  };
  yield 0;
  const noise = createCoastNoise(random, layout.noiseFrequency, warp);
  yield 0;
  const potential = computePotential(warpedOutline, noise, layout);
  const selectLand = (slider: number): LandMask => {
    const landMask = findCandidateCells(warpedOutline.clearance, noise, layout, slider);
    const landCellCount = mapSlider(slider, layout.landShare) * FIELD_CELL_COUNT;
    floodBelow(landMask, potential, findThresholds(potential, landMask, [landCellCount])[0]);
    return landMask;
  };
  const defaultMask = selectLand(DEFAULT_GEN_PARAMS.land);
  yield 0;
  if (!satisfiesRule(defaultMask, layout.rule)) {
    return undefined;
  }
  return land === DEFAULT_GEN_PARAMS.land ? defaultMask : selectLand(land);
}

/**
 * Decides where land is, by rejection sampling against the layout's rule. The rule is checked at
 * the default sea level, so the land slider does not affect which attempt is accepted.
 */
export function* createLandMask(seed: string, params: GenParams): Task<LandMask> {
  const random = createRandom(seed, 'terrain', params.layout);
  let landMask: LandMask | undefined;
  while (!landMask) {
    landMask = yield* drawLandMask(random, LAYOUTS[params.layout], params.land);
    yield 0;
  }
  return landMask;
}
