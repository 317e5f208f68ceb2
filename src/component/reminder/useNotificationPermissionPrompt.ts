import { useCallback } from 'react';
import {
  markNotificationsExplained,
  requestNotificationPermission,
} from '../../store/reminder/reminderActions';
import { selectRecords } from '../../store/selectors';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppStore } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';

/**
 * Returns a function that explains notifications once and then shows the system prompt. It never
 * rejects: after a failure or "Not now", the dashboard's banner offers the prompt.
 */
export function useNotificationPermissionPrompt(): () => Promise<void> {
  const store = useAppStore();
  const { notifier } = useServices();
  const { confirm } = useOverlay();

  return useCallback(async () => {
    if (selectRecords(store.getState()).device.hasExplainedNotifications) return;
    const permission = await notifier.getPermission().catch(() => null);
    if (permission !== 'undetermined') return;
    const answer = await confirm({
      title: 'Get reminded in time',
      message: 'Lanyard needs your permission to notify you before a credential expires.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    await Promise.allSettled([
      store.dispatch(markNotificationsExplained()),
      answer === 'confirm' && store.dispatch(requestNotificationPermission()),
    ]);
  }, [confirm, notifier, store]);
}
