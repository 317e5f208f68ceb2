import { toTimeOfDay } from '../date/localTime';
import type { CalendarDate, TimeOfDay } from '../date/types';
import type { ReminderOffset, ReminderSchedule } from '../record/types';
import { getChosenFreeOffset, listReminders, type ReminderContext } from './reminderRules';
import type { Reminder } from './types';

/** The reminders of one credential, as the screens show them. */
export interface ReminderOverview {
  expiryDate: CalendarDate;
  reminders: Reminder[];
  nextReminder: Reminder | undefined;
  time: TimeOfDay;
  isPro: boolean;
  chosenFreeOffset: ReminderOffset;
}

export function buildReminderOverview(
  schedule: ReminderSchedule,
  expiryDate: CalendarDate,
  context: ReminderContext,
): ReminderOverview {
  const reminders = listReminders(schedule, expiryDate, context);
  return {
    expiryDate,
    reminders,
    nextReminder: reminders.find(({ status }) => status === 'scheduled'),
    time: schedule.time ?? toTimeOfDay(context.defaultMinuteOfDay),
    isPro: context.isPro,
    chosenFreeOffset: getChosenFreeOffset(schedule, context),
  };
}
