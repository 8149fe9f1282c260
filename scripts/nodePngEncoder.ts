import { PNG } from 'pngjs';
import type { RgbaImage } from '../src/world/rgbaImage';

export function createPng({ width, height, pixels }: RgbaImage): PNG {
  const png = new PNG({ width, height });
  png.data.set(pixels);
  return png;
}

export function encodePngOnNode(image: RgbaImage): Uint8Array {
  return PNG.sync.write(createPng(image));
}
