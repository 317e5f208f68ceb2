/** A day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A local time as `HH:mm`, 24-hour. */
export type TimeOfDay = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Wall-clock minutes since 1970-01-01 00:00, in no particular time zone. */
export type LocalMinute = number;

export interface ClockReading {
  now: Instant;
  utcOffsetMinutes: number;
}

/** Returns the minutes that local time is ahead of UTC at `instant` (Chicago in winter: -360). */
export type GetUtcOffsetMinutes = (instant: Instant) => number;
