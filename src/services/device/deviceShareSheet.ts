import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../appServices';
import { writeOutgoingFile } from './writeDeviceFile';

export const deviceShareSheet: ShareSheet = {
  async shareFile({ name, mimeType, bytes }) {
    await shareAsync(writeOutgoingFile(name, bytes).uri, { mimeType, dialogTitle: name });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
