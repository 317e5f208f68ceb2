import type { CalendarDate } from './types';

export const MIN_DATE: CalendarDate = '1950-01-01';
export const MAX_DATE: CalendarDate = '2100-12-31';
export const MILLISECONDS_PER_DAY = 86_400_000;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Formats the parts without validating them; `isCalendarDate` validates the result. */
export function toCalendarDate({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function getDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MILLISECONDS_PER_DAY;
}

/** True when `text` is an existing day from `MIN_DATE` to `MAX_DATE`. */
export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

// Many records share a date, and parsing dominates on Hermes. At most 55,000 dates are valid.
const epochDayCache = new Map<CalendarDate, number>();

/** Returns the days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  let epochDay = epochDayCache.get(date);
  if (epochDay === undefined) {
    const { year, month, day } = getDateParts(date);
    epochDay = Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
    epochDayCache.set(date, epochDay);
  }
  return epochDay;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the end of a shorter month: 2026-08-31 plus 6 months is 2027-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const parts = getDateParts(date);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return toCalendarDate({ year, month, day: Math.min(parts.day, getDaysInMonth(year, month)) });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
