import type { Task } from '../task';
import type { TileGrid } from '../tileGrid';
import { ELEVATION, getDefaultHeight, getMinimumHeight } from '../tiles/elevation';
import { getTile } from '../tiles/tileCatalog';
import { runInBatches } from '../batches';
import type { RiverSegment } from './riverNetwork';

const RIVER_TILE_INDEX = getTile('shallow_waters').index;
const RIVER_HEIGHT = getDefaultHeight(ELEVATION.shallowWater);
const LAND_HEIGHT = getMinimumHeight(ELEVATION.sand);
/** Width in map widths of a river with a flow of 1. Width grows with the square root of flow. */
const UNIT_WIDTH = 0.0002;
const SEGMENTS_PER_STEP = 20;

function floodSquare(grid: TileGrid, x: number, y: number, width: number): void {
  const { tiles, heights } = grid;
  const offset = width >> 1;
  for (let row = y - offset; row < y - offset + width; row++) {
    const start = row * grid.width + x - offset;
    for (let index = start; index < start + width; index++) {
      if (heights[index] >= LAND_HEIGHT) {
        tiles[index] = RIVER_TILE_INDEX;
        heights[index] = RIVER_HEIGHT;
      }
    }
  }
}

/** Moves along one axis at a time, so that the channel is 4-connected. */
function carveSegment(grid: TileGrid, { start, end, flow }: RiverSegment): void {
  const side = grid.width;
  const width = 1 + Math.floor(Math.sqrt(flow) * UNIT_WIDTH * side);
  let x = Math.floor(start.x * side);
  let y = Math.floor(start.y * side);
  const deltaX = Math.floor(end.x * side) - x;
  const deltaY = Math.floor(end.y * side) - y;
  const stepX = deltaX < 0 ? -1 : 1;
  const stepY = deltaY < 0 ? -1 : 1;
  const lengthX = deltaX * stepX;
  const lengthY = deltaY * stepY;
  floodSquare(grid, x, y, width);
  for (let countX = 0, countY = 0; countX < lengthX || countY < lengthY;) {
    if ((countX + 0.5) * lengthY < (countY + 0.5) * lengthX) {
      x += stepX;
      countX++;
    } else {
      y += stepY;
      countY++;
    }
    floodSquare(grid, x, y, width);
  }
}

export function carveRivers(grid: TileGrid, segments: readonly RiverSegment[]): Task<void> {
  return runInBatches(segments.length, SEGMENTS_PER_STEP, (start, end) =>
    segments.slice(start, end).forEach((segment) => carveSegment(grid, segment)),
  );
}
