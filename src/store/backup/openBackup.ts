import { strFromU8 } from 'fflate';
import type { PickedFile } from '../../api/FilePicker';
import { createWorkDirectory, deleteTemporaryPath } from '../../api/filePaths';
import type { FileStore } from '../../api/FileStore';
import { readManifest, readRecordFiles, verifyChecksum } from '../../api/repository/recordFiles';
import type { Services } from '../../api/Services';
import { InvalidArchiveError, WrongPassphraseError, type ZipEntry } from '../../api/ZipArchive';
import { sumByteCounts, validateArchiveEntries } from '../../domain/backup/archiveEntries';
import { BackupError } from '../../domain/backup/BackupError';
import type { FileChecksum } from '../../domain/backup/manifest';
import { countMissingFiles } from '../../domain/backup/recordSummary';
import type { Instant } from '../../domain/date/types';
import { EVIDENCE_DIRECTORY_NAME } from '../../domain/record/directoryNames';
import type { PortableRecords } from '../../domain/record/records';
import type { AppThunk } from '../types';
import { assertFreeSpace } from './diskSpace';
import { ProgressReporter, type TaskOptions } from './ProgressReporter';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** An archive whose entry list has been checked. The caller deletes `path` when it is done. */
export interface PickedBackup extends PickedFile {
  isEncrypted: boolean;
  extractedByteCount: number;
  /** What precedes the manifest's name in the archive; usually empty. */
  entryPrefix: string;
}

/** A fully validated backup. The caller deletes `workDirectory` when it is done. */
export interface OpenedBackup {
  kind: 'backup';
  fileName: string | null;
  createdAt: Instant;
  records: PortableRecords;
  missingFileCount: number;
  workDirectory: string;
  evidencePathPrefix: string;
  evidenceFiles: readonly FileChecksum[];
}

async function listEntries({ fileStore, zipArchive }: Services, path: string): Promise<ZipEntry[]> {
  try {
    return await zipArchive.listEntries(path);
  } catch (error) {
    if (!(error instanceof InvalidArchiveError)) throw error;
    // The entry list is at the end, so an interrupted download has only the signature.
    const signature = strFromU8(await fileStore.readBytes(path, ZIP_SIGNATURE.length), true);
    throw new BackupError(signature === ZIP_SIGNATURE ? 'damaged' : 'foreign', error);
  }
}

/** Extracts nothing. Resolves with null if the picker is cancelled. */
export function pickBackup(): AppThunk<PickedBackup | null> {
  return async (_, __, { services }) => {
    const file = await services.filePicker.pickDocument('backup');
    if (file === null) return null;
    try {
      const entries = await listEntries(services, file.path);
      return {
        ...file,
        entryPrefix: validateArchiveEntries(entries),
        isEncrypted: entries.some((entry) => entry.isEncrypted),
        extractedByteCount: sumByteCounts(entries),
      };
    } catch (error) {
      await deleteTemporaryPath(services.fileStore, file.path);
      throw error;
    }
  };
}

async function readContents(
  fileStore: FileStore,
  pathPrefix: string,
  reporter: ProgressReporter,
): Promise<Omit<OpenedBackup, 'kind' | 'fileName' | 'workDirectory'>> {
  await reporter.reportAndYield('verifyRecords', 0);
  const manifest = await readManifest(fileStore, pathPrefix);
  const records = await readRecordFiles(fileStore, pathPrefix, manifest, (fraction) =>
    reporter.reportAndYield('verifyRecords', fraction),
  );

  const { createdAt, evidenceFiles } = manifest;
  const evidencePathPrefix = `${pathPrefix}${EVIDENCE_DIRECTORY_NAME}/`;
  for (const [index, evidenceFile] of evidenceFiles.entries()) {
    await reporter.reportAndYield('verifyEvidence', index / evidenceFiles.length);
    await verifyChecksum(fileStore, evidencePathPrefix, evidenceFile);
  }
  const fileNames = new Set(evidenceFiles.map(({ name }) => name));
  const missingFileCount = countMissingFiles(records, fileNames);
  return { createdAt, records, missingFileCount, evidencePathPrefix, evidenceFiles };
}

/** Extracts and validates `backup` in the temporary directory. It changes no record. */
export function openBackup(
  backup: PickedBackup,
  passphrase: string | null,
  options: TaskOptions = {},
): AppThunk<OpenedBackup> {
  return async (_, __, { services: { createId, fileStore, zipArchive } }) => {
    const reporter = new ProgressReporter(options);
    await assertFreeSpace(fileStore, backup.extractedByteCount);
    const workDirectory = await createWorkDirectory(fileStore, createId());
    try {
      await reporter.reportAndYield('extractArchive', 0);
      await zipArchive.extractZip(backup.path, workDirectory, {
        passphrase,
        onProgress: (fraction) => reporter.report('extractArchive', fraction),
      });
      const pathPrefix = `${workDirectory}/${backup.entryPrefix}`;
      const contents = await readContents(fileStore, pathPrefix, reporter);
      return { kind: 'backup', fileName: backup.fileName, workDirectory, ...contents };
    } catch (error) {
      await deleteTemporaryPath(fileStore, workDirectory);
      if (error instanceof WrongPassphraseError) throw new BackupError('wrongPassphrase', error);
      if (error instanceof InvalidArchiveError) throw new BackupError('damaged', error);
      throw error;
    }
  };
}
