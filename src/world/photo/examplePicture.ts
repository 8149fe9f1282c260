import type { RgbaImage } from '../rgbaImage';
import { runTaskSync } from '../task';
import { createTileGrid, type TileGrid } from '../tileGrid';
import { mapPhoto } from './mapPhoto';
import { DEFAULT_PHOTO_SETTINGS } from './photoSettings';

const SIDE_LENGTH = 96;
const ARM_COUNT = 5;

/** A glowing starfish on a dark ground. */
function createExamplePicture(): RgbaImage {
  const bytes = new Uint8ClampedArray(4 * SIDE_LENGTH * SIDE_LENGTH).fill(255);
  for (let pixel = 0; pixel < SIDE_LENGTH * SIDE_LENGTH; pixel++) {
    const x = (2 * (pixel % SIDE_LENGTH)) / SIDE_LENGTH - 1;
    const y = (2 * Math.floor(pixel / SIDE_LENGTH)) / SIDE_LENGTH - 1;
    const radius = Math.hypot(x, y);
    const armShape = Math.cos(ARM_COUNT * Math.atan2(x, -y) + 2 * radius);
    const glow = 255 / (1 + (radius / (0.48 + 0.17 * armShape)) ** 2);
    bytes[4 * pixel] = 1.7 * glow - 30;
    bytes[4 * pixel + 1] = glow - 20;
    bytes[4 * pixel + 2] = 40 + 0.45 * glow;
  }
  return { width: SIDE_LENGTH, height: SIDE_LENGTH, pixels: new Uint8Array(bytes.buffer) };
}

/** Returns a small picture and its height map, which show what the feature does. */
export function createExamplePair(): { picture: RgbaImage; grid: TileGrid } {
  const picture = createExamplePicture();
  const settings = { ...DEFAULT_PHOTO_SETTINGS, mode: 'height-map', hasGrass: true } as const;
  const ocean = createTileGrid(SIDE_LENGTH, SIDE_LENGTH);
  return { picture, grid: runTaskSync(mapPhoto(picture, settings, ocean)) };
}
