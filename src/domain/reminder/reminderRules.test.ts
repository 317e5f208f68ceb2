import { createFakeClock } from '../../../dev/clock.fake';
import { toLocalMinute } from '../date/localTime';
import { EMPTY_RECORDS } from '../record/records';
import { REMINDER_OFFSETS } from '../record/types';
import { createReminderContext, listReminders } from './reminderRules';

interface Sample {
  expiryDate: string;
  isPro?: boolean;
  savedAt?: string;
  now?: string;
  timeZone?: string;
  enabledOffsets?: (typeof REMINDER_OFFSETS)[number][];
}

function listStatuses(sample: Sample) {
  const { isPro = false, savedAt = '2027-01-10T08:00-06:00', now = savedAt, timeZone } = sample;
  const clock = createFakeClock({ now, timeZone });
  const records = { ...EMPTY_RECORDS, entitlement: { ...EMPTY_RECORDS.entitlement, isPro } };
  const schedule = {
    enabledOffsets: sample.enabledOffsets ?? REMINDER_OFFSETS,
    freeOffset: 30 as const,
    freeOffsetChosenAt: null,
    time: null,
    retainedTimes: null,
    changedAtMinute: toLocalMinute(Date.parse(savedAt), clock.getUtcOffsetMinutes),
  };
  const context = createReminderContext(records, clock.getNow(), clock.getUtcOffsetMinutes);
  return listReminders(schedule, sample.expiryDate, context)
    .map(({ status }) => status)
    .join(' ');
}

test('a reminder that passed before the save is skipped, and one that passed since is fired', () => {
  expect(listStatuses({ isPro: true, expiryDate: '2027-02-24', now: '2027-02-01T12:00Z' })).toBe(
    'skipped fired scheduled scheduled scheduled',
  );
});

test('a disabled offset is cancelled', () => {
  expect(listStatuses({ isPro: true, expiryDate: '2028-01-01', enabledOffsets: [90, 1] })).toBe(
    'scheduled cancelled cancelled cancelled scheduled',
  );
});

test('the free tier uses the chosen offset alone', () => {
  expect(listStatuses({ expiryDate: '2028-01-01' })).toBe(
    'cancelled scheduled cancelled cancelled cancelled',
  );
});

test('the free tier uses the 14-day reminder for an expiry in 20 days', () => {
  expect(listStatuses({ expiryDate: '2027-01-30' })).toBe(
    'cancelled skipped scheduled cancelled cancelled',
  );
});

test('the free tier does not move to the next offset after its reminder fired', () => {
  expect(listStatuses({ expiryDate: '2027-01-30', now: '2027-01-20T12:00Z' })).toBe(
    'cancelled skipped fired cancelled cancelled',
  );
});

test('the free tier has no reminder left on the expiry date', () => {
  expect(listStatuses({ expiryDate: '2027-01-10' })).toBe(
    'cancelled skipped skipped skipped skipped',
  );
});

test.each([
  ['America/Los_Angeles', '2027-03-10T08:30-08:00', '2027-04-09', 'fired cancelled'],
  ['America/Los_Angeles', '2027-11-03T09:30-07:00', '2027-12-03', 'skipped scheduled'],
  ['Pacific/Auckland', '2027-09-22T08:30+12:00', '2027-10-22', 'fired cancelled'],
  ['Pacific/Auckland', '2027-03-31T09:30+13:00', '2027-04-30', 'skipped scheduled'],
  ['Pacific/Honolulu', '2027-03-10T08:30-10:00', '2027-04-09', 'fired cancelled'],
])(
  'in %s the free offset of a save at %s stays the same after daylight saving changes',
  (timeZone, savedAt, expiryDate, expected) => {
    const now = new Date(Date.parse(savedAt) + 10 * 86_400_000).toISOString();
    expect(listStatuses({ timeZone, savedAt, now, expiryDate })).toBe(
      `cancelled ${expected} cancelled cancelled`,
    );
  },
);
