import { createFakeServices } from '../../dev/createFakeServices';
import { injectFaults } from '../../dev/faultInjection.fake';
import { listKeyedEntries } from '../../src/domain/record/shardedCollection';
import { openLatestSnapshot, writeSnapshot } from '../../src/store/backup/snapshotActions';
import { deletePendingFiles } from '../../src/store/deletePendingFiles';
import { setExpiringWindow } from '../../src/store/settings/settingsActions';
import { CREW_RECORDS, getComparableData, writeEvidenceFiles } from '../support/backupSupport';
import { createTestStore } from '../support/testStore';
import { createActionContext, WRITE_ACTIONS } from './writeActions';

/** Relaunches and returns what the user then has. A lost file shows as a difference in its bytes. */
async function readStateAfterRestart(services) {
  const { run, store, getRecords } = await createTestStore({ services });
  await run(deletePendingFiles());
  const { entitlement, plannerUnlocks, device } = getRecords();
  // Rejects if the fault left a damaged snapshot as the only one.
  await run(openLatestSnapshot());
  return {
    status: store.getState().storage.status,
    data: getComparableData(services, getRecords()),
    entitlement,
    plannerUnlocks: listKeyedEntries(plannerUnlocks),
    isAppLockEnabled: device.isAppLockEnabled,
  };
}

async function prepareScenario(prepareAction) {
  const services = createFakeServices();
  const faults = injectFaults(services);
  const testStore = await createTestStore({ records: CREW_RECORDS, services: faults.services });
  writeEvidenceFiles(services, CREW_RECORDS);
  await testStore.run(setExpiringWindow(45));
  await testStore.run(writeSnapshot());
  const thunk = await prepareAction(createActionContext(testStore));
  return { services, faults, runAction: () => testStore.run(thunk) };
}

async function runWithFault(prepareAction, fault) {
  const { services, faults, runAction } = await prepareScenario(prepareAction);
  const outcome = await Promise.race([
    faults.arm(fault).then(() => 'killed'),
    runAction().then(
      () => 'resolved',
      () => 'rejected',
    ),
  ]);
  return { outcome, callNames: faults.callNames, state: await readStateAfterRestart(services) };
}

describe.each(Object.entries(WRITE_ACTIONS))('%s', (_, prepareAction) => {
  let oldState;
  let success;

  beforeAll(async () => {
    oldState = await readStateAfterRestart((await prepareScenario(prepareAction)).services);
    success = await runWithFault(prepareAction, null);
  });

  test('succeeds and writes without a fault', () => {
    expect(success).toMatchObject({
      outcome: 'resolved',
      callNames: expect.arrayContaining(['setMany']),
    });
    expect(JSON.stringify(success.state)).not.toContain('"missing ');
  });

  test.each(['error', 'kill'])('leaves the old or the new state after each %s', async (kind) => {
    // Recovery reads each of the 516 keys on its own; the first and last reads stand for the rest.
    const callIndexes = [...success.callNames.keys()].filter((index) =>
      success.callNames.slice(Math.max(index - 1, 0), index + 2).some((name) => name !== 'getMany'),
    );
    for (const callIndex of callIndexes) {
      const { outcome, state } = await runWithFault(prepareAction, { kind, callIndex });
      const allowedStates = outcome === 'rejected' ? [oldState] : [oldState, success.state];
      expect(allowedStates.map((allowed) => ({ callIndex, state: allowed }))).toContainEqual({
        callIndex,
        state,
      });
    }
  });

  test('loses nothing on a full disk', async () => {
    const { services, runAction } = await prepareScenario(prepareAction);
    services.keyValueStore.isFull = true;
    services.fileStore.capacityByteCount = 0;
    await runAction().catch(() => undefined);
    expect(await readStateAfterRestart(services)).toEqual(oldState);
  });
});
