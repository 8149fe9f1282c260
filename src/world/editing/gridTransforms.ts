import type { CellRectangle } from '../geometry';
import { createTileGrid, type GridSize, type TileGrid } from '../tileGrid';
import { clipRectangle } from './chunks';

/** Returns the values of `rectangle`, which must lie inside a map that is `gridWidth` cells wide. */
export function cropValues(
  values: Uint8Array,
  gridWidth: number,
  rectangle: CellRectangle,
): Uint8Array {
  const { x, y, width, height } = rectangle;
  const croppedValues = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const sourceOffset = (y + row) * gridWidth + x;
    croppedValues.set(values.subarray(sourceOffset, sourceOffset + width), row * width);
  }
  return croppedValues;
}

/** Returns the cells of `rectangle` as a new grid. Cells beyond `grid` become deep ocean. */
export function extractGrid(grid: TileGrid, rectangle: CellRectangle): TileGrid {
  const result = createTileGrid(rectangle.width, rectangle.height);
  const { x, y, width, height } = clipRectangle(rectangle, grid);
  for (let row = y; row < y + height && width > 0; row++) {
    const start = row * grid.width + x;
    const destination = (row - rectangle.y) * rectangle.width + x - rectangle.x;
    result.tiles.set(grid.tiles.subarray(start, start + width), destination);
    result.heights.set(grid.heights.subarray(start, start + width), destination);
  }
  return result;
}

/** The cell at (x, y) of the result is the source cell `firstIndex + x * strideX + y * strideY`. */
function remapGrid(
  source: TileGrid,
  { width, height }: GridSize,
  { firstIndex, strideX, strideY }: { firstIndex: number; strideX: number; strideY: number },
): TileGrid {
  const { tiles, heights } = createTileGrid(width, height);
  for (let y = 0, cellIndex = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cellIndex++) {
      const sourceIndex = firstIndex + x * strideX + y * strideY;
      tiles[cellIndex] = source.tiles[sourceIndex];
      heights[cellIndex] = source.heights[sourceIndex];
    }
  }
  return { width, height, tiles, heights };
}

export function flipLeftRight(grid: TileGrid): TileGrid {
  return remapGrid(grid, grid, { firstIndex: grid.width - 1, strideX: -1, strideY: grid.width });
}

export function flipTopBottom(grid: TileGrid): TileGrid {
  const firstIndex = (grid.height - 1) * grid.width;
  return remapGrid(grid, grid, { firstIndex, strideX: 1, strideY: -grid.width });
}

export function rotateClockwise(grid: TileGrid): TileGrid {
  const { width, height } = grid;
  return remapGrid(
    grid,
    { width: height, height: width },
    { firstIndex: (height - 1) * width, strideX: -width, strideY: 1 },
  );
}
