import { interpolate } from '../arithmetic';
import { type Point, measureClearance, type Disc } from '../geometry';
import { pickInteger, pickNumber, type Random } from '../random';
import { FULL_TURN, pickDirection, rotateVector, translatePoint } from './vector';

// Positions and lengths are fractions of the map's width.

export type Range = readonly [minimum: number, maximum: number];

export const MAP_CENTER: Point = { x: 0.5, y: 0.5 };

const ARM_DISC_COUNT = 4;
/** Radius of each disc of an arm relative to the one before. */
const ARM_TAPER: Range = [0.68, 0.86];
/** Distance to the next disc of an arm, in radii. */
const ARM_STRIDE = 0.75;
const ARM_TURN_RADIANS: Range = [-0.65, 0.65];
const ARM_JITTER_RADIANS: Range = [-0.55, 0.55];

/** Returns `core` and tapering, curved arms around it, which become peninsulas or inlets. */
export function growArms(random: Random, core: Disc, armCount: number): Disc[] {
  const discs = [core];
  const firstDirection = pickDirection(random);
  for (let armIndex = 0; armIndex < armCount; armIndex++) {
    const angle = (FULL_TURN * armIndex) / armCount + pickNumber(random, ...ARM_JITTER_RADIANS);
    const turn = pickNumber(random, ...ARM_TURN_RADIANS);
    const taper = pickNumber(random, ...ARM_TAPER);
    let direction = rotateVector(firstDirection, angle);
    let disc = core;
    for (let discIndex = 0; discIndex < ARM_DISC_COUNT; discIndex++) {
      const center = translatePoint(disc, direction, disc.radius * ARM_STRIDE);
      disc = { ...center, radius: disc.radius * taper };
      discs.push(disc);
      direction = rotateVector(direction, turn);
    }
  }
  return discs;
}

const CANDIDATE_COUNT = 24;

/** Best-candidate sampling: returns the candidate with the highest score. */
function selectBestCandidate<Candidate>(
  createCandidate: () => Candidate,
  getScore: (candidate: Candidate) => number,
): Candidate {
  return Array.from({ length: CANDIDATE_COUNT }, createCandidate)
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .reduce((best, entry) => (entry.score > best.score ? entry : best)).candidate;
}

/** Maps a `rank` from 0 to 1 into `radius`, so that most discs are small and a few are large. */
function getSkewedRadius(radius: Range, rank: number): number {
  return interpolate(...radius, rank * rank);
}

function pickPoint(random: Random, margin: number): Point {
  return { x: pickNumber(random, margin, 1 - margin), y: pickNumber(random, margin, 1 - margin) };
}

export interface ScatterOptions {
  readonly count: Range;
  readonly radius: Range;
  /** Smallest distance from a disc's rim to the map's edge. */
  readonly margin: number;
}

export function scatterDiscs(random: Random, options: ScatterOptions): Disc[] {
  const count = pickInteger(random, ...options.count);
  const discs: Disc[] = [];
  for (let index = 0; index < count; index++) {
    const radius = getSkewedRadius(options.radius, 1 - index / count);
    const margin = options.margin + radius;
    const center = selectBestCandidate(
      () => pickPoint(random, margin),
      (point) => measureClearance(point, discs),
    );
    discs.push({ ...center, radius });
  }
  return discs;
}

export interface CircleOptions {
  readonly count: number;
  readonly radius: Range;
  /** Distance from the map's centre. */
  readonly distance: Range;
}

export function arrangeInCircle(random: Random, options: CircleOptions): Disc[] {
  const firstDirection = pickDirection(random);
  return Array.from({ length: options.count }, (_, index) => {
    const direction = rotateVector(firstDirection, (FULL_TURN * index) / options.count);
    const center = translatePoint(MAP_CENTER, direction, pickNumber(random, ...options.distance));
    return { ...center, radius: pickNumber(random, ...options.radius) };
  });
}

export interface ChainOptions {
  readonly chainCount: number;
  readonly maximumDiscCount: number;
  /** Smallest distance from the arc to a disc of another chain. */
  readonly gap: number;
  readonly radius: Range;
  /** Distance between neighbouring centres. */
  readonly spacing: number;
  /** Largest distance from a centre to the arc. */
  readonly scatter: number;
  /** Change of direction at each disc. */
  readonly turnRadians: Range;
  /** Smallest distance from the arc to the map's edge. */
  readonly margin: number;
}

/** Returns discs along an arc, which ends early where it leaves the margin or nears `occupied`. */
function traceArc(random: Random, options: ChainOptions, occupied: readonly Disc[]): Disc[] {
  const { margin } = options;
  const isInside = (position: number): boolean => position >= margin && position <= 1 - margin;
  const turn = pickNumber(random, ...options.turnRadians);
  const arc: Disc[] = [];
  let center = pickPoint(random, margin);
  let direction = pickDirection(random);
  while (
    arc.length < options.maximumDiscCount &&
    isInside(center.x) &&
    isInside(center.y) &&
    measureClearance(center, occupied) > options.gap
  ) {
    const offset = pickNumber(random, -options.scatter, options.scatter);
    const discCenter = translatePoint(center, { x: -direction.y, y: direction.x }, offset);
    arc.push({ ...discCenter, radius: getSkewedRadius(options.radius, random()) });
    center = translatePoint(center, direction, options.spacing);
    direction = rotateVector(direction, turn);
  }
  return arc;
}

export function arrangeInChains(random: Random, options: ChainOptions): Disc[][] {
  const chains: Disc[][] = [];
  while (chains.length < options.chainCount) {
    const occupied = chains.flat();
    chains.push(
      selectBestCandidate(
        () => traceArc(random, options, occupied),
        (arc) => arc.length,
      ),
    );
  }
  return chains;
}
