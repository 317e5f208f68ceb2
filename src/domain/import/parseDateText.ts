import {
  fromEpochDay,
  getDateParts,
  getDaysInMonth,
  MAX_DATE,
  MIN_DATE,
  toCalendarDate,
} from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { cleanLine } from './cellText';
import { parseMonthName } from './monthNames';

export type DateProblem = 'notDate' | 'outOfRange' | 'yearOnly' | 'incomplete';

type ParsedDate =
  | { kind: 'empty' }
  /** Words such as `Never`. */
  | { kind: 'noExpiry' }
  | { kind: 'exact'; date: CalendarDate }
  | { kind: 'month'; firstDate: CalendarDate; lastDate: CalendarDate }
  /** The date in each order; null where that order gives none. The two always differ. */
  | { kind: 'orderDependent'; mdy: CalendarDate | null; dmy: CalendarDate | null }
  | { kind: 'invalid'; problem: DateProblem };

const MIN_YEAR = getDateParts(MIN_DATE).year;
const MAX_YEAR = getDateParts(MAX_DATE).year;
/** As in POSIX `strptime`: 69 to 99 are in the 1900s, and 00 to 68 in the 2000s. */
const TWO_DIGIT_YEAR_PIVOT = 69;
/** The spreadsheet serial number of 1970-01-01. */
const EPOCH_SERIAL = 25_569;
/** HR systems write 9999-12-31 for a date that never comes. */
const NO_EXPIRY_YEAR = 9999;
const MAX_TEXT_LENGTH = 100;
const SHORTEST_MONTH_DAY_COUNT = 28;

const NUMERIC_DATE = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;
const NO_EXPIRY =
  /^(never( expires)?|no exp(iry|iration)( date)?|(does not|doesn['’]t) expire|non[- ]?expiring|lifetime|permanent|indefinite|unbefristet|illimitée?|permanente|indefinid[oa]|sin caducidad)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY =
  /(t|,? (at )?)\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?([ap]\.?m\.?)? ?([a-z]{1,4})? ?([+-]\d{2}:?(\d{2})?)?( \(.*\))?$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)\b( of\b)?/;
const SERIAL = /^(\d{5})([.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const PART_SEPARATORS = /[\s,./'’\-‐-―年月日]+/;

function createInvalid(problem: DateProblem): ParsedDate {
  return { kind: 'invalid', problem };
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 2) return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
  return text.length === 4 ? year : NaN;
}

function isYearOutOfRange(year: number): boolean {
  return year < MIN_YEAR || year > MAX_YEAR;
}

function createDate(year: number, month: number, day: number): CalendarDate | null {
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= SHORTEST_MONTH_DAY_COUNT || day <= getDaysInMonth(year, month));
  return isValid ? toCalendarDate({ year, month, day }) : null;
}

function parseExactDate(year: number, month: number, day: number): ParsedDate {
  const date = createDate(year, month, day);
  if (date !== null) return { kind: 'exact', date };
  if (year === NO_EXPIRY_YEAR) return { kind: 'noExpiry' };
  return createInvalid(isYearOutOfRange(year) ? 'outOfRange' : 'notDate');
}

function parseMonth(yearText: string, month: number): ParsedDate {
  // `Oct 26` is either a day without a year or a month without a day.
  if (yearText.length !== 4) return createInvalid('incomplete');
  const year = Number(yearText);
  const firstDay = parseExactDate(year, month, 1);
  if (firstDay.kind !== 'exact') return firstDay;
  const lastDate = toCalendarDate({ year, month, day: getDaysInMonth(year, month) });
  return { kind: 'month', firstDate: firstDay.date, lastDate };
}

function parseNumericDate(first: string, second: string, third: string): ParsedDate {
  if (first.length === 4) return parseExactDate(Number(first), Number(second), Number(third));
  const year = parseYear(third);
  const mdy = createDate(year, Number(first), Number(second));
  const dmy = createDate(year, Number(second), Number(first));
  if (mdy === dmy) return parseExactDate(year, Number(first), Number(second));
  return { kind: 'orderDependent', mdy, dmy };
}

function parseDigits(text: string): ParsedDate {
  if (text.length === 4) return createInvalid('yearOnly');
  const [, year, month, day] = COMPACT_DATE.exec(text) ?? [];
  return parseExactDate(Number(year), Number(month), Number(day));
}

function parseParts(parts: readonly string[]): ParsedDate {
  const numbers = parts.filter((part) => /^\d+$/.test(part));
  const words = parts.filter((part) => !numbers.includes(part));
  const [first, second, third] = numbers;
  const [word] = words;
  if (first === undefined || words.length > 1 || parts.length > 3) return createInvalid('notDate');

  if (word !== undefined) {
    const month = parseMonthName(word);
    if (month === null) return createInvalid('notDate');
    if (second === undefined) return parseMonth(first, month);
    return first.length === 4
      ? parseExactDate(Number(first), month, Number(second))
      : parseExactDate(parseYear(second), month, Number(first));
  }
  if (second === undefined) return parseDigits(first);
  if (third !== undefined) return parseNumericDate(first, second, third);
  return first.length === 4 ? parseMonth(first, Number(second)) : parseMonth(second, Number(first));
}

/** Reads a date cell. A timestamp gives the date that it shows, whatever its time zone. */
export function parseDateText(cell: string): ParsedDate {
  // Most cells are of this form, and the cleanup below costs several times as much.
  const match = NUMERIC_DATE.exec(cell);
  if (match) return parseNumericDate(match[1] ?? '', match[2] ?? '', match[3] ?? '');

  const text = cleanLine(cell).toLowerCase();
  if (text === '') return { kind: 'empty' };
  if (text.length > MAX_TEXT_LENGTH) return createInvalid('notDate');
  if (NO_EXPIRY.test(text)) return { kind: 'noExpiry' };

  const serial = SERIAL.exec(text)?.[1];
  if (serial !== undefined) {
    const { year, month, day } = getDateParts(fromEpochDay(Number(serial) - EPOCH_SERIAL));
    return parseExactDate(year, month, day);
  }
  const dateText = text
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/ de /g, ' ')
    .replace(/^(\d+)([a-z]+)(\d+)$/, '$1 $2 $3');
  if (dateText.startsWith('-')) return createInvalid('notDate');
  return parseParts(dateText.split(PART_SEPARATORS).filter((part) => part !== ''));
}

/** True for a cell that only a date explains. A five-digit number can also be a pay or a postcode. */
export function isDateText(cell: string): boolean {
  const parsed = parseDateText(cell);
  if (parsed.kind !== 'exact') return parsed.kind === 'month' || parsed.kind === 'orderDependent';
  return !SERIAL.test(cell.trim()) || (parsed.date >= '2000' && parsed.date < '2050');
}
