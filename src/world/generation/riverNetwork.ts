import { clamp } from '../arithmetic';
import type { Point } from '../geometry';
import { accumulateFlow, type Drainage } from './drainage';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from './field';
import { mapSlider, type SliderRange } from './sliderRange';
import { findStreamCells } from './streams';

/** A straight piece of a river. Positions are fractions of the map's width. */
export interface RiverSegment {
  readonly start: Point;
  /** Open water, or the start of another segment. */
  readonly end: Point;
  /** On a continent at default sliders, about the number of field cells that drain through it. */
  readonly flow: number;
}

const MINIMUM_RUNOFF = 0.25;
const RUNOFF_PER_RAINFALL = 1.4;
/** The reciprocal of the smallest flow that makes a river or tributary, by the rivers slider. */
const RIVER_DENSITY: SliderRange = [0, 1 / 75, 1 / 20];
/** The rivers slider also widens the rivers. */
const DISCHARGE_SCALE: SliderRange = [0.6, 1, 1.7];
/** Typical flow of the largest river of a continent. */
const CONTINENTAL_FLOW = 400;
const MINIMUM_FLOW_SCALE = 0.2;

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

/** Maps a cell to the upstream neighbour that gives it the most flow, unless it is a source. */
function findMainDonors(
  receivers: Int32Array,
  streamCells: Int32Array,
  flow: Field,
): Map<number, number> {
  const donors = new Map<number, number>();
  for (const cell of streamCells) {
    const donor = donors.get(receivers[cell]);
    if (donor === undefined || flow[cell] > flow[donor]) {
      donors.set(receivers[cell], cell);
    }
  }
  return donors;
}

/** Returns a factor of at most 1 for the flow thresholds, so that small islands have rivers too. */
function getFlowScale(flow: Field): number {
  let largestFlow = 0;
  for (let index = 0, count = flow.length; index < count; index++) {
    largestFlow = flow[index] > largestFlow ? flow[index] : largestFlow;
  }
  return clamp(largestFlow / CONTINENTAL_FLOW, MINIMUM_FLOW_SCALE, 1);
}

function getCentroid(cells: readonly number[]): Point {
  let x = 0;
  let y = 0;
  for (const cell of cells) {
    x += (cell % FIELD_SIDE) + 0.5;
    y += Math.floor(cell / FIELD_SIDE) + 0.5;
  }
  return { x: x / cells.length / FIELD_SIDE, y: y / cells.length / FIELD_SIDE };
}

/** Selects the flow paths that become rivers. A higher `rivers` slider only adds and widens. */
export function traceRivers(
  drainage: Drainage,
  landMask: LandMask,
  rainfall: Field,
  rivers: number,
): RiverSegment[] {
  const { receivers } = drainage;
  const flow = accumulateFlow(drainage, computeRunoff(landMask, rainfall));
  const flowScale = getFlowScale(flow);
  const streamCells = findStreamCells(drainage, landMask, flow, flowScale);
  const donors = findMainDonors(receivers, streamCells, flow);
  const density = mapSlider(rivers, RIVER_DENSITY) / flowScale;
  const discharge = mapSlider(rivers, DISCHARGE_SCALE) / flowScale;
  const pointByCell = new Map<number, Point>();
  const segments: RiverSegment[] = [];
  for (const cell of streamCells) {
    const receiver = receivers[cell];
    const downstreamPoint = pointByCell.get(receiver);
    if (flow[cell] * density >= 1 || (downstreamPoint && donors.get(receiver) === cell)) {
      // Averaging along the course rounds the grid's corners into bends.
      const start = getCentroid([donors.get(cell) ?? cell, cell, receiver]);
      pointByCell.set(cell, start);
      segments.push({
        start,
        end: downstreamPoint ?? getCentroid([receiver]),
        flow: flow[cell] * discharge,
      });
    }
  }
  return segments;
}
