import type { TileGrid } from '../../tileGrid';
import type { CellWriter } from '../cellWriter';
import type { MapPoint, ToolGesture } from './toolTypes';

/** Marks a visited cell. It is not a catalog index. */
const VISITED = 255;

/** Pushes the first cell of each run of `tile` between two cell indexes of one row. */
function pushRunStarts(
  stack: number[],
  tiles: Uint8Array,
  tile: number,
  firstIndex: number,
  lastIndex: number,
): void {
  for (let cellIndex = firstIndex; cellIndex <= lastIndex; cellIndex++) {
    if (tiles[cellIndex] === tile) {
      stack.push(cellIndex);
      while (cellIndex <= lastIndex && tiles[cellIndex] === tile) {
        cellIndex++;
      }
    }
  }
}

/** Scanline fill of the 4-connected cells that have the same tile as the cell at `startIndex`. */
function fillRegion(writer: CellWriter, grid: TileGrid, startIndex: number): void {
  const { width, height } = grid;
  const tiles = new Uint8Array(grid.tiles);
  const tile = tiles[startIndex];
  const stack = [startIndex];

  for (let seedIndex = stack.pop(); seedIndex !== undefined; seedIndex = stack.pop()) {
    if (tiles[seedIndex] !== tile) {
      continue;
    }
    const y = Math.floor(seedIndex / width);
    const rowStart = y * width;
    const rowEnd = rowStart + width - 1;
    let firstIndex = seedIndex;
    let lastIndex = seedIndex;
    while (firstIndex > rowStart && tiles[firstIndex - 1] === tile) {
      firstIndex--;
    }
    while (lastIndex < rowEnd && tiles[lastIndex + 1] === tile) {
      lastIndex++;
    }
    tiles.fill(VISITED, firstIndex, lastIndex + 1);
    writer.writeSpan(y, firstIndex - rowStart, lastIndex - rowStart);
    if (y > 0) {
      pushRunStarts(stack, tiles, tile, firstIndex - width, lastIndex - width);
    }
    if (y < height - 1) {
      pushRunStarts(stack, tiles, tile, firstIndex + width, lastIndex + width);
    }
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
