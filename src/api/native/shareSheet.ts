import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';
import { toFileUri } from './fileUri';

export function createShareSheet(): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
    },

    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
