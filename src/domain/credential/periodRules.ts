import { addDays, addMonths, countDaysBetween, getDateParts } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import type { PeriodDates } from './credentialChanges';

const DEFAULT_TERM_MONTHS = 12;

/** Returns the period's length in whole months, counting January 1 to December 31 as 12. */
export function getTermMonths({ issueDate, expiryDate }: PeriodDates): number | null {
  if (issueDate === null || expiryDate === null) return null;
  for (const endDate of [expiryDate, addDays(expiryDate, 1)]) {
    const start = getDateParts(issueDate);
    const end = getDateParts(endDate);
    const monthCount = (end.year - start.year) * 12 + end.month - start.month;
    if (monthCount > 0 && addMonths(issueDate, monthCount) === endDate) return monthCount;
  }
  return null;
}

/** Keeps the date that the user gave: the issue date, or else the expiry date. */
export function applyTerm(
  dates: PeriodDates,
  termMonths: number,
  currentDate: CalendarDate,
): PeriodDates {
  if (dates.issueDate === null && dates.expiryDate !== null) {
    return { issueDate: addMonths(dates.expiryDate, -termMonths), expiryDate: dates.expiryDate };
  }
  const issueDate = dates.issueDate ?? currentDate;
  return { issueDate, expiryDate: addMonths(issueDate, termMonths) };
}

/** Repeats the previous term, from its expiry date or, once that has passed, from today. */
export function suggestRenewalDates(
  previous: PeriodDates,
  validityMonths: number | null,
  currentDate: CalendarDate,
): PeriodDates {
  const { issueDate: previousIssue, expiryDate: previousExpiry } = previous;
  const issueDate = previousExpiry && previousExpiry > currentDate ? previousExpiry : currentDate;
  const termMonths = getTermMonths(previous) ?? validityMonths;
  const termDays =
    previousIssue && previousExpiry && countDaysBetween(previousIssue, previousExpiry);
  if (termMonths === null && termDays && termDays < 365) {
    return { issueDate, expiryDate: addDays(issueDate, termDays) };
  }
  // An irregular longer term, such as a first license that ends on a birthday, renews in years.
  const roundedMonths = termDays ? Math.round(termDays / 365) * 12 : DEFAULT_TERM_MONTHS;
  return { issueDate, expiryDate: addMonths(issueDate, termMonths ?? roundedMonths) };
}

/** Returns the days between two consecutive periods on which neither was valid. */
export function countUncoveredDays(earlier: PeriodDates, later: PeriodDates): number {
  if (earlier.expiryDate === null || later.issueDate === null) return 0;
  return Math.max(countDaysBetween(earlier.expiryDate, later.issueDate) - 1, 0);
}

/** Returns how much of the period has elapsed, from 0 to 1, or null without both dates. */
export function getElapsedFraction(dates: PeriodDates, currentDate: CalendarDate): number | null {
  if (dates.issueDate === null || dates.expiryDate === null) return null;
  const totalDays = Math.max(countDaysBetween(dates.issueDate, dates.expiryDate), 1);
  return Math.min(Math.max(countDaysBetween(dates.issueDate, currentDate) / totalDays, 0), 1);
}
