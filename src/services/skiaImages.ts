import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { RgbaImage } from '../world/rgbaImage';
import type { GridSize } from '../world/tileGrid';

/**
 * Copies tightly packed `pixels` into a raster image, which the caller must dispose. `pixels` must
 * not be a subarray: the native `Skia.Data.fromBytes` copies the whole underlying buffer.
 */
export function createSkiaImage(
  { width, height }: GridSize,
  colorType: ColorType,
  pixels: Uint8Array,
): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const alphaType = colorType === ColorType.Gray_8 ? AlphaType.Opaque : AlphaType.Unpremul;
  const image = Skia.Image.MakeImage(
    { width, height, colorType, alphaType },
    data,
    pixels.length / height,
  );
  data.dispose();
  if (!image) {
    throw new Error(`Skia could not create a ${width}x${height} image from ${pixels.length} bytes`);
  }
  return image;
}

export function encodePngWithSkia(rgbaImage: RgbaImage): Uint8Array {
  const image = createSkiaImage(rgbaImage, ColorType.RGBA_8888, rgbaImage.pixels);
  try {
    return image.encodeToBytes(ImageFormat.PNG);
  } finally {
    image.dispose();
  }
}
