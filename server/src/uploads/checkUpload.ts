import pLimit from 'p-limit';
import type { Upload, UploadedFile } from './schemas.js';
import { encodeThumbnail } from './thumbnail.js';
import { readWorldZip, type WorldSummary } from './worldZip.js';

export interface CheckedUpload {
  zip: UploadedFile;
  summary: WorldSummary;
  thumbnailPng: Buffer;
}

/** Bounds the memory and the threads that checks take. Further uploads wait on disk. */
const limitConcurrency = pLimit(3);

export function checkUpload({ file, thumbnail }: Upload): Promise<CheckedUpload> {
  return limitConcurrency(async () => ({
    zip: file,
    thumbnailPng: await encodeThumbnail(thumbnail),
    summary: await readWorldZip(file.path),
  }));
}
