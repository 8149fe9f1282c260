import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import type { SimulatedSharedStorage } from '../../dev/simulatedSharedStorage';

type NativeMethod = (this: { uri: string }, ...parameters: never[]) => unknown;

type NativePrototype = Record<string, NativeMethod>;

function isContentUri(uri: string) {
  return uri.startsWith('content://');
}

/** Replaces native methods for content URIs only. */
function mockMethods(
  prototype: NativePrototype,
  methods: Record<string, (uri: string, ...parameters: never[]) => unknown>,
) {
  for (const [name, method] of Object.entries(methods)) {
    const originalMethod = prototype[name];
    jest.spyOn(prototype, name).mockImplementation(function (this: { uri: string }, ...parameters) {
      return isContentUri(this.uri)
        ? method(this.uri, ...parameters)
        : originalMethod.apply(this, parameters);
    });
  }
}

/**
 * Puts `storage` behind the native half of expo-file-system, with the behaviour of its Kotlin source
 * for Storage Access Framework URIs. The library's own JavaScript classes run unchanged.
 */
export function mockDocumentProvider(storage: SimulatedSharedStorage) {
  const nativeDirectory = Object.getPrototypeOf(Directory.prototype) as NativePrototype;
  const nativeFile = Object.getPrototypeOf(File.prototype) as NativePrototype;

  function findEntries(uri: string) {
    try {
      return storage.listDirectory(uri);
    } catch {
      return undefined;
    }
  }

  jest.mocked(StorageAccessFramework.requestDirectoryPermissionsAsync).mockImplementation(() => {
    const directoryUri = storage.pickDirectory();
    return Promise.resolve(
      directoryUri === undefined ? { granted: false } : { granted: true, directoryUri },
    );
  });

  const existsProperty = {
    ...Object.getOwnPropertyDescriptor(nativeDirectory, 'exists'),
  };
  jest
    .spyOn(nativeDirectory as unknown as Directory, 'exists', 'get')
    .mockImplementation(function (this: { uri: string }) {
      return isContentUri(this.uri)
        ? findEntries(this.uri) !== undefined
        : existsProperty.get?.call(this) === true;
    });

  mockMethods(nativeDirectory, {
    listAsRecords: (uri) =>
      (findEntries(uri) ?? []).map((entry) => ({
        ...entry,
        uri: entry.isDirectory ? `${entry.uri}/` : entry.uri,
      })),
    createDirectory: (uri, name: string) => ({
      uri: `${storage.createEntry(uri, name, true).uri}/`,
    }),
    createFile: (uri, name: string, mimeType: string | null) =>
      storage.createEntry(
        uri,
        mimeType === 'application/octet-stream' ? name : `${name}.txt`,
        false,
      ),
    delete: (uri) => storage.deleteEntry(uri),
  });
  mockMethods(nativeFile, {
    write: (uri, bytes: Uint8Array) => storage.writeFile(uri, bytes),
    bytes: (uri) => Promise.resolve(uri).then(() => storage.readFile(uri)),
    delete: (uri) => storage.deleteEntry(uri),
  });
}
