import { useState, type ReactNode } from 'react';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { startOver } from '../../store/backup/restoreActions';
import { openRecords } from '../../store/launch/openRecords';
import { RestoreScreen } from '../backup/RestoreScreen';
import { TaskProgress } from '../backup/TaskProgress';
import { useCancellableTask } from '../backup/useCancellableTask';
import { useRestoreAction } from '../backup/useRestoreAction';
import { useOverlay } from '../common/overlay/useOverlay';
import { ProgressView } from '../common/ProgressView';
import { Screen } from '../common/Screen';
import { useAndroidBack } from '../common/useAndroidBack';
import { useAppDispatch, useAppStore } from '../hook/storeHooks';
import { RecoveryOptions } from './RecoveryOptions';
import { SnapshotOffer } from './SnapshotOffer';
import { useLatestSnapshot } from './useLatestSnapshot';

const RETRY_FAILED_MESSAGE =
  'Your records still cannot be opened. Restart this device and retry, or choose another option.';
const START_OVER_FAILED_MESSAGE = 'Lanyard could not start over, so nothing changed. Try again.';

/** Writes nothing until the user has chosen a restore, or has confirmed Start over. */
export function RecoveryScreen({ isStoreAbsent }: { isStoreAbsent: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { confirm } = useOverlay();
  const task = useCancellableTask();
  const restore = useRestoreAction(task);
  const [attemptCount, setAttemptCount] = useState(0);
  const [isRestoringBackup, setIsRestoringBackup] = useState(false);
  const lookup = useLatestSnapshot(attemptCount);

  useAndroidBack(isRestoringBackup, () => setIsRestoringBackup(false));

  function retry(): Promise<void> {
    return task.run(async () => {
      await dispatch(openRecords());
      const { status } = store.getState().storage;
      setAttemptCount(attemptCount + 1);
      if (status === 'unreadable') throw new UserFacingError(RETRY_FAILED_MESSAGE);
    }, RETRY_FAILED_MESSAGE);
  }

  async function confirmStartOver(): Promise<void> {
    const answer = await confirm({
      title: 'Start over with no records?',
      message: lookup?.snapshot
        ? 'The automatic copy stays on this device. You can still restore it from Settings.'
        : 'Lanyard will open empty, and your reminders will stop. You can still restore a backup from Settings.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (answer !== 'confirm') return;
    await task.run(() => dispatch(startOver()), START_OVER_FAILED_MESSAGE);
  }

  if (isRestoringBackup) return <RestoreScreen onBack={() => setIsRestoringBackup(false)} />;
  if (lookup === null || task.progress) {
    return (
      <Screen>
        {lookup ? (
          <TaskProgress task={task} />
        ) : (
          <ProgressView label="Looking for your records…" fraction={null} />
        )}
      </Screen>
    );
  }

  const { snapshot } = lookup;
  const sharedProps = {
    errorMessage: task.errorMessage,
    onRestoreBackup: () => setIsRestoringBackup(true),
    onStartOver: confirmStartOver,
  };
  if (isStoreAbsent && snapshot) {
    return (
      <SnapshotOffer {...sharedProps} snapshot={snapshot} onRestore={() => restore(snapshot)} />
    );
  }
  return (
    <RecoveryOptions
      {...sharedProps}
      snapshot={snapshot}
      snapshotErrorMessage={lookup.errorMessage}
      isBusy={task.isRunning}
      onRetry={retry}
      onRestoreSnapshot={restore}
    />
  );
}
