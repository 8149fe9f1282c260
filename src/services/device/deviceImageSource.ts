import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { MAXIMUM_PICTURE_SIDE } from '../../world/photo/placement';
import type { RgbaImage } from '../../world/rgbaImage';
import { UnreadableImageError, type ImageSource } from '../imageSource';
import { PermissionDeniedError } from '../serviceErrors';

/** At full quality the picker copies the file to the cache and does not recompress it. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
const DOWNSCALING_OPTIONS = { maxWidth: MAXIMUM_PICTURE_SIDE, maxHeight: MAXIMUM_PICTURE_SIDE };

/**
 * Returns the picture as an upright PNG, which Skia can decode whatever the original format. The
 * manipulator would decode a large photo whole, at 4 bytes a pixel, so expo-image downscales it
 * while decoding. On Android it would turn a GIF into an animation, which the manipulator refuses.
 */
async function convertToPng({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> {
  const isSmall = width > 0 && Math.max(width, height) <= MAXIMUM_PICTURE_SIDE;
  const isDecodedWhole = isSmall || mimeType === 'image/gif';
  const context = ImageManipulator.manipulate(
    isDecodedWhole ? uri : await Image.loadAsync(uri, DOWNSCALING_OPTIONS),
  );
  if (isDecodedWhole && !isSmall) {
    context.resize({ [width >= height ? 'width' : 'height']: MAXIMUM_PICTURE_SIDE });
  }
  const uprightImage = await context.renderAsync();
  return (await uprightImage.saveAsync({ format: SaveFormat.PNG })).uri;
}

function decodePng(pngBytes: Uint8Array): RgbaImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
  const pixels = image?.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  if (!pixels) {
    throw new Error(`Skia could not decode a PNG of ${pngBytes.length} bytes`);
  }
  return { ...size, pixels: new Uint8Array(pixels.buffer) };
}

async function readPickerResult({ assets }: ImagePickerResult): Promise<RgbaImage | undefined> {
  const asset = assets?.[0];
  if (!asset) {
    return undefined;
  }
  // Only an image is a copy in the cache. The URI of any other file is the user's original.
  if (asset.type !== 'image') {
    throw new UnreadableImageError(asset.uri);
  }
  const temporaryFiles = [new File(asset.uri)];
  try {
    const pngFile = new File(await convertToPng(asset));
    temporaryFiles.push(pngFile);
    return decodePng(await pngFile.bytes());
  } catch (cause) {
    throw new UnreadableImageError(asset.uri, { cause });
  } finally {
    temporaryFiles.forEach((file) => file.delete());
  }
}

async function launchCamera(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new PermissionDeniedError('camera');
  }
  return launchCameraAsync(PICKER_OPTIONS).catch((error: unknown) => {
    // Before Android 10 the camera also asks for storage access.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new PermissionDeniedError('storage') : error;
  });
}

export const deviceImageSource: ImageSource = {
  // The system photo picker needs no permission on either platform.
  pickImage: async (origin) =>
    readPickerResult(
      await (origin === 'camera' ? launchCamera() : launchImageLibraryAsync(PICKER_OPTIONS)),
    ),

  async takePendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? readPickerResult(result) : undefined;
  },
};
