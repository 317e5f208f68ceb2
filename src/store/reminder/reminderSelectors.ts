import {
  createAppSelector,
  selectActiveRows,
  selectCurrentDate,
  selectIsPro,
  selectRecords,
} from '../selectors';
import type { RootState } from '../types';

export type NotificationProblem =
  'denied' | 'channelBlocked' | 'undetermined' | 'schedulingError' | 'hibernation';

const selectHasUpcomingExpiry = createAppSelector(
  [selectActiveRows, selectCurrentDate, selectIsPro],
  (rows, currentDate, isPro) =>
    rows.some(
      ({ currentPeriod, credential }) =>
        (currentPeriod?.expiryDate ?? currentDate) > currentDate &&
        (!isPro || credential.reminderSchedule.enabledOffsets.length > 0),
    ),
);

export function selectIsPermissionMissing({ notification }: RootState): boolean {
  return notification.permission !== null && notification.permission !== 'granted';
}

/** Returns the most serious obstacle to delivery, or null when there is nothing to deliver. */
export function selectNotificationProblem(state: RootState): NotificationProblem | null {
  const { permission, hasSchedulingError, isHibernationEnabled } = state.notification;
  if (!selectHasUpcomingExpiry(state)) return null;
  if (permission !== null && permission !== 'granted') return permission;
  if (hasSchedulingError) return 'schedulingError';
  const { isHibernationBannerDismissed } = selectRecords(state).device;
  return isHibernationEnabled && !isHibernationBannerDismissed ? 'hibernation' : null;
}
