import {
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import type { FileStore } from '../FileStore';
import {
  InvalidArchiveError,
  WrongPassphraseError,
  type ZipArchive,
  type ZipEntry,
  type ZipOptions,
} from '../ZipArchive';
import { parseNativeError, throwIfDiskFull } from './nativeError';

/** iOS reports these as `WRONG_PASSWORD`, although the passphrase passed its verification. */
const DAMAGED_ENTRY_MESSAGE_PATTERN = /^failed to (read|extract) zip entry/;

async function runWithProgress(
  operation: () => Promise<string>,
  onProgress: ZipOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

function toArchiveError(error: unknown): Error {
  const { code, message } = parseNativeError(error);
  return code === ErrorCodes.WRONG_PASSWORD && !DAMAGED_ENTRY_MESSAGE_PATTERN.test(message)
    ? new WrongPassphraseError(message, { cause: error })
    : new InvalidArchiveError(message, { cause: error });
}

async function listEntries(zipPath: string): Promise<ZipEntry[]> {
  try {
    return (await listContents(zipPath))
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
  } catch (error) {
    throw new InvalidArchiveError(parseNativeError(error).message, { cause: error });
  }
}

export function createZipArchive(fileStore: FileStore): ZipArchive {
  return {
    listEntries,

    async createZip(sourceDirectory, zipPath, { passphrase, onProgress }) {
      if (passphrase === '') throw new Error('passphrase must be null or non-empty.');
      // Android would append to the existing archive.
      if (await fileStore.hasFile(zipPath)) throw new Error(`zipPath exists (${zipPath}).`);
      try {
        await runWithProgress(
          () =>
            passphrase === null
              ? zip(sourceDirectory, zipPath)
              : zipWithPassword(sourceDirectory, zipPath, passphrase, EncryptionMethods.AES_256),
          onProgress,
        );
      } catch (error) {
        await throwIfDiskFull(error, fileStore).finally(() => fileStore.deletePath(zipPath));
        throw error;
      }
    },

    async extractZip(zipPath, outputDirectory, { passphrase, onProgress }) {
      const isEncrypted = (await listEntries(zipPath)).some((entry) => entry.isEncrypted);
      if (isEncrypted && !passphrase) {
        throw new WrongPassphraseError('The archive is encrypted and passphrase is empty.');
      }
      try {
        await runWithProgress(
          () =>
            isEncrypted && passphrase
              ? unzipWithPassword(zipPath, outputDirectory, passphrase)
              : unzip(zipPath, outputDirectory),
          onProgress,
        );
      } catch (error) {
        const archiveError = toArchiveError(error);
        if (archiveError instanceof InvalidArchiveError) await throwIfDiskFull(error, fileStore);
        throw archiveError;
      }
    },
  };
}
