import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { DocumentSource, SourceDocument } from '../documentSource';

const FILE_URI = /^(content|file):/i;

/** iOS copies an opened file to Documents/Inbox and a picked one to tmp/<bundle id>-Inbox. */
const IOS_INBOX_URI = /\/Data\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

function openDocument(uri: string): SourceDocument {
  const file = new File(uri);
  return {
    byteCount: file.size,
    readBytes: () => file.bytes(),
    release() {
      if (Platform.OS === 'ios' && IOS_INBOX_URI.test(uri) && file.exists) {
        file.delete();
      }
    },
  };
}

export const deviceDocumentSource: DocumentSource = {
  async pickDocument() {
    // A save has no MIME type of its own. A copy to the cache would precede the size check.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0].uri;
  },

  openDocument: (uri) => Promise.resolve(uri).then(openDocument),

  async getLaunchUri() {
    const url = await getInitialURL();
    return url !== null && FILE_URI.test(url) ? url : undefined;
  },

  addOpenListener(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      if (FILE_URI.test(url)) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
