import type { TimeOfDay } from '../../domain/date/types';
import type { ReminderOffset } from '../../domain/record/types';
import {
  setCredentialTime,
  setDefaultTime,
  setFreeOffset,
  setOffsetEnabled,
} from '../../domain/reminder/reminderChanges';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';
import { reconcileNotifications } from './reconcileNotifications';

export function toggleReminder(
  credentialId: string,
  offsetDays: ReminderOffset,
  isEnabled: boolean,
): AppThunk {
  return commitChange({
    requiredFeature: 'multipleReminders',
    apply: (draft) => setOffsetEnabled(draft, credentialId, offsetDays, isEnabled),
  });
}

export function chooseFreeReminder(credentialId: string, offsetDays: ReminderOffset): AppThunk {
  return commitChange({ apply: (draft) => setFreeOffset(draft, credentialId, offsetDays) });
}

/** A null `time` returns the credential to the default time. */
export function changeReminderTime(credentialId: string, time: TimeOfDay | null): AppThunk {
  return (dispatch, _, { services: { clock } }) =>
    dispatch(
      commitChange({
        apply: (draft) => setCredentialTime(draft, credentialId, time, clock.getUtcOffsetMinutes),
      }),
    );
}

export function changeDefaultReminderTime(time: TimeOfDay): AppThunk {
  return (dispatch, _, { services: { clock } }) =>
    dispatch(
      commitChange({ apply: (draft) => setDefaultTime(draft, time, clock.getUtcOffsetMinutes) }),
    );
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _, { services }) => {
    await services.notifier.requestPermission();
    await dispatch(reconcileNotifications());
  };
}

export function markNotificationsExplained(): AppThunk {
  return commitChange({
    apply: (draft) => draft.update('device', { hasExplainedNotifications: true }),
  });
}

export function dismissHibernationBanner(): AppThunk {
  return commitChange({
    apply: (draft) => draft.update('device', { isHibernationBannerDismissed: true }),
  });
}
