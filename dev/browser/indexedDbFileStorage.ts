import * as indexedDb from 'idb-keyval';
import { createKeyValueFileStorage } from '../keyValueFileStorage';

/** Keeps the preview's projects across reloads. */
export const indexedDbFileStorage = createKeyValueFileStorage(
  {
    get: (path) => indexedDb.get<Uint8Array>(path),
    set: indexedDb.set,
    delete: indexedDb.del,
    keys: () => indexedDb.keys<string>(),
  },
  (bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
);
