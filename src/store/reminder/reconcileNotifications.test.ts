import {
  advanceWithAppOpen,
  createReminderStore,
  listDeliveredTimes,
  listPendingTimes,
} from '../../../test/support/reminderSetup';
import { deleteCredential, recordRenewal } from '../credential/credentialActions';
import { loadBlocked } from '../storageSlice';
import { reconcileInBackground } from './reconcileInBackground';
import { reconcileNotifications } from './reconcileNotifications';
import { toggleReminder } from './reminderActions';

/** Its reminders are on Jan 16, 23 and 29; the free tier has the first. */
const CREDENTIAL = { title: 'Master electrician', expiryDate: '2027-01-30' };
const PRO_TIMES = ['2027-01-16 09:00', '2027-01-23 09:00', '2027-01-29 09:00'];

function openStore(isPro = true) {
  return createReminderStore({ isPro, credentials: [CREDENTIAL] });
}

test('saving three times and restarting leaves no duplicate', async () => {
  const { services, credentialId, run, restart } = await openStore();
  for (const isEnabled of [true, false, true]) {
    await run(toggleReminder(credentialId, 7, isEnabled));
  }
  await (await restart()).run(reconcileNotifications());
  expect(listPendingTimes(services)).toEqual(PRO_TIMES);
});

test('a renewal replaces the reminders', async () => {
  const { services, credentialId, run } = await openStore(false);
  const renewal = { issueDate: null, expiryDate: '2028-01-30', issuer: null, identifier: null };
  await run(recordRenewal(credentialId, renewal));
  expect(listPendingTimes(services)).toEqual(['2027-12-31 09:00']);
});

test('deleting a credential cancels its reminders', async () => {
  const { services, credentialId, run } = await openStore();
  await run(deleteCredential(credentialId));
  expect(listPendingTimes(services)).toEqual([]);
});

test('the free tier delivers exactly one reminder', async () => {
  const testStore = await openStore(false);
  await advanceWithAppOpen(testStore, 30);
  expect(listDeliveredTimes(testStore.services)).toEqual(['2027-01-16 09:00']);
});

test('Pro delivers each reminder once', async () => {
  const testStore = await openStore();
  await advanceWithAppOpen(testStore, 30);
  expect(listDeliveredTimes(testStore.services)).toEqual(PRO_TIMES);
});

test('a second run schedules nothing', async () => {
  const { notifier, run } = await openStore();
  const schedule = jest.spyOn(notifier, 'schedule');
  await run(reconcileNotifications());
  expect(schedule).not.toHaveBeenCalled();
});

test('the first run after launch creates every trigger again', async () => {
  const { notifier, restart } = await openStore();
  const schedule = jest.spyOn(notifier, 'schedule');
  await (await restart()).run(reconcileNotifications());
  expect(schedule).toHaveBeenCalledTimes(3);
});

test('requests that wait together share one run', async () => {
  const { notifier, store } = await openStore();
  const listPending = jest.spyOn(notifier, 'listPending');
  await Promise.all([1, 2, 3].map(() => store.dispatch(reconcileNotifications())));
  expect(listPending).toHaveBeenCalledTimes(1);
});

test('an unreadable store leaves the pending notifications alone', async () => {
  const { services, store, run } = await openStore();
  store.dispatch(loadBlocked('unreadable'));
  await run(reconcileNotifications());
  expect(listPendingTimes(services)).toEqual(PRO_TIMES);
});

describe('failures', () => {
  test('a rejected trigger is reported, and the others are scheduled', async () => {
    const { services, notifier, store, run } = await openStore();
    notifier.pending.clear();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Rejected.'));
    await run(reconcileNotifications());
    expect(listPendingTimes(services)).toEqual(PRO_TIMES.slice(1));
    expect(store.getState().notification.hasSchedulingError).toBe(true);
  });

  test('the next successful run clears the error', async () => {
    const { notifier, store, run } = await openStore();
    jest.spyOn(notifier, 'listPending').mockRejectedValueOnce(new Error('Rejected.'));
    await run(reconcileNotifications());
    expect(store.getState().notification.hasSchedulingError).toBe(true);
    await run(reconcileNotifications());
    expect(store.getState().notification.hasSchedulingError).toBe(false);
  });
});

test('without permission, correct triggers stay and obsolete ones are cancelled', async () => {
  const { services, notifier, credentialId, run } = await openStore();
  notifier.permission = 'denied';
  await run(toggleReminder(credentialId, 1, false));
  expect(listPendingTimes(services)).toEqual(PRO_TIMES.slice(0, 2));
});

describe('a due reminder', () => {
  async function openStoreWithDelayedAlarm(now = '2027-01-16T09:10-06:00', isPro = false) {
    const testStore = await openStore(isPro);
    testStore.notifier.isDeliveryDelayed = true;
    testStore.clock.setNow(now);
    return testStore;
  }

  test('is not repeated when it was just delivered', async () => {
    const testStore = await openStore(false);
    testStore.clock.setNow('2027-01-16T09:00:01-06:00');
    testStore.notifier.deliverDue();
    await advanceWithAppOpen(await testStore.restart(), 20);
    expect(testStore.notifier.delivered).toHaveLength(1);
  });

  test('is not repeated while Android still lists its delivered trigger', async () => {
    const { notifier, run } = await openStoreWithDelayedAlarm();
    const [notification] = notifier.deliverDue();
    notifier.pending.set(notification!.id, notification!);
    await run(reconcileNotifications());
    expect(notifier.delivered).toHaveLength(1);
  });

  test('is displayed once when Android delayed it and the app opens', async () => {
    const { notifier, credentialId, restart } = await openStoreWithDelayedAlarm();
    await (await restart()).run(reconcileNotifications());
    expect(notifier.delivered).toMatchObject([{ title: 'Master electrician', credentialId }]);
    expect(notifier.pending.size).toBe(0);
  });

  test('is dropped when its credential was deleted during the delay', async () => {
    const { notifier, credentialId, run } = await openStoreWithDelayedAlarm();
    await run(deleteCredential(credentialId));
    expect([...notifier.delivered, ...notifier.pending.values()]).toEqual([]);
  });

  test('stays pending when displaying it fails', async () => {
    const { notifier, run } = await openStoreWithDelayedAlarm();
    jest.spyOn(notifier, 'display').mockRejectedValueOnce(new Error('Rejected.'));
    await run(reconcileNotifications());
    expect(notifier.pending.size).toBe(1);
  });

  test('waits for permission when hibernation revoked it', async () => {
    const { notifier, run } = await openStoreWithDelayedAlarm();
    notifier.permission = 'denied';
    await run(reconcileNotifications());
    notifier.permission = 'granted';
    await run(reconcileNotifications());
    expect(notifier.delivered).toHaveLength(1);
  });

  test('is merged with the other overdue ones, in current words', async () => {
    const { notifier, run } = await openStoreWithDelayedAlarm('2027-03-01T12:00Z', true);
    await run(reconcileNotifications());
    expect(notifier.delivered).toMatchObject([{ body: 'Expired Jan 30, 2027 · Dana Ruiz' }]);
  });

  test('is delivered once when it was saved a moment before its time', async () => {
    const testStore = await createReminderStore({
      now: '2027-01-16T08:59:59.990-06:00',
      credentials: [CREDENTIAL],
    });
    testStore.clock.setNow('2027-01-16T09:00:01-06:00');
    await testStore.run(reconcileNotifications());
    await advanceWithAppOpen(testStore, 20);
    expect(testStore.notifier.delivered).toHaveLength(1);
  });
});

describe('a change of time zone', () => {
  test('keeps the wall-clock time', async () => {
    const { services, clock, run } = await openStore();
    clock.setTimeZone('Pacific/Auckland');
    await run(reconcileNotifications());
    expect(listPendingTimes(services)).toEqual(PRO_TIMES);
  });

  test('to the east displays the reminder whose time it jumped over', async () => {
    const { clock, notifier, run } = await openStore(false);
    clock.setNow('2027-01-16T08:30-06:00');
    clock.setTimeZone('America/New_York');
    await run(reconcileNotifications());
    expect(notifier.delivered).toHaveLength(1);
    expect(notifier.pending.size).toBe(0);
  });

  test('to the west keeps the free reminder that replaced one skipped on the day of the save', async () => {
    const credentials = [{ title: 'Card', expiryDate: '2027-02-09' }];
    const { services, clock, run } = await createReminderStore({
      now: '2027-01-10T10:00-06:00',
      credentials,
    });
    clock.setNow('2027-01-10T20:00-10:00');
    clock.setTimeZone('Pacific/Honolulu');
    await run(reconcileNotifications());
    expect(listPendingTimes(services)).toEqual(['2027-01-26 09:00']);
  });

  test('to the west does not repeat the reminder that is displayed', async () => {
    const testStore = await openStore(false);
    testStore.clock.setNow('2027-01-16T09:30-06:00');
    testStore.clock.setTimeZone('Pacific/Honolulu');
    await testStore.run(reconcileNotifications());
    await advanceWithAppOpen(testStore, 20);
    expect(testStore.notifier.delivered).toHaveLength(1);
  });
});

describe('in the background', () => {
  test('schedules from the stored records and writes none', async () => {
    const { services, notifier, queue } = await openStore();
    const setMany = jest.spyOn(services.keyValueStore, 'setMany');
    notifier.pending.clear();
    notifier.setBackgroundHandler(() => reconcileInBackground(services, queue));
    await notifier.runBackgroundHandler();
    expect(listPendingTimes(services)).toEqual(PRO_TIMES);
    expect(setMany).not.toHaveBeenCalled();
  });

  test('cancels nothing when the records cannot be read', async () => {
    const { services, queue } = await openStore();
    services.keyValueStore.shouldFailReads = true;
    await reconcileInBackground(services, queue);
    expect(listPendingTimes(services)).toEqual(PRO_TIMES);
  });
});
