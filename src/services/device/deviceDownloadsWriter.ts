import { format } from 'date-fns/format';
import { PermissionsAndroid, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { DownloadsWriter, ExportedFile } from '../appServices';
import { ANDROID_10_API_LEVEL } from '../install/worldDelivery';
import { PermissionDeniedError } from '../serviceErrors';
import { writeOutgoingFile } from './writeDeviceFile';

const { fs, MediaCollection } = ReactNativeBlobUtil;

function appendTimestamp(fileName: string): string {
  return fileName.replace(/\.\w+$/, `-${format(new Date(), 'yyMMdd-HHmmss')}$&`);
}

/** Returns the content URI of the copy. */
function copyThroughMediaStore({ name, mimeType, bytes }: ExportedFile): Promise<string> {
  const sourceUri = writeOutgoingFile(name, bytes).uri;
  return MediaCollection.copyToMediaStore(
    { name, mimeType, parentFolder: '' },
    'Download',
    sourceUri,
  );
}

/** MediaStore numbers a name that is in use, so the name is read back. */
async function saveFromAndroid11(file: ExportedFile): Promise<string> {
  const contentUri = await copyThroughMediaStore(file);
  const { filename, size } = await fs.stat(contentUri);
  if (size !== file.bytes.length) {
    throw new Error(`"${contentUri}" has ${size} bytes, expected ${file.bytes.length}`);
  }
  return filename;
}

/** `fs.stat` needs access by path, which Android 10 denies, so the name is made unique instead. */
async function saveOnAndroid10(file: ExportedFile): Promise<string> {
  const name = appendTimestamp(file.name);
  await copyThroughMediaStore({ ...file, name });
  return name;
}

/**
 * MediaStore has no Downloads collection yet. `copyToMediaStore` has a fallback of its own, but it
 * overwrites a file of the same name and never settles when the write fails.
 */
async function saveUpToAndroid9(file: ExportedFile): Promise<string> {
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE;
  if ((await PermissionsAndroid.request(permission)) !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new PermissionDeniedError(permission);
  }
  const name = appendTimestamp(file.name);
  await fs.cp(writeOutgoingFile(name, file.bytes).uri, `${fs.dirs.LegacyDownloadDir}/${name}`);
  return name;
}

async function saveFile(file: ExportedFile): Promise<string> {
  const apiLevel = Number(Platform.Version);
  if (apiLevel > ANDROID_10_API_LEVEL) {
    return saveFromAndroid11(file);
  }
  return apiLevel === ANDROID_10_API_LEVEL ? saveOnAndroid10(file) : saveUpToAndroid9(file);
}

/** For Android only. On iOS, Install uses the share sheet. */
export const deviceDownloadsWriter: DownloadsWriter = { saveFile };
