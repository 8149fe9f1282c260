import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import type { DirectoryEntry, GameDirectoryAccess } from '../gameDirectoryAccess';

/** For any other type, Android appends that type's extension to a name such as `map.wbox`. */
const BINARY_MIME_TYPE = 'application/octet-stream';

function describeEntry(entry: Directory | File): DirectoryEntry {
  return { name: entry.name, uri: entry.uri, isDirectory: entry instanceof Directory };
}

/**
 * `Directory.pickDirectoryAsync` keeps `initialUri` in a Java `Serializable` that cannot hold a
 * `Uri`, so it throws in `onDestroy` when Android destroys the activity behind the open picker.
 */
async function pickDirectory(initialUri: string): Promise<string | undefined> {
  const result = await StorageAccessFramework.requestDirectoryPermissionsAsync(initialUri);
  return result.granted ? result.directoryUri : undefined;
}

function listDirectory(uri: string): DirectoryEntry[] {
  const directory = new Directory(uri);
  // Without a grant, `list` returns an empty array and does not throw.
  if (!directory.exists) {
    throw new Error(`Directory "${uri}" is missing or its grant was revoked`);
  }
  return directory.list().map(describeEntry);
}

/** The native calls are synchronous, so the event loop gets a turn before each one. */
async function callInNextTurn<Result>(operation: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return operation();
}

export const deviceGameDirectoryAccess: GameDirectoryAccess = {
  pickDirectory,
  listDirectory: (uri) => callInNextTurn(() => listDirectory(uri)),
  createDirectory: (parentUri, name) =>
    callInNextTurn(() => describeEntry(new Directory(parentUri).createDirectory(name))),
  createFile: (parentUri, name) =>
    callInNextTurn(() =>
      describeEntry(new Directory(parentUri).createFile(name, BINARY_MIME_TYPE)),
    ),
  writeFile: (uri, bytes) => callInNextTurn(() => new File(uri).write(bytes)),
  readFile: (uri) => new File(uri).bytes(),
  deleteEntry: ({ uri, isDirectory }) =>
    callInNextTurn(() => (isDirectory ? new Directory(uri) : new File(uri)).delete()),
};
