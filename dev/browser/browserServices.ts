import type { AppServices, ExportedFile, PlatformInfo } from '../../src/services/appServices';
import { createCommonServices } from '../../src/services/commonServices';
import { BrowserDialogContainer } from './BrowserDialogContainer';
import { indexedDbFileStorage } from './indexedDbFileStorage';
import { addSimulatedFaults } from './simulatedFaults';

const ANDROID_13: PlatformInfo = { os: 'android', apiLevel: 33 };

function downloadFile({ name, mimeType, bytes }: ExportedFile): Promise<string> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve(name);
}

/** The preview reports Android 13, or iOS when its address ends in `?os=ios`. */
export function createBrowserServices(apiUrl: string | undefined): AppServices {
  const isIos = new URLSearchParams(location.search).get('os') === 'ios';
  return addSimulatedFaults({
    ...createCommonServices(apiUrl),
    platformInfo: isIos ? { os: 'ios' } : ANDROID_13,
    fileStorage: indexedDbFileStorage,
    downloadsWriter: { saveFile: downloadFile },
    shareSheet: { shareFile: (file) => downloadFile(file).then(() => undefined) },
    DialogContainer: BrowserDialogContainer,
  });
}
