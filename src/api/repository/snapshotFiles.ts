import { MANIFEST_FILE_NAME } from '../../domain/backup/manifest';
import type { Instant } from '../../domain/date/types';
import {
  RECOVERY_DIRECTORY_NAME,
  SNAPSHOT_DIRECTORY_NAME,
} from '../../domain/record/directoryNames';
import type { PortableRecords } from '../../domain/record/records';
import type { FileStore } from '../FileStore';
import { writeManifest, writeRecordFiles } from './recordFiles';

// A snapshot is the files that share the prefix `<sequence number>-<uuid>-`. The sequence number
// orders snapshots even if the clock changes. The UUID keeps a retried deletion of an old name
// from removing a new snapshot.

const SEQUENCE_DIGIT_COUNT = 8;

export function getSnapshotDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/${SNAPSHOT_DIRECTORY_NAME}`;
}

export function getRecoveryDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/${RECOVERY_DIRECTORY_NAME}`;
}

/** Returns the path prefix of each complete snapshot in `directory`, newest first. */
export async function listSnapshots(fileStore: FileStore, directory: string): Promise<string[]> {
  return (await fileStore.listFileNames(directory))
    .filter((name) => /^\d+-/.test(name) && name.endsWith(MANIFEST_FILE_NAME))
    .map((name) => `${directory}/${name.slice(0, -MANIFEST_FILE_NAME.length)}`)
    .sort()
    .reverse();
}

async function deleteSnapshotFiles(
  fileStore: FileStore,
  shouldDelete: (path: string) => boolean,
): Promise<void> {
  const directory = getSnapshotDirectory(fileStore);
  // Sorting deletes a manifest before its record files, so no partial snapshot stays listed.
  const names = (await fileStore.listFileNames(directory)).sort();
  for (const path of names.map((name) => `${directory}/${name}`).filter(shouldDelete)) {
    await fileStore.deletePath(path);
  }
}

/** Adds a snapshot, then deletes all others but the previous one. Uses no timer. */
export async function writeSnapshotFiles(
  fileStore: FileStore,
  records: PortableRecords,
  createdAt: Instant,
  uniqueId: string,
): Promise<void> {
  const directory = getSnapshotDirectory(fileStore);
  await fileStore.createDirectory(directory);
  const [previousPrefix] = await listSnapshots(fileStore, directory);
  const sequenceNumber = parseInt(previousPrefix?.slice(directory.length + 1) ?? '0', 10) + 1;
  const sequenceText = String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0');
  const pathPrefix = `${directory}/${sequenceText}-${uniqueId}-`;

  try {
    await writeManifest(fileStore, pathPrefix, {
      createdAt,
      settings: records.settings,
      recordFiles: await writeRecordFiles(fileStore, pathPrefix, records),
      evidenceFiles: [],
    });
  } catch (error) {
    await deleteSnapshotFiles(fileStore, (path) => path.startsWith(pathPrefix));
    throw error;
  }
  const retainedPrefixes = [pathPrefix, previousPrefix ?? pathPrefix];
  await deleteSnapshotFiles(
    fileStore,
    (path) => !retainedPrefixes.some((prefix) => path.startsWith(prefix)),
  );
}

/** Copies every snapshot into the recovery directory, where later snapshots do not replace it. */
export async function copySnapshotsToRecovery(fileStore: FileStore): Promise<void> {
  const snapshotDirectory = getSnapshotDirectory(fileStore);
  const recoveryDirectory = getRecoveryDirectory(fileStore);
  await fileStore.createDirectory(recoveryDirectory);
  for (const name of await fileStore.listFileNames(snapshotDirectory)) {
    // An interrupted attempt can have left a partial copy.
    await fileStore.deletePath(`${recoveryDirectory}/${name}`);
    await fileStore.copyFile(`${snapshotDirectory}/${name}`, `${recoveryDirectory}/${name}`);
  }
}
