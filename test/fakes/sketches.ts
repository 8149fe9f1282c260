import { createTileGrid, type TileGrid } from '../../src/world/tileGrid';
import { fillArea, GRASS_KEY } from './testKingdoms';

/** Positions are percentages of the map's width and height. */
type Box = readonly [tileKey: string, left: number, top: number, right: number, bottom: number];

/** A land with a range and a lake, a peninsula behind an isthmus, and a separate island. */
const SAMPLE_BOXES: readonly Box[] = [
  [GRASS_KEY, 8, 8, 62, 92],
  ['mountains', 16, 22, 54, 26],
  ['deep_ocean', 26, 56, 44, 74],
  [GRASS_KEY, 62, 22, 74, 27],
  [GRASS_KEY, 74, 10, 94, 42],
  [GRASS_KEY, 74, 62, 92, 86],
];

export function drawSketch(width: number, height: number, boxes = SAMPLE_BOXES): TileGrid {
  const grid = createTileGrid(width, height);
  for (const [tileKey, left, top, right, bottom] of boxes) {
    const [x, endX] = [left, right].map((position) => Math.floor((position * width) / 100));
    const [y, endY] = [top, bottom].map((position) => Math.floor((position * height) / 100));
    fillArea(grid, { x, y, width: endX - x, height: endY - y }, tileKey);
  }
  return grid;
}
