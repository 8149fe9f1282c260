import type { FileStoreConfig } from '../config.js';
import { createDiskFileStore } from './diskFileStore.js';
import type { FileStore } from './fileStore.js';

export async function openFileStore(config: FileStoreConfig): Promise<FileStore> {
  if (config.type === 'disk') {
    return createDiskFileStore(config.directory);
  }
  // A server that uses the disk does not spend start-up time and memory on the S3 client.
  const { createS3FileStore } = await import('./s3FileStore.js');
  return createS3FileStore(config);
}
