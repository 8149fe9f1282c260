import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PNG } from 'pngjs';
import { Modal, PermissionsAndroid, Platform, Text } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { PermissionDeniedError } from '../../src/services/serviceErrors';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP_FILE = {
  name: 'Gaia-save3.zip',
  mimeType: 'application/zip',
  bytes: Uint8Array.of(80, 75, 3, 4),
};
const mediaCollection = jest.mocked(ReactNativeBlobUtil.MediaCollection);

function createAndroidServices(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createDeviceServices(undefined);
}

function setSavedFile(filename: string, size: number) {
  (ReactNativeBlobUtil.fs.stat as jest.Mock).mockResolvedValue({ filename, size });
}

beforeEach(() => {
  jest.clearAllMocks();
  mediaCollection.copyToMediaStore.mockResolvedValue(
    'content://media/external_primary/downloads/7',
  );
  setSavedFile(ZIP_FILE.name, ZIP_FILE.bytes.length);
});

it('reports the Android API level', () => {
  expect(createAndroidServices(33).platformInfo).toEqual({ os: 'android', apiLevel: 33 });
});

it('refuses calls without a server address', async () => {
  const call = createAndroidServices(33).apiClient.callPublic((client) => client.GET('/health'));
  await expect(call).rejects.toMatchObject({ reason: 'not-configured' });
});

it('encodes a PNG with exact pixels', () => {
  const pixels = Uint8Array.of(51, 112, 204, 255, 247, 232, 152, 255);
  const pngBytes = createAndroidServices(33).encodePng({ width: 2, height: 1, pixels });
  expect([...PNG.sync.read(Buffer.from(pngBytes)).data]).toEqual([...pixels]);
});

describe('the Downloads writer', () => {
  it('copies the bytes into the Download collection of MediaStore', async () => {
    await createAndroidServices(33).downloadsWriter.saveFile(ZIP_FILE);
    const [descriptor, collection, sourceUri] = mediaCollection.copyToMediaStore.mock
      .calls[0] as unknown as [object, string, string];
    expect([descriptor, collection, await new File(sourceUri).bytes()]).toEqual([
      { name: 'Gaia-save3.zip', mimeType: 'application/zip', parentFolder: '' },
      'Download',
      ZIP_FILE.bytes,
    ]);
  });

  it('returns the name that MediaStore chose', async () => {
    setSavedFile('Gaia-save3 (1).zip', 4);
    expect(await createAndroidServices(33).downloadsWriter.saveFile(ZIP_FILE)).toBe(
      'Gaia-save3 (1).zip',
    );
  });

  it('rejects an incomplete copy', async () => {
    setSavedFile(ZIP_FILE.name, 0);
    await expect(createAndroidServices(33).downloadsWriter.saveFile(ZIP_FILE)).rejects.toThrow(
      'expected 4',
    );
  });

  it.each([
    [28, 1],
    [29, 0],
  ])(
    'on API level %i requests the storage permission %i times',
    async (apiLevel, expectedCount) => {
      const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
      await createAndroidServices(apiLevel).downloadsWriter.saveFile(ZIP_FILE);
      expect(request).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('gives the file a unique name on Android 10', async () => {
    const name = await createAndroidServices(29).downloadsWriter.saveFile(ZIP_FILE);
    expect(name).toMatch(/^Gaia-save3-\d{6}-\d{6}\.zip$/);
    expect(mediaCollection.copyToMediaStore.mock.calls[0][0]).toMatchObject({ name });
  });

  it('copies the file by path on Android 9', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    const name = await createAndroidServices(28).downloadsWriter.saveFile(ZIP_FILE);
    const [sourceUri, path] = jest.mocked(ReactNativeBlobUtil.fs).cp.mock.calls[0];
    expect([path, await new File(sourceUri).bytes()]).toEqual([
      `/sdcard/Download/${name}`,
      ZIP_FILE.bytes,
    ]);
  });

  it('rejects when the storage permission is denied', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await expect(
      createAndroidServices(28).downloadsWriter.saveFile(ZIP_FILE),
    ).rejects.toBeInstanceOf(PermissionDeniedError);
  });
});

describe('the share sheet', () => {
  function getFirstSharedFile() {
    return new File(jest.mocked(shareAsync).mock.calls[0][0]);
  }

  it('gets a file with the name and bytes of the zip', async () => {
    await createAndroidServices(33).shareSheet.shareFile(ZIP_FILE);
    expect([getFirstSharedFile().name, await getFirstSharedFile().bytes()]).toEqual([
      ZIP_FILE.name,
      ZIP_FILE.bytes,
    ]);
  });

  it('removes the previous file from the cache', async () => {
    const { shareSheet } = createAndroidServices(33);
    await shareSheet.shareFile(ZIP_FILE);
    await shareSheet.shareFile({ ...ZIP_FILE, name: 'Other-save1.zip' });
    expect(getFirstSharedFile().exists).toBe(false);
  });
});

describe('the dialog container', () => {
  const onDismiss = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    const { DialogContainer } = createAndroidServices(33);
    render(
      <DialogContainer onDismiss={onDismiss}>
        <Text>Content</Text>
      </DialogContainer>,
    );
  });
  afterEach(() => jest.useRealTimers());

  it('shows its content', () => {
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('is dismissed by the Android back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
