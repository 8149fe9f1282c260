import type { TileGrid } from '../../tileGrid';
import type { CellWriter } from '../cellWriter';
import type { MapPoint, ToolGesture } from './toolTypes';

/** Marks a visited cell. It is not a catalog index. */
const VISITED = 255;

/** Consecutive cells of one row that have the tile being filled. */
interface Run {
  firstIndex: number;
  lastIndex: number;
  /** The index offset from the filled run in which this one was found: one row up or down. */
  rowOffset: number;
}

/** Pushes each run of `tile` between two cell indexes, which may lie above or below the map. */
function pushRuns(
  stack: Run[],
  tiles: Uint8Array,
  tile: number,
  { firstIndex, lastIndex, rowOffset }: Run,
): void {
  if (firstIndex < 0 || lastIndex >= tiles.length) {
    return;
  }
  for (let cellIndex = firstIndex; cellIndex <= lastIndex; cellIndex++) {
    const runStart = cellIndex;
    while (cellIndex <= lastIndex && tiles[cellIndex] === tile) {
      cellIndex++;
    }
    if (cellIndex > runStart) {
      stack.push({ firstIndex: runStart, lastIndex: cellIndex - 1, rowOffset });
    }
  }
}

/** Scanline fill of the 4-connected cells that have the same tile as the cell at `startIndex`. */
function fillRegion(writer: CellWriter, grid: TileGrid, startIndex: number): void {
  const { width } = grid;
  const tiles = new Uint8Array(grid.tiles);
  const tile = tiles[startIndex];
  const stack: Run[] = [];
  function scanAdjacentRow(firstIndex: number, lastIndex: number, rowOffset: number): void {
    pushRuns(stack, tiles, tile, {
      firstIndex: firstIndex + rowOffset,
      lastIndex: lastIndex + rowOffset,
      rowOffset,
    });
  }

  scanAdjacentRow(startIndex, startIndex, -width);
  stack.push({ firstIndex: startIndex, lastIndex: startIndex, rowOffset: width });
  for (let run = stack.pop(); run; run = stack.pop()) {
    let { firstIndex, lastIndex } = run;
    if (tiles[firstIndex] === VISITED) {
      continue;
    }
    const y = Math.floor(firstIndex / width);
    const rowStart = y * width;
    while (firstIndex > rowStart && tiles[firstIndex - 1] === tile) {
      firstIndex--;
    }
    while (lastIndex < rowStart + width - 1 && tiles[lastIndex + 1] === tile) {
      lastIndex++;
    }
    tiles.fill(VISITED, firstIndex, lastIndex + 1);
    writer.writeSpan(y, firstIndex - rowStart, lastIndex - rowStart);

    scanAdjacentRow(firstIndex, lastIndex, run.rowOffset);
    // The row that the run was found from is already filled, except where the run has grown.
    scanAdjacentRow(firstIndex, run.firstIndex - 1, -run.rowOffset);
    scanAdjacentRow(run.lastIndex + 1, lastIndex, -run.rowOffset);
  }
}

/** Fills on release, so that the first finger of a pinch starts no fill. */
export function startFillGesture(
  writer: CellWriter,
  startPoint: MapPoint,
  grid: TileGrid,
): ToolGesture {
  let lastPoint = startPoint;
  return {
    movePointer(point) {
      lastPoint = point;
    },
    releasePointer() {
      const { x, y } = lastPoint;
      if (x >= 0 && x < grid.width && y >= 0 && y < grid.height) {
        fillRegion(writer, grid, Math.floor(y) * grid.width + Math.floor(x));
      }
    },
  };
}
