import {
  createWorkDirectory,
  deleteTemporaryPath,
  getEvidencePath,
  listEvidenceFileNames,
} from '../../api/filePaths';
import type { FileStore } from '../../api/FileStore';
import { computeChecksum, writeManifest, writeRecordFiles } from '../../api/repository/recordFiles';
import { sumByteCounts } from '../../domain/backup/archiveEntries';
import type { FileChecksum, Manifest } from '../../domain/backup/manifest';
import { countMissingFiles, listEvidenceFiles } from '../../domain/backup/recordSummary';
import type { Instant } from '../../domain/date/types';
import { EVIDENCE_DIRECTORY_NAME } from '../../domain/record/directoryNames';
import type { PortableRecords } from '../../domain/record/records';
import type { EvidenceFile } from '../../domain/record/types';
import { selectRecords } from '../selectors';
import { readTime } from '../timeSlice';
import type { AppThunk } from '../types';
import { recordBackup } from './backupStatus';
import { assertFreeSpace } from './diskSpace';
import { ProgressReporter, type TaskOptions } from './ProgressReporter';

export interface SavedBackup {
  fileName: string;
  sizeBytes: number;
  isEncrypted: boolean;
  /** Evidence files that were already absent from this device. Their records are included. */
  missingFileCount: number;
}

async function listPresentFiles(
  fileStore: FileStore,
  records: PortableRecords,
): Promise<EvidenceFile[]> {
  const remainingNames = await listEvidenceFileNames(fileStore);
  // Deleting each name as it matches also lists a file once if two records share it.
  return listEvidenceFiles(records).filter((file) => remainingNames.delete(file.relativePath));
}

/** Fills `directory` with the contents of the archive. */
async function writeContents(
  fileStore: FileStore,
  directory: string,
  records: PortableRecords,
  createdAt: Instant,
  reporter: ProgressReporter,
): Promise<Manifest> {
  await reporter.reportAndYield('writeRecords', 0);
  await fileStore.createDirectory(directory);
  const recordFiles = await writeRecordFiles(fileStore, `${directory}/`, records, (fraction) =>
    reporter.reportAndYield('writeRecords', fraction),
  );

  const files = await listPresentFiles(fileStore, records);
  // The evidence is stored twice for a time: in `directory`, and in the archive.
  await assertFreeSpace(fileStore, 2 * sumByteCounts(files) + sumByteCounts(recordFiles));

  const evidenceDirectory = `${directory}/${EVIDENCE_DIRECTORY_NAME}`;
  const evidenceFiles: FileChecksum[] = [];
  if (files.length > 0) await fileStore.createDirectory(evidenceDirectory);
  for (const { relativePath } of files) {
    await reporter.reportAndYield('collectEvidence', evidenceFiles.length / files.length);
    const sourcePath = getEvidencePath(fileStore, relativePath);
    await fileStore.copyFile(sourcePath, `${evidenceDirectory}/${relativePath}`);
    evidenceFiles.push(await computeChecksum(fileStore, `${evidenceDirectory}/`, relativePath));
  }

  const manifest = { createdAt, settings: records.settings, recordFiles, evidenceFiles };
  await writeManifest(fileStore, `${directory}/`, manifest);
  return manifest;
}

/** A null `passphrase` turns encryption off. Resolves with null if the save dialog is cancelled. */
export function createBackup(
  passphrase: string | null,
  options: TaskOptions = {},
): AppThunk<SavedBackup | null> {
  return async (dispatch, getState, { services }) => {
    const { clock, createId, filePicker, fileStore, zipArchive } = services;
    const reporter = new ProgressReporter(options);
    const records = selectRecords(getState());
    const { now, currentDate } = readTime(clock);
    const fileName = `lanyard-backup-${currentDate}.zip`;
    const workDirectory = await createWorkDirectory(fileStore, createId());
    const contentDirectory = `${workDirectory}/content`;
    const zipPath = `${workDirectory}/${fileName}`;

    try {
      const manifest = await writeContents(fileStore, contentDirectory, records, now, reporter);
      await reporter.reportAndYield('createArchive', 0);
      await zipArchive.createZip(contentDirectory, zipPath, {
        passphrase,
        onProgress: (fraction) => reporter.report('createArchive', fraction),
      });
      // Frees the space that saving the archive to this device needs.
      await deleteTemporaryPath(fileStore, contentDirectory);
      const sizeBytes = await fileStore.getFileSize(zipPath);

      await reporter.reportAndYield('saveArchive', null);
      if (!(await filePicker.saveDocument(zipPath, 'application/zip'))) return null;
      await dispatch(recordBackup(records, now));
      const savedNames = new Set(manifest.evidenceFiles.map(({ name }) => name));
      const missingFileCount = countMissingFiles(records, savedNames);
      return { fileName, sizeBytes, isEncrypted: passphrase !== null, missingFileCount };
    } finally {
      await deleteTemporaryPath(fileStore, workDirectory);
    }
  };
}
