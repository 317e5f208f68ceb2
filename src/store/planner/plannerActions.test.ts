import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { findCredential } from '../../../test/support/recordLookup';
import { createTestStore } from '../../../test/support/testStore';
import { getCurrentPeriod, getPeriods } from '../../domain/record/accessors';
import { canUsePlanner } from '../../domain/tier/tierPolicy';
import { recordRenewal } from '../credential/credentialActions';
import { refreshEntitlement } from '../tier/entitlementActions';
import { saveAdUnlock, setStepDone } from './plannerActions';

const RENEWAL = {
  issueDate: '2027-06-30',
  expiryDate: '2028-06-30',
  issuer: null,
  identifier: null,
};

async function createPlannerStore(isPro: boolean, sample: Partial<CredentialSample> = {}) {
  const credentials = [
    { title: 'License', expiryDate: '2027-06-30', ...sample },
    { title: 'Permit', expiryDate: '2027-06-30' },
  ];
  const records = buildRecords({ isPro, holders: [{ name: 'Dana Ruiz', credentials }] });
  const testStore = await createTestStore({ records });
  const licenseId = findCredential(records, 'License').id;
  return {
    ...testStore,
    licenseId,
    permitId: findCredential(records, 'Permit').id,
    getCompletedSteps: () =>
      getCurrentPeriod(getPeriods(testStore.getRecords(), licenseId))?.completedPlannerSteps,
  };
}

describe('setStepDone', () => {
  it('stores the local date of the completion', async () => {
    const { run, services, licenseId, getCompletedSteps } = await createPlannerStore(true);
    services.clock.setNow('2027-01-12T03:00:00Z');

    await run(setStepDone(licenseId, 'gather', true));

    expect(getCompletedSteps()).toEqual({ gather: '2027-01-11' });
  });

  it('clears one step and keeps the others', async () => {
    const { run, licenseId, getCompletedSteps } = await createPlannerStore(true);
    await run(setStepDone(licenseId, 'check', true));
    await run(setStepDone(licenseId, 'gather', true));

    await run(setStepDone(licenseId, 'check', false));

    expect(getCompletedSteps()).toEqual({ gather: '2027-01-10' });
  });

  it('is refused for a credential other than the unlocked one', async () => {
    const { run, licenseId, permitId } = await createPlannerStore(false);
    await run(saveAdUnlock(licenseId));

    await expect(run(setStepDone(permitId, 'check', true))).rejects.toMatchObject({
      reason: 'planner',
    });
  });

  it.each([{ archived: true }, { expiryDate: null }, { isPlaceholder: true }])(
    'is refused for a credential with %o',
    async (sample) => {
      const { run, licenseId } = await createPlannerStore(true, sample);

      await expect(run(setStepDone(licenseId, 'check', true))).rejects.toThrow(
        'an active credential with an expiry date',
      );
    },
  );
});

describe('a renewal', () => {
  it('resets the steps', async () => {
    const { run, licenseId, getCompletedSteps } = await createPlannerStore(true);
    await run(setStepDone(licenseId, 'check', true));

    await run(recordRenewal(licenseId, RENEWAL));

    expect(getCompletedSteps()).toBeNull();
  });

  it('keeps the ad unlock', async () => {
    const { run, licenseId, getRecords } = await createPlannerStore(false);
    await run(saveAdUnlock(licenseId));

    await run(recordRenewal(licenseId, RENEWAL));

    expect(canUsePlanner(getRecords(), licenseId)).toBe(true);
  });
});

describe('a subscription expiry', () => {
  it('locks only the plans that were not started', async () => {
    const { run, services, licenseId, permitId, getRecords } = await createPlannerStore(true);
    await run(setStepDone(licenseId, 'check', true));
    services.billing.isPro = false;

    await run(refreshEntitlement(new AbortController().signal));

    expect(canUsePlanner(getRecords(), licenseId)).toBe(true);
    expect(canUsePlanner(getRecords(), permitId)).toBe(false);
  });
});
