import type { GridSize } from '../tileGrid';

/** Side length, in cells, of the squares in which edits are tracked and the map is drawn. */
const DRAW_CHUNK_SIZE = 128;

export interface CellRectangle extends GridSize {
  readonly x: number;
  readonly y: number;
}

function countChunks(cellCount: number): number {
  return Math.ceil(cellCount / DRAW_CHUNK_SIZE);
}

/** Returns the rectangle of every chunk. A chunk's index is its index in this list. */
export function listChunkRectangles({ width, height }: GridSize): CellRectangle[] {
  const rectangles: CellRectangle[] = [];
  for (let y = 0; y < height; y += DRAW_CHUNK_SIZE) {
    for (let x = 0; x < width; x += DRAW_CHUNK_SIZE) {
      rectangles.push({
        x,
        y,
        width: Math.min(DRAW_CHUNK_SIZE, width - x),
        height: Math.min(DRAW_CHUNK_SIZE, height - y),
      });
    }
  }
  return rectangles;
}

/**
 * Adds the chunks whose appearance depends on the cells `firstX` to `lastX` of row `y`. A cell's
 * shading depends on its right and lower neighbours, so the span is extended left and up by one.
 */
export function addSpanChunks(
  chunkIndexes: Set<number>,
  gridWidth: number,
  y: number,
  firstX: number,
  lastX: number,
): void {
  const columnCount = countChunks(gridWidth);
  const firstColumn = Math.floor(Math.max(firstX - 1, 0) / DRAW_CHUNK_SIZE);
  const lastColumn = Math.floor(lastX / DRAW_CHUNK_SIZE);
  const firstRow = Math.floor(Math.max(y - 1, 0) / DRAW_CHUNK_SIZE);
  const lastRow = Math.floor(y / DRAW_CHUNK_SIZE);
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      chunkIndexes.add(row * columnCount + column);
    }
  }
}
