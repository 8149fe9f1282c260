import sharp from 'sharp';
import { MAXIMUM_PICTURE_SIDE } from '../src/world/photo/placement';
import type { RgbaImage } from '../src/world/rgbaImage';

/** Decodes a file or its bytes to upright 8-bit sRGB, as `ImageSource` does on a phone. */
export async function decodeImageOnNode(input: string | Uint8Array): Promise<RgbaImage> {
  const { data, info } = await sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(MAXIMUM_PICTURE_SIDE, MAXIMUM_PICTURE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
      // The default kernel rings, which would outline flat areas with other tiles.
      kernel: 'linear',
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}
