import { PNG } from 'pngjs';
import type { RgbaImage } from '../src/world/rgbaImage';

export function encodePngOnNode({ width, height, pixels }: RgbaImage): Uint8Array {
  const png = new PNG({ width, height });
  png.data.set(pixels);
  return PNG.sync.write(png);
}
