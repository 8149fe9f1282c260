import tinycolor from 'tinycolor2';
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

/** Draws `grid` in the game's tile colours, scaled to `size` by nearest-neighbour sampling. */
export function renderGridImage(grid: Omit<TileGrid, 'heights'>, size: GridSize = grid): RgbaImage {
  const { width, height } = size;
  const { tiles } = grid;
  const pixelByTile = PIXEL_BY_TILE;
  const sourceColumns = Uint32Array.from(
    { length: width },
    (_, x) => ((x + 0.5) * grid.width) / width,
  );
  const pixelWords = new Uint32Array(width * height);
  for (let y = 0, pixelIndex = 0; y < height; y++) {
    const sourceRowOffset = Math.floor(((y + 0.5) * grid.height) / height) * grid.width;
    for (let x = 0; x < width; x++) {
      pixelWords[pixelIndex++] = pixelByTile[tiles[sourceRowOffset + sourceColumns[x]]];
    }
  }
  return { width, height, pixels: new Uint8Array(pixelWords.buffer) };
}
