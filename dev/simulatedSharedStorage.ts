import { deflate } from 'pako';
import type { DirectoryEntry, GameDirectoryAccess } from '../src/services/gameDirectoryAccess';
import { encodeJson } from '../src/world/jsonBytes';
import {
  ANDROID_GAME_DIRECTORY,
  ANDROID_SAVE_DIRECTORY,
} from '../src/world/saveFormat/installSteps';

const PROVIDER_URI = 'content://com.android.externalstorage.documents';

function encodeDocumentId(path: string): string {
  return encodeURIComponent(`primary:${path}`);
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Android's shared storage as its document provider presents it: access needs a grant, a name in
 * use gets a number, and a write does not truncate.
 */
export class SimulatedSharedStorage {
  readonly files = new Map<string, Uint8Array>();
  readonly directories = new Set([ANDROID_GAME_DIRECTORY]);
  /** The directory that the user chooses in the picker. Undefined dismisses the picker. */
  pickedPath: string | undefined = ANDROID_GAME_DIRECTORY;
  isGrantRevoked = false;

  /** Writes a slot as the game does, with a save that holds little more than `worldName`. */
  saveGameWorld(slot: number, worldName: string): void {
    const slotPath = `${ANDROID_SAVE_DIRECTORY}/save${slot}`;
    const saveJson = encodeJson({ saveVersion: 17, mapStats: { name: worldName } });
    this.addFile(`${slotPath}/map.wbox`, deflate(saveJson));
    this.addFile(`${slotPath}/map.meta`, saveJson);
    this.addFile(`${slotPath}/preview.png`, encodeJson(`Preview of ${worldName}`));
    this.addFile(`${slotPath}/map_stats.s3db`, encodeJson(`History of ${worldName}`));
  }

  addFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, bytes);
    for (let parent = path; parent.includes('/'); parent = getParentPath(parent)) {
      this.directories.add(getParentPath(parent));
    }
  }

  pickDirectory(): string | undefined {
    if (this.pickedPath === undefined) {
      return undefined;
    }
    this.isGrantRevoked = false;
    return `${PROVIDER_URI}/tree/${encodeDocumentId(this.pickedPath)}`;
  }

  listDirectory(uri: string): DirectoryEntry[] {
    const path = this.resolvePath(uri);
    return [...this.directories, ...this.files.keys()]
      .filter((childPath) => getParentPath(childPath) === path)
      .map((childPath) => this.describeEntry(uri, childPath));
  }

  createEntry(parentUri: string, name: string, isDirectory: boolean): DirectoryEntry {
    const requestedPath = `${this.resolvePath(parentUri)}/${name}`;
    let path = requestedPath;
    for (let copyNumber = 1; this.hasPath(path); copyNumber++) {
      path = `${requestedPath} (${copyNumber})`;
    }
    if (isDirectory) {
      this.directories.add(path);
    } else {
      this.files.set(path, new Uint8Array());
    }
    return this.describeEntry(parentUri, path);
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    const previousBytes = this.readFile(uri);
    const mergedBytes = new Uint8Array(Math.max(previousBytes.length, bytes.length));
    mergedBytes.set(previousBytes);
    mergedBytes.set(bytes);
    this.files.set(this.resolvePath(uri), mergedBytes);
  }

  readFile(uri: string): Uint8Array {
    const bytes = this.files.get(this.resolvePath(uri));
    if (!bytes) {
      throw new Error(`"${uri}" is a directory`);
    }
    return bytes;
  }

  deleteEntry(uri: string): void {
    this.listDirectory(uri).forEach((entry) => this.deleteEntry(entry.uri));
    const path = this.resolvePath(uri);
    this.files.delete(path);
    this.directories.delete(path);
  }

  private hasPath(path: string): boolean {
    return this.files.has(path) || this.directories.has(path);
  }

  private resolvePath(uri: string): string {
    const documentId = decodeURIComponent(uri.split('/').filter(Boolean).pop() ?? '');
    const path = documentId.slice('primary:'.length);
    if (this.isGrantRevoked || !this.hasPath(path)) {
      throw new Error(`"${uri}" is missing or not granted`);
    }
    return path;
  }

  private describeEntry(parentUri: string, path: string): DirectoryEntry {
    const treeUri = parentUri.replace(/\/(document\/[^/]+\/?)?$/, '');
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      uri: `${treeUri}/document/${encodeDocumentId(path)}`,
      isDirectory: this.directories.has(path),
    };
  }
}

/** `beforeCall` runs ahead of each operation, and can throw to make it fail. */
export function createSimulatedAccess(
  storage: SimulatedSharedStorage,
  beforeCall: (operation: keyof GameDirectoryAccess) => void = () => undefined,
): GameDirectoryAccess {
  const call = <Result>(operation: keyof GameDirectoryAccess, run: () => Result): Promise<Result> =>
    Promise.resolve(operation).then(beforeCall).then(run);
  return {
    pickDirectory: () => call('pickDirectory', () => storage.pickDirectory()),
    listDirectory: (uri) => call('listDirectory', () => storage.listDirectory(uri)),
    createDirectory: (uri, name) =>
      call('createDirectory', () => storage.createEntry(uri, name, true)),
    createFile: (uri, name) => call('createFile', () => storage.createEntry(uri, name, false)),
    writeFile: (uri, bytes) => call('writeFile', () => storage.writeFile(uri, bytes)),
    readFile: (uri) => call('readFile', () => storage.readFile(uri)),
    deleteEntry: ({ uri }) => call('deleteEntry', () => storage.deleteEntry(uri)),
  };
}
