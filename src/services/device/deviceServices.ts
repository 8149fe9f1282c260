import { Platform } from 'react-native';
import type { AppServices, PlatformInfo } from '../appServices';
import { createCommonServices } from '../commonServices';
import { DeviceDialogContainer } from './DeviceDialogContainer';
import { deviceDocumentSource } from './deviceDocumentSource';
import { deviceDownloadsWriter } from './deviceDownloadsWriter';
import { deviceFileStorage } from './deviceFileStorage';
import { deviceGameDirectoryAccess } from './deviceGameDirectoryAccess';
import { deviceImageSource } from './deviceImageSource';
import { deviceShareSheet } from './deviceShareSheet';

export function createDeviceServices(apiUrl: string | undefined): AppServices {
  const platformInfo: PlatformInfo =
    Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' };
  return {
    ...createCommonServices(apiUrl),
    platformInfo,
    fileStorage: deviceFileStorage,
    imageSource: deviceImageSource,
    documentSource: deviceDocumentSource,
    gameDirectoryAccess: deviceGameDirectoryAccess,
    downloadsWriter: deviceDownloadsWriter,
    shareSheet: deviceShareSheet,
    DialogContainer: DeviceDialogContainer,
  };
}
