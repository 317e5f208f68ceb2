import type { GetUtcOffsetMinutes, Instant } from '../domain/date/types';

export interface Clock {
  getNow(): Instant;
  /** Uses the device's current time zone, also after it changed while the app was running. */
  getUtcOffsetMinutes: GetUtcOffsetMinutes;
  /** Returns the IANA name, such as `America/Chicago`. */
  getTimeZoneName(): string;
}
