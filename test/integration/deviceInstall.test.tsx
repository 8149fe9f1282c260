import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { SimulatedSharedStorage } from '../../dev/simulatedSharedStorage';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { ProjectRepository } from '../../src/services/projects/projectRepository';
import { ANDROID_GAME_DIRECTORY } from '../../src/world/saveFormat/installSteps';
import { readSlotFiles } from '../fakes/fakeGameDirectoryAccess';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp, waitForPendingWork } from '../render/renderApp';
import { mockDocumentProvider } from './mockDocumentProvider';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: { requestDirectoryPermissionsAsync: jest.fn() },
}));

const SLOT_FILE_NAMES = ['map.wbox', 'map.meta', 'preview.png', 'preview_small.png'];
const mediaCollection = jest.mocked(ReactNativeBlobUtil.MediaCollection);
let storage: SimulatedSharedStorage;
let avalonFiles: Map<string, Uint8Array>;

/** Runs the app on the device implementations of everything that an install touches. */
async function openInstall(system: number | 'ios') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(system);
  const device = createDeviceServices(undefined);
  const { fileStorage, keyValueStorage, gameDirectoryAccess, downloadsWriter, shareSheet } = device;
  const platformInfo = system === 'ios' ? { os: system } : device.platformInfo;
  await new ProjectRepository(fileStorage).saveProject(createTestProject());
  await renderApp({
    overrideServices: () => ({
      fileStorage,
      keyValueStorage,
      gameDirectoryAccess,
      downloadsWriter,
      shareSheet,
      platformInfo,
    }),
  });
  await pressControl('button', /^Gaia, /);
  await pressControl('button', 'Install');
  await pressControl('radio', /^Slot 3\b/);
}

/** Ends with Avalon's slot selected and not yet replaced. */
async function grantDirectory() {
  await openInstall(29);
  await pressControl('button', 'Install');
  await pressControl('button', 'Choose folder');
  await screen.findByRole('radio', { name: 'Slot 3, taken by Avalon' });
}

/** Also lets the slots reload, as they do after every result. */
async function waitForText(text: string | RegExp) {
  await screen.findByText(text);
  await waitForPendingWork();
}

async function listZipEntries(uri: string) {
  return Object.keys((await JSZip.loadAsync(await new File(uri).bytes())).files);
}

function listDownloadedEntries() {
  return listZipEntries((mediaCollection.copyToMediaStore.mock.calls[0] as unknown as string[])[2]);
}

function throwWriteError(): never {
  throw new Error('Input/output error');
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  storage = new SimulatedSharedStorage();
  storage.saveGameWorld(3, 'Avalon');
  avalonFiles = readSlotFiles(storage, 3);
  mockDocumentProvider(storage);
});

afterEach(() => jest.restoreAllMocks());

describe('on Android 10', () => {
  it('replaces a slot with one tap and restores it byte for byte', async () => {
    await grantDirectory();
    await pressControl('button', 'Install');
    await waitForText('Installed in slot 3');
    expect([...readSlotFiles(storage, 3).keys()]).toEqual(SLOT_FILE_NAMES);

    await pressControl('button', 'Restore');
    await waitForText('Backup restored to slot 3');
    expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
  });

  it('keeps asking after a dismissed picker and a wrong directory, then creates the saves directory', async () => {
    storage.files.clear();
    storage.directories.clear();
    storage.directories.add(ANDROID_GAME_DIRECTORY);
    await openInstall(29);
    await pressControl('button', 'Install');
    for (const [path, expectedText] of [
      [undefined, /^Choose WorldBox’s folder once/],
      ['Download', /^That is not the game’s folder/],
      [ANDROID_GAME_DIRECTORY, 'Installed in slot 3'],
    ] as const) {
      storage.pickedPath = path;
      await pressControl('button', 'Choose folder');
      await waitForText(expectedText);
    }
    expect([...readSlotFiles(storage, 3).keys()]).toEqual(SLOT_FILE_NAMES);
  });

  it('asks again after the grant was revoked, and accepts a zip instead', async () => {
    await grantDirectory();
    storage.isGrantRevoked = true;
    await pressControl('button', 'Install');
    await waitForText(/no longer has access/);
    await pressControl('button', 'Save a zip instead');
    await waitForText(/is in Downloads$/);
    expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
  });

  it('restores the slot and saves a zip when a write fails', async () => {
    await grantDirectory();
    jest.spyOn(storage, 'writeFile').mockImplementationOnce(throwWriteError);
    await pressControl('button', 'Install');
    await waitForText('Could not write save; saved a zip instead');
    expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
    expect(await listDownloadedEntries()).toContain('save3/map.wbox');
  });

  it('stops when the backup cannot be written', async () => {
    await grantDirectory();
    jest.spyOn(Directory.prototype, 'create').mockImplementation(throwWriteError);
    await pressControl('button', 'Install');
    await waitForText('Could not back up the slot');
    expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
  });

  it('puts a half-written slot back after a restart', async () => {
    await grantDirectory();
    const writeFile = jest.spyOn(storage, 'writeFile').mockImplementation(throwWriteError);
    await pressControl('button', 'Install');
    await waitForText(/^Check the slot in the game/);
    await screen.findByRole('radio', { name: 'Slot 3, taken by Unnamed world' });
    screen.unmount();
    writeFile.mockRestore();

    await openInstall(29);
    expect(screen.getByText('The slot is back as it was.')).toBeOnTheScreen();
    expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
  });

  it('stays on the screen while the slot is being written', async () => {
    await grantDirectory();
    jest.spyOn(File.prototype, 'move').mockReturnValue(new Promise(() => undefined));
    await pressControl('button', 'Install');
    await waitForText('Writing the files…');
    await pressControl('button', 'Back');
    expect(screen.getByText('Writing the files…')).toBeOnTheScreen();
  });

  it('deletes a backup after a confirmation', async () => {
    await grantDirectory();
    await pressControl('button', 'Install');
    await waitForText('Installed in slot 3');
    await pressControl('button', 'Backups');
    await pressControl('button', 'Delete the backup of Avalon');
    await pressControl('button', 'Delete');
    await waitForText(/^No backups left/);
    expect(new Directory(Paths.document, 'install/backups').list()).toEqual([]);
  });
});

it('saves a zip through MediaStore on Android 11, and leaves the game’s directory alone', async () => {
  (ReactNativeBlobUtil.fs.stat as jest.Mock).mockImplementation(() =>
    Promise.resolve({
      filename: 'Gaia-save3.zip',
      size: new File(Paths.cache, 'outgoing/Gaia-save3.zip').size,
    }),
  );
  await openInstall(30);
  await pressControl('button', 'Install');
  await waitForText('Gaia-save3.zip is in Downloads');
  expect(await listDownloadedEntries()).toContain('save3/map.wbox');
  expect(readSlotFiles(storage, 3)).toEqual(avalonFiles);
});

it('passes the zip to the share sheet on iOS', async () => {
  await openInstall('ios');
  await pressControl('button', 'Send zip');
  await waitForText(/^Send Gaia-save3.zip to a computer/);
  expect(await listZipEntries(jest.mocked(shareAsync).mock.calls[0][0])).toContain(
    'save3/map.wbox',
  );
});
