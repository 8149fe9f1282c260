import type { FileStorage } from '../src/services/appServices';

/** The part of `Map` that the storage needs, with results that may be asynchronous. */
export interface FileMap {
  get(path: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

/** A `FileStorage` stand-in that keeps each file under its path. Directories are implied. */
export function createKeyValueFileStorage(
  files: FileMap,
  createUri: (bytes: Uint8Array, path: string) => string,
): FileStorage {
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await files.get(path);
    if (!bytes) {
      throw new Error(`File "${path}" does not exist`);
    }
    return bytes;
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return [...(await files.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    readFile,
    readFileStart: async (path, byteCount) => (await readFile(path)).subarray(0, byteCount),
    getFileUri: async (path) => createUri(await readFile(path), path),
    async listDirectory(path) {
      const descendants = await listDescendants(path);
      return [
        ...new Set(
          descendants.map((descendant) => descendant.slice(path.length + 1).split('/')[0]),
        ),
      ];
    },
    async writeFile(path, bytes) {
      await files.set(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      await files.set(destinationPath, await readFile(sourcePath));
      await files.delete(sourcePath);
    },
    async deleteFile(path) {
      await files.delete(path);
    },
    async deleteDirectory(path) {
      await Promise.all(
        (await listDescendants(path)).map((descendant) => files.delete(descendant)),
      );
    },
  };
}
