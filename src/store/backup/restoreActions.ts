import { readRawValues, readSingleton, saveRawValues } from '../../api/repository/rawValues';
import { copySnapshotsToRecovery } from '../../api/repository/snapshotFiles';
import { sumByteCounts } from '../../domain/backup/archiveEntries';
import { renameEvidenceFiles, replaceRecords } from '../../domain/backup/restoreChanges';
import { commitChange, type Change } from '../commitChange';
import type { AppThunk } from '../types';
import { recordBackup } from './backupStatus';
import { assertFreeSpace } from './diskSpace';
import type { OpenedBackup } from './openBackup';
import { ProgressReporter, type TaskOptions } from './ProgressReporter';
import type { OpenedSnapshot } from './snapshotActions';

export type RestoreSource = OpenedBackup | OpenedSnapshot;

interface Replacement extends Pick<Change<void>, 'apply' | 'fileCopies' | 'onFileCopied'> {
  /** True when the user passes over the snapshot that the recovery screen offers. */
  isSnapshotDeclined: boolean;
}

/** Before it overwrites a store that did not load, it saves what is left in the recovery directory. */
function commitReplacement({ isSnapshotDeclined, ...change }: Replacement): AppThunk {
  return (dispatch, getState, { services: { fileStore, keyValueStore } }) =>
    dispatch(
      commitChange({
        ...change,
        isRecovery: true,
        isLimitExempt: true,
        async apply(draft) {
          if (getState().storage.status !== 'ready') {
            const rawValues = await readRawValues(keyValueStore);
            await saveRawValues(fileStore, rawValues, draft.createId());
            if (isSnapshotDeclined) await copySnapshotsToRecovery(fileStore);
            // Recovering must neither turn the app lock off nor end Pro while offline.
            const isAppLockEnabled = readSingleton(rawValues, 'device').isAppLockEnabled === true;
            draft.update('device', { isAppLockEnabled, isSnapshotStale: true });
            const { isPro, lastEntitlementCheck = null } = readSingleton(rawValues, 'entitlement');
            if (isPro === true) draft.update('entitlement', { isPro, lastEntitlementCheck });
          }
          await change.apply(draft);
        },
      }),
    );
}

function restoreBackup(backup: OpenedBackup, reporter: ProgressReporter): AppThunk {
  return async (dispatch, _, { services: { createId, fileStore } }) => {
    await assertFreeSpace(fileStore, sumByteCounts(backup.evidenceFiles));
    const fileNames = new Set(backup.evidenceFiles.map(({ name }) => name));
    const { records, renamedFiles } = renameEvidenceFiles(backup.records, fileNames, createId);
    await dispatch(
      commitReplacement({
        isSnapshotDeclined: true,
        apply: (draft) => replaceRecords(draft, records),
        fileCopies: renamedFiles.map(({ previousName, name }) => ({
          sourcePath: backup.evidencePathPrefix + previousName,
          relativePath: name,
        })),
        onFileCopied(copiedCount) {
          reporter.throwIfCancelled();
          const fraction = copiedCount / renamedFiles.length;
          if (fraction < 1) reporter.report('restoreEvidence', fraction);
          else reporter.report('restoreRecords', null);
        },
      }),
    );
    await dispatch(recordBackup(records, backup.createdAt));
  };
}

/** Replaces all records or none. A snapshot's evidence files are already in place. */
export function restoreRecords(source: RestoreSource, options: TaskOptions = {}): AppThunk {
  return async (dispatch) => {
    const reporter = new ProgressReporter(options);
    await reporter.reportAndYield('restoreRecords', null);
    if (source.kind === 'backup') return dispatch(restoreBackup(source, reporter));
    return dispatch(
      commitReplacement({
        isSnapshotDeclined: false,
        apply: (draft) => replaceRecords(draft, source.records),
      }),
    );
  };
}

/** Writes an empty store over one that did not load. Snapshots and evidence files are kept. */
export function startOver(): AppThunk {
  // The records of a store that did not load are already empty.
  return commitReplacement({ isSnapshotDeclined: true, apply: () => undefined });
}
