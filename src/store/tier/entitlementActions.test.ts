import { buildRecords } from '../../../dev/sample/buildRecords';
import { createTestStore } from '../../../test/support/testStore';
import type { StoreEntitlement } from '../../api/Billing';
import { purchasePackage, refreshEntitlement, restorePurchases } from './entitlementActions';

async function createTierStore(isPro: boolean) {
  const testStore = await createTestStore({ records: buildRecords({ isPro }) });
  return {
    ...testStore,
    billing: testStore.services.billing,
    clock: testStore.services.clock,
    getEntitlement: () => testStore.getRecords().entitlement,
    runRefresh: () => testStore.run(refreshEntitlement(new AbortController().signal)),
  };
}

afterEach(() => jest.useRealTimers());

describe('refreshEntitlement', () => {
  it('keeps Pro offline on day 7', async () => {
    const { billing, clock, runRefresh, getEntitlement } = await createTierStore(true);
    billing.connection = 'offline';
    clock.advanceDays(7);

    await runRefresh();

    expect(getEntitlement().isPro).toBe(true);
  });

  it('ends Pro offline on day 8, despite a failed check on each earlier day', async () => {
    const { billing, clock, runRefresh, getEntitlement } = await createTierStore(true);
    billing.connection = 'offline';

    for (let day = 1; day <= 8; day++) {
      clock.advanceDays(1);
      await runRefresh();
    }

    expect(getEntitlement()).toMatchObject({ isPro: false, downgradedAt: clock.getNow() });
  });

  it('changes nothing after a store error within the seven days', async () => {
    const { billing, clock, runRefresh, getRecords } = await createTierStore(true);
    const previousRecords = getRecords();
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    clock.advanceDays(3);

    await runRefresh();

    expect(getRecords()).toBe(previousRecords);
  });

  it('counts the seven days from the last reply', async () => {
    const { billing, clock, runRefresh, getEntitlement } = await createTierStore(true);
    clock.advanceDays(6);
    await runRefresh();
    billing.connection = 'offline';
    clock.advanceDays(6);

    await runRefresh();

    expect(getEntitlement().isPro).toBe(true);
  });

  it('treats 15 seconds without a reply as a failure', async () => {
    const { billing, clock, runRefresh, getEntitlement } = await createTierStore(true);
    billing.connection = 'unresponsive';
    clock.advanceDays(8);
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });

    const refresh = runRefresh();
    await jest.advanceTimersByTimeAsync(14_999);
    expect(getEntitlement().isPro).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    await refresh;

    expect(getEntitlement().isPro).toBe(false);
  });

  it('keeps the time of a downgrade at later checks', async () => {
    const { billing, clock, runRefresh, getEntitlement } = await createTierStore(true);
    billing.isPro = false;
    const downgradedAt = clock.getNow();
    await runRefresh();
    clock.advanceDays(1);

    await runRefresh();

    expect(getEntitlement()).toMatchObject({ isPro: false, downgradedAt });
  });

  it('ignores a reply that was requested before a purchase', async () => {
    const { billing, clock, run, runRefresh, getEntitlement } = await createTierStore(false);
    let resolveReply!: (reply: StoreEntitlement) => void;
    const reply = new Promise<StoreEntitlement>((resolve) => (resolveReply = resolve));
    jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(reply);
    const refresh = runRefresh();
    await run(purchasePackage('monthly'));

    resolveReply({ isPro: false, checkedAt: clock.getNow() + 1000 });
    await refresh;

    expect(getEntitlement()).toMatchObject({ isPro: true, downgradedAt: null });
  });

  it('resolves when the write fails', async () => {
    const { services, runRefresh } = await createTierStore(true);
    services.keyValueStore.shouldFailWrites = true;

    await expect(runRefresh()).resolves.toBeUndefined();
  });
});

describe('purchasePackage', () => {
  it('stores Pro for the next launch', async () => {
    const { run, restart } = await createTierStore(false);

    await run(purchasePackage('annual'));

    expect((await restart()).getRecords().entitlement.isPro).toBe(true);
  });

  it.each(['cancelled', 'refused', 'pending'] as const)(
    'changes no data when %s',
    async (status) => {
      const { billing, run, services } = await createTierStore(false);
      const previousValues = new Map(services.keyValueStore.values);
      billing.purchaseOutcome = status;

      expect(await run(purchasePackage('monthly'))).toBe(status);
      expect(services.keyValueStore.values).toEqual(previousValues);
    },
  );

  it('says how to recover a purchase that could not be stored', async () => {
    const { run, services } = await createTierStore(false);
    services.keyValueStore.isFull = true;

    await expect(run(purchasePackage('monthly'))).rejects.toThrow('restore your purchases');
  });
});

describe('restorePurchases', () => {
  it('keeps Pro when the store is unreachable', async () => {
    const { billing, run, getEntitlement } = await createTierStore(true);
    billing.connection = 'offline';

    await expect(run(restorePurchases())).rejects.toThrow('offline');
    expect(getEntitlement().isPro).toBe(true);
  });
});
