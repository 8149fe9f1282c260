import { COVER } from './coastline';
import { listNeighbors } from './components';
import type { RiverLine } from './earthData';
import { evaluateCurve } from './fields';
import { traceLine, traceSegment } from './lines';
import type { MapFrame } from './mapFrame';
import { WaterTopology } from './waterTopology';

/** The rank of the smallest rivers that are drawn, by the side of a cell in kilometres. */
const RANK_BY_CELL_SIZE = [
  [9, 7],
  [14, 6],
  [21, 5],
  [32, 4],
  [55, 3],
  [100, 2],
] as const;
/** In cells: the longest gap between the end of a line and the water that it flows into. */
const MAXIMUM_GAP = 3;
const MINIMUM_BRANCH_LENGTH = 7;
/** A river is two cells wide where its tributaries add up to this many cells. */
const WIDE_RIVER_CELL_COUNT = 330;

/** Maps each river cell to the cell that it flows into. Mouths come before their sources. */
type Drainage = Map<number, number>;

/** Returns the cells from `index` to the nearest water, or none if that is over `MAXIMUM_GAP` away. */
function bridgeGap(frame: MapFrame, cover: Uint8Array, index: number): number[] {
  const { width } = frame;
  const getCell = (cell: number): { x: number; y: number } => ({
    x: cell % width,
    y: Math.floor(cell / width),
  });
  let reachedCells = [index];
  for (let step = 0; step <= MAXIMUM_GAP; step++) {
    const target = reachedCells.find((cell) => cover[cell] !== COVER.land);
    if (target !== undefined) {
      return traceSegment(getCell(index), getCell(target)).map(({ x, y }) => y * width + x);
    }
    reachedCells = [...new Set(reachedCells.flatMap((cell) => listNeighbors(frame, cell)))];
  }
  return [];
}

/** Extends the water along `lines`, breadth first, so that every river cell drains into it. */
function growRivers(frame: MapFrame, cover: Uint8Array, linesByRank: number[][][]): Drainage {
  const topology = new WaterTopology(frame, cover);
  const drainage: Drainage = new Map();
  const channel = new Set<number>();

  function fillChannel(startCells: number[]): void {
    const queue = [...startCells];
    for (const index of queue) {
      const neighbors = listNeighbors(frame, index);
      const outlet = neighbors.find((cell) => cover[cell] !== COVER.land);
      if (cover[index] === COVER.land && outlet !== undefined && topology.addRiverCell(index)) {
        drainage.set(index, outlet);
        queue.push(...neighbors.filter((cell) => channel.has(cell)));
      }
    }
  }

  const drawnLines: number[][] = [];
  for (const lines of linesByRank) {
    drawnLines.push(...lines);
    lines.flat().forEach((index) => channel.add(index));
    fillChannel([...channel]);
    for (const line of drawnLines.filter((cells) => cells.every((i) => cover[i] === COVER.land))) {
      const gapCells = [line[0], line[line.length - 1]].flatMap((end) =>
        bridgeGap(frame, cover, end),
      );
      gapCells.forEach((index) => channel.add(index));
      fillChannel(gapCells);
    }
  }
  return drainage;
}

/** Removes the stubs that deltas, braids and confluences leave. Links between lakes stay. */
function removeShortBranches(frame: MapFrame, cover: Uint8Array, drainage: Drainage): void {
  const lengths = new Map<number, number>();
  for (const [index, outlet] of [...drainage].reverse()) {
    const isLink =
      drainage.has(outlet) &&
      listNeighbors(frame, index).some(
        (cell) => cover[cell] !== COVER.land && cell !== outlet && drainage.get(cell) !== index,
      );
    const length = isLink ? Infinity : (lengths.get(index) ?? 1);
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

function widenLowerCourses(frame: MapFrame, cover: Uint8Array, drainage: Drainage): void {
  const topology = new WaterTopology(frame, cover);
  const upstreamCounts = new Map<number, number>();
  for (const [index, outlet] of [...drainage].reverse()) {
    const upstreamCount = (upstreamCounts.get(index) ?? 0) + 1;
    upstreamCounts.set(outlet, (upstreamCounts.get(outlet) ?? 0) + upstreamCount);
    if (upstreamCount >= WIDE_RIVER_CELL_COUNT) {
      const bank = Math.abs(outlet - index) === 1 ? index + frame.width : index + 1;
      if (listNeighbors(frame, index).includes(bank) && cover[bank] === COVER.land) {
        topology.addRiverCell(bank);
      }
    }
  }
}

/** Writes `COVER.river` into `cover`. Each river reaches a sea or a lake, and none divides land. */
export function drawRivers(frame: MapFrame, cover: Uint8Array, rivers: readonly RiverLine[]): void {
  const rankCount = Math.round(evaluateCurve(RANK_BY_CELL_SIZE, frame.cellKilometres));
  const linesByRank = Array.from({ length: rankCount }, (_, index) =>
    rivers
      .filter(({ rank }) => rank === index + 1)
      .map(({ points }) => traceLine(frame, points))
      .filter((cells) => cells.length > 0),
  );
  const drainage = growRivers(frame, cover, linesByRank);
  removeShortBranches(frame, cover, drainage);
  widenLowerCourses(frame, cover, drainage);
}
