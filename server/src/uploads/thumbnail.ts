import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';
import { createLimitError, MAXIMUM_SIDE_LENGTH, MAXIMUM_THUMBNAIL_BYTE_LENGTH } from './limits.js';
import type { UploadedFile } from './schemas.js';

const STORED_SIDE_LENGTH = 1024;

// No other decoder, such as the one for SVG, may see an uploaded byte.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadPng', 'VipsForeignLoadJpeg', 'VipsForeignLoadWebp'],
});

function rejectImage(): never {
  throw new ApiError('invalid_file', 'The thumbnail is not a PNG, JPEG or WebP picture.', {
    field: 'thumbnail',
  });
}

/** Returns a PNG with the pixels of `thumbnail` and none of its metadata. */
export async function encodeThumbnail(thumbnail: UploadedFile): Promise<Buffer> {
  if (thumbnail.byteLength > MAXIMUM_THUMBNAIL_BYTE_LENGTH) {
    throw createLimitError('thumbnail');
  }
  if (thumbnail.byteLength === 0) {
    rejectImage();
  }
  const image = sharp(await readFile(thumbnail.path), { limitInputPixels: false });
  // This reads the header only, so the size is known before any pixel is decoded.
  const { width, height } = await image.metadata().catch(rejectImage);
  if (Math.max(width, height) > MAXIMUM_SIDE_LENGTH) {
    throw createLimitError('thumbnail');
  }
  return image
    .resize(STORED_SIDE_LENGTH, STORED_SIDE_LENGTH, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'nearest',
    })
    .png()
    .toBuffer()
    .catch(rejectImage);
}
