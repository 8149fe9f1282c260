import type { ExportedFile } from '../src/services/appServices';

export function createWebFormPart({ name, mimeType, bytes }: ExportedFile): Blob {
  return new File([new Uint8Array(bytes)], name, { type: mimeType });
}
