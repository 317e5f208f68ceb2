import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { FileStore } from '../src/api/FileStore';
import { DiskFullError } from '../src/domain/error/DiskFullError';

const CACHE_DIRECTORY = '/app/Caches';
const DEFAULT_CAPACITY_BYTE_COUNT = 64 * 1024 ** 3;
const MAX_FILE_NAME_BYTE_COUNT = 255;

export interface FakeFileStore extends FileStore {
  /** Contents by absolute path. */
  readonly files: Map<string, Uint8Array>;
  capacityByteCount: number;
  /** Creates missing parents and replaces an existing file. Throws `DiskFullError`. */
  writeBytes(path: string, bytes: Uint8Array): void;
  hasDirectory(path: string): boolean;
  /** Changes `documentsDirectory` and moves its contents, as an iOS update does. */
  moveDocumentsDirectory(): void;
}

interface FakeFileStoreOptions {
  initialFiles?: Iterable<readonly [string, Uint8Array]>;
  /** Called for each written file, and with null `bytes` for each deleted file. */
  onChange?: (path: string, bytes: Uint8Array | null) => void;
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function isAtOrInside(path: string, directory: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

function assertValidPath(path: string): void {
  const hasInvalidSegment = path
    .split('/')
    .slice(1)
    .some(
      (segment) =>
        ['', '.', '..'].includes(segment) ||
        utf8fromStringLoose(segment).length > MAX_FILE_NAME_BYTE_COUNT,
    );
  if (!path.startsWith('/') || hasInvalidSegment) throw new Error(`EINVAL (path=${path}).`);
}

export function createFakeFileStore(options: FakeFileStoreOptions = {}): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  const directories = new Set<string>();
  let installationCount = 1;

  function getDocumentsDirectory(): string {
    return `/app/Documents-${installationCount}`;
  }

  function addDirectory(path: string): void {
    if (path === '' || directories.has(path)) return;
    if (files.has(path)) throw new Error(`ENOTDIR (path=${path}).`);
    addDirectory(getParentDirectory(path));
    directories.add(path);
  }

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT (path=${path}).`);
    return bytes;
  }

  function getFreeByteCount(): number {
    let freeByteCount = store.capacityByteCount;
    files.forEach((bytes) => (freeByteCount -= bytes.length));
    return Math.max(0, freeByteCount);
  }

  function assertCapacity(byteCount: number): void {
    // Summing every file on each write would make large scenarios quadratic.
    if (store.capacityByteCount === DEFAULT_CAPACITY_BYTE_COUNT) return;
    if (byteCount > getFreeByteCount()) throw new DiskFullError();
  }

  function assertParentExists(path: string): void {
    const parent = getParentDirectory(path);
    if (!directories.has(parent)) throw new Error(`ENOENT (directory=${parent}).`);
  }

  function assertNewDestination(path: string): void {
    assertParentExists(path);
    if (files.has(path)) throw new Error(`EEXIST (path=${path}).`);
  }

  function putFile(path: string, bytes: Uint8Array): void {
    assertValidPath(path);
    if (directories.has(path)) throw new Error(`EISDIR (path=${path}).`);
    addDirectory(getParentDirectory(path));
    files.set(path, bytes);
    options.onChange?.(path, bytes);
  }

  function removeFile(path: string): void {
    if (files.delete(path)) options.onChange?.(path, null);
  }

  function renameFile(sourcePath: string, destinationPath: string): void {
    putFile(destinationPath, getBytes(sourcePath));
    removeFile(sourcePath);
  }

  function listPathsInside(paths: Iterable<string>, directory: string): string[] {
    return [...paths].filter((path) => isAtOrInside(path, directory));
  }

  const store: FakeFileStore = {
    files,
    capacityByteCount: DEFAULT_CAPACITY_BYTE_COUNT,
    cacheDirectory: CACHE_DIRECTORY,
    get documentsDirectory() {
      return getDocumentsDirectory();
    },

    hasFile: async (path) => files.has(path),
    hasDirectory: (path) => directories.has(path),
    getFileSize: async (path) => getBytes(path).length,
    getFreeByteCount: async () => getFreeByteCount(),
    readBytes: async (path, maxByteCount) =>
      Uint8Array.from(getBytes(path).subarray(0, maxByteCount)),
    readText: async (path) => utf8toStringLoose(getBytes(path)),
    computeSha256: async (path) => toHex(sha256(getBytes(path))),

    writeBytes(path, bytes) {
      assertCapacity(bytes.length);
      putFile(path, bytes);
    },

    async writeText(path, text) {
      assertParentExists(path);
      store.writeBytes(path, utf8fromStringLoose(text));
    },

    async copyFile(sourcePath, destinationPath) {
      assertNewDestination(destinationPath);
      store.writeBytes(destinationPath, getBytes(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      assertNewDestination(destinationPath);
      renameFile(sourcePath, destinationPath);
    },

    async deletePath(path) {
      removeFile(path);
      if (!directories.has(path)) return;
      listPathsInside(files.keys(), path).forEach(removeFile);
      listPathsInside(directories, path).forEach((directory) => directories.delete(directory));
    },

    async createDirectory(path) {
      assertValidPath(path);
      addDirectory(path);
    },

    async listFileNames(directory) {
      return [...files.keys()]
        .filter((path) => getParentDirectory(path) === directory)
        .map(getFileName);
    },

    getImageUri(path) {
      const bytes = files.get(path);
      // Image decoders detect the format from the content, so one media type serves all formats.
      return `data:image/png;base64,${bytes ? toBase64(bytes) : ''}`;
    },

    moveDocumentsDirectory() {
      const previousDirectory = getDocumentsDirectory();
      installationCount += 1;
      for (const directory of listPathsInside(directories, previousDirectory)) {
        addDirectory(directory.replace(previousDirectory, getDocumentsDirectory()));
        directories.delete(directory);
      }
      for (const path of listPathsInside(files.keys(), previousDirectory)) {
        renameFile(path, path.replace(previousDirectory, getDocumentsDirectory()));
      }
    },
  };

  addDirectory(getDocumentsDirectory());
  addDirectory(CACHE_DIRECTORY);
  for (const [path, bytes] of options.initialFiles ?? []) {
    addDirectory(getParentDirectory(path));
    files.set(path, bytes);
  }
  return store;
}

/** Writes `bytes` as a native library would: `path` must not exist and its parent must. */
export function writeNewFile(fileStore: FakeFileStore, path: string, bytes: Uint8Array): void {
  if (fileStore.files.has(path)) throw new Error(`EEXIST (path=${path}).`);
  const parent = getParentDirectory(path);
  if (!fileStore.hasDirectory(parent)) throw new Error(`ENOENT (directory=${parent}).`);
  fileStore.writeBytes(path, bytes);
}
