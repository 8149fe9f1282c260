import tinycolor from 'tinycolor2';
import { processInStrips } from './batches';
import { runTaskSync, type Task } from './task';
import type { GridSize, TileGrid } from './tileGrid';
import { TILES } from './tiles/tileCatalog';

export interface RgbaImage extends GridSize {
  /** Four bytes per pixel in row-major order, with row 0 at the top. */
  readonly pixels: Uint8Array;
}

/** Skia implements this on the phone and pngjs on Node. */
export type PngEncoder = (image: RgbaImage) => Uint8Array;

/** The RGBA bytes of every tile's colour, in catalog order. */
export const TILE_COLOR_BYTES = Uint8Array.from(
  TILES.flatMap((tile) => {
    const { r, g, b } = tinycolor(tile.color).toRgb();
    return [r, g, b, 255];
  }),
);

/** Each colour as one word, so that a pixel takes one write. */
const PIXEL_BY_TILE = new Uint32Array(TILE_COLOR_BYTES.buffer);

function renderRow(pixelWords: Uint32Array, tiles: Uint8Array, sourceColumns: Uint32Array): void {
  const pixelByTile = PIXEL_BY_TILE;
  for (let x = 0, width = sourceColumns.length; x < width; x++) {
    pixelWords[x] = pixelByTile[tiles[sourceColumns[x]]];
  }
}

/** Draws `grid` in the game's tile colours, scaled to `size` by nearest-neighbour sampling. */
export function* renderGridImageInSteps(
  grid: Omit<TileGrid, 'heights'>,
  size: GridSize = grid,
): Task<RgbaImage> {
  const { width, height } = size;
  const sourceColumns = Uint32Array.from(
    { length: width },
    (_, x) => ((x + 0.5) * grid.width) / width,
  );
  const pixelWords = new Uint32Array(width * height);
  yield* processInStrips(size, ({ start, end }) => {
    for (let y = start; y < end; y++) {
      const sourceRow = Math.floor(((y + 0.5) * grid.height) / height);
      renderRow(
        pixelWords.subarray(y * width, (y + 1) * width),
        grid.tiles.subarray(sourceRow * grid.width, (sourceRow + 1) * grid.width),
        sourceColumns,
      );
    }
  });
  return { width, height, pixels: new Uint8Array(pixelWords.buffer) };
}

export function renderGridImage(grid: Omit<TileGrid, 'heights'>, size?: GridSize): RgbaImage {
  return runTaskSync(renderGridImageInSteps(grid, size));
}

/** Draws `grid` with `scale` pixels per cell, each side rounded up to a whole pixel. */
export function renderScaledGridImage(grid: Omit<TileGrid, 'heights'>, scale: number): RgbaImage {
  return renderGridImage(grid, {
    width: Math.ceil(grid.width * scale),
    height: Math.ceil(grid.height * scale),
  });
}
