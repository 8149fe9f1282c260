import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore, StoredFile } from './fileStore.js';

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content): Promise<void> {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },

    async openFile(key): Promise<StoredFile | undefined> {
      try {
        const file = await open(path.join(rootDirectory, key));
        return { byteLength: (await file.stat()).size, content: file.createReadStream() };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },

    async deleteFile(key): Promise<void> {
      await rm(path.join(rootDirectory, key), { force: true });
    },
  };
}
