import { clamp } from '../../arithmetic';
import type { Task } from '../../task';
import type { IndexRange } from '../../batches';
import { spreadCones } from '../coastDistance';
import { blurField, FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from '../field';
import { COAST_ROUGHNESS } from '../tileHeights';
import { OVERHANG_CELL_COUNT, type SketchFrame } from './sketchFrame';

/** How far the surroundings move the coverage that makes a cell land, which keeps thin lines. */
const THRESHOLD_ADAPTATION = 0.8;
/** Loss of thickness per cell of distance from the middle of a shape. */
const THICKNESS_DECAY = 0.6;
/** The share of a shape's thickness that noise can take. */
const MAXIMUM_THICKNESS_LOSS = 0.8;
/** Scales the coast noise so that its larger values come close to that share. */
const NOISE_GAIN = 3.6;
/** A shape grows by at most this many times its thickness. */
const GROWTH_RATIO = 2.5;
/** Added to the half-width of land in cells, so that detail noise does not erase a thin line. */
const LAND_PADDING = 1.5;
/** The second difference of the coast distance is 2 at a right angle and 4 between parallels. */
const MEDIAL_AXIS_BEND = 2.4;
/** The share of a shape's half-width that noise cannot take. */
const CORE_SHARE = 0.6;
/** In field cells. */
const EDGE_FADE_WIDTH = 12;

export function selectDrawnLand(coverage: Field): LandMask {
  const surroundings = blurField(coverage, 2);
  const landMask = new Uint8Array(FIELD_CELL_COUNT);
  for (let index = 0, count = landMask.length; index < count; index++) {
    if (coverage[index] > 0.5 + (surroundings[index] - 0.5) * THRESHOLD_ADAPTATION) {
      landMask[index] = 1;
    }
  }
  return landMask;
}

/** Returns the signed half-width of a shape midway between its opposite coasts, and 0 elsewhere. */
function findMedialAxis(coastDistance: Field): Field {
  const rowStep = 2 * FIELD_SIDE;
  const axis = new Float32Array(FIELD_CELL_COUNT);
  for (let index = rowStep, end = axis.length - rowStep; index < end; index++) {
    const distance = coastDistance[index];
    const sign = distance > 0 ? 1 : -1;
    const bendX = 2 * distance - coastDistance[index - 2] - coastDistance[index + 2];
    const bendY = 2 * distance - coastDistance[index - rowStep] - coastDistance[index + rowStep];
    if (bendX * sign > MEDIAL_AXIS_BEND || bendY * sign > MEDIAL_AXIS_BEND) {
      axis[index] = distance > 0 ? distance + LAND_PADDING : distance;
    }
  }
  return axis;
}

/** Keeps the middle of every shape in `potential`, so that an isthmus, strait or lake survives. */
function restoreCores(potential: Field, coastDistance: Field): void {
  const axis = findMedialAxis(coastDistance);
  const landCores = spreadCones(axis, CORE_SHARE, FIELD_SIDE, 1);
  const waterCores = spreadCones(axis, -CORE_SHARE, FIELD_SIDE, 1);
  for (let index = 0, count = potential.length; index < count; index++) {
    const core = landCores[index] - waterCores[index];
    if (core > 0 ? potential[index] < core : core < 0 && potential[index] > core) {
      potential[index] = core;
    }
  }
}

/** `noise` cuts bays and adds capes in proportion to the shapes on both sides of the coast. */
function displaceCoasts(coastDistance: Field, noise: Field, bayDepth: number): Field {
  // A thickness equals the distance to the coast in the middle of a shape and exceeds it elsewhere.
  const landThickness = spreadCones(coastDistance, 1, bayDepth, THICKNESS_DECAY);
  const waterThickness = spreadCones(coastDistance, -1, bayDepth, THICKNESS_DECAY);
  const { sqrt } = Math;
  const potential = new Float32Array(FIELD_CELL_COUNT);
  for (let index = 0, count = potential.length; index < count; index++) {
    const land = landThickness[index];
    const water = waterThickness[index];
    const value = noise[index] * NOISE_GAIN;
    const shrinking = value < 0 ? land : water;
    const growthLimit = (value < 0 ? water : land) * GROWTH_RATIO + 1;
    const displacementLimit = shrinking < growthLimit ? shrinking : growthLimit;
    const displacement =
      (displacementLimit * MAXIMUM_THICKNESS_LOSS * value) / sqrt(1 + value * value);
    potential[index] = coastDistance[index] + displacement;
  }
  return potential;
}

/** Returns a field that is positive on land. `bayDepth` is in field cells. */
export function* roughenCoasts(coastDistance: Field, noise: Field, bayDepth: number): Task<Field> {
  const potential = displaceCoasts(coastDistance, noise, bayDepth);
  yield 0.5;
  restoreCores(potential, coastDistance);
  return potential;
}

function getEdgeWeight(position: number, { start, end }: IndexRange, scale: number): number {
  const edgeDistance =
    position - start < end - 1 - position ? position - start : end - 1 - position;
  return clamp((edgeDistance - COAST_ROUGHNESS) / (EDGE_FADE_WIDTH * scale), 0, 1);
}

/**
 * Returns the cells of positive `potential` in the map of `frame` and its overhang. Towards the
 * map's edge the potential fades to `drawnDistance`, so that the edge cuts off no new cape.
 */
export function selectFramedLand(
  potential: Field,
  drawnDistance: Field,
  frame: SketchFrame,
): LandMask {
  const { columns, rows, scale } = frame;
  const columnWeights = Float32Array.from({ length: FIELD_SIDE }, (_, x) =>
    getEdgeWeight(x, columns, scale),
  );
  const landMask = new Uint8Array(FIELD_CELL_COUNT);
  for (let y = rows.start - OVERHANG_CELL_COUNT; y < rows.end + OVERHANG_CELL_COUNT; y++) {
    const rowWeight = getEdgeWeight(y, rows, scale);
    for (let x = columns.start - OVERHANG_CELL_COUNT; x < columns.end + OVERHANG_CELL_COUNT; x++) {
      const index = y * FIELD_SIDE + x;
      const drawn = drawnDistance[index];
      landMask[index] =
        drawn + (potential[index] - drawn) * rowWeight * columnWeights[x] > 0 ? 1 : 0;
    }
  }
  return landMask;
}
