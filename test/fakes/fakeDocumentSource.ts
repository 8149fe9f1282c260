import type { DocumentSource } from '../../src/services/documentSource';

export function createFakeDocumentSource() {
  const documents = new Map<string, { bytes: Uint8Array; byteCount: number }>();
  const listeners = new Set<(uri: string) => void>();

  const controls = {
    /** What the picker returns. Without it, the user closes the picker. */
    pickedUri: undefined as string | undefined,
    launchUri: undefined as string | undefined,
    readUris: [] as string[],
    releasedUris: [] as string[],
    /** Returns the new document's URI. */
    addDocument(bytes: Uint8Array, byteCount = bytes.length) {
      const uri = `content://documents/${documents.size}`;
      documents.set(uri, { bytes, byteCount });
      return uri;
    },
    openWithApp: (uri: string) => listeners.forEach((listener) => listener(uri)),
  };

  const source: DocumentSource = {
    pickDocument: () => Promise.resolve(controls.pickedUri),
    getLaunchUri: () => Promise.resolve(controls.launchUri),
    openDocument(uri) {
      const document = documents.get(uri);
      if (!document) {
        return Promise.reject(new Error(`No document has the URI ${uri}`));
      }
      return Promise.resolve({
        byteCount: document.byteCount,
        readBytes() {
          controls.readUris.push(uri);
          return Promise.resolve(document.bytes);
        },
        release: () => void controls.releasedUris.push(uri),
      });
    },
    addOpenListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return Object.assign(controls, source);
}
