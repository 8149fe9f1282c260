import { ELEVATION } from '../../src/world/tiles/elevation';
import { findSeaCells } from './coastline';
import { measureDistances, type Field } from './fields';
import type { MapFrame } from './mapFrame';

/** In cells. It includes diagonal neighbours, so a beach is 4-connected. */
const BEACH_WIDTH = 1.5;
/** Steeper coasts are cliffs. */
const MAXIMUM_BEACH_LEVEL = ELEVATION.lowSoil + 0.8;
/** In cells. Land and inlets that are narrower than twice this have no beach. */
const MINIMUM_HALF_WIDTH = 2.6;

/** Returns each cell's distance to the cells that are over `MINIMUM_HALF_WIDTH` from the coast. */
function measureCoreDistances(frame: MapFrame, coastDistances: Field): Field {
  return measureDistances(frame, (index) => coastDistances[index] > MINIMUM_HALF_WIDTH);
}

/** Returns 1 for each land cell that is a beach. Lakes and rivers have none. */
export function selectBeaches(frame: MapFrame, cover: Uint8Array, levels: Field): Uint8Array {
  const seaCells = findSeaCells(frame, cover);
  const seaDistances = measureDistances(frame, (index) => seaCells.has(index));
  const landDistances = measureDistances(frame, (index) => !seaCells.has(index));
  const inlandDistances = measureCoreDistances(frame, seaDistances);
  const openSeaDistances = measureCoreDistances(frame, landDistances);
  return cover.map((_, index) =>
    Number(
      seaDistances[index] < BEACH_WIDTH &&
        levels[index] < MAXIMUM_BEACH_LEVEL &&
        inlandDistances[index] < MINIMUM_HALF_WIDTH + 0.3 &&
        openSeaDistances[index] < MINIMUM_HALF_WIDTH + 2,
    ),
  );
}
