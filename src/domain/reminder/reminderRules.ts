import { DEFAULT_FREE_OFFSET } from '../credential/credentialChanges';
import { fromEpochDay, toEpochDay } from '../date/calendarDate';
import {
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
  toTimeOfDay,
} from '../date/localTime';
import type { CalendarDate, GetUtcOffsetMinutes, Instant, LocalMinute } from '../date/types';
import {
  REMINDER_OFFSETS,
  type Records,
  type ReminderOffset,
  type ReminderSchedule,
} from '../record/types';
import { hasProFeatures } from '../tier/tierPolicy';
import type { Reminder, ReminderStatus } from './types';

/** What the reminders of every credential depend on. */
export interface ReminderContext {
  now: Instant;
  isPro: boolean;
  downgradedAt: Instant | null;
  reminderRestartMinute: LocalMinute | null;
  defaultMinuteOfDay: number;
  /** Memoized, because each offset lookup is a native call. */
  getInstant(localMinute: LocalMinute): Instant;
}

export function createReminderContext(
  records: Pick<Records, 'settings' | 'entitlement'>,
  now: Instant,
  getOffset: GetUtcOffsetMinutes,
): ReminderContext {
  const instants = new Map<LocalMinute, Instant>();
  return {
    now,
    isPro: hasProFeatures(records),
    downgradedAt: records.entitlement.downgradedAt,
    reminderRestartMinute: records.entitlement.reminderRestartMinute,
    defaultMinuteOfDay: toMinuteOfDay(records.settings.reminderTime),
    getInstant(localMinute) {
      const instant = instants.get(localMinute) ?? toInstant(localMinute, getOffset);
      instants.set(localMinute, instant);
      return instant;
    },
  };
}

export function isMinuteAfter(
  localMinute: LocalMinute,
  instant: Instant,
  context: ReminderContext,
): boolean {
  // No UTC offset reaches one day, so only a near time needs the lookup.
  const minuteDifference = localMinute - instant / MILLISECONDS_PER_MINUTE;
  if (minuteDifference > MINUTES_PER_DAY) return true;
  return minuteDifference > -MINUTES_PER_DAY && context.getInstant(localMinute) > instant;
}

export function getFireMinute(
  schedule: ReminderSchedule,
  epochDay: number,
  context: ReminderContext,
): LocalMinute {
  const time = schedule.retainedTimes?.[fromEpochDay(epochDay)] ?? schedule.time;
  const minuteOfDay = time === null ? context.defaultMinuteOfDay : toMinuteOfDay(time);
  return epochDay * MINUTES_PER_DAY + minuteOfDay;
}

/** A reminder whose time is not after this minute is skipped. */
export function getScheduleStart(
  { changedAtMinute }: ReminderSchedule,
  { isPro, reminderRestartMinute }: ReminderContext,
): LocalMinute {
  if (isPro || reminderRestartMinute === null) return changedAtMinute;
  return Math.max(changedAtMinute, reminderRestartMinute);
}

/** A downgrade resets the choice to the default until the user chooses again. */
export function getChosenFreeOffset(
  { freeOffset, freeOffsetChosenAt }: ReminderSchedule,
  { downgradedAt }: ReminderContext,
): ReminderOffset {
  const isReset = downgradedAt !== null && (freeOffsetChosenAt ?? 0) < downgradedAt;
  return isReset ? DEFAULT_FREE_OFFSET : freeOffset;
}

/**
 * On the free tier, returns the chosen offset, or the next one if it had passed at the schedule's
 * start. The result does not depend on `context.now`, so exactly one reminder is delivered.
 */
export function listActiveOffsets(
  schedule: ReminderSchedule,
  expiryDay: number,
  context: ReminderContext,
): readonly ReminderOffset[] {
  if (context.isPro) return schedule.enabledOffsets;
  const chosenOffset = getChosenFreeOffset(schedule, context);
  const start = getScheduleStart(schedule, context);
  const activeOffset = REMINDER_OFFSETS.find(
    (offset) =>
      offset <= chosenOffset && getFireMinute(schedule, expiryDay - offset, context) > start,
  );
  return activeOffset === undefined ? [] : [activeOffset];
}

/** Returns one reminder per offset, earliest first. */
export function listReminders(
  schedule: ReminderSchedule,
  expiryDate: CalendarDate,
  context: ReminderContext,
): Reminder[] {
  const expiryDay = toEpochDay(expiryDate);
  const activeOffsets = listActiveOffsets(schedule, expiryDay, context);
  const start = getScheduleStart(schedule, context);

  function getStatus(offsetDays: ReminderOffset, fireMinute: LocalMinute): ReminderStatus {
    const isActive = activeOffsets.includes(offsetDays);
    if (isActive && isMinuteAfter(fireMinute, context.now, context)) return 'scheduled';
    const isSelected = context.isPro
      ? isActive
      : offsetDays <= getChosenFreeOffset(schedule, context);
    if (isSelected && fireMinute <= start) return 'skipped';
    return isActive ? 'fired' : 'cancelled';
  }

  return REMINDER_OFFSETS.map((offsetDays) => {
    const fireMinute = getFireMinute(schedule, expiryDay - offsetDays, context);
    return {
      offsetDays,
      date: fromEpochDay(expiryDay - offsetDays),
      time: toTimeOfDay(fireMinute),
      status: getStatus(offsetDays, fireMinute),
    };
  });
}
