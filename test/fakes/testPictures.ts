import type { RgbaImage } from '../../src/world/rgbaImage';

export type Rgba = readonly [red: number, green: number, blue: number, alpha?: number];

export function createPicture(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgba,
): RgbaImage {
  const pixels = new Uint8Array(4 * width * height).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    pixels.set(getColor(pixel % width, Math.floor(pixel / width)) as ArrayLike<number>, 4 * pixel);
  }
  return { width, height, pixels };
}

/** The symbols of `parseGrid` in their tile's colour, with `_` for a transparent pixel. */
const COLOR_BY_SYMBOL: Record<string, Rgba> = {
  _: [255, 255, 255, 0],
  '.': [0x33, 0x70, 0xcc],
  s: [0xf7, 0xe8, 0x98],
  m: [0x41, 0x45, 0x45],
  g: [0x7e, 0xaf, 0x46],
};

export function parsePicture(rows: string[]): RgbaImage {
  return createPicture(rows[0].length, rows.length, (x, y) => COLOR_BY_SYMBOL[rows[y][x]]);
}
