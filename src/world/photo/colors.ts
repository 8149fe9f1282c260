import { findMinimumIndex } from '../numberArrays';
import { TILE_COLOR_BYTES, type RgbaImage } from '../rgbaImage';
import type { Tile } from '../tiles/tileTypes';

export interface RgbColor {
  readonly r: number;
  readonly g: number;
  readonly b: number;
}

/**
 * Views each pixel as one little-endian word, with red in the lowest byte. Alpha is the highest
 * byte, so a word is negative exactly when its pixel is at least half opaque.
 */
export function getPixelWords({ pixels, width, height }: RgbaImage): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
}

export function unpackColor(word: number): RgbColor {
  return { r: word & 0xff, g: (word >> 8) & 0xff, b: (word >> 16) & 0xff };
}

export function getTileColor({ index }: Tile): RgbColor {
  const [r, g, b] = TILE_COLOR_BYTES.subarray(4 * index);
  return { r, g, b };
}

export function computeSquaredDistance(first: RgbColor, second: RgbColor): number {
  const red = first.r - second.r;
  const green = first.g - second.g;
  const blue = first.b - second.b;
  return red * red + green * green + blue * blue;
}

/** Returns the squared distance from `color` to the nearest blend of `start` and `end`. */
export function computeBlendDistance(color: RgbColor, start: RgbColor, end: RgbColor): number {
  const length = computeSquaredDistance(start, end);
  const startDistance = computeSquaredDistance(color, start);
  const endDistance = computeSquaredDistance(color, end);
  const projection = (startDistance + length - endDistance) / 2;
  return projection <= 0 || projection >= length
    ? Math.min(startDistance, endDistance)
    : startDistance - (projection * projection) / length;
}

/** Returns the first of the tiles whose colour is nearest to `color`. */
export function findNearestTile(color: RgbColor, tiles: readonly Tile[]): Tile {
  const distances = tiles.map((tile) => computeSquaredDistance(color, getTileColor(tile)));
  return tiles[findMinimumIndex(distances)];
}
