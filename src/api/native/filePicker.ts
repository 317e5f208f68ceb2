import { errorCodes, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type OptionsCommon,
} from 'react-native-image-picker';
import { UserFacingError } from '../../domain/error/UserFacingError';
import type { DocumentKind, FilePicker, PhotoSource, PickedFile } from '../FilePicker';
import { getTemporaryDirectory } from '../filePaths';
import type { FileStore } from '../FileStore';
import { FileTooLargeError } from '../FileTooLargeError';
import { parseFileUri, toFileUri } from './fileUri';
import { parseNativeError, toUserFacingError } from './nativeError';

/** A quality below 1 makes both systems re-encode the photo, which drops its location data. */
const PHOTO_OPTIONS: OptionsCommon = { mediaType: 'photo', quality: 0.9 };

const PHOTO_MESSAGES: Record<ErrorCode, string> = {
  camera_unavailable: 'This device has no camera available. Choose a photo or a document instead.',
  permission: 'Lanyard needs permission to do this. You can allow it in your device’s Settings.',
  others: 'That photo could not be read. Try again, or choose another.',
};
const DOCUMENT_MESSAGE = 'That file could not be read. Try again, or choose another.';
const SAVE_MESSAGE = 'The file could not be saved there. Try again, or choose another location.';

function getTypeFilter(kind: DocumentKind): string[] {
  const isAndroid = Platform.OS === 'android';
  // Android providers label CSV and ZIP files inconsistently, and the picker disables mismatches.
  switch (kind) {
    case 'evidence':
      return [types.pdf, types.images];
    case 'spreadsheet':
      return isAndroid
        ? [types.xlsx, types.xls, 'text/*', 'application/csv', 'application/octet-stream']
        : [types.xlsx, types.xls, 'public.text'];
    case 'backup':
      return isAndroid
        ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream']
        : [types.zip];
  }
}

async function saveDocument(path: string, mimeType: string): Promise<boolean> {
  const [result] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType,
    copy: true,
  });
  if (result.error) throw new Error(result.error);
  return true;
}

async function handleRejection<Result>(
  operation: Promise<Result>,
  cancelResult: Result,
  failureMessage: string,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (parseNativeError(error).code === errorCodes.OPERATION_CANCELED) return cancelResult;
    throw toUserFacingError(error, failureMessage);
  }
}

export function createFilePicker(fileStore: FileStore, createId: () => string): FilePicker {
  /** A `file://` URI is the picker's own temporary copy. A `content://` URI is the user's file. */
  async function deletePickerCopy(uri: string): Promise<void> {
    const path = parseFileUri(uri);
    if (path !== null) await fileStore.deletePath(path);
  }

  /**
   * Replaces the document picker's `keepLocalCopy`, which fails on an empty Android file and leaves
   * a partial copy in a directory that it does not report.
   */
  async function storePickedFile(uri: string): Promise<string> {
    const directory = getTemporaryDirectory(fileStore);
    const path = `${directory}/${createId()}`;
    try {
      await fileStore.createDirectory(directory);
      await fileStore.copyFile(parseFileUri(uri) ?? uri, path);
      return path;
    } finally {
      await deletePickerCopy(uri);
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PHOTO_OPTIONS);
    if (response.didCancel) return null;
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new UserFacingError(PHOTO_MESSAGES[response.errorCode ?? 'others'], {
        cause: response.errorMessage,
      });
    }
    // The reported name is generated, or has the extension of the format before re-encoding.
    return { path: await storePickedFile(uri), fileName: null };
  }

  async function pickDocument(kind: DocumentKind, maxByteCount = Infinity): Promise<PickedFile> {
    const [{ uri, name, size }] = await pick({ type: getTypeFilter(kind) });
    if ((size ?? 0) > maxByteCount) {
      await deletePickerCopy(uri);
      throw new FileTooLargeError(maxByteCount);
    }
    return { path: await storePickedFile(uri), fileName: name ?? null };
  }

  return {
    pickPhoto: (source) => handleRejection(pickPhoto(source), null, PHOTO_MESSAGES.others),
    pickDocument: (kind, maxByteCount) =>
      handleRejection<PickedFile | null>(pickDocument(kind, maxByteCount), null, DOCUMENT_MESSAGE),
    saveDocument: (path, mimeType) =>
      handleRejection(saveDocument(path, mimeType), false, SAVE_MESSAGE),
  };
}
