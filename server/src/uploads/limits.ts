import { ApiError } from '../http/ApiError.js';

const MEGABYTE = 1024 * 1024;

export const MAXIMUM_ZIP_BYTE_LENGTH = 10 * MEGABYTE;
export const MAXIMUM_INFLATED_BYTE_LENGTH = 50 * MEGABYTE;
export const MAXIMUM_THUMBNAIL_BYTE_LENGTH = MEGABYTE;
/** Of a map in tiles, and of a thumbnail in pixels. */
export const MAXIMUM_SIDE_LENGTH = 2048;

const SIDE_LENGTH_TEXT = MAXIMUM_SIDE_LENGTH.toLocaleString('en');

const MESSAGE_BY_LIMIT = {
  zip: `This world is too large to send. The limit is ${MAXIMUM_ZIP_BYTE_LENGTH / MEGABYTE} MB.`,
  inflated: `This world is too large to send. The limit is ${MAXIMUM_INFLATED_BYTE_LENGTH / MEGABYTE} MB unpacked.`,
  map: `This map is too large to send. The limit is ${SIDE_LENGTH_TEXT} tiles a side.`,
  thumbnail: `The thumbnail is too large. The limit is ${MAXIMUM_THUMBNAIL_BYTE_LENGTH / MEGABYTE} MB and ${SIDE_LENGTH_TEXT} pixels a side.`,
};

export function createLimitError(limit: keyof typeof MESSAGE_BY_LIMIT): ApiError {
  return new ApiError('too_large', MESSAGE_BY_LIMIT[limit], {
    field: limit === 'thumbnail' ? 'thumbnail' : 'file',
  });
}
