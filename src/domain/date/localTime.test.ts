import { createFakeClock } from '../../../dev/clock.fake';
import { toEpochDay } from './calendarDate';
import { MINUTES_PER_DAY, toInstant, toLocalDate, toMinuteOfDay } from './localTime';

const getOffsets = (timeZone) => createFakeClock({ timeZone }).getUtcOffsetMinutes;

function resolveWallClock(timeZone, date, time) {
  const localMinute = toEpochDay(date) * MINUTES_PER_DAY + toMinuteOfDay(time);
  return new Date(toInstant(localMinute, getOffsets(timeZone))).toISOString().slice(0, 16);
}

test.each([
  ['Pacific/Honolulu', '2028-03-01T09:59:59Z', '2028-02-29'],
  ['Pacific/Honolulu', '2028-03-01T10:00:00Z', '2028-03-01'],
  ['America/Los_Angeles', '2027-02-01T07:59:59Z', '2027-01-31'],
  ['America/Los_Angeles', '2027-08-01T07:00:00Z', '2027-08-01'],
  ['Pacific/Auckland', '2027-12-31T11:00:00Z', '2028-01-01'],
  ['Pacific/Auckland', '2027-06-30T11:59:59Z', '2027-06-30'],
])('in %s, %s is on %s', (timeZone, instant, expected) => {
  expect(toLocalDate(Date.parse(instant), getOffsets(timeZone))).toBe(expected);
});

test.each([
  ['Pacific/Honolulu', '2027-03-14', '2027-03-14T19:00'],
  ['America/Los_Angeles', '2027-03-13', '2027-03-13T17:00'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T17:00'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T21:00'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-25T20:00'],
])('in %s, 09:00 on %s is %s UTC', (timeZone, date, expected) => {
  expect(resolveWallClock(timeZone, date, '09:00')).toBe(expected);
});

test('a time that daylight saving skips moves forward', () => {
  expect(resolveWallClock('America/Los_Angeles', '2027-03-14', '02:30')).toBe('2027-03-14T10:30');
});

test('a time that daylight saving repeats is its first occurrence', () => {
  expect(resolveWallClock('America/Los_Angeles', '2027-11-07', '01:30')).toBe('2027-11-07T08:30');
});
