import { listLineCells, type Point } from '../geometry';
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

function floodSquare(grid: TileGrid, { x, y }: Point, width: number): void {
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

function carveSegment(grid: TileGrid, { start, end, flow }: RiverSegment): void {
  const side = grid.width;
  const width = 1 + Math.floor(Math.sqrt(flow) * UNIT_WIDTH * side);
  const getCell = ({ x, y }: Point): Point => ({
    x: Math.floor(x * side),
    y: Math.floor(y * side),
  });
  listLineCells(getCell(start), getCell(end)).forEach((cell) => floodSquare(grid, cell, width));
}

export function carveRivers(grid: TileGrid, segments: readonly RiverSegment[]): Task<void> {
  return runInBatches(segments.length, SEGMENTS_PER_STEP, (start, end) =>
    segments.slice(start, end).forEach((segment) => carveSegment(grid, segment)),
  );
}
