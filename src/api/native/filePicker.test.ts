import { pick, saveDocuments } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { FileTooLargeError } from '../FileTooLargeError';
import { createFilePicker } from './filePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'pdf', images: 'images', xls: 'xls', xlsx: 'xlsx', zip: 'zip' },
}));

const PICKED_PATH = '/app/Caches/temporary/id';
const INBOX_PATH = '/tmp/Inbox/100% done.pdf';
const INBOX_URI = 'file:///tmp/Inbox/100%25%20done.pdf';
const CONTENT_URI = 'content://provider/document/primary%3Alicense.pdf';
const BYTES = Uint8Array.of(1, 2, 3);

let fileStore;
let picker;

beforeEach(() => {
  jest.resetAllMocks();
  fileStore = createFakeFileStore();
  picker = createFilePicker(fileStore, () => 'id');
});

describe('pickPhoto', () => {
  test("replaces the picker's temporary file with a copy", async () => {
    fileStore.writeBytes('/tmp/photo.jpg', BYTES);
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });

    expect(await picker.pickPhoto('camera')).toEqual({ path: PICKED_PATH, fileName: null });
    expect([...fileStore.files]).toEqual([[PICKED_PATH, BYTES]]);
  });

  test.each([
    ['camera', launchCamera],
    ['library', launchImageLibrary],
  ])('has a %s photo re-encoded, which removes its location', async (source, launchPicker) => {
    launchPicker.mockResolvedValue({ didCancel: true });

    await picker.pickPhoto(source);

    expect(launchPicker.mock.calls[0][0].quality).toBeLessThan(1);
  });

  test('resolves with null on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await picker.pickPhoto('library')).toBeNull();
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, 'no camera'],
    [{ errorCode: 'permission' }, 'needs permission'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'could not be read'],
    [{ assets: [] }, 'could not be read'],
    [{ assets: [{}] }, 'could not be read'],
    [{ assets: [{ uri: 'file:///tmp/never-written.jpg' }] }, 'could not be read'],
  ])('explains the response %j', async (response, expectedMessage) => {
    launchCamera.mockResolvedValue(response);

    const result = picker.pickPhoto('camera');

    await expect(result).rejects.toThrow(UserFacingError);
    await expect(result).rejects.toThrow(expectedMessage);
  });
});

describe('pickDocument', () => {
  test('replaces the iOS inbox file with a copy, decoding its URI once', async () => {
    fileStore.writeBytes(INBOX_PATH, BYTES);
    pick.mockResolvedValue([{ uri: INBOX_URI, name: '100% done.pdf', size: 3 }]);

    const file = await picker.pickDocument('evidence', 3);

    expect(file).toEqual({ path: PICKED_PATH, fileName: '100% done.pdf' });
    expect([...fileStore.files]).toEqual([[PICKED_PATH, BYTES]]);
  });

  test('copies an Android content URI and keeps the original', async () => {
    fileStore.files.set(CONTENT_URI, BYTES);
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'license.pdf', size: 3 }]);

    await picker.pickDocument('evidence');

    expect([...fileStore.files.keys()]).toEqual([CONTENT_URI, PICKED_PATH]);
  });

  test('accepts a file whose name, size and type are null', async () => {
    fileStore.files.set(CONTENT_URI, BYTES);
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: null, size: null, type: null }]);

    expect(await picker.pickDocument('backup', 1)).toEqual({ path: PICKED_PATH, fileName: null });
  });

  test('refuses a file above maxByteCount and leaves no copy', async () => {
    fileStore.writeBytes(INBOX_PATH, BYTES);
    pick.mockResolvedValue([{ uri: INBOX_URI, size: 3 }]);

    await expect(picker.pickDocument('evidence', 2)).rejects.toThrow(FileTooLargeError);

    expect(fileStore.files.size).toBe(0);
  });

  test('reports a full disk and leaves no copy', async () => {
    fileStore.writeBytes(INBOX_PATH, BYTES);
    fileStore.capacityByteCount = 4;
    pick.mockResolvedValue([{ uri: INBOX_URI, size: 3 }]);

    await expect(picker.pickDocument('evidence')).rejects.toThrow(DiskFullError);

    expect(fileStore.files.size).toBe(0);
  });

  test('resolves with null on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pickDocument('spreadsheet')).toBeNull();
  });

  test('explains a picker failure', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(picker.pickDocument('spreadsheet')).rejects.toThrow(UserFacingError);
  });

  test('explains a file that its provider cannot deliver', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, size: 3 }]);

    await expect(picker.pickDocument('evidence')).rejects.toThrow('could not be read');
  });
});

describe('saveDocument', () => {
  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await picker.saveDocument('/cache/My backup.zip', 'application/zip')).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/My%20backup.zip'],
      fileName: 'My backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves with false on cancel', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.saveDocument('/cache/backup.zip', 'application/zip')).toBe(false);
  });

  test('rejects when the result contains an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied to the destination file' }]);

    const result = picker.saveDocument('/cache/backup.zip', 'application/zip');

    await expect(result).rejects.toThrow('could not be saved');
  });
});
