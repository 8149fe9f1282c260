import { accumulateFlow, type Drainage } from './drainage';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import type { LandMask } from './landMask';
import { mapSlider, type SliderRange } from './sliderRange';
import type { Vector } from './vector';

/** A point of a river, in fractions of the map's width. */
export interface RiverPoint extends Vector {
  readonly flow: number;
}

/** A course from a source to open water or to a point of a larger river. */
export type River = readonly RiverPoint[];

const MINIMUM_RUNOFF = 0.25;
const RUNOFF_PER_RAINFALL = 1.4;
const SOURCE_FLOW = 14;
const RIVER_DENSITY: SliderRange = [0, 1 / 85, 1 / 26];

function computeRunoff(landMask: LandMask, rainfall: Field): Field {
  const runoff = new Float32Array(FIELD_CELL_COUNT);
  for (let index = 0, count = runoff.length; index < count; index++) {
    if (landMask[index]) {
      const cellRainfall = rainfall[index];
      runoff[index] = MINIMUM_RUNOFF + (cellRainfall > 0 ? cellRainfall * RUNOFF_PER_RAINFALL : 0);
    }
  }
  return runoff;
}

const NO_CELL = -1;

/** Returns for each cell the upstream neighbour with the largest flow. */
function findMainDonors({ receivers, upstreamOrder }: Drainage, flow: Field): Int32Array {
  const donors = new Int32Array(FIELD_CELL_COUNT).fill(NO_CELL);
  for (let position = 0, count = upstreamOrder.length; position < count; position++) {
    const cell = upstreamOrder[position];
    if (flow[cell] >= SOURCE_FLOW) {
      const donor = donors[receivers[cell]];
      if (donor === NO_CELL || flow[cell] > flow[donor]) {
        donors[receivers[cell]] = cell;
      }
    }
  }
  return donors;
}

export interface RiverSegment {
  readonly start: Vector;
  readonly end: Vector;
  readonly flow: number;
}

export function traceRivers(
  drainage: Drainage,
  landMask: LandMask,
  rainfall: Field,
  rivers: number,
): RiverSegment[] {
  const { receivers, upstreamOrder } = drainage;
  const flow = accumulateFlow(drainage, computeRunoff(landMask, rainfall));
  const donors = findMainDonors(drainage, flow);
  const mouthFlow = 1 / mapSlider(rivers, RIVER_DENSITY);
  const getPoint = (cell: number): Vector => {
    const receiver = receivers[cell];
    const donor = donors[cell] === NO_CELL || receiver === cell ? cell : donors[cell];
    const cells = [donor, cell, receiver];
    let x = 0;
    let y = 0;
    for (const each of cells) {
      x += (each % FIELD_SIDE) + 0.5;
      y += Math.floor(each / FIELD_SIDE) + 0.5;
    }
    return { x: x / 3 / FIELD_SIDE, y: y / 3 / FIELD_SIDE };
  };
  const isRiver = new Uint8Array(FIELD_CELL_COUNT);
  const segments: RiverSegment[] = [];
  for (let position = 0, count = upstreamOrder.length; position < count; position++) {
    const cell = upstreamOrder[position];
    const receiver = receivers[cell];
    if (flow[cell] >= mouthFlow || (isRiver[receiver] && donors[receiver] === cell)) {
      isRiver[cell] = 1;
      segments.push({ start: getPoint(cell), end: getPoint(receiver), flow: flow[cell] });
    }
  }
  return segments;
}
