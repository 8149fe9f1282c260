import { Fragment, createElement } from 'react';
import { createBlankAdProvider } from '../../dev/blankAdProvider';
import { createKeyValueFileStorage } from '../../dev/keyValueFileStorage';
import { createWebFormPart } from '../../dev/webFormPart';
import { encodePngOnNode } from '../../scripts/nodePngEncoder';
import { ApiClient } from '../../src/api/apiClient';
import type { AppServices, ExportedFile } from '../../src/services/appServices';
import { StorageFullError } from '../../src/services/serviceErrors';
import { createFakeApiServer, FAKE_SERVER_URL } from './fakeApiServer';
import { createFakeDocumentSource } from './fakeDocumentSource';
import { createFakeGameDirectoryAccess } from './fakeGameDirectoryAccess';
import { createFakeImageSource } from './fakeImageSource';

export const FIXED_TIME = new Date('2027-01-10T12:00:00.000Z');

export function createMemoryFileStorage(files: Map<string, Uint8Array>) {
  return createKeyValueFileStorage(files, (_, path) => `memory://${path}`);
}

function createMemoryValueStorage(values: Map<string, string>) {
  return {
    getItem: (key: string) => Promise.resolve(values.get(key) ?? null),
    setItem: (key: string, value: string) => Promise.resolve(void values.set(key, value)),
    removeItem: (key: string) => Promise.resolve(void values.delete(key)),
  };
}

/** In-memory services of an Android 13 phone. Pass the same maps again to restart the app. */
export function createFakeServices(
  files = new Map<string, Uint8Array>(),
  storedValues = new Map<string, string>(),
  secureValues = new Map<string, string>(),
  server = createFakeApiServer(),
) {
  const memoryStorage = createMemoryFileStorage(files);
  const device = {
    files,
    storedValues,
    secureValues,
    server,
    imageSource: createFakeImageSource(),
    documentSource: createFakeDocumentSource(),
    gameDirectoryAccess: createFakeGameDirectoryAccess(),
    downloads: [] as ExportedFile[],
    sharedFiles: [] as ExportedFile[],
    sharedTexts: [] as string[],
    isStorageFull: false,
  };
  let idCount = files.size;
  let deviceIdCount = 0;

  const services: AppServices = {
    fileStorage: {
      ...memoryStorage,
      writeFile: (path, bytes) =>
        device.isStorageFull
          ? Promise.reject(new StorageFullError(path))
          : memoryStorage.writeFile(path, bytes),
    },
    keyValueStorage: createMemoryValueStorage(storedValues),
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
    apiClient: new ApiClient({
      baseUrl: FAKE_SERVER_URL,
      fetch: server.fetch,
      secureStorage: createMemoryValueStorage(secureValues),
      generateDeviceId: () => `device-${++deviceIdCount}`,
    }),
    networkStatus: server.networkStatus,
    createFormPart: createWebFormPart,
    adProvider: createBlankAdProvider(),
    DialogContainer: ({ children }) => createElement(Fragment, null, children),
  };
  return { services, device };
}
