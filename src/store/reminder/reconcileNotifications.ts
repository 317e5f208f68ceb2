import type { AppThunk } from '../types';
import { reconcileFinished, reconcileRequested, reconcileStarted } from './notificationSlice';
import { syncNotifications } from './syncNotifications';

/**
 * Makes the pending notifications match the records. Never rejects. Requests that wait in the
 * queue together share one run.
 */
export function reconcileNotifications(): AppThunk {
  return (dispatch, getState, { services, queue }) => {
    dispatch(reconcileRequested());
    return queue.enqueue(async () => {
      const { storage, notification } = getState();
      if (storage.status !== 'ready' || !notification.isReconcileRequested) return;
      dispatch(reconcileStarted());
      const status = await syncNotifications(services, storage.records, {
        shouldRecreateTriggers: !notification.hasRecreatedTriggers,
      });
      dispatch(reconcileFinished(status));
    });
  };
}
