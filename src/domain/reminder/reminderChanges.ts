import { patchCredential } from '../credential/credentialChanges';
import { fromEpochDay, toEpochDay } from '../date/calendarDate';
import { MINUTES_PER_DAY, toLocalDate, toMinuteOfDay, toTimeOfDay } from '../date/localTime';
import type { GetUtcOffsetMinutes, TimeOfDay } from '../date/types';
import { getCurrentPeriod, getPeriods, requireCredential } from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import { REMINDER_OFFSETS, type ReminderOffset, type ReminderSchedule } from '../record/types';
import { listExpiringCredentials } from './reminderIndex';
import {
  createReminderContext,
  getFireMinute,
  getScheduleStart,
  isMinuteAfter,
} from './reminderRules';

type RetainedTimes = ReminderSchedule['retainedTimes'];

function getSchedule(draft: RecordsDraft, credentialId: string): ReminderSchedule {
  return requireCredential(draft.records, credentialId).reminderSchedule;
}

function patchSchedule(
  draft: RecordsDraft,
  credentialId: string,
  fields: Partial<ReminderSchedule>,
): void {
  const reminderSchedule = { ...getSchedule(draft, credentialId), ...fields };
  patchCredential(draft, credentialId, { reminderSchedule });
}

export function setOffsetEnabled(
  draft: RecordsDraft,
  credentialId: string,
  offsetDays: ReminderOffset,
  isEnabled: boolean,
): void {
  const { enabledOffsets } = getSchedule(draft, credentialId);
  patchSchedule(draft, credentialId, {
    enabledOffsets: REMINDER_OFFSETS.filter((offset) =>
      offset === offsetDays ? isEnabled : enabledOffsets.includes(offset),
    ),
  });
}

export function setFreeOffset(
  draft: RecordsDraft,
  credentialId: string,
  freeOffset: ReminderOffset,
): void {
  patchSchedule(draft, credentialId, {
    freeOffset,
    freeOffsetChosenAt: draft.now,
    changedAtMinute: draft.localMinute,
  });
}

type GetRetainedTimes = (schedule: ReminderSchedule, expiryDay: number) => RetainedTimes;

/**
 * Finds the reminders that must keep their time when it changes to `nextTime`. Moving one across
 * the present would repeat or lose it, and moving one across the schedule's start would change
 * which offset the free tier uses.
 */
function createRetentionRule(
  draft: RecordsDraft,
  nextTime: TimeOfDay,
  getOffset: GetUtcOffsetMinutes,
): GetRetainedTimes {
  const { now } = draft;
  const context = createReminderContext(draft.records, now, getOffset);
  const currentDay = toEpochDay(toLocalDate(now, getOffset));
  const nextMinuteOfDay = toMinuteOfDay(nextTime);

  return (schedule, expiryDay) => {
    const start = getScheduleStart(schedule, context);
    let retainedTimes: RetainedTimes = null;
    REMINDER_OFFSETS.forEach((offset) => {
      const day = expiryDay - offset;
      const minute = getFireMinute(schedule, day, context);
      const nextMinute = day * MINUTES_PER_DAY + nextMinuteOfDay;
      if (day > currentDay || minute === nextMinute) return;
      const earlierMinute = Math.min(minute, nextMinute);
      const isRetained =
        (day === currentDay && !isMinuteAfter(earlierMinute, now, context)) ||
        (earlierMinute <= start && start < Math.max(minute, nextMinute));
      if (isRetained)
        retainedTimes = { ...retainedTimes, [fromEpochDay(day)]: toTimeOfDay(minute) };
    });
    return retainedTimes;
  };
}

/** A null `time` returns the credential to the default time. */
export function setCredentialTime(
  draft: RecordsDraft,
  credentialId: string,
  time: TimeOfDay | null,
  getOffset: GetUtcOffsetMinutes,
): void {
  const expiryDate = getCurrentPeriod(getPeriods(draft.records, credentialId))?.expiryDate;
  const nextTime = time ?? draft.records.settings.reminderTime;
  const getRetainedTimes = createRetentionRule(draft, nextTime, getOffset);
  const retainedTimes = expiryDate
    ? getRetainedTimes(getSchedule(draft, credentialId), toEpochDay(expiryDate))
    : null;
  patchSchedule(draft, credentialId, { time, retainedTimes });
}

export function setDefaultTime(
  draft: RecordsDraft,
  reminderTime: TimeOfDay,
  getOffset: GetUtcOffsetMinutes,
): void {
  if (reminderTime === draft.records.settings.reminderTime) return;
  const getRetainedTimes = createRetentionRule(draft, reminderTime, getOffset);
  for (const { credential, expiryDay } of listExpiringCredentials(draft.records)) {
    const schedule = credential.reminderSchedule;
    if (schedule.time !== null) continue;
    const retainedTimes = getRetainedTimes(schedule, expiryDay);
    if (retainedTimes !== schedule.retainedTimes) {
      patchSchedule(draft, credential.id, { retainedTimes });
    }
  }
  draft.update('settings', { reminderTime });
}
