import {
  arrangeInChains,
  arrangeInCircle,
  growArms,
  MAP_CENTER,
  scatterDiscs,
  type Disc,
} from './discs';
import { pickItem, type Random } from './random';
import { pickDirection, translatePoint } from './vector';

/** The rough plan of a layout, before noise. */
export interface Outline {
  /** Each landmass is a union of discs. Different landmasses never join. */
  readonly landmasses: readonly (readonly Disc[])[];
  /** Discs that always stay water. */
  readonly basins?: readonly Disc[];
}

export function drawContinents(random: Random): Outline {
  const cores = scatterDiscs(random, { count: [4, 4], radius: [0.12, 0.155], margin: 0.07 });
  return { landmasses: cores.map((core) => growArms(random, core, 3)) };
}

export function drawIslands(random: Random): Outline {
  const cores = scatterDiscs(random, { count: [13, 17], radius: [0.03, 0.08], margin: 0.07 });
  return { landmasses: cores.map((core) => growArms(random, core, 2)) };
}

/** Each island is a run of one to three discs, so the longer ones lie along their chain. */
export function drawArchipelago(random: Random): Outline {
  const chains = arrangeInChains(random, {
    chainCount: 5,
    discsPerChain: 13,
    radius: [0.009, 0.032],
    spacing: 0.048,
    scatter: 0.016,
    turnRadians: [0.06, 0.2],
    margin: 0.08,
  });
  const landmasses: Disc[][] = [];
  for (const chain of chains) {
    while (chain.length > 0) {
      landmasses.push(chain.splice(0, pickItem(random, [1, 1, 2, 2, 3])));
    }
  }
  return { landmasses };
}

export function drawPangaea(random: Random): Outline {
  return { landmasses: [growArms(random, { ...MAP_CENTER, radius: 0.24 }, 4)] };
}

/** The second land is the first turned half around the map's centre, so both have one area. */
export function drawTwinLands(random: Random): Outline {
  const axis = pickDirection(random);
  const core = { ...translatePoint(MAP_CENTER, axis, 0.25), radius: 0.185 };
  // An arm in the other half of the map would be cut off by the strait and become a third land.
  const isInOwnHalf = ({ x, y, radius }: Disc): boolean =>
    (x - MAP_CENTER.x) * axis.x + (y - MAP_CENTER.y) * axis.y > radius / 2;
  const land = growArms(random, core, 4).filter(isInOwnHalf);
  return { landmasses: [land, land.map(({ x, y, radius }) => ({ x: 1 - x, y: 1 - y, radius }))] };
}

export function drawRingAtoll(random: Random): Outline {
  const ring = arrangeInCircle(random, {
    count: 36,
    radius: [0.065, 0.09],
    distance: [0.31, 0.35],
  });
  const islets = arrangeInCircle(random, { count: 5, radius: [0, 0.018], distance: [0.1, 0.15] });
  return {
    landmasses: [ring, ...islets.map((core) => growArms(random, core, 1))],
    basins: [{ ...MAP_CENTER, radius: 0.05 }],
  };
}

export function drawLakeLand(random: Random): Outline {
  const lakes = scatterDiscs(random, { count: [18, 23], radius: [0.004, 0.032], margin: 0.16 });
  return {
    landmasses: [[{ ...MAP_CENTER, radius: 0.47 }]],
    basins: lakes.flatMap((core) => growArms(random, core, 3)),
  };
}
