import { BackupError } from '../../domain/backup/BackupError';
import {
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  parseManifest,
  serializeManifest,
  type FileChecksum,
  type Manifest,
} from '../../domain/backup/manifest';
import { listRecordBlocks, RecordFileReader } from '../../domain/backup/recordBlocks';
import type { PortableRecords } from '../../domain/record/records';
import type { FileStore } from '../FileStore';

// Backups and snapshots share these files. The path of each is `pathPrefix` followed by its name.

/** Bounds the memory of one native call, and the time between two progress reports. */
const TARGET_FILE_LENGTH = 500_000;

/** Receives a fraction from 0 to 1. A rejection stops the work. */
type ProgressListener = (fraction: number) => Promise<void>;

export async function computeChecksum(
  fileStore: FileStore,
  pathPrefix: string,
  name: string,
): Promise<FileChecksum> {
  const path = pathPrefix + name;
  const sizeBytes = await fileStore.getFileSize(path);
  return { name, sizeBytes, sha256: await fileStore.computeSha256(path) };
}

export async function verifyChecksum(
  fileStore: FileStore,
  pathPrefix: string,
  { name, sizeBytes, sha256 }: FileChecksum,
): Promise<void> {
  const isPresent = await fileStore.hasFile(pathPrefix + name);
  const actual = isPresent ? await computeChecksum(fileStore, pathPrefix, name) : null;
  if (actual?.sizeBytes !== sizeBytes || actual.sha256 !== sha256) {
    throw new BackupError('damaged', new Error(`Missing file or wrong checksum (name=${name}).`));
  }
}

export async function writeRecordFiles(
  fileStore: FileStore,
  pathPrefix: string,
  records: PortableRecords,
  onProgress?: ProgressListener,
): Promise<FileChecksum[]> {
  const blocks = listRecordBlocks(records);
  const recordFiles: FileChecksum[] = [];
  let text = '';
  for (const [index, block] of blocks.entries()) {
    text += (text === '' ? '' : ',\n') + JSON.stringify(block);
    if (text.length < TARGET_FILE_LENGTH && index < blocks.length - 1) continue;
    const name = `records-${recordFiles.length + 1}.json`;
    await fileStore.writeText(pathPrefix + name, `[${text}]`);
    recordFiles.push(await computeChecksum(fileStore, pathPrefix, name));
    text = '';
    await onProgress?.((index + 1) / blocks.length);
  }
  return recordFiles;
}

/** Call it last: the manifest appears in one step, and marks the other files as complete. */
export async function writeManifest(
  fileStore: FileStore,
  pathPrefix: string,
  manifest: Manifest,
): Promise<void> {
  const path = pathPrefix + MANIFEST_FILE_NAME;
  await fileStore.writeText(`${path}.partial`, serializeManifest(manifest));
  await fileStore.moveFile(`${path}.partial`, path);
}

export async function readManifest(fileStore: FileStore, pathPrefix: string): Promise<Manifest> {
  const path = pathPrefix + MANIFEST_FILE_NAME;
  const sizeBytes = await fileStore.getFileSize(path);
  if (sizeBytes > MAX_MANIFEST_BYTE_COUNT) {
    throw new BackupError('damaged', new Error(`The manifest has sizeBytes=${sizeBytes}.`));
  }
  return parseManifest(await fileStore.readText(path));
}

/** Verifies each record file's checksum, then every field and link of its records. */
export async function readRecordFiles(
  fileStore: FileStore,
  pathPrefix: string,
  { recordFiles, settings }: Manifest,
  onProgress: ProgressListener,
): Promise<PortableRecords> {
  const reader = new RecordFileReader();
  for (const [index, recordFile] of recordFiles.entries()) {
    await verifyChecksum(fileStore, pathPrefix, recordFile);
    reader.addFile(await fileStore.readText(pathPrefix + recordFile.name));
    await onProgress((index + 1) / recordFiles.length);
  }
  return reader.buildRecords(settings);
}
