import { Directory, File, Paths } from 'expo-file-system';
import { StorageFullError } from '../serviceErrors';

/** The file system needs free blocks of its own, so a write can fail before free space is zero. */
const FREE_SPACE_MARGIN_BYTES = 10_000_000;

export function writeDeviceFile(file: File, bytes: Uint8Array): void {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
    // On Android, File.write calls FileChannel.write once, which writes only what fits and succeeds.
    if (file.size !== bytes.length) {
      throw new Error(`"${file.uri}" has ${file.size} bytes after a write of ${bytes.length}`);
    }
  } catch (error) {
    // The native errors carry no code for a full disk, and their text is localised on iOS.
    const isStorageFull = Paths.availableDiskSpace < bytes.length + FREE_SPACE_MARGIN_BYTES;
    throw isStorageFull ? new StorageFullError(file.uri, { cause: error }) : error;
  }
}

/**
 * Writes a file for another app or for MediaStore to read. It stays until the next call, because
 * the receiving app can read it after the share sheet has closed.
 */
export function writeOutgoingFile(name: string, bytes: Uint8Array): File {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) {
    directory.delete();
  }
  const file = new File(directory, name);
  writeDeviceFile(file, bytes);
  return file;
}
