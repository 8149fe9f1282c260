import type { ExportedFile } from '../appServices';

/** React Native's `Blob` cannot hold bytes. Expo's `fetch` reads these three members of a part. */
export function createDeviceFormPart({ name, mimeType, bytes }: ExportedFile): Blob {
  const part = { name, type: mimeType, bytes: () => Promise.resolve(bytes) };
  return part as unknown as Blob;
}
