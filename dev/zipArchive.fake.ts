import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js';
import { InvalidArchiveError, WrongPassphraseError, type ZipArchive } from '../src/api/ZipArchive';
import { writeNewFile, type FakeFileStore } from './fileStore.fake';

const AES_256_STRENGTH = 3;

function toArchiveError(cause: unknown): Error {
  const { message } = cause as Error;
  return message === ERR_INVALID_PASSWORD || message === ERR_ENCRYPTED
    ? new WrongPassphraseError(message, { cause })
    : new InvalidArchiveError(message, { cause });
}

async function readFileEntries(zipBytes: Uint8Array): Promise<FileEntry[]> {
  try {
    const entries = await new ZipReader(new Uint8ArrayReader(zipBytes)).getEntries();
    return entries.filter((entry) => !entry.directory);
  } catch (error) {
    throw toArchiveError(error);
  }
}

async function readEntryBytes(entry: FileEntry, passphrase: string | null): Promise<Uint8Array> {
  if (entry.filename.split('/').includes('..')) {
    throw new InvalidArchiveError(`The entry leaves outputDirectory (path=${entry.filename}).`);
  }
  try {
    return await entry.getData(new Uint8ArrayWriter(), {
      password: passphrase ?? undefined,
      checkSignature: true,
      useWebWorkers: false,
    });
  } catch (error) {
    throw toArchiveError(error);
  }
}

/** Reads and writes real ZIP files, with WinZip AES-256, in `fileStore`. */
export function createFakeZipArchive(fileStore: FakeFileStore): ZipArchive {
  return {
    async createZip(sourceDirectory, zipPath, { passphrase, onProgress }) {
      if (!fileStore.hasDirectory(sourceDirectory)) {
        throw new Error(`ENOENT (sourceDirectory=${sourceDirectory}).`);
      }
      const prefix = `${sourceDirectory}/`;
      const sourceFiles = [...fileStore.files].filter(([path]) => path.startsWith(prefix));
      const writer = new ZipWriter(new Uint8ArrayWriter(), {
        password: passphrase ?? undefined,
        encryptionStrength: AES_256_STRENGTH,
        useWebWorkers: false,
      });
      for (const [index, [path, bytes]] of sourceFiles.entries()) {
        await writer.add(path.slice(prefix.length), new Uint8ArrayReader(bytes));
        onProgress?.((index + 1) / sourceFiles.length);
      }
      writeNewFile(fileStore, zipPath, await writer.close());
    },

    async listEntries(zipPath) {
      const entries = await readFileEntries(await fileStore.readBytes(zipPath));
      return entries.map((entry) => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    async extractZip(zipPath, outputDirectory, { passphrase, onProgress }) {
      const entries = await readFileEntries(await fileStore.readBytes(zipPath));
      await fileStore.createDirectory(outputDirectory);
      for (const [index, entry] of entries.entries()) {
        const bytes = await readEntryBytes(entry, passphrase);
        fileStore.writeBytes(`${outputDirectory}/${entry.filename}`, bytes);
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
