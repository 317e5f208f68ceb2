import { formatNearDate, formatTime } from '../date/formatDate';
import type { CalendarDate } from '../date/types';
import type { ReminderOffset } from '../record/types';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import type { ReminderOverview } from './reminderOverview';
import type { Reminder } from './types';

export function formatOffset(offsetDays: ReminderOffset): string {
  return formatCount(offsetDays, 'day');
}

/** Returns `Next · Sat, Jan 16`. It says "Passed", because the system does not confirm delivery. */
export function describeReminder(
  reminder: Reminder,
  { nextReminder, time, isPro }: ReminderOverview,
  currentDate: CalendarDate,
): string {
  const { date, status } = reminder;
  if (status === 'fired' || status === 'skipped') {
    const label = status === 'fired' ? 'Passed' : 'Skipped';
    return joinDetails(label, formatNearDate(date, currentDate));
  }
  return joinDetails(
    reminder === nextReminder && 'Next',
    status === 'cancelled' && isPro && 'Off',
    date === currentDate ? 'Today' : formatNearDate(date, currentDate, 'weekdayMonthDay'),
    status === 'scheduled' && reminder.time !== time && formatTime(reminder.time),
  );
}

/** Explains a schedule that differs from what the user chose, or that has nothing ahead. */
export function getScheduleNote(
  { reminders, nextReminder, isPro, chosenFreeOffset, expiryDate }: ReminderOverview,
  currentDate: CalendarDate,
): string | null {
  if (nextReminder) {
    if (isPro || nextReminder.offsetDays === chosenFreeOffset) return null;
    const offset = formatOffset(nextReminder.offsetDays);
    return `The ${chosenFreeOffset}-day reminder had already passed, so yours comes ${offset} before.`;
  }
  if (reminders.every(({ status }) => status === 'cancelled')) return 'All reminders are off.';
  if (reminders.some(({ status, date }) => status === 'cancelled' && date > currentDate)) {
    return `No reminder is left. ${isPro ? 'Turn on' : 'Choose'} a later one to get another.`;
  }
  const isExpired = expiryDate < currentDate;
  return `No reminder is left${isExpired ? '' : ' before it expires'}. Recording a renewal sets new ones.`;
}
