import { restoreRecords, type RestoreSource } from '../../store/backup/restoreActions';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useNotificationPermissionPrompt } from '../reminder/useNotificationPermissionPrompt';
import type { CancellableTask } from './useCancellableTask';

const FAILURE_MESSAGE = 'The records could not be restored, so nothing changed. Try again.';

/** The returned function restores `source` as `task`, then offers to turn reminders on. */
export function useRestoreAction(
  task: CancellableTask,
  onRestored?: () => void,
): (source: RestoreSource) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const promptForNotifications = useNotificationPermissionPrompt();
  return (source) =>
    task.run(async (options) => {
      await dispatch(restoreRecords(source, options));
      onRestored?.();
      showToast({ message: 'Records restored' });
      await promptForNotifications();
    }, FAILURE_MESSAGE);
}
