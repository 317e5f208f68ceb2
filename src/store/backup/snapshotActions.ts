import { listEvidenceFileNames } from '../../api/filePaths';
import { readManifest, readRecordFiles } from '../../api/repository/recordFiles';
import {
  getRecoveryDirectory,
  getSnapshotDirectory,
  listSnapshots,
  writeSnapshotFiles,
} from '../../api/repository/snapshotFiles';
import { BackupError, hasBackupErrorReason } from '../../domain/backup/BackupError';
import { countMissingFiles } from '../../domain/backup/recordSummary';
import type { Instant } from '../../domain/date/types';
import { UserFacingError } from '../../domain/error/UserFacingError';
import type { PortableRecords } from '../../domain/record/records';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';
import { ProgressReporter, type TaskOptions } from './ProgressReporter';

const DAMAGED_MESSAGE = 'The automatic copy on this device is damaged and cannot be restored.';
const NEWER_FORMAT_MESSAGE =
  'A newer version of Lanyard saved the automatic copy on this device. Update the app to restore it.';

export interface SnapshotListing {
  pathPrefix: string;
  createdAt: Instant;
}

/** A fully validated snapshot. */
export interface OpenedSnapshot {
  kind: 'snapshot';
  createdAt: Instant;
  records: PortableRecords;
  /** Evidence files that are not on this device. Their records are restored all the same. */
  missingFileCount: number;
}

/**
 * Runs in the write queue, so it cannot overlap a change or the deletion of all data. It must not
 * wait on a timer, as Android pauses timers in the background. Never rejects: after a failure the
 * snapshot stays stale, and the next call tries again.
 */
export function writeSnapshot(): AppThunk {
  return (dispatch, _, { services }) =>
    dispatch(
      commitChange({
        async apply(draft) {
          if (!draft.records.device.isSnapshotStale) return;
          await writeSnapshotFiles(services.fileStore, draft.records, draft.now, draft.createId());
          draft.update('device', { isSnapshotStale: false });
        },
      }),
    ).catch(() => undefined);
}

export function openSnapshot(
  pathPrefix: string,
  options: TaskOptions = {},
): AppThunk<OpenedSnapshot> {
  return async (_, __, { services: { fileStore } }) => {
    const reporter = new ProgressReporter(options);
    try {
      const manifest = await readManifest(fileStore, pathPrefix);
      const records = await readRecordFiles(fileStore, pathPrefix, manifest, (fraction) =>
        reporter.reportAndYield('verifyRecords', fraction),
      );
      const fileNames = await listEvidenceFileNames(fileStore);
      const missingFileCount = countMissingFiles(records, fileNames);
      return { kind: 'snapshot', createdAt: manifest.createdAt, records, missingFileCount };
    } catch (cause) {
      if (!(cause instanceof BackupError)) throw cause;
      const message = cause.reason === 'newerFormat' ? NEWER_FORMAT_MESSAGE : DAMAGED_MESSAGE;
      throw new UserFacingError(message, { cause });
    }
  };
}

/** Falls back to the previous snapshot if the newest is damaged. Resolves with null if none exists. */
export function openLatestSnapshot(options: TaskOptions = {}): AppThunk<OpenedSnapshot | null> {
  return async (dispatch, _, { services: { fileStore } }) => {
    const pathPrefixes = await listSnapshots(fileStore, getSnapshotDirectory(fileStore));
    for (const [index, pathPrefix] of pathPrefixes.entries()) {
      try {
        return await dispatch(openSnapshot(pathPrefix, options));
      } catch (error) {
        const isDamaged =
          error instanceof UserFacingError && !hasBackupErrorReason(error.cause, 'newerFormat');
        if (!isDamaged || index === pathPrefixes.length - 1) throw error;
      }
    }
    return null;
  };
}

/** Lists the snapshots that were kept when the user chose not to restore them, newest first. */
export function listDeclinedSnapshots(): AppThunk<SnapshotListing[]> {
  return async (_, __, { services: { fileStore } }) => {
    const listings: SnapshotListing[] = [];
    for (const pathPrefix of await listSnapshots(fileStore, getRecoveryDirectory(fileStore))) {
      const manifest = await readManifest(fileStore, pathPrefix).catch(() => null);
      if (manifest && manifest.recordFiles.length > 0) {
        listings.push({ pathPrefix, createdAt: manifest.createdAt });
      }
    }
    return listings;
  };
}
