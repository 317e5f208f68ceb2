/** A day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A local time as `HH:mm`, 24-hour. */
export type TimeOfDay = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Returns the minutes that local time is ahead of UTC at `instant` (Chicago in winter: -360). */
export type GetUtcOffsetMinutes = (instant: Instant) => number;
