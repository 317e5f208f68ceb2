import { fromEpochDay, MILLISECONDS_PER_DAY } from './calendarDate';
import type { CalendarDate, GetUtcOffsetMinutes, Instant, LocalMinute, TimeOfDay } from './types';

export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toTimeOfDay(localMinute: LocalMinute): TimeOfDay {
  return new Date(localMinute * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16);
}

export function toLocalMinute(instant: Instant, getOffset: GetUtcOffsetMinutes): LocalMinute {
  return Math.floor(instant / MILLISECONDS_PER_MINUTE) + getOffset(instant);
}

export function toLocalDate(instant: Instant, getOffset: GetUtcOffsetMinutes): CalendarDate {
  return fromEpochDay(Math.floor(toLocalMinute(instant, getOffset) / MINUTES_PER_DAY));
}

/**
 * Resolves a wall-clock time. One that daylight saving repeats gives its first occurrence, and one
 * that it skips moves forward by the length of the gap.
 */
export function toInstant(localMinute: LocalMinute, getOffset: GetUtcOffsetMinutes): Instant {
  const wallClock = localMinute * MILLISECONDS_PER_MINUTE;
  const offsetBefore = getOffset(wallClock - MILLISECONDS_PER_DAY);
  const instantBefore = wallClock - offsetBefore * MILLISECONDS_PER_MINUTE;
  const offsetAfter = getOffset(instantBefore);
  const instantAfter = wallClock - offsetAfter * MILLISECONDS_PER_MINUTE;
  return getOffset(instantAfter) === offsetAfter ? instantAfter : instantBefore;
}
