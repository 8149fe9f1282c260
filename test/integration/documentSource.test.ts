import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { deviceDocumentSource } from '../../src/services/device/deviceDocumentSource';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A12';
const APP_LINK = 'terraquill://generate?seed=a';

function createFile(relativePath: string) {
  const file = new File(Paths.cache, relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('returns the picked URI without asking for a copy', async () => {
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: CONTENT_URI }] });

  expect(await deviceDocumentSource.pickDocument()).toBe(CONTENT_URI);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('returns nothing when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentSource.pickDocument()).toBeUndefined();
});

it('gives the size and the bytes of a document', async () => {
  const document = await deviceDocumentSource.openDocument(createFile('map.wbox').uri);

  expect([document.byteCount, ...(await document.readBytes())]).toEqual([3, 1, 2, 3]);
});

it.each([
  ['ios', 'Data/Application/1/Documents/Inbox/a.wbox', false],
  ['ios', 'Data/Application/1/tmp/app.terraquill-Inbox/a.wbox', false],
  ['ios', 'Shared/AppGroup/1/Documents/Inbox/a.wbox', true],
  ['android', 'Data/Application/1/Documents/Inbox/b.wbox', true],
] as const)('on %s, after a release, %s exists: %s', async (os, relativePath, isKept) => {
  const file = createFile(relativePath);
  const document = await deviceDocumentSource.openDocument(file.uri);
  jest.replaceProperty(Platform, 'OS', os);

  document.release();

  expect(file.exists).toBe(isKept);
});

it.each([
  [CONTENT_URI, CONTENT_URI],
  [APP_LINK, undefined],
  [null, undefined],
])('takes the launch URL %s as the file %s', async (url, expectedUri) => {
  jest.mocked(getInitialURL).mockResolvedValue(url);

  expect(await deviceDocumentSource.getLaunchUri()).toBe(expectedUri);
});

it('reports opened files and no other link', () => {
  const listener = jest.fn();
  deviceDocumentSource.addOpenListener(listener);
  const [[, handleUrl]] = jest.mocked(addEventListener).mock.calls;

  [APP_LINK, CONTENT_URI].forEach((url) => handleUrl({ url }));

  expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
});
