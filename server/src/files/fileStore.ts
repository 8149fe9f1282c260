import type { Readable } from 'node:stream';

export interface StoredFile {
  content: Readable;
  byteLength: number;
}

/** Immutable files under keys that the server generates. A key is a relative path. */
export interface FileStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined if no file has `key`. */
  openFile(key: string): Promise<StoredFile | undefined>;
  /** Does nothing if no file has `key`. */
  deleteFile(key: string): Promise<void>;
}
