import { buildRecords } from '../../../dev/sample/buildRecords';
import { findHolder } from '../../../test/support/recordLookup';
import { createReminderStore, listPendingTimes } from '../../../test/support/reminderSetup';
import { createTestStore } from '../../../test/support/testStore';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { countEntries } from '../../domain/record/shardedCollection';
import { createCredential } from '../credential/credentialActions';
import { createHolder } from '../holder/holderActions';
import { toggleReminder } from '../reminder/reminderActions';
import { purchasePackage, refreshEntitlement } from './entitlementActions';

async function createFreeStore(credentialCount: number, archived = false) {
  const credentials = Array.from({ length: credentialCount }, (_, index) => ({
    title: `Permit ${index}`,
    archived,
  }));
  const records = buildRecords({ holders: [{ name: 'Dana Ruiz', credentials }] });
  const testStore = await createTestStore({ records });
  const holderId = findHolder(records, 'Dana Ruiz').id;
  const emptyFields = { issuer: null, identifier: null, notes: null, dates: null };
  const saveCredential = (title: string) =>
    testStore.run(createCredential({ holderId, title, category: 'permit', ...emptyFields }));
  return { ...testStore, saveCredential };
}

describe('the free limits', () => {
  it('store ten credentials after two concurrent saves at nine', async () => {
    const { saveCredential, restart } = await createFreeStore(9);

    const results = await Promise.allSettled([saveCredential('Tenth'), saveCredential('Eleventh')]);

    expect(results[1]).toEqual({ status: 'rejected', reason: expect.any(TierLimitError) });
    expect(countEntries((await restart()).getRecords().credentials)).toBe(10);
  });

  it('count archived credentials', async () => {
    const { saveCredential } = await createFreeStore(10, true);

    await expect(saveCredential('Eleventh')).rejects.toMatchObject({ reason: 'credentialLimit' });
  });

  it('refuse a second holder in the write path', async () => {
    const { run } = await createFreeStore(0);

    const creation = run(createHolder({ name: 'Omar Haddad', roleLabel: null }, null));

    await expect(creation).rejects.toMatchObject({ reason: 'holderLimit' });
  });
});

describe('a subscription expiry', () => {
  async function expireSubscription() {
    const credentials = [
      { title: 'Master electrician', expiryDate: '2027-06-30', evidence: [{}, {}] },
      { title: 'General liability', expiryDate: '2027-01-30' },
    ];
    const testStore = await createReminderStore({ isPro: true, credentials });
    await testStore.run(toggleReminder(testStore.credentialId, 7, false));
    const proRecords = testStore.getRecords();
    const proTimes = listPendingTimes(testStore.services);
    testStore.services.billing.isPro = false;
    await testStore.run(refreshEntitlement(new AbortController().signal));
    return { ...testStore, proRecords, proTimes };
  }

  it('keeps one reminder for each credential', async () => {
    const { services } = await expireSubscription();

    expect(listPendingTimes(services)).toEqual(['2027-01-16 09:00', '2027-05-31 09:00']);
  });

  it('leaves every record as it was for a new subscription', async () => {
    const { run, restart, proRecords } = await expireSubscription();

    await run(purchasePackage('annual'));

    const entitlement = expect.objectContaining({ isPro: true });
    expect((await restart()).getRecords()).toEqual({ ...proRecords, entitlement });
  });

  it('gives the chosen reminders back with a new subscription', async () => {
    const { run, services, proTimes } = await expireSubscription();

    await run(purchasePackage('annual'));

    expect(proTimes).toHaveLength(7);
    expect(listPendingTimes(services)).toEqual(proTimes);
  });
});
