import { pickInteger, pickNumber, type Random } from './random';
import {
  FULL_TURN,
  getDistance,
  pickDirection,
  rotateVector,
  translatePoint,
  type Vector,
} from './vector';

/** Positions and lengths are fractions of the map's width. */
export interface Disc extends Vector {
  readonly radius: number;
}

/** The rough plan of a world, before noise. */
export interface Outline {
  /** Each landmass is a union of discs. Different landmasses never join. */
  readonly landmasses: readonly (readonly Disc[])[];
  /** Discs that always stay water. */
  readonly basins: readonly Disc[];
}

type Range = readonly [minimum: number, maximum: number];

const MAP_CENTER: Vector = { x: 0.5, y: 0.5 };

const ARM_DISC_COUNT = 4;
const ARM_TAPER: Range = [0.66, 0.86];
/** Distance to the next disc of an arm, in radii. */
const ARM_STRIDE = 0.8;
const ARM_MAXIMUM_TURN = 0.65;
const ARM_DIRECTION_JITTER = 0.55;

/** Returns `core` and tapering, curved arms around it, which become peninsulas. */
function growLandmass(random: Random, core: Disc, armCount: number): Disc[] {
  const discs = [core];
  const firstDirection = pickDirection(random);
  for (let armIndex = 0; armIndex < armCount; armIndex++) {
    const jitter = pickNumber(random, -ARM_DIRECTION_JITTER, ARM_DIRECTION_JITTER);
    let direction = rotateVector(firstDirection, (FULL_TURN * armIndex) / armCount + jitter);
    const turn = pickNumber(random, -ARM_MAXIMUM_TURN, ARM_MAXIMUM_TURN);
    const taper = pickNumber(random, ...ARM_TAPER);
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

function getGap(disc: Disc, others: readonly Disc[]): number {
  return others.reduce((smallestGap, other) => {
    const gap = getDistance(disc, other) - other.radius;
    return gap < smallestGap ? gap : smallestGap;
  }, Infinity);
}

const CANDIDATE_COUNT = 12;

/** Best-candidate sampling: returns the candidate whose discs keep farthest from `occupied`. */
function pickFarthest(occupied: readonly Disc[], createCandidate: () => Disc[]): Disc[] {
  return Array.from({ length: CANDIDATE_COUNT }, createCandidate)
    .map((discs) => ({
      discs,
      gap: discs.map((disc) => getGap(disc, occupied)).reduce((a, b) => (a < b ? a : b)),
    }))
    .reduce((best, candidate) => (candidate.gap > best.gap ? candidate : best)).discs;
}

function pickPoint(random: Random, margin: number): Vector {
  return { x: pickNumber(random, margin, 1 - margin), y: pickNumber(random, margin, 1 - margin) };
}

export interface ScatterOptions {
  readonly count: Range;
  readonly radius: Range;
  /** Smallest distance from a centre to the map's edge. */
  readonly margin: number;
}

/** Returns well-spaced discs from the largest radius to the smallest; most are small. */
function scatterDiscs(random: Random, options: ScatterOptions, occupied: Disc[] = []): Disc[] {
  const count = pickInteger(random, ...options.count);
  const [minimumRadius, maximumRadius] = options.radius;
  const discs: Disc[] = [];
  for (let index = 0; index < count; index++) {
    const rank = 1 - index / count;
    const radius = minimumRadius + (maximumRadius - minimumRadius) * rank * rank;
    const createCandidate = (): Disc[] => [
      { ...pickPoint(random, options.margin + radius), radius },
    ];
    discs.push(...pickFarthest([...occupied, ...discs], createCandidate));
  }
  return discs;
}

export interface OrbitOptions {
  readonly count: Range;
  readonly radius: Range;
  /** Distance from the map's centre. */
  readonly distance: Range;
}

function arrangeInCircle(random: Random, options: OrbitOptions): Disc[] {
  const count = pickInteger(random, ...options.count);
  const firstDirection = pickDirection(random);
  return Array.from({ length: count }, (_, index) => {
    const direction = rotateVector(firstDirection, (FULL_TURN * index) / count);
    const center = translatePoint(MAP_CENTER, direction, pickNumber(random, ...options.distance));
    return { ...center, radius: pickNumber(random, ...options.radius) };
  });
}

export function drawScatteredLands(
  random: Random,
  options: ScatterOptions & { armCount: number },
): Outline {
  const cores = scatterDiscs(random, options);
  const landmasses = cores.map((core) => growLandmass(random, core, options.armCount));
  return { landmasses, basins: [] };
}

export function drawCenteredLands(
  random: Random,
  options: OrbitOptions & { armCount: number },
): Outline {
  const cores = arrangeInCircle(random, options);
  const landmasses = cores.map((core) => growLandmass(random, core, options.armCount));
  return { landmasses, basins: [] };
}

export interface ChainOptions {
  readonly chainCount: number;
  readonly islandsPerChain: number;
  readonly radius: Range;
  readonly spacing: number;
  readonly turn: Range;
  readonly margin: number;
}

export function drawIslandChains(random: Random, options: ChainOptions): Outline {
  const islands: Disc[] = [];
  for (let chainIndex = 0; chainIndex < options.chainCount; chainIndex++) {
    islands.push(...pickFarthest(islands, () => createChain(random, options)));
  }
  return { landmasses: islands.map((core) => growLandmass(random, core, 2)), basins: [] };
}

/** Returns discs along an arc that stays inside the margin. */
function createChain(random: Random, options: ChainOptions): Disc[] {
  const { islandsPerChain, spacing, margin } = options;
  const isInside = ({ x, y }: Vector): boolean =>
    x > margin && x < 1 - margin && y > margin && y < 1 - margin;
  let chain: Disc[] = [];
  while (chain.length < islandsPerChain) {
    chain = [];
    let center = pickPoint(random, margin);
    let direction = pickDirection(random);
    const turn = pickNumber(random, ...options.turn);
    while (chain.length < islandsPerChain && isInside(center)) {
      const radius = pickNumber(random, ...options.radius);
      chain.push({ ...center, radius });
      center = translatePoint(center, direction, spacing);
      direction = rotateVector(direction, turn);
    }
  }
  return chain;
}

export function drawRing(
  random: Random,
  options: OrbitOptions & { lagoonRadius: number },
): Outline {
  return {
    landmasses: [arrangeInCircle(random, options)],
    basins: [{ ...MAP_CENTER, radius: options.lagoonRadius }],
  };
}

export function drawLakes(
  random: Random,
  options: { landRadius: number; lakes: ScatterOptions },
): Outline {
  const lakes = scatterDiscs(random, options.lakes);
  return {
    landmasses: [[{ ...MAP_CENTER, radius: options.landRadius }]],
    basins: lakes.flatMap((core) => growLandmass(random, core, 2)),
  };
}
