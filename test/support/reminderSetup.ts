import { createFakeClock } from '../../dev/clock.fake';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { buildRecords, type CredentialSample } from '../../dev/sample/buildRecords';
import { toLocalMinute } from '../../src/domain/date/localTime';
import { listEntries } from '../../src/domain/record/shardedCollection';
import type { LocalNotification } from '../../src/domain/reminder/types';
import { reconcileNotifications } from '../../src/store/reminder/reconcileNotifications';
import { readTime } from '../../src/store/timeSlice';
import { createTestStore, type TestStore } from './testStore';

interface ReminderSample {
  isPro?: boolean;
  now?: string;
  timeZone?: string;
  credentials: CredentialSample[];
}

/** Opens a store with one holder whose credentials were saved at `now`, and reconciles. */
export async function createReminderStore({ isPro, now, timeZone, credentials }: ReminderSample) {
  const services = createFakeServices({ clock: createFakeClock({ now, timeZone }) });
  const holders = [{ name: 'Dana Ruiz', credentials }];
  const records = buildRecords({ isPro, ...readTime(services.clock), holders });
  const testStore = await createTestStore({ records, services });
  await testStore.run(reconcileNotifications());
  const { clock, notifier } = services;
  return { ...testStore, clock, notifier, credentialId: listEntries(records.credentials)[0]!.id };
}

function listLocalTimes({ clock }: FakeServices, notifications: LocalNotification[]) {
  return notifications
    .map(({ fireAt }) => new Date(toLocalMinute(fireAt, clock.getUtcOffsetMinutes) * 60_000))
    .map((date) => date.toISOString().slice(0, 16).replace('T', ' '))
    .sort();
}

/** Returns wall-clock times such as `2027-01-16 09:00`, earliest first. */
export function listPendingTimes(services: FakeServices) {
  return listLocalTimes(services, [...services.notifier.pending.values()]);
}

export function listDeliveredTimes(services: FakeServices) {
  return listLocalTimes(services, services.notifier.delivered);
}

/** Advances the clock in steps of six hours, and reconciles after each as an open app does. */
export async function advanceWithAppOpen({ services, run }: TestStore, dayCount: number) {
  for (let stepIndex = 0; stepIndex < dayCount * 4; stepIndex++) {
    services.clock.advanceDays(1 / 4);
    await run(reconcileNotifications());
  }
}
