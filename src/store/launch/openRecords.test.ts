import { strFromU8, strToU8 } from 'fflate';
import {
  createCrewStore,
  createTransferredServices,
  CREW_RECORDS,
  getComparableData,
  getPersistedBytes,
  listFilesUnder,
  restoreBackupBytes,
  saveBackup,
} from '../../../test/support/backupSupport';
import { createTestStore, type TestStore } from '../../../test/support/testStore';
import { getEvidencePath } from '../../api/filePaths';
import { countEntries } from '../../domain/record/shardedCollection';
import { restoreRecords, startOver } from '../backup/restoreActions';
import {
  listDeclinedSnapshots,
  openLatestSnapshot,
  openSnapshot,
  writeSnapshot,
} from '../backup/snapshotActions';
import { commitChange } from '../commitChange';
import { deleteAllData, setExpiringWindow } from '../settings/settingsActions';

const CORRUPT_TEXT = '{"cut off';

function getStatus({ store }: TestStore) {
  return store.getState().storage.status;
}

async function createCorruptStore() {
  const testStore = await createCrewStore();
  await testStore.run(
    commitChange({ apply: (draft) => draft.update('device', { isAppLockEnabled: true }) }),
  );
  await testStore.run(setExpiringWindow(45));
  await testStore.run(writeSnapshot());
  testStore.services.keyValueStore.values.set('credentials/0', CORRUPT_TEXT);
  return testStore.restart();
}

async function restoreSnapshot({ run }: TestStore) {
  await run(restoreRecords((await run(openLatestSnapshot()))!));
}

describe('without a store', () => {
  test('a fresh install is ready', async () => {
    expect(getStatus(await createTestStore())).toBe('ready');
  });

  test('a snapshot is offered', async () => {
    const services = await createTransferredServices();
    expect(getStatus(await createTestStore({ services }))).toBe('absent');
  });

  test('a damaged snapshot is not taken for a fresh install', async () => {
    const services = await createTransferredServices();
    for (const path of listFilesUnder(services, 'snapshot')) {
      services.fileStore.writeBytes(path, strToU8(CORRUPT_TEXT));
    }
    expect(getStatus(await createTestStore({ services }))).toBe('absent');
  });

  test('a snapshot without records is not offered', async () => {
    const { run, services, restart } = await createCrewStore();
    await run(deleteAllData());
    await run(writeSnapshot());
    services.keyValueStore.values.clear();
    expect(getStatus(await restart())).toBe('ready');
  });

  test('restoring the snapshot uses the evidence files in place', async () => {
    const testStore = await createTestStore({ services: await createTransferredServices() });
    const expectedPaths = listFilesUnder(testStore.services, 'evidence');
    await restoreSnapshot(testStore);
    const { services, getRecords } = await testStore.restart();
    expect(getRecords().evidence).toEqual(CREW_RECORDS.evidence);
    expect(listFilesUnder(services, 'evidence')).toEqual(expectedPaths);
  });

  test('records whose files did not arrive are restored', async () => {
    const services = await createTransferredServices();
    await services.fileStore.deletePath(getEvidencePath(services.fileStore, 'first.pdf'));
    const testStore = await createTestStore({ services });
    await restoreSnapshot(testStore);
    expect(testStore.getRecords().evidence).toEqual(CREW_RECORDS.evidence);
  });

  test('a declined snapshot can be restored after later snapshots', async () => {
    const services = await createTransferredServices();
    const { run, getRecords } = await createTestStore({ services });
    const expectedData = getComparableData(services, (await run(openLatestSnapshot()))!.records);
    await run(startOver());
    for (const dayCount of [50, 60, 70]) {
      await run(setExpiringWindow(dayCount));
      await run(writeSnapshot());
    }
    const [declined] = await run(listDeclinedSnapshots());
    await run(restoreRecords(await run(openSnapshot(declined!.pathPrefix))));
    expect(getComparableData(services, getRecords())).toEqual(expectedData);
  });
});

describe('with an unreadable store', () => {
  const REPLACEMENTS = Object.entries({
    'starting over': ({ run }: TestStore) => run(startOver()),
    'restoring the snapshot': restoreSnapshot,
    'restoring a backup': async (testStore: TestStore) =>
      restoreBackupBytes(testStore, await saveBackup(await createCrewStore())),
  });

  test.each(REPLACEMENTS)('%s first saves the raw values', async (_, replace) => {
    const testStore = await createCorruptStore();
    const { fileStore, keyValueStore } = testStore.services;
    const expectedValues = Object.fromEntries(keyValueStore.values);
    await replace(testStore);
    const savedValues = listFilesUnder(testStore.services, 'recovery')
      .filter((path) => path.includes('/store-'))
      .map((path) => JSON.parse(strFromU8(fileStore.files.get(path)!)));
    expect(Object.assign({}, ...savedValues)).toEqual(expectedValues);
  });

  test.each(REPLACEMENTS)('%s gives a store that loads', async (_, replace) => {
    const testStore = await createCorruptStore();
    await replace(testStore);
    expect(getStatus(await testStore.restart())).toBe('ready');
  });

  test('recovering keeps the app lock on', async () => {
    const testStore = await createCorruptStore();
    await restoreSnapshot(testStore);
    expect(testStore.getRecords().device.isAppLockEnabled).toBe(true);
  });

  test('recovering keeps the cached subscription', async () => {
    const testStore = await createCorruptStore();
    await restoreSnapshot(testStore);
    expect(testStore.getRecords().entitlement.isPro).toBe(true);
  });

  test('the store is not replaced when its raw values cannot be saved', async () => {
    const { run, services } = await createCorruptStore();
    const expectedBytes = getPersistedBytes(services);
    services.fileStore.capacityByteCount = 0;
    await expect(run(startOver())).rejects.toThrow(/out of storage/);
    expect(getPersistedBytes(services)).toEqual(expectedBytes);
  });

  test('starting over after the store has loaded deletes nothing', async () => {
    const { run, getRecords } = await createCrewStore();
    await run(startOver());
    expect(countEntries(getRecords().credentials)).toBe(3);
  });
});
