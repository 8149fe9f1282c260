import type { CellRectangle } from '../geometry';
import type { GridSize } from '../tileGrid';

/** Side length, in cells, of the squares in which the map is drawn. */
export const DRAW_CHUNK_SIZE = 128;

export function countChunks(cellCount: number): number {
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

/** Returns the part of `rectangle` that lies on a map of `size`. It can be empty. */
export function clipRectangle(rectangle: CellRectangle, size: GridSize): CellRectangle {
  const x = Math.max(rectangle.x, 0);
  const y = Math.max(rectangle.y, 0);
  return {
    x,
    y,
    width: Math.max(Math.min(rectangle.x + rectangle.width, size.width) - x, 0),
    height: Math.max(Math.min(rectangle.y + rectangle.height, size.height) - y, 0),
  };
}

/** A cell's shading depends on its neighbours, so a chunk's texture has a margin of one cell. */
export function getTextureRectangle(chunk: CellRectangle, size: GridSize): CellRectangle {
  const { x, y, width, height } = chunk;
  return clipRectangle({ x: x - 1, y: y - 1, width: width + 2, height: height + 2 }, size);
}
