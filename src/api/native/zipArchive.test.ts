import * as library from 'react-native-zip-archive';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { InvalidArchiveError, WrongPassphraseError } from '../ZipArchive';
import { createZipArchive } from './zipArchive';

jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  unzipWithPassword: jest.fn(),
  zip: jest.fn(),
  zipWithPassword: jest.fn(),
}));

const removeSubscription = jest.fn();
let fileStore;
let archive;

function createZip(passphrase, onProgress) {
  return archive.createZip('/source', '/backup.zip', { passphrase, onProgress });
}

function extractZip(passphrase, isEncrypted = true) {
  library.listContents.mockResolvedValue([{ path: 'a', size: 1, isDirectory: false, isEncrypted }]);
  return archive.extractZip('/backup.zip', '/output', { passphrase });
}

beforeEach(() => {
  jest.resetAllMocks();
  library.subscribe.mockReturnValue({ remove: removeSubscription });
  fileStore = createFakeFileStore();
  archive = createZipArchive(fileStore);
});

describe('createZip', () => {
  test('requests AES-256 in place of the default ZipCrypto', async () => {
    await createZip('secret');

    expect(library.zipWithPassword).toHaveBeenCalledWith(
      '/source',
      '/backup.zip',
      'secret',
      'AES-256',
    );
  });

  test('does not encrypt without a passphrase', async () => {
    await createZip(null);

    expect(library.zip).toHaveBeenCalledWith('/source', '/backup.zip');
  });

  test('refuses an empty passphrase', async () => {
    await expect(createZip('')).rejects.toThrow('passphrase');
  });

  test('refuses to append to an existing archive', async () => {
    fileStore.writeBytes('/backup.zip', Uint8Array.of(1));

    await expect(createZip(null)).rejects.toThrow('zipPath exists');

    expect(await fileStore.hasFile('/backup.zip')).toBe(true);
  });

  test('reports progress until it ends', async () => {
    const onProgress = jest.fn();
    library.zip.mockImplementation(async () =>
      library.subscribe.mock.calls[0][0]({ progress: 0.5 }),
    );

    await createZip(null, onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(removeSubscription).toHaveBeenCalled();
  });

  test('detects a full disk, then deletes the partial archive', async () => {
    fileStore.capacityByteCount = 12_000_000;
    library.zip.mockImplementation(async () => {
      fileStore.writeBytes('/backup.zip', new Uint8Array(12_000_000));
      throw { code: 'ERR_ZIP', message: 'unable to zip' };
    });

    await expect(createZip(null)).rejects.toThrow(DiskFullError);

    expect(fileStore.files.size).toBe(0);
  });
});

describe('listEntries', () => {
  test('lists files without directories', async () => {
    library.listContents.mockResolvedValue([
      { path: 'evidence/', size: 0, isDirectory: true, isEncrypted: false },
      { path: 'evidence/a.pdf', size: 7, isDirectory: false, isEncrypted: true },
    ]);

    expect(await archive.listEntries('/backup.zip')).toEqual([
      { path: 'evidence/a.pdf', sizeBytes: 7, isEncrypted: true },
    ]);
  });

  test('rejects a foreign file, which iOS reports as not found', async () => {
    library.listContents.mockRejectedValue({ code: 'ERR_FILE_NOT_FOUND' });

    await expect(archive.listEntries('/backup.zip')).rejects.toThrow(InvalidArchiveError);
  });
});

describe('extractZip', () => {
  test('decrypts with the passphrase', async () => {
    await extractZip('secret');

    expect(library.unzipWithPassword).toHaveBeenCalledWith('/backup.zip', '/output', 'secret');
  });

  test('ignores the passphrase for an archive without encryption', async () => {
    await extractZip('secret', false);

    expect(library.unzip).toHaveBeenCalledWith('/backup.zip', '/output');
  });

  test.each([null, ''])(
    'rejects the passphrase %p for an encrypted archive',
    async (passphrase) => {
      await expect(extractZip(passphrase)).rejects.toThrow(WrongPassphraseError);
    },
  );

  test.each([
    ['ERR_WRONG_PASSWORD', 'Wrong Password', WrongPassphraseError],
    [
      'ERR_WRONG_PASSWORD',
      'wrong password or failed to open encrypted zip entry',
      WrongPassphraseError,
    ],
    ['ERR_WRONG_PASSWORD', 'failed to read zip entry', InvalidArchiveError],
    [
      'ERR_WRONG_PASSWORD',
      'failed to extract zip entry (wrong password or corrupt archive)',
      InvalidArchiveError,
    ],
    ['ERR_UNSAFE_PATH', 'Found Zip Path Traversal Vulnerability', InvalidArchiveError],
    ['ERR_CORRUPT_ARCHIVE', 'invalid header', InvalidArchiveError],
    ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)', DiskFullError],
  ])('classifies %s "%s"', async (code, message, expectedError) => {
    library.unzipWithPassword.mockRejectedValue({ code, message });

    await expect(extractZip('secret')).rejects.toThrow(expectedError);
  });

  test('detects a full disk behind the write error that iOS reports', async () => {
    fileStore.capacityByteCount = 0;
    library.unzip.mockRejectedValue({
      code: 'ERR_UNZIP',
      message: 'failed to write extracted file',
    });

    await expect(extractZip(null, false)).rejects.toThrow(DiskFullError);
  });
});
