import { createDomainWarp, warpField } from './domainWarp';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { GenParams } from './genParams';
import { LAYOUTS, type Layout } from './layouts';
import { rasterizeOutline } from './outlineFields';
import { findThresholds } from './quantiles';
import { createRandom } from './random';
import { mapSlider } from './sliderRange';
import type { Steps } from './steps';
import { createNoise } from './valueNoise';

/** One byte per field cell: 1 for land and 0 for water. */
export type LandMask = Uint8Array;

const COAST_OCTAVE_COUNT = 4;
const COAST_PERSISTENCE = 0.68;
const NOISE_WARP_AMPLITUDE = 0.08;
const MINIMUM_CLEARANCE = 0.008;
const MINIMUM_EDGE_DISTANCE = 0.02;
const EDGE_DISTANCE = 0.04;
const EDGE_NOISE_AMPLITUDE = 0.07;
const CLEARANCE_NOISE_RATIO = 2;
const SLOPE_WIDTH = 0.07;
const SLOPE = 9;

function shapePotential(
  depth: Field,
  clearance: Field,
  noise: Field,
  layout: Layout,
): { potential: Field; allowed: Uint8Array } {
  const side = FIELD_SIDE;
  const { noiseAmplitude, clearance: typicalClearance } = layout;
  const potential = new Float32Array(FIELD_CELL_COUNT);
  const allowed = new Uint8Array(FIELD_CELL_COUNT);
  const slopeWidth = typicalClearance * 2.5;
  const edgeDistances = Float32Array.from({ length: side }, (_, index) =>
    index < side / 2 ? index / side : (side - 1 - index) / side,
  );
  for (let y = 0, index = 0; y < side; y++) {
    const edgeY = edgeDistances[y];
    for (let x = 0; x < side; x++, index++) {
      const edgeX = edgeDistances[x];
      const edge = edgeX < edgeY ? edgeX : edgeY;
      const cellNoise = noise[index];
      const cellClearance = clearance[index];
      if (
        edge > MINIMUM_EDGE_DISTANCE &&
        edge + cellNoise * EDGE_NOISE_AMPLITUDE > EDGE_DISTANCE &&
        cellClearance > MINIMUM_CLEARANCE &&
        cellClearance > typicalClearance * (1 - cellNoise * CLEARANCE_NOISE_RATIO)
      ) {
        allowed[index] = 1;
        let value = depth[index] + cellNoise * noiseAmplitude;
        const edgeOverlap = EDGE_DISTANCE + SLOPE_WIDTH - edge;
        if (edgeOverlap > 0) value -= edgeOverlap * edgeOverlap * SLOPE;
        const overlap = slopeWidth - cellClearance;
        if (overlap > 0) value -= overlap;
        potential[index] = value;
      }
    }
  }
  return { potential, allowed };
}

function floodBelow(mask: LandMask, potential: Field, seaLevel: number): void {
  for (let index = 0, count = mask.length; index < count; index++) {
    if (potential[index] < seaLevel) {
      mask[index] = 0;
    }
  }
}

/** Decides where land is. The land slider moves only the sea level. */
export function* createLandMask(seed: string, params: GenParams): Steps<LandMask> {
  const layout = LAYOUTS[params.layout];
  const random = createRandom(seed, 'land', params.layout);
  const outline = layout.drawOutline(random);
  yield;
  const fields = rasterizeOutline(outline, layout.noiseAmplitude * 1.2);
  yield;
  const warp = yield* createDomainWarp(random);
  const depth = warpField(fields.depth, warp, layout.warpAmplitude);
  const clearance = warpField(fields.clearance, warp, layout.warpAmplitude);
  const noise = yield* createNoise(random, {
    frequency: layout.noiseFrequency,
    octaveCount: COAST_OCTAVE_COUNT,
    persistence: COAST_PERSISTENCE,
  });
  const warpedNoise = warpField(noise, warp, NOISE_WARP_AMPLITUDE);
  yield;
  const { potential, allowed } = shapePotential(depth, clearance, warpedNoise, layout);
  const landCellCount = mapSlider(params.land, layout.landShare) * FIELD_CELL_COUNT;
  const [seaLevel] = findThresholds(potential, allowed, [landCellCount]);
  floodBelow(allowed, potential, seaLevel);
  yield;
  return allowed;
}
