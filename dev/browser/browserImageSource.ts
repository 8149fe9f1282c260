import { UnreadableImageError, type ImageSource } from '../../src/services/imageSource';
import { PermissionDeniedError } from '../../src/services/serviceErrors';
import { MAXIMUM_PICTURE_SIDE } from '../../src/world/photo/placement';
import type { RgbaImage } from '../../src/world/rgbaImage';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function decodeFile(file: File): Promise<RgbaImage> {
  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new UnreadableImageError(file.name, { cause });
  });
  const scale = Math.min(1, MAXIMUM_PICTURE_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for a ${width}x${height} canvas`);
  }
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, pixels: new Uint8Array(data.buffer) };
}

/** The gallery is a file input, and the camera is always denied. */
export const browserImageSource: ImageSource = {
  async pickImage(origin) {
    if (origin === 'camera') {
      throw new PermissionDeniedError('camera');
    }
    const file = await chooseFile();
    return file && decodeFile(file);
  },
  takePendingImage: () => Promise.resolve(undefined),
};
