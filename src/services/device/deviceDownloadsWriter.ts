import { PermissionsAndroid } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { DownloadsWriter, PlatformInfo } from '../appServices';
import { PermissionDeniedError } from '../serviceErrors';
import { writeOutgoingFile } from './writeDeviceFile';

/** Android 10 added MediaStore's Downloads collection. Before it, the library writes by path. */
const FIRST_MEDIA_STORE_API_LEVEL = 29;

async function requestWritePermission(): Promise<void> {
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE;
  if ((await PermissionsAndroid.request(permission)) !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new PermissionDeniedError(permission);
  }
}

export function createDeviceDownloadsWriter(platformInfo: PlatformInfo): DownloadsWriter {
  return {
    async saveFile({ name, mimeType, bytes }) {
      if (platformInfo.os === 'android' && platformInfo.apiLevel < FIRST_MEDIA_STORE_API_LEVEL) {
        await requestWritePermission();
      }
      const savedUri = await ReactNativeBlobUtil.MediaCollection.copyToMediaStore(
        { name, mimeType, parentFolder: '' },
        'Download',
        writeOutgoingFile(name, bytes).uri,
      );
      const { filename, size } = await ReactNativeBlobUtil.fs.stat(savedUri);
      if (size !== bytes.length) {
        throw new Error(`"${savedUri}" has ${size} bytes, expected ${bytes.length}`);
      }
      return filename;
    },
  };
}
