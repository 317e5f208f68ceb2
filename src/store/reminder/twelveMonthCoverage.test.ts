import fc from 'fast-check';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeNotifier } from '../../../dev/notifier.fake';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { patchCredential } from '../../domain/credential/credentialChanges';
import { addDays } from '../../domain/date/calendarDate';
import { toTimeOfDay } from '../../domain/date/localTime';
import { getPeriods } from '../../domain/record/accessors';
import { RecordsDraft } from '../../domain/record/RecordsDraft';
import { listEntries } from '../../domain/record/shardedCollection';
import { REMINDER_OFFSETS, type Records } from '../../domain/record/types';
import { readTime } from '../timeSlice';
import { syncNotifications } from './syncNotifications';

const NOW = Date.parse('2027-01-10T14:00Z');
const DAY_MS = 86_400_000;

const credentialChoices = fc.record({
  expiryDate: fc.integer({ min: -30, max: 900 }).map((days) => addDays('2027-01-10', days)),
  enabledOffsets: fc.subarray([...REMINDER_OFFSETS]),
  freeOffset: fc.constantFrom(...REMINDER_OFFSETS),
  // From 04:00, because daylight saving makes some earlier times ambiguous.
  time: fc.option(fc.integer({ min: 240, max: 1439 }).map(toTimeOfDay), { freq: 2 }),
});

function buildSample(credentialCount: number, isPro: boolean, seed: number, timeZone: string) {
  const savedAt = readTime(createFakeClock({ now: NOW, timeZone }));
  const choices = fc.sample(credentialChoices, { seed, numRuns: credentialCount, unbiased: true });
  const credentials = choices.map(({ expiryDate }, index) => ({ title: `${index}`, expiryDate }));
  const records = buildRecords({ isPro, ...savedAt, holders: [{ name: 'Dana', credentials }] });
  const draft = new RecordsDraft(records, savedAt, () => 'unused');
  for (const { id, title, reminderSchedule } of listEntries(records.credentials)) {
    const { enabledOffsets, freeOffset, time } = choices[Number(title)]!;
    patchCredential(draft, id, {
      reminderSchedule: { ...reminderSchedule, enabledOffsets, freeOffset, time },
    });
  }
  return draft.records;
}

/** Computes the reminders ahead from strings, independently of the planner's arithmetic. */
function listExpectedReminders(records: Records, localNow: string) {
  return listEntries(records.credentials).flatMap(({ id, reminderSchedule }) => {
    const expiryDate = getPeriods(records, id)[0]!.expiryDate!;
    const { enabledOffsets, freeOffset, time } = reminderSchedule;
    const { isPro } = records.entitlement;
    return (isPro ? enabledOffsets : REMINDER_OFFSETS.filter((offset) => offset <= freeOffset))
      .map((offset) => `${addDays(expiryDate, -offset)} ${time ?? '09:00'}`)
      .filter((localTime) => localTime > localNow)
      .slice(0, isPro ? undefined : 1)
      .map((localTime) => ({ id, expiryDate, localTime }));
  });
}

async function verifyCoverage(records: Records, timeZone: string) {
  const clock = createFakeClock({ now: NOW, timeZone });
  const notifier = createFakeNotifier(clock);
  const status = await syncNotifications({ clock, notifier }, records, {
    shouldRecreateTriggers: true,
  });
  expect(status.hasSchedulingError).toBe(false);
  expect(notifier.pending.size).toBeLessThanOrEqual(50);

  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  // The app is not opened again.
  clock.advanceDays(2000);
  const delivered = notifier.deliverDue();
  const expectedReminders = listExpectedReminders(records, format.format(NOW));

  let announcedCount = 0;
  delivered.forEach(({ fireAt, title, credentialId }, index) => {
    if (title.startsWith('Open Lanyard')) {
      expect(fireAt).toBeGreaterThan(NOW + 366 * DAY_MS);
      const startTime = format.format(fireAt);
      announcedCount += expectedReminders.filter(({ localTime }) => localTime >= startTime).length;
      return;
    }
    const startTime = format.format(fireAt);
    const nextNotification = delivered[index + 1];
    const endTime = nextNotification ? format.format(nextNotification.fireAt) : '9999';
    const covered = expectedReminders.filter(
      ({ localTime }) => localTime >= startTime && localTime < endTime,
    );
    const ids = new Set(covered.map(({ id }) => id));
    expect(credentialId ?? title).toBe(
      ids.size === 1 ? covered[0]!.id : `${ids.size} credentials expire soon`,
    );
    const lastCoveredDate = addDays(startTime.slice(0, 10), 20);
    const misplaced = covered.filter(
      ({ expiryDate, localTime }) =>
        expiryDate <= startTime.slice(0, 10) || localTime.slice(0, 10) > lastCoveredDate,
    );
    expect(misplaced).toEqual([]);
    announcedCount += covered.length;
  });
  expect(announcedCount).toBe(expectedReminders.length);
}

test('with the app closed for 12 months, every reminder is announced and none is late', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.integer({ min: 1, max: 150 }), fc.integer({ min: 1, max: 5000 })),
      fc.boolean(),
      fc.nat(),
      fc.constantFrom('Pacific/Honolulu', 'America/Los_Angeles', 'Pacific/Auckland'),
      (credentialCount, isPro, seed, timeZone) =>
        verifyCoverage(buildSample(credentialCount, isPro, seed, timeZone), timeZone),
    ),
    {
      seed: 1,
      numRuns: 30,
      endOnFailure: true,
      examples: [
        [1, true, 1, 'Pacific/Honolulu'],
        [5000, true, 1, 'Pacific/Auckland'],
        [5000, false, 1, 'America/Los_Angeles'],
      ],
    },
  );
});
