import type { Task } from '../../task';
import type { TileGrid } from '../../tileGrid';
import { TILES } from '../../tiles/tileCatalog';
import type { CellRange } from '../cellChanges';
import type { CellWriter } from '../cellWriter';
import { findCellIndex } from '../mapPoint';
import { getPaintedTile } from '../paint';
import type { ToolContext, ToolGesture } from './toolTypes';

/** Marks a visited cell. It is not a catalog index. */
const VISITED = 255;
/** The fixed cost of a span, in units of the cost of one of its cells. */
const SPAN_COST = 40;
const COST_PER_TASK_STEP = 60_000;

/** Consecutive cells of one row that have the tile being filled. */
interface Run extends CellRange {
  /** The index offset from the filled run in which this one was found: one row up or down. */
  readonly rowOffset: number;
}

/** The state of a scanline fill. `tiles` is a copy of the map in which filled cells are marked. */
interface Search {
  readonly tiles: Uint8Array;
  readonly tile: number;
  readonly stack: Run[];
}

/** Pushes each run in the row next to the cells from `start` to `end`, if the map has that row. */
function pushAdjacentRuns(
  { tiles, tile, stack }: Search,
  start: number,
  end: number,
  rowOffset: number,
): void {
  const rangeEnd = Math.min(end + rowOffset, tiles.length);
  for (let cellIndex = Math.max(start + rowOffset, 0); cellIndex < rangeEnd; cellIndex++) {
    const runStart = cellIndex;
    while (cellIndex < rangeEnd && tiles[cellIndex] === tile) {
      cellIndex++;
    }
    if (cellIndex > runStart) {
      stack.push({ start: runStart, end: cellIndex, rowOffset });
    }
  }
}

/** Returns `run` extended to the left and the right as far as its tile reaches. */
function extendRun({ tiles, tile }: Search, run: Run, width: number): CellRange {
  let { start, end } = run;
  const rowStart = start - (start % width);
  while (start > rowStart && tiles[start - 1] === tile) {
    start--;
  }
  while (end < rowStart + width && tiles[end] === tile) {
    end++;
  }
  return { start, end };
}

/** Scanline fill of the 4-connected cells that have the same tile as the cell at `startIndex`. */
function* fillRegion(writer: CellWriter, grid: TileGrid, startIndex: number): Task<void> {
  const { width } = grid;
  const tiles = grid.tiles.slice();
  const stack: Run[] = [{ start: startIndex, end: startIndex + 1, rowOffset: width }];
  const search = { tiles, tile: tiles[startIndex], stack };
  pushAdjacentRuns(search, startIndex, startIndex + 1, -width);
  let filledCellCount = 0;
  let stepCost = 0;
  for (let run = stack.pop(); run; run = stack.pop()) {
    if (tiles[run.start] === VISITED) {
      continue;
    }
    const { start, end } = extendRun(search, run, width);
    tiles.fill(VISITED, start, end);
    writer.writeSpan(Math.floor(start / width), start % width, (end - 1) % width);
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

/** Fills on release, so that the first finger of a pinch starts no fill. */
export function startFillGesture({ writer, grid, settings }: ToolContext): ToolGesture {
  return {
    releasePointer(point) {
      const cellIndex = findCellIndex(grid, point);
      if (cellIndex === undefined) {
        return undefined;
      }
      const tile = TILES[grid.tiles[cellIndex]];
      return getPaintedTile(settings.paint, tile) === tile
        ? undefined
        : fillRegion(writer, grid, cellIndex);
    },
  };
}
