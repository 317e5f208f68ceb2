import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import type { DocumentViewer } from '../DocumentViewer';
import { toFileUri } from './fileUri';
import { parseNativeError } from './nativeError';

export function createDocumentViewer(): DocumentViewer {
  return {
    async openDocument(path, mimeType, title) {
      try {
        await viewDocument({ uri: toFileUri(path), mimeType, headerTitle: title });
        return 'opened';
      } catch (error) {
        const { code } = parseNativeError(error);
        if (code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) return 'unsupported';
        throw error;
      }
    },
  };
}
