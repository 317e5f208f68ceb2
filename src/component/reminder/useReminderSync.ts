import { useEffect } from 'react';
import { reconcileNotifications } from '../../store/reminder/reconcileNotifications';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';

/**
 * Reconciles at launch, when the UTC offset changes, after a delivery, and on foreground, which
 * also follows a change in the system's settings.
 */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const utcOffsetMinutes = useAppSelector((state) => state.time.utcOffsetMinutes);

  useEffect(() => {
    void dispatch(reconcileNotifications());
  }, [dispatch, utcOffsetMinutes]);

  useEffect(
    () => notifier.subscribeToDeliveries(() => void dispatch(reconcileNotifications())),
    [dispatch, notifier],
  );

  useLifecycleListener((event) => {
    if (event === 'active') void dispatch(reconcileNotifications());
  });
}
