import { getEvidenceDirectory, getEvidencePath } from '../api/filePaths';
import type { FileStore } from '../api/FileStore';
import { saveRecords } from '../api/repository/saveRecords';
import {
  markUnsavedChange,
  scheduleRemovedEvidenceDeletions,
} from '../domain/record/changeBookkeeping';
import { RecordsDraft } from '../domain/record/RecordsDraft';
import type { ProFeature } from '../domain/tier/paywallReason';
import { assertFeatureAllowed, assertWithinLimits } from '../domain/tier/tierPolicy';
import { deletePendingFiles } from './deletePendingFiles';
import { reconcileNotifications } from './reminder/reconcileNotifications';
import { changeCommitted } from './storageSlice';
import { clockRead, readTime } from './timeSlice';
import type { AppThunk } from './types';

export interface FileCopy {
  sourcePath: string;
  /** A new name inside the evidence directory. */
  relativePath: string;
}

export interface Change<Result> {
  /** Computes the next records. It may yield to the UI; no other change runs meanwhile. */
  apply(draft: RecordsDraft): Result | Promise<Result>;
  requiredFeature?: ProFeature;
  /** Skips the tier's limits, for a restore or an undo. */
  isLimitExempt?: boolean;
  fileCopies?: readonly FileCopy[];
  onFileCopied?(copiedCount: number): void;
  /** Allows the change to overwrite a store that is absent or unreadable. */
  isRecovery?: boolean;
}

async function copyFilesThenWrite(
  fileStore: FileStore,
  { fileCopies = [], onFileCopied }: Change<unknown>,
  write: () => Promise<void>,
): Promise<void> {
  const copiedPaths: string[] = [];
  try {
    if (fileCopies.length > 0) await fileStore.createDirectory(getEvidenceDirectory(fileStore));
    for (const { sourcePath, relativePath } of fileCopies) {
      const destinationPath = getEvidencePath(fileStore, relativePath);
      await fileStore.copyFile(sourcePath, destinationPath);
      copiedPaths.push(destinationPath);
      onFileCopied?.(copiedPaths.length);
    }
    await write();
  } catch (error) {
    await Promise.allSettled(copiedPaths.map((path) => fileStore.deletePath(path)));
    throw error;
  }
}

/**
 * The only way to change records. The state changes after the write succeeds; on a rejection,
 * nothing has changed. Notifications and file deletions follow in the same queue.
 */
export function commitChange<Result>(change: Change<Result>): AppThunk<Result> {
  return (dispatch, getState, { services, queue }) =>
    queue.enqueue(async () => {
      const { status, records: previous } = getState().storage;
      const isReplaceable = status === 'absent' || status === 'unreadable';
      if (status !== 'ready' && !(change.isRecovery && isReplaceable)) {
        throw new Error(`Cannot commit a change while the storage status is ${status}.`);
      }
      if (change.requiredFeature) assertFeatureAllowed(previous, change.requiredFeature);

      const draft = new RecordsDraft(previous, readTime(services.clock), services.createId);
      const result = await change.apply(draft);
      if (status === 'ready' && draft.records === previous) return result;
      if (!change.isLimitExempt) assertWithinLimits(previous, draft.records);
      scheduleRemovedEvidenceDeletions(draft, previous);
      markUnsavedChange(draft, previous);

      await copyFilesThenWrite(services.fileStore, change, () =>
        saveRecords(services.keyValueStore, status === 'ready' ? previous : null, draft.records),
      );
      dispatch(clockRead(readTime(services.clock)));
      dispatch(changeCommitted(draft.records));
      void dispatch(reconcileNotifications());
      void dispatch(deletePendingFiles());
      return result;
    });
}
