import type { GridSize } from '../../src/world/tileGrid';
import { COVER, findSeaCells } from './coastline';
import { listNeighbors } from './connectedComponents';
import type { Field } from './fields';

/** Maps each river cell to the cell that it flows into. Mouths come before their sources. */
export type Drainage = Map<number, number>;

/** The most land that a river may separate from its landmass, as in a delta. */
const MAXIMUM_RIVER_ISLAND_AREA = 40;
/** In cells: the longest gap between the end of a line and the water that it flows into. */
const MAXIMUM_GAP = 3;
/** A cell that is partly water, such as a narrow estuary, adds this much to a gap. */
const ESTUARY_GAP_LENGTH = 0.25;

/** Flood-fills the land from `start` around `excluded`, and stops once it has all of `targets`. */
function fillLand(
  size: GridSize,
  cover: Uint8Array,
  start: number,
  excluded: number,
  targets: number[],
): Set<number> {
  const reached = new Set([start]);
  for (const index of reached) {
    if (targets.every((target) => reached.has(target))) {
      break;
    }
    listNeighbors(size, index)
      .filter((neighbor) => cover[neighbor] === COVER.land && neighbor !== excluded)
      .forEach((neighbor) => reached.add(neighbor));
  }
  return reached;
}

/** Returns whether water at `index` would leave two large parts of a landmass unconnected. */
export function wouldDivideLand(size: GridSize, cover: Uint8Array, index: number): boolean {
  const banks = listNeighbors(size, index).filter((neighbor) => cover[neighbor] === COVER.land);
  const parts: Set<number>[] = [];
  for (const bank of banks) {
    if (!parts.some((part) => part.has(bank))) {
      parts.push(fillLand(size, cover, bank, index, banks));
    }
  }
  return parts.filter((part) => part.size > MAXIMUM_RIVER_ISLAND_AREA).length > 1;
}

/** Returns the shortest path from `start` to water, or no cells if it exceeds `MAXIMUM_GAP`. */
function bridgeGap(size: GridSize, cover: Uint8Array, landShare: Field, start: number): number[] {
  const queue = [{ cell: start, length: 0, path: [start] }];
  const visited = new Set([start]);
  for (let next = queue.pop(); next && next.length <= MAXIMUM_GAP; next = queue.pop()) {
    for (const cell of listNeighbors(size, next.cell).filter((index) => !visited.has(index))) {
      if (cover[cell] !== COVER.land) {
        return next.path;
      }
      const length = next.length + (landShare[cell] < 1 ? ESTUARY_GAP_LENGTH : 1);
      visited.add(cell);
      queue.push({ cell, length, path: [...next.path, cell] });
    }
    queue.sort((first, second) => second.length - first.length);
  }
  return [];
}

/**
 * Extends the water in `cover` along lines of cells, from the mouths upstream and the largest
 * rivers first. A line that reaches no water stays land.
 */
export function growRivers(
  size: GridSize,
  cover: Uint8Array,
  landShare: Field,
  linesByRank: number[][][],
): Drainage {
  const drainage: Drainage = new Map();
  const pendingCells = new Set<number>();
  const seaCells = findSeaCells(size, cover);
  const isBesideSea = (index: number): boolean =>
    listNeighbors(size, index).some((neighbor) => seaCells.has(neighbor));

  function fillChannels(cells: number[], startCells = cells): void {
    cells.forEach((index) => pendingCells.add(index));
    const queue = [...startCells];
    for (const index of queue) {
      const neighbors = listNeighbors(size, index);
      const outlet = neighbors.find((neighbor) => cover[neighbor] !== COVER.land);
      if (outlet === undefined || !pendingCells.delete(index) || cover[index] !== COVER.land) {
        continue;
      }
      if (!wouldDivideLand(size, cover, index)) {
        cover[index] = COVER.river;
        drainage.set(index, outlet);
        queue.push(...neighbors);
      }
    }
  }

  linesByRank.forEach((lines, rankIndex) => {
    // Starting at the sea moves any gap that `wouldDivideLand` forces to the headwaters.
    const cells = lines.flat();
    fillChannels(cells, cells.filter(isBesideSea));
    fillChannels(cells);
    for (const line of linesByRank.slice(0, rankIndex + 1).flat()) {
      for (const end of [line[0], line[line.length - 1]]) {
        if (pendingCells.has(end)) {
          fillChannels(bridgeGap(size, cover, landShare, end));
        }
      }
    }
  });
  return drainage;
}
