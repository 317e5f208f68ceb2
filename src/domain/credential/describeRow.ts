import { countDaysBetween } from '../date/calendarDate';
import { formatNearDate } from '../date/formatDate';
import type { CalendarDate } from '../date/types';
import type { Period } from '../record/types';
import { formatCount } from '../text/formatCount';
import type { CredentialRow } from './credentialRow';

const DAYS_PER_MONTH = 30.4375;
const MAX_EXACT_DAY_COUNT = 90;

/** Returns `20 days`, or the whole months or years of a longer duration. */
export function formatDuration(dayCount: number): string {
  if (dayCount <= MAX_EXACT_DAY_COUNT) return formatCount(dayCount, 'day');
  const monthCount = Math.floor((dayCount + 1) / DAYS_PER_MONTH);
  return monthCount < 24
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}

/** Returns `in 20 days`, `today` or `6 days ago`. */
export function formatRelativeDate(date: CalendarDate, currentDate: CalendarDate): string {
  const dayCount = countDaysBetween(currentDate, date);
  if (dayCount === 0) return 'today';
  return dayCount > 0 ? `in ${formatDuration(dayCount)}` : `${formatDuration(-dayCount)} ago`;
}

/** Returns `Starts Feb 3` for a period that has not begun, and otherwise null. */
export function describeFutureStart(
  period: Period | null,
  currentDate: CalendarDate,
): string | null {
  if (!period?.issueDate || period.issueDate <= currentDate) return null;
  return `Starts ${formatNearDate(period.issueDate, currentDate)}`;
}

/** Returns the text under a row's state: the reason it is Missing, or the time to its expiry. */
export function describeStateDetail(row: CredentialRow, currentDate: CalendarDate): string {
  if (row.currentPeriod === null) return 'Not added';
  if (row.state === 'missing') return 'No evidence';
  const { expiryDate } = row.currentPeriod;
  return expiryDate === null ? 'No expiry' : formatRelativeDate(expiryDate, currentDate);
}

/** Returns the date part of a row's subtitle. A Missing row also says that it has expired. */
export function describeRowDate(row: CredentialRow, currentDate: CalendarDate): string | null {
  const expiryDate = row.currentPeriod?.expiryDate ?? null;
  if (row.state === 'missing' && expiryDate !== null && expiryDate < currentDate) {
    return `expired ${formatRelativeDate(expiryDate, currentDate)}`;
  }
  const futureStart = describeFutureStart(row.currentPeriod, currentDate);
  return futureStart ?? (expiryDate && formatNearDate(expiryDate, currentDate));
}
