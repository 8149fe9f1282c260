import type { Disc } from '../geometry';
import { pickInteger, pickItem, pickNumber, type Random } from '../random';
import { arrangeInChains, arrangeInCircle, growArms, MAP_CENTER, scatterDiscs } from './discs';
import { pickDirection, translatePoint } from './vector';

/** The rough plan of a layout, before noise. */
export interface Outline {
  /** Each landmass is a union of discs. Different landmasses never join. */
  readonly landmasses: readonly (readonly Disc[])[];
  /** Discs that always stay water. */
  readonly basins?: readonly Disc[];
}

/** Returns a few small lakes at random offsets of up to `core.radius` from the centre of `core`. */
function drawLakes(random: Random, core: Disc, count: number): Disc[] {
  return Array.from({ length: count }).flatMap(() => {
    const center = translatePoint(
      core,
      pickDirection(random),
      core.radius * pickNumber(random, 0.2, 0.8),
    );
    return growArms(random, { ...center, radius: pickNumber(random, 0.008, 0.02) }, 2);
  });
}

export function drawContinents(random: Random): Outline {
  const count = pickInteger(random, 3, 6);
  // The total area does not depend on the count.
  const scale = 1 / Math.sqrt(count);
  const cores = scatterDiscs(random, {
    count: [count, count],
    radius: [0.215 * scale, 0.33 * scale],
    margin: 0.08,
  });
  return {
    landmasses: cores.map((core) => growArms(random, core, 3)),
    basins: drawLakes(random, cores[0], 1),
  };
}

export function drawIslands(random: Random): Outline {
  const cores = scatterDiscs(random, { count: [13, 17], radius: [0.03, 0.08], margin: 0.07 });
  return { landmasses: cores.map((core) => growArms(random, core, 2)) };
}

/** Each island is a run of one to three discs, so the longer ones lie along their chain. */
export function drawArchipelago(random: Random): Outline {
  const chains = arrangeInChains(random, {
    chainCount: 6,
    maximumDiscCount: 16,
    gap: 0.105,
    radius: [0.009, 0.036],
    spacing: 0.05,
    scatter: 0.016,
    turnRadians: [0.06, 0.2],
    margin: 0.085,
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
  const core = { ...MAP_CENTER, radius: 0.24 };
  return {
    landmasses: [growArms(random, core, pickInteger(random, 3, 5))],
    basins: drawLakes(random, core, pickInteger(random, 1, 3)),
  };
}

/** The second land is the first turned half around the map's centre, so both have one area. */
export function drawTwinLands(random: Random): Outline {
  const axis = pickDirection(random);
  const core = { ...translatePoint(MAP_CENTER, axis, 0.25), radius: 0.185 };
  // An arm in the other half of the map would be cut off by the strait and become a third land.
  const isInOwnHalf = ({ x, y, radius }: Disc): boolean =>
    (x - MAP_CENTER.x) * axis.x + (y - MAP_CENTER.y) * axis.y > radius / 2;
  const land = growArms(random, core, 4).filter(isInOwnHalf);
  const rotateDisc = ({ x, y, radius }: Disc): Disc => ({ x: 1 - x, y: 1 - y, radius });
  return {
    landmasses: [land, land.map(rotateDisc)],
    basins: [core, rotateDisc(core)].flatMap((disc) =>
      drawLakes(random, disc, pickInteger(random, 0, 1)),
    ),
  };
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
  const lakes = scatterDiscs(random, { count: [22, 28], radius: [0.002, 0.028], margin: 0.17 });
  return {
    landmasses: [[{ ...MAP_CENTER, radius: 0.44 }]],
    basins: lakes.flatMap((core) => growArms(random, core, 3)),
  };
}
