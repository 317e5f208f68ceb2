import { createFakeClock } from './clock.fake';

test.each([
  ['America/Chicago', '2027-03-14T07:59:00Z', -360],
  ['America/Chicago', '2027-03-14T08:00:00Z', -300],
  ['Asia/Kathmandu', '2027-01-10T00:00:00Z', 345],
  ['Europe/London', '2027-01-10T00:00:00Z', 0],
])('the offset of %s at %s is %d minutes', (timeZone, now, expectedOffset) => {
  const clock = createFakeClock({ now, timeZone });

  expect(clock.getUtcOffsetMinutes(clock.getNow())).toBe(expectedOffset);
});
