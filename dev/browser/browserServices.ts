import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices, ExportedFile, PlatformInfo } from '../../src/services/appServices';
import { createCommonServices } from '../../src/services/commonServices';
import { createBlankAdProvider } from '../blankAdProvider';
import { createWebFormPart } from '../webFormPart';
import { BrowserDialogContainer } from './BrowserDialogContainer';
import { browserDocumentSource } from './browserDocumentSource';
import { browserGameDirectoryAccess } from './browserGameDirectoryAccess';
import { browserImageSource } from './browserImageSource';
import { browserNetworkStatus } from './browserNetworkStatus';
import { indexedDbFileStorage } from './indexedDbFileStorage';
import { addSimulatedFaults } from './simulatedFaults';

const PLATFORMS_BY_NAME: Partial<Record<string, PlatformInfo>> = {
  ios: { os: 'ios' },
  android10: { os: 'android', apiLevel: 29 },
};
const ANDROID_13: PlatformInfo = { os: 'android', apiLevel: 33 };

function downloadFile(file: ExportedFile): Promise<string> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createWebFormPart(file));
  link.download = file.name;
  link.click();
  return Promise.resolve(file.name);
}

/** The preview reports Android 13, unless its address ends in `?os=ios` or `?os=android10`. */
export function createBrowserServices(apiUrl: string | undefined): AppServices {
  const platformName = new URLSearchParams(location.search).get('os') ?? '';
  return addSimulatedFaults({
    // A browser has no keychain, so the preview keeps its identity in localStorage.
    ...createCommonServices(apiUrl, AsyncStorage),
    platformInfo: PLATFORMS_BY_NAME[platformName] ?? ANDROID_13,
    fileStorage: indexedDbFileStorage,
    imageSource: browserImageSource,
    documentSource: browserDocumentSource,
    gameDirectoryAccess: browserGameDirectoryAccess,
    downloadsWriter: { saveFile: downloadFile },
    shareSheet: {
      shareFile: (file) => downloadFile(file).then(() => undefined),
      shareText: (text) => navigator.clipboard.writeText(text),
    },
    networkStatus: browserNetworkStatus,
    createFormPart: createWebFormPart,
    adProvider: createBlankAdProvider(),
    DialogContainer: BrowserDialogContainer,
  });
}
