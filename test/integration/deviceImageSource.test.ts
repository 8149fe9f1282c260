import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { encodePngOnNode } from '../../scripts/nodePngEncoder';
import { deviceImageSource } from '../../src/services/device/deviceImageSource';
import { UnreadableImageError } from '../../src/services/imageSource';
import { PermissionDeniedError } from '../../src/services/serviceErrors';
import { createPicture } from '../fakes/testPictures';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const { loadAsync } = Image as unknown as Record<'loadAsync', jest.Mock>;
const { manipulate } = ImageManipulator as unknown as Record<'manipulate', jest.Mock>;
const resize = jest.fn();

const PICTURE = createPicture(3, 2, (x, y) => [80 * x, 200 * y, 7, x === 1 ? 130 : 255]);
const pickedFile = new File(Paths.cache, 'picked.jpg');
const convertedFile = new File(Paths.cache, 'converted.png');

function createResult(asset: Partial<ImagePicker.ImagePickerAsset> = {}) {
  return { assets: [{ type: 'image', uri: pickedFile.uri, width: 3, height: 2, ...asset }] };
}

beforeEach(() => {
  jest.resetAllMocks();
  pickedFile.write('original');
  convertedFile.write(new Uint8Array(encodePngOnNode(PICTURE)));
  const image = { saveAsync: () => Promise.resolve({ uri: convertedFile.uri }) };
  manipulate.mockReturnValue({ resize, renderAsync: () => Promise.resolve(image) });
  picker.launchImageLibraryAsync.mockResolvedValue(createResult());
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('gives the exact, unpremultiplied pixels of a small picture', async () => {
  expect(await deviceImageSource.pickImage('gallery')).toEqual(PICTURE);
  expect(manipulate).toHaveBeenCalledWith(pickedFile.uri);
});

it('downscales a large photo while it is decoded', async () => {
  picker.launchCameraAsync.mockResolvedValue(createResult({ width: 8160, height: 6120 }));
  loadAsync.mockResolvedValue('downscaled image');
  await deviceImageSource.pickImage('camera');
  expect(loadAsync).toHaveBeenCalledWith(pickedFile.uri, { maxWidth: 1152, maxHeight: 1152 });
  expect(manipulate).toHaveBeenCalledWith('downscaled image');
});

it('downscales a large GIF in the manipulator', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(
    createResult({ width: 900, height: 1600, mimeType: 'image/gif' }),
  );
  await deviceImageSource.pickImage('gallery');
  expect([manipulate.mock.calls, resize.mock.calls]).toEqual([
    [[pickedFile.uri]],
    [[{ height: 1152 }]],
  ]);
});

it('deletes its copies of the picture', async () => {
  await deviceImageSource.pickImage('gallery');
  expect([pickedFile.exists, convertedFile.exists]).toEqual([false, false]);
});

it('refuses a file of another type without deleting it', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createResult({ type: null }));
  await expect(deviceImageSource.pickImage('gallery')).rejects.toThrow(UnreadableImageError);
  expect(pickedFile.exists).toBe(true);
});

it('refuses a file that the platform cannot decode', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createResult({ width: -1, height: -1 }));
  loadAsync.mockRejectedValue(new Error('Failed to load an image'));
  await expect(deviceImageSource.pickImage('gallery')).rejects.toThrow(UnreadableImageError);
});

it('gives nothing when the user cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceImageSource.pickImage('gallery')).toBeUndefined();
});

it('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(deviceImageSource.pickImage('camera')).rejects.toThrow(PermissionDeniedError);
});

it('reports the denied storage permission that the camera needs before Android 10', async () => {
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(deviceImageSource.pickImage('camera')).rejects.toThrow(PermissionDeniedError);
});

it('recovers a picture that was chosen while the activity was destroyed', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createResult());
  expect(await deviceImageSource.takePendingImage()).toEqual(PICTURE);
});
