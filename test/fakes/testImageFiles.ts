import sharp from 'sharp';
import type { RgbaImage } from '../../src/world/rgbaImage';

export function loadIntoSharp({ width, height, pixels }: RgbaImage) {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Rasterises SVG `content` with smoothed edges. */
export function renderSvg(width: number, height: number, content: string) {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${content}</svg>`));
}
