import { deleteTemporaryPath, getTemporaryDirectory } from '../../api/filePaths';
import { scheduleFileDeletion } from '../../domain/record/changeBookkeeping';
import {
  EVIDENCE_DIRECTORY_NAME,
  RECOVERY_DIRECTORY_NAME,
  SNAPSHOT_DIRECTORY_NAME,
} from '../../domain/record/directoryNames';
import { EMPTY_RECORDS } from '../../domain/record/records';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';

const DATA_DIRECTORY_NAMES = [
  EVIDENCE_DIRECTORY_NAME,
  SNAPSHOT_DIRECTORY_NAME,
  RECOVERY_DIRECTORY_NAME,
];

export function setExpiringWindow(expiringWindowDays: number): AppThunk {
  return commitChange({ apply: (draft) => draft.update('settings', { expiringWindowDays }) });
}

/** Removes picked files, exports and share copies. A failure is retried at the next launch. */
export function deleteTemporaryFiles(): AppThunk {
  return (_, __, { services: { fileStore } }) =>
    deleteTemporaryPath(fileStore, getTemporaryDirectory(fileStore));
}

/** Keeps the subscription and the app lock. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _, { services: { fileStore, notifier }, queue }) => {
    await dispatch(
      commitChange({
        async apply(draft) {
          draft.replacePortableRecords(EMPTY_RECORDS);
          draft.update('device', { lastBackupAt: null });
          // Files are listed one by one: a retried directory deletion would also take later files.
          for (const name of DATA_DIRECTORY_NAMES) {
            const directory = `${fileStore.documentsDirectory}/${name}`;
            for (const fileName of await fileStore.listFileNames(directory)) {
              scheduleFileDeletion(draft, `${name}/${fileName}`);
            }
          }
        },
      }),
    );
    // Reconciling cancels what is pending; this also clears what is already displayed.
    await queue.enqueue(() => notifier.cancelAll()).catch(() => undefined);
    await dispatch(deleteTemporaryFiles());
  };
}
