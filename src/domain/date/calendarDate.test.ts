import { addDays, addMonths, countDaysBetween, isCalendarDate } from './calendarDate';

test.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2028-02-29', 48, '2032-02-29'],
  ['2027-01-31', -2, '2026-11-30'],
  ['2027-12-15', 1, '2028-01-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('adding days passes through February 29 in a leap year', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('a range with a daylight saving change counts whole days', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test.each(['1950-01-01', '2028-02-29', '2100-12-31'])('%s is a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each(['1949-12-31', '2101-01-01', '2027-02-29', '2100-02-29', '2027-13-01', '2027-1-5', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
