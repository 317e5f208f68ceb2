import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileStore } from '../FileStore';
import { toFileUri } from './fileUri';
import { throwIfDiskFull } from './nativeError';

async function getFreeByteCount(): Promise<number> {
  return (await fs.getFSInfo()).freeSpace;
}

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function readBytes(path: string, maxByteCount?: number): Promise<Uint8Array> {
  if (maxByteCount === undefined) return fromBase64(await fs.readFile(path, 'base64'));
  // Android rejects a `read` of an empty file, and iOS takes a length of 0 as the whole file.
  const byteCount = Math.min(maxByteCount, await getFileSize(path));
  if (byteCount === 0) return new Uint8Array();
  return fromBase64(await fs.read(path, byteCount, 0, 'base64'));
}

/** Runs `write`, which creates `path`, and deletes its partial output if it fails. */
async function createFile(path: string, write: () => Promise<void>, byteCount = 0): Promise<void> {
  // Android would overwrite the file, and the cleanup below would delete it on iOS.
  if (await fs.exists(path)) throw new Error(`The destination exists (path=${path}).`);
  try {
    await write();
  } catch (error) {
    await throwIfDiskFull(error, { getFreeByteCount }, byteCount).finally(() => deletePath(path));
    throw error;
  }
}

/** Writes beside `path` first, so that a failed write keeps the previous content. */
async function writeText(path: string, text: string): Promise<void> {
  const partialPath = `${path}.partial`;
  await deletePath(partialPath);
  await createFile(partialPath, () => fs.writeFile(partialPath, text, 'utf8'), text.length);
  await deletePath(path);
  await fs.moveFile(partialPath, path);
}

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    await throwIfDiskFull(error, { getFreeByteCount });
    throw error;
  }
}

async function listFileNames(directory: string): Promise<string[]> {
  if (!(await fs.exists(directory))) return [];
  const items = await fs.readDir(directory);
  return items.filter((item) => item.isFile()).map((item) => item.name);
}

export function createFileStore(): FileStore {
  return {
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    hasFile: async (path) => (await fs.exists(path)) && (await fs.stat(path)).isFile(),
    getFileSize,
    getFreeByteCount,
    readBytes,
    readText: (path) => fs.readFile(path, 'utf8'),
    writeText,
    copyFile: (sourcePath, destinationPath) =>
      createFile(destinationPath, () => fs.copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      createFile(destinationPath, () => fs.moveFile(sourcePath, destinationPath)),
    deletePath,
    createDirectory,
    listFileNames,
    computeSha256: (path) => fs.hash(path, 'sha256'),
    getImageUri: toFileUri,
  };
}
