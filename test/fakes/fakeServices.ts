import { Fragment, createElement } from 'react';
import { createKeyValueFileStorage } from '../../dev/keyValueFileStorage';
import { encodePngOnNode } from '../../scripts/nodePngEncoder';
import type { AppServices, ExportedFile } from '../../src/services/appServices';
import { StorageFullError } from '../../src/services/serviceErrors';
import { createFakeDocumentSource } from './fakeDocumentSource';
import { createFakeGameDirectoryAccess } from './fakeGameDirectoryAccess';
import { createFakeImageSource } from './fakeImageSource';

export const FIXED_TIME = new Date('2027-01-10T12:00:00.000Z');

export function createMemoryFileStorage(files: Map<string, Uint8Array>) {
  return createKeyValueFileStorage(files, (_, path) => `memory://${path}`);
}

/** In-memory services of an Android 13 phone. Pass the same maps again to restart the app. */
export function createFakeServices(
  files = new Map<string, Uint8Array>(),
  storedValues = new Map<string, string>(),
) {
  const memoryStorage = createMemoryFileStorage(files);
  const device = {
    files,
    storedValues,
    imageSource: createFakeImageSource(),
    documentSource: createFakeDocumentSource(),
    gameDirectoryAccess: createFakeGameDirectoryAccess(),
    downloads: [] as ExportedFile[],
    sharedFiles: [] as ExportedFile[],
    sharedTexts: [] as string[],
    isStorageFull: false,
  };
  let idCount = files.size;

  const services: AppServices = {
    fileStorage: {
      ...memoryStorage,
      writeFile: (path, bytes) =>
        device.isStorageFull
          ? Promise.reject(new StorageFullError(path))
          : memoryStorage.writeFile(path, bytes),
    },
    keyValueStorage: {
      getItem: (key) => Promise.resolve(storedValues.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void storedValues.set(key, value)),
      removeItem: (key) => Promise.resolve(void storedValues.delete(key)),
    },
    imageSource: device.imageSource,
    documentSource: device.documentSource,
    gameDirectoryAccess: device.gameDirectoryAccess,
    downloadsWriter: {
      saveFile(file) {
        if (device.isStorageFull) {
          return Promise.reject(new StorageFullError(file.name));
        }
        device.downloads.push(file);
        return Promise.resolve(file.name);
      },
    },
    shareSheet: {
      shareFile(file) {
        device.sharedFiles.push(file);
        return Promise.resolve();
      },
      shareText(text) {
        device.sharedTexts.push(text);
        return Promise.resolve();
      },
    },
    platformInfo: { os: 'android', apiLevel: 33 },
    clock: { getCurrentTime: () => FIXED_TIME },
    generateId: () => `project-${++idCount}`,
    encodePng: encodePngOnNode,
    DialogContainer: ({ children }) => createElement(Fragment, null, children),
  };
  return { services, device };
}
