import { getDateParts, getDaysInMonth } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { BackupError } from './BackupError';

// joi takes 343 ms per 5,000 credentials on Hermes, so restored records use these parsers.

/** Returns `value` as a `Value`, or throws a `BackupError` whose cause names `fieldName`. */
export type Parser<Value> = (value: unknown, fieldName: string) => Value;

/** 9999-01-01. A later instant has no `YYYY-MM-DD` form in some time zone. */
const MAX_INSTANT = 253_370_764_800_000;

export function rejectField(fieldName: string): never {
  throw new BackupError('damaged', new Error(`Invalid value (field=${fieldName}).`));
}

function createStringParser(isValid: (text: string) => boolean): Parser<string> {
  return (value, fieldName) =>
    typeof value === 'string' && isValid(value) ? value : rejectField(fieldName);
}

export function createPatternParser(pattern: RegExp): Parser<string> {
  return createStringParser((text) => pattern.test(text));
}

export function createIntegerParser(min: number, max = Number.MAX_SAFE_INTEGER): Parser<number> {
  return (value, fieldName) =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max
      ? value
      : rejectField(fieldName);
}

export function createChoiceParser<Value>(choices: readonly Value[]): Parser<Value> {
  return (value, fieldName) =>
    choices.includes(value as Value) ? (value as Value) : rejectField(fieldName);
}

export function allowNull<Value>(parse: Parser<Value>): Parser<Value | null> {
  return (value, fieldName) => (value === null ? null : parse(value, fieldName));
}

export function createListParser<Item>(parseItem: Parser<Item>): Parser<Item[]> {
  return (value, fieldName) =>
    Array.isArray(value) ? value.map((item) => parseItem(item, fieldName)) : rejectField(fieldName);
}

export function parseObject(value: unknown, fieldName: string): Record<string, unknown> {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? (value as Record<string, unknown>) : rejectField(fieldName);
}

/** The result is a new object with the listed fields only, so no other key reaches the store. */
export function createObjectParser<Value>(fieldParsers: {
  [Name in keyof Value]-?: Parser<Value[Name]>;
}): Parser<Value> {
  const fields = Object.entries<Parser<unknown>>(fieldParsers).map(([name, parse]) => ({
    name,
    parse,
  }));
  return (value, fieldName) => {
    const source = parseObject(value, fieldName);
    const result: Record<string, unknown> = {};
    fields.forEach(({ name, parse }) => (result[name] = parse(source[name], name)));
    return result as Value;
  };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError('damaged', cause);
  }
}

// Many records share a date, and parsing dominates on Hermes.
const existingDates = new Set<CalendarDate>();

/** Wider than the forms' range, because a date that the device clock supplied must also pass. */
function isExistingDate(text: string): boolean {
  if (existingDates.has(text)) return true;
  if (!/^[12]\d{3}-(0[1-9]|1[0-2])-\d{2}$/.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  if (day < 1 || day > getDaysInMonth(year, month)) return false;
  existingDates.add(text);
  return true;
}

const ID_PATTERN = /^[\w-]{1,64}$/;

export const parseText = createStringParser(() => true);
export const parseBoolean = createChoiceParser([false, true]);
export const parseInstant = createIntegerParser(0, MAX_INSTANT);
export const parseDate = createStringParser(isExistingDate);
export const parseTimeOfDay = createPatternParser(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Keys index plain objects, so `__proto__`, `constructor` and the like are rejected. */
export const parseKey = createStringParser((text) => !(text in Object.prototype));

export const parseId = createStringParser(
  (text) => ID_PATTERN.test(text) && !(text in Object.prototype),
);

/** One path segment, which cannot be `.` or `..`. */
export const parseFileName = createPatternParser(/^[A-Za-z0-9][\w.-]{0,127}$/);
