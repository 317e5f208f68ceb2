import type { PeriodDates } from '../../src/domain/credential/credentialChanges';
import { addDays, addMonths } from '../../src/domain/date/calendarDate';
import type { CalendarDate, Instant } from '../../src/domain/date/types';

export function createPeriodSample(
  currentDate: CalendarDate,
  daysLeft: number,
  termMonths = 12,
): PeriodDates {
  const expiryDate = addDays(currentDate, daysLeft);
  return { issueDate: addMonths(expiryDate, -termMonths), expiryDate };
}

/** Scenario records are entered some months ago, so that some of their reminders have passed. */
export function getSampleEntryTime(currentDate: CalendarDate): Instant {
  return Date.parse(`${addDays(currentDate, -120)}T15:00:00Z`);
}
