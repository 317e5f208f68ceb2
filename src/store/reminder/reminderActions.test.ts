import fc from 'fast-check';
import {
  advanceWithAppOpen,
  createReminderStore,
  listDeliveredTimes,
  listPendingTimes,
} from '../../../test/support/reminderSetup';
import { toTimeOfDay } from '../../domain/date/localTime';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { commitChange } from '../commitChange';
import {
  changeDefaultReminderTime,
  changeReminderTime,
  chooseFreeReminder,
  toggleReminder,
} from './reminderActions';

function openStore(expiryDate: string, isPro = false, now?: string) {
  return createReminderStore({ isPro, now, credentials: [{ title: 'CPR', expiryDate }] });
}

function setIsPro(isPro: boolean) {
  return commitChange({
    apply: (draft) =>
      draft.update('entitlement', {
        isPro,
        downgradedAt: draft.now,
        reminderRestartMinute: draft.localMinute,
      }),
  });
}

test('the free tier can choose its one offset', async () => {
  const { services, credentialId, run } = await openStore('2027-06-01');
  await run(chooseFreeReminder(credentialId, 7));
  expect(listPendingTimes(services)).toEqual(['2027-05-25 09:00']);
});

test('the free tier cannot switch offsets on', async () => {
  const { credentialId, run } = await openStore('2027-06-01');
  await expect(run(toggleReminder(credentialId, 7, true))).rejects.toThrow(TierLimitError);
});

test('the time of a credential overrides the default until it is cleared', async () => {
  const { services, credentialId, run } = await openStore('2027-06-01');
  await run(changeReminderTime(credentialId, '18:30'));
  await run(changeDefaultReminderTime('07:00'));
  expect(listPendingTimes(services)).toEqual(['2027-05-02 18:30']);
  await run(changeReminderTime(credentialId, null));
  expect(listPendingTimes(services)).toEqual(['2027-05-02 07:00']);
});

describe('after the subscription expires', () => {
  test('each credential keeps the 30-day reminder, or the nearest one left', async () => {
    const { services, clock, run } = await createReminderStore({
      isPro: true,
      credentials: [
        { title: 'CPR', expiryDate: '2027-06-01' },
        { title: 'Permit', expiryDate: '2027-02-20' },
      ],
    });
    clock.advanceDays(20);
    await run(setIsPro(false));
    expect(listPendingTimes(services)).toEqual(['2027-02-06 09:00', '2027-05-02 09:00']);
  });

  test('an earlier free choice gives way to 30 days until the user chooses again', async () => {
    const { services, clock, credentialId, run } = await openStore('2027-06-01');
    await run(chooseFreeReminder(credentialId, 7));
    await run(setIsPro(true));
    clock.advanceDays(1);
    await run(setIsPro(false));
    expect(listPendingTimes(services)).toEqual(['2027-05-02 09:00']);
    await run(chooseFreeReminder(credentialId, 1));
    expect(listPendingTimes(services)).toEqual(['2027-05-31 09:00']);
  });

  test('subscribing again restores the enabled offsets', async () => {
    const { services, credentialId, run } = await openStore('2027-06-01', true);
    await run(toggleReminder(credentialId, 30, false));
    const expected = listPendingTimes(services);
    await run(setIsPro(false));
    await run(chooseFreeReminder(credentialId, 7));
    await run(setIsPro(true));
    expect(listPendingTimes(services)).toEqual(expected);
  });
});

describe.each([
  ['default', (_: string, time: string) => changeDefaultReminderTime(time)],
  ['credential', changeReminderTime],
])('changing the %s time on the free tier', (_, changeTime) => {
  test.each([
    ['keeps a reminder when the new time has passed', '08:00', '07:00', '09:00'],
    ['does not repeat a delivered reminder', '10:00', '17:00', '09:00'],
    ['does not move to the next offset after the delivery', '10:00', '07:00', '09:00'],
    ['moves a reminder when both times are ahead', '08:00', '17:00', '17:00'],
  ])('%s', async (_name, now, time, expectedTime) => {
    const testStore = await openStore('2027-01-30');
    testStore.clock.setNow(`2027-01-16T${now}-06:00`);
    await testStore.run(changeTime(testStore.credentialId, time));
    await advanceWithAppOpen(await testStore.restart(), 20);
    expect(listDeliveredTimes(testStore.services)).toEqual([`2027-01-16 ${expectedTime}`]);
  });

  test('keeps an alarm that Android has delayed', async () => {
    const { clock, notifier, credentialId, run } = await openStore('2027-01-30');
    notifier.isDeliveryDelayed = true;
    clock.setNow('2027-01-16T09:10-06:00');
    await run(changeTime(credentialId, '07:00'));
    expect(notifier.delivered).toHaveLength(1);
  });

  test('keeps the 14-day reminder of a save just after the 30-day time', async () => {
    const testStore = await openStore('2027-02-09', false, '2027-01-10T10:00-06:00');
    testStore.clock.advanceDays(5);
    await testStore.run(changeTime(testStore.credentialId, '11:00'));
    expect(listPendingTimes(testStore.services)).toEqual(['2027-01-26 11:00']);
  });

  test('delivers exactly one reminder after any sequence of changes', async () => {
    const change = fc.record({
      elapsedHours: fc.integer({ min: 0, max: 20 }),
      time: fc.integer({ min: 0, max: 23 }).map((hour) => toTimeOfDay(hour * 60)),
    });
    const expiryDate = fc.constantFrom('2027-01-11', '2027-01-12', '2027-01-17', '2027-01-18');
    await fc.assert(
      fc.asyncProperty(expiryDate, fc.array(change, { maxLength: 5 }), async (date, changes) => {
        const testStore = await openStore(date);
        for (const { elapsedHours, time } of changes) {
          testStore.clock.setNow(testStore.clock.getNow() + elapsedHours * 3_600_000);
          await testStore.run(changeTime(testStore.credentialId, time));
        }
        await advanceWithAppOpen(testStore, 9);
        expect(testStore.notifier.delivered).toHaveLength(1);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
