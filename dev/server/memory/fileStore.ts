import { Readable } from 'node:stream';
import type { FileStore } from '../../../server/src/files/fileStore.js';

export function createMemoryFileStore(files = new Map<string, Buffer>()): FileStore {
  return {
    writeFile(key, content) {
      files.set(key, content);
      return Promise.resolve();
    },

    openFile(key) {
      const bytes = files.get(key);
      return Promise.resolve(bytes && { content: Readable.from(bytes), byteLength: bytes.length });
    },

    deleteFile(key) {
      files.delete(key);
      return Promise.resolve();
    },
  };
}
