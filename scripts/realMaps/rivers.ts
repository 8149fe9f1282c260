import { COVER, findSeaCells, MINIMUM_ISLAND_AREA } from './coastline';
import { findComponents, listNeighbors } from './connectedComponents';
import type { RiverLine } from './earthData';
import { evaluateCurve } from './fields';
import { traceLine } from './lines';
import type { MapFrame } from './mapFrame';
import { wouldDivideLand, growRivers, type Drainage } from './riverDrainage';
import type { Samples } from './samples';

/** The rank of the smallest rivers that are drawn, by the side of a cell in kilometres. */
const RANK_BY_CELL_SIZE = [
  [9, 7],
  [14, 6],
  [21, 5],
  [32, 4],
  [55, 3],
  [80, 3],
  [100, 2],
] as const;
/** In metres. On a coarse map, headwaters would take the cells of the ranges around them. */
const MAXIMUM_ALTITUDE_BY_CELL_SIZE = [
  [20, 6000],
  [45, 3000],
] as const;
const MINIMUM_BRANCH_LENGTH = 7;
/** A river is two cells wide where its tributaries add up to this many cells. */
const WIDE_RIVER_CELL_COUNT = 260;

/** Removes the stubs that deltas, braids and confluences leave. Links between lakes stay. */
function removeShortBranches(frame: MapFrame, cover: Uint8Array, drainage: Drainage): void {
  const lengths = new Map<number, number>();
  for (const [index, outlet] of [...drainage].reverse()) {
    const isLink = listNeighbors(frame, index).some(
      (cell) => cover[cell] !== COVER.land && cell !== outlet && drainage.get(cell) !== index,
    );
    const length = isLink && drainage.has(outlet) ? Infinity : (lengths.get(index) ?? 1);
    lengths.set(index, length);
    lengths.set(outlet, Math.max(lengths.get(outlet) ?? 0, length + 1));
  }
  for (const [index, outlet] of drainage) {
    const length = lengths.get(index) ?? 0;
    const isMainStem = drainage.has(outlet) && lengths.get(outlet) === length + 1;
    if (cover[outlet] === COVER.land || (!isMainStem && length < MINIMUM_BRANCH_LENGTH)) {
      cover[index] = COVER.land;
      drainage.delete(index);
    }
  }
}

/** Follows rivers from the sea upstream, through their lakes. */
function traceDrainageToSea(frame: MapFrame, cover: Uint8Array): Drainage {
  const reached = findSeaCells(frame, cover);
  const drainage: Drainage = new Map();
  for (const outlet of reached) {
    for (const index of listNeighbors(frame, outlet)) {
      if (cover[index] !== COVER.land && !reached.has(index)) {
        reached.add(index);
        drainage.set(index, outlet);
      }
    }
  }
  return drainage;
}

function widenLowerCourses(frame: MapFrame, cover: Uint8Array): void {
  const drainage = traceDrainageToSea(frame, cover);
  const upstreamCounts = new Map<number, number>();
  for (const [index, outlet] of [...drainage].reverse()) {
    const upstreamCount = (upstreamCounts.get(index) ?? 0) + Number(cover[index] === COVER.river);
    upstreamCounts.set(outlet, (upstreamCounts.get(outlet) ?? 0) + upstreamCount);
    const bank = Math.abs(outlet - index) === 1 ? index + frame.width : index + 1;
    if (
      upstreamCount >= WIDE_RIVER_CELL_COUNT &&
      listNeighbors(frame, index).includes(bank) &&
      cover[bank] === COVER.land &&
      !wouldDivideLand(frame, cover, bank)
    ) {
      cover[bank] = COVER.river;
    }
  }
}

function removeRiverIslets(frame: MapFrame, cover: Uint8Array): void {
  findComponents(frame, cover)
    .filter((cells) => cover[cells[0]] === COVER.land && cells.length < MINIMUM_ISLAND_AREA)
    .flat()
    .forEach((index) => (cover[index] = COVER.river));
}

/** Writes `COVER.river` into `cover`. Each river reaches a sea or a lake. */
export function drawRivers(
  frame: MapFrame,
  cover: Uint8Array,
  { landShare, altitude }: Samples,
  rivers: readonly RiverLine[],
): void {
  const rankCount = Math.round(evaluateCurve(RANK_BY_CELL_SIZE, frame.cellKilometres));
  const maximumAltitude = evaluateCurve(MAXIMUM_ALTITUDE_BY_CELL_SIZE, frame.cellKilometres);
  const linesByRank = Array.from({ length: rankCount }, (_, index) =>
    rivers
      .filter(({ rank }) => rank === index + 1)
      .map(({ points }) =>
        traceLine(frame, points).filter((cell) => altitude[cell] < maximumAltitude),
      )
      .filter((cells) => cells.length > 0),
  );
  const drainage = growRivers(frame, cover, landShare, linesByRank);
  removeShortBranches(frame, cover, drainage);
  widenLowerCourses(frame, cover);
  removeRiverIslets(frame, cover);
}
