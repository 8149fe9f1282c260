import { Platform } from 'react-native';
import type { AppServices, PlatformInfo } from '../appServices';
import { createCommonServices } from '../commonServices';
import { createPromotionAdProvider } from '../promotionAdProvider';
import { DeviceDialogContainer } from './DeviceDialogContainer';
import { deviceDocumentSource } from './deviceDocumentSource';
import { deviceDownloadsWriter } from './deviceDownloadsWriter';
import { deviceFileStorage } from './deviceFileStorage';
import { createDeviceFormPart } from './deviceFormPart';
import { deviceGameDirectoryAccess } from './deviceGameDirectoryAccess';
import { deviceImageSource } from './deviceImageSource';
import { deviceNetworkStatus } from './deviceNetworkStatus';
import { deviceSecureStorage } from './deviceSecureStorage';
import { deviceShareSheet } from './deviceShareSheet';

export function createDeviceServices(apiUrl: string | undefined): AppServices {
  const platformInfo: PlatformInfo =
    Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' };
  const commonServices = createCommonServices(apiUrl, deviceSecureStorage);
  return {
    ...commonServices,
    platformInfo,
    fileStorage: deviceFileStorage,
    imageSource: deviceImageSource,
    documentSource: deviceDocumentSource,
    gameDirectoryAccess: deviceGameDirectoryAccess,
    downloadsWriter: deviceDownloadsWriter,
    shareSheet: deviceShareSheet,
    networkStatus: deviceNetworkStatus,
    createFormPart: createDeviceFormPart,
    adProvider: createPromotionAdProvider(commonServices.apiClient),
    DialogContainer: DeviceDialogContainer,
  };
}
