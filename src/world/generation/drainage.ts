import { createRandom } from '../random';
import type { Task } from '../task';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field } from './field';
import { COAST_ROUGHNESS } from './tileHeights';
import { createNoiseField, createWhiteNoise, type NoiseSpectrum } from './valueNoise';

/** A forest of flow paths whose roots are cells of open water. */
export interface Drainage {
  /** The cell that each cell drains into; a root drains into itself. */
  readonly receivers: Int32Array;
  /** Every cell but the roots, each after its receiver. */
  readonly upstreamOrder: Int32Array;
}

/** Water this many cells from the coast stays water at any tile resolution, so paths end there. */
const OUTLET_DISTANCE = COAST_ROUGHNESS + 1;
/** Only outlets in this rim can have a neighbour that is not an outlet. */
const OUTLET_RIM_WIDTH = 1.5;

const VALLEY_SPECTRUM: NoiseSpectrum = { frequency: 14, octaveCount: 3, persistence: 0.7 };

/** Cells this close to the coast drain straight to it, so no river runs along a beach. */
const SHORE_WIDTH = 2;
const PRIORITY_PER_SHORE_DISTANCE = 3;

// Terms of an inland cell's priority. Water takes the lowest route, and the sum is never negative.
const INLAND_PRIORITY = 140;
const PRIORITY_PER_UPLIFT = 240;
const PRIORITY_PER_VALLEY_NOISE = 90;
const PRIORITY_PER_COAST_DISTANCE = 0.8;
const PRIORITY_PER_JITTER = 22;
const PRIORITY_COUNT = 1024;

const NO_CELL = -1;
const NEIGHBOR_OFFSETS = Int32Array.of(
  -1,
  1,
  -FIELD_SIDE,
  FIELD_SIDE,
  -FIELD_SIDE - 1,
  -FIELD_SIDE + 1,
  FIELD_SIDE - 1,
  FIELD_SIDE + 1,
);

function rankCells(
  coastDistance: Field,
  uplift: Field,
  valleyNoise: Field,
  jitter: Field,
): Uint16Array {
  const priorities = new Uint16Array(FIELD_CELL_COUNT);
  for (let index = 0, count = priorities.length; index < count; index++) {
    const distance = coastDistance[index];
    if (distance >= SHORE_WIDTH) {
      priorities[index] =
        INLAND_PRIORITY +
        uplift[index] * PRIORITY_PER_UPLIFT +
        valleyNoise[index] * PRIORITY_PER_VALLEY_NOISE +
        distance * PRIORITY_PER_COAST_DISTANCE +
        jitter[index] * PRIORITY_PER_JITTER;
    } else if (distance >= -OUTLET_DISTANCE) {
      priorities[index] = 1 + (distance + OUTLET_DISTANCE) * PRIORITY_PER_SHORE_DISTANCE;
    }
  }
  return priorities;
}

/**
 * Priority flood from the outlets with a bucket queue. A cell drains into the neighbour that
 * reached it first, so paths follow valleys and leave a depression over its lowest pass.
 */
function floodFromOutlets(coastDistance: Field, priorities: Uint16Array): Drainage {
  const cellCount = FIELD_CELL_COUNT;
  const receivers = new Int32Array(cellCount).fill(NO_CELL);
  const upstreamOrder = new Int32Array(cellCount);
  const bucketHeads = new Int32Array(PRIORITY_COUNT).fill(NO_CELL);
  const nextInBucket = new Int32Array(cellCount);
  const offsets = NEIGHBOR_OFFSETS;
  const neighborCount = offsets.length;
  for (let index = 0; index < cellCount; index++) {
    const distance = coastDistance[index];
    if (distance < -OUTLET_DISTANCE) {
      receivers[index] = index;
      if (distance > -OUTLET_DISTANCE - OUTLET_RIM_WIDTH) {
        nextInBucket[index] = bucketHeads[0];
        bucketHeads[0] = index;
      }
    }
  }
  let orderLength = 0;
  let lowestPriority = 0;
  while (lowestPriority < PRIORITY_COUNT) {
    const cell = bucketHeads[lowestPriority];
    if (cell === NO_CELL) {
      lowestPriority++;
      continue;
    }
    bucketHeads[lowestPriority] = nextInBucket[cell];
    for (let direction = 0; direction < neighborCount; direction++) {
      const neighbor = cell + offsets[direction];
      if (receivers[neighbor] === NO_CELL) {
        const priority = priorities[neighbor];
        receivers[neighbor] = cell;
        upstreamOrder[orderLength++] = neighbor;
        nextInBucket[neighbor] = bucketHeads[priority];
        bucketHeads[priority] = neighbor;
        lowestPriority = priority < lowestPriority ? priority : lowestPriority;
      }
    }
  }
  return { receivers, upstreamOrder: upstreamOrder.subarray(0, orderLength) };
}

export function* traceDrainage(seed: string, coastDistance: Field, uplift: Field): Task<Drainage> {
  const random = createRandom(seed, 'drainage');
  const valleyNoise = createNoiseField(random, VALLEY_SPECTRUM);
  const jitter = createWhiteNoise(random, FIELD_SIDE, 1);
  const priorities = rankCells(coastDistance, uplift, valleyNoise, jitter);
  yield 0.5;
  return floodFromOutlets(coastDistance, priorities);
}

/** Returns, for each cell, the sum of `runoff` over that cell and all cells upstream of it. */
export function accumulateFlow(drainage: Drainage, runoff: ArrayLike<number>): Field {
  const { receivers, upstreamOrder } = drainage;
  const flow = new Float32Array(runoff);
  for (let position = upstreamOrder.length - 1; position >= 0; position--) {
    const cell = upstreamOrder[position];
    flow[receivers[cell]] += flow[cell];
  }
  return flow;
}
