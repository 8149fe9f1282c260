import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentSource } from '../../src/services/documentSource';

/** A file that is dropped on the page stands in for "Open with". */
export const browserDocumentSource: DocumentSource = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0].uri;
  },

  async openDocument(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      byteCount: blob.size,
      readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  getLaunchUri: () => Promise.resolve(undefined),

  addOpenListener(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    function handleDrop(event: DragEvent): void {
      const file = event.dataTransfer?.files.item(0);
      if (file) {
        event.preventDefault();
        listener(URL.createObjectURL(file));
      }
    }
    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
