import { MILLISECONDS_PER_DAY, toEpochDay } from './calendarDate';
import { MILLISECONDS_PER_MINUTE, toMinuteOfDay } from './localTime';
import type { CalendarDate, TimeOfDay } from './types';

// The examples are for en-US; the output follows the device locale.
const FORMAT_OPTIONS = {
  /** Jan 30, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 30, 2027 */
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Jan 30 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Sat, Jan 30 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, January 30 */
  longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** 9:00 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
export type DateStyle = Exclude<FormatName, 'time'>;

// On Android each Intl call crosses into Java, and constructing a formatter is the slow one.
const formatters = new Map<FormatName, Intl.DateTimeFormat>();

function formatUtc(milliseconds: number, formatName: FormatName): string {
  let formatter = formatters.get(formatName);
  if (!formatter) {
    const options = { ...FORMAT_OPTIONS[formatName], timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(undefined, options);
    formatters.set(formatName, formatter);
  }
  return formatter.format(milliseconds);
}

export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  return formatUtc(toEpochDay(date) * MILLISECONDS_PER_DAY, style);
}

/** Uses `currentYearStyle` in the year of `currentDate`, and shows the year otherwise. */
export function formatNearDate(
  date: CalendarDate,
  currentDate: CalendarDate,
  currentYearStyle: DateStyle = 'monthDay',
): string {
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return formatDate(date, isCurrentYear ? currentYearStyle : 'medium');
}

export function formatTime(time: TimeOfDay): string {
  return formatUtc(toMinuteOfDay(time) * MILLISECONDS_PER_MINUTE, 'time');
}
