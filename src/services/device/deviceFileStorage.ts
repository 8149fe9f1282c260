import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../appServices';
import { writeDeviceFile } from './writeDeviceFile';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Turns the result or the exception of a synchronous native call into a promise. */
function callAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function readFileStart(path: string, byteCount: number): Uint8Array {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(byteCount, file.size));
  } finally {
    handle.close();
  }
}

function listDirectory(path: string): string[] {
  const directory = getDirectory(path);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export const deviceFileStorage: FileStorage = {
  listDirectory: (path) => callAsync(() => listDirectory(path)),
  readFile: (path) => getFile(path).bytes(),
  readFileStart: (path, byteCount) => callAsync(() => readFileStart(path, byteCount)),
  writeFile: (path, bytes) => callAsync(() => writeDeviceFile(getFile(path), bytes)),
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),
  deleteFile: (path) => callAsync(() => getFile(path).delete()),
  deleteDirectory: (path) => callAsync(() => getDirectory(path).delete()),
  getFileUri: (path) => Promise.resolve(getFile(path).uri),
};
