import type { IndexRange } from '../batches';
import type { Task } from '../task';
import type { TileGrid } from '../tileGrid';
import type { Tile } from '../tiles/tileTypes';

/** Marks a visited cell. It is not a catalog index. */
const VISITED = 255;
/** The fixed cost of a span, in units of the cost of one of its cells. */
const SPAN_COST = 40;
const COST_PER_TASK_STEP = 60_000;

/** Consecutive cells of one row that belong to the region. */
interface Run extends IndexRange {
  /** The index offset from the filled run in which this one was found: one row up or down. */
  readonly rowOffset: number;
}

/** The state of a scanline fill. `tiles` is a copy of the map in which filled cells are marked. */
interface Search {
  readonly tiles: Uint8Array;
  readonly isInRegion: Uint8Array;
  readonly stack: Run[];
}

/** Pushes each run in the row next to the cells from `start` to `end`, if the map has that row. */
function pushAdjacentRuns(
  { tiles, isInRegion, stack }: Search,
  start: number,
  end: number,
  rowOffset: number,
): void {
  const rangeEnd = Math.min(end + rowOffset, tiles.length);
  for (let cellIndex = Math.max(start + rowOffset, 0); cellIndex < rangeEnd; cellIndex++) {
    const runStart = cellIndex;
    while (cellIndex < rangeEnd && isInRegion[tiles[cellIndex]]) {
      cellIndex++;
    }
    if (cellIndex > runStart) {
      stack.push({ start: runStart, end: cellIndex, rowOffset });
    }
  }
}

/** Returns `run` extended to the left and the right as far as the region reaches. */
function extendRun({ tiles, isInRegion }: Search, run: Run, width: number): IndexRange {
  let { start, end } = run;
  const rowStart = start - (start % width);
  while (start > rowStart && isInRegion[tiles[start - 1]]) {
    start--;
  }
  while (end < rowStart + width && isInRegion[tiles[end]]) {
    end++;
  }
  return { start, end };
}

/** Passes every span of the 4-connected cells around `startIndex` that have one of `regionTiles`. */
export function* visitRegion(
  grid: TileGrid,
  startIndex: number,
  regionTiles: readonly Tile[],
  visitSpan: (y: number, firstX: number, lastX: number) => void,
): Task<void> {
  const { width } = grid;
  const tiles = grid.tiles.slice();
  const stack: Run[] = [{ start: startIndex, end: startIndex + 1, rowOffset: width }];
  const isInRegion = new Uint8Array(VISITED + 1);
  regionTiles.forEach(({ index }) => (isInRegion[index] = 1));
  const search = { tiles, isInRegion, stack };
  pushAdjacentRuns(search, startIndex, startIndex + 1, -width);
  let filledCellCount = 0;
  let stepCost = 0;
  for (let run = stack.pop(); run; run = stack.pop()) {
    if (tiles[run.start] === VISITED) {
      continue;
    }
    const { start, end } = extendRun(search, run, width);
    tiles.fill(VISITED, start, end);
    visitSpan(Math.floor(start / width), start % width, (end - 1) % width);
    pushAdjacentRuns(search, start, end, run.rowOffset);
    // The row that the run was found from is already filled, except where the run has grown.
    pushAdjacentRuns(search, start, run.start, -run.rowOffset);
    pushAdjacentRuns(search, run.end, end, -run.rowOffset);

    filledCellCount += end - start;
    stepCost += end - start + SPAN_COST;
    if (stepCost >= COST_PER_TASK_STEP) {
      stepCost = 0;
      yield filledCellCount / tiles.length;
    }
  }
}
