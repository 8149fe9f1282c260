import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../../../server/src/files/fileStore.js';

export function createMemoryFileStore(files = new Map<string, Buffer>()): FileStore {
  return {
    async writeFile(key, content) {
      files.set(key, await buffer(content));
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
