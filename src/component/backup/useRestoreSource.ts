import { useEffect, useState } from 'react';
import { deleteTemporaryPath } from '../../api/filePaths';
import { openBackup, pickBackup, type PickedBackup } from '../../store/backup/openBackup';
import type { RestoreSource } from '../../store/backup/restoreActions';
import { openSnapshot } from '../../store/backup/snapshotActions';
import { useAppDispatch } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';
import type { CancellableTask } from './useCancellableTask';

const FAILURE_MESSAGE = 'That could not be opened, so nothing changed. Try again.';

interface RestoreSourceState {
  /** Set while an encrypted backup waits for its passphrase. */
  lockedBackup: PickedBackup | null;
  /** Set once everything in the backup or snapshot has been validated. */
  source: RestoreSource | null;
  chooseBackup(): Promise<void>;
  chooseSnapshot(pathPrefix: string): Promise<void>;
  unlockBackup(backup: PickedBackup, passphrase: string): Promise<void>;
  clearSource(): void;
}

/** Deletes `path` when it changes and on unmount. */
function useTemporaryPath(path: string | undefined): void {
  const { fileStore } = useServices();
  useEffect(() => {
    if (path !== undefined) return () => void deleteTemporaryPath(fileStore, path);
  }, [fileStore, path]);
}

export function useRestoreSource(task: CancellableTask): RestoreSourceState {
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const [lockedBackup, setLockedBackup] = useState<PickedBackup | null>(null);
  const [source, setSource] = useState<RestoreSource | null>(null);
  useTemporaryPath(lockedBackup?.path);
  useTemporaryPath(source?.kind === 'backup' ? source.workDirectory : undefined);

  return {
    lockedBackup,
    source,
    chooseBackup: () =>
      task.run(async (options) => {
        const backup = await dispatch(pickBackup());
        if (backup === null) return;
        if (backup.isEncrypted) return setLockedBackup(backup);
        try {
          setSource(await dispatch(openBackup(backup, null, options)));
        } finally {
          await deleteTemporaryPath(fileStore, backup.path);
        }
      }, FAILURE_MESSAGE),
    chooseSnapshot: (pathPrefix) =>
      task.run(async (options) => {
        setSource(await dispatch(openSnapshot(pathPrefix, options)));
      }, FAILURE_MESSAGE),
    unlockBackup: (backup, passphrase) =>
      task.run(async (options) => {
        setSource(await dispatch(openBackup(backup, passphrase, options)));
        setLockedBackup(null);
      }, FAILURE_MESSAGE),
    clearSource() {
      setLockedBackup(null);
      setSource(null);
      task.clearError();
    },
  };
}
