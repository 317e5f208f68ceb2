import type { CalendarDate, Instant, TimeOfDay } from '../date/types';
import type { ReminderOffset } from '../record/types';

/** `skipped` had passed when it was saved, `fired` has passed since, and `cancelled` is off. */
export type ReminderStatus = 'scheduled' | 'skipped' | 'fired' | 'cancelled';

export interface Reminder {
  offsetDays: ReminderOffset;
  date: CalendarDate;
  time: TimeOfDay;
  status: ReminderStatus;
}

export interface LocalNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** The credential that a tap opens; null opens the risk queue. */
  credentialId: string | null;
}
