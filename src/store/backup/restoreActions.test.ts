import { buildRecords } from '../../../dev/sample/buildRecords';
import {
  createCrewStore,
  createOtherDeviceServices,
  CREW_RECORDS,
  getComparableData,
  getPersistedBytes,
  listFilesUnder,
  openBackupBytes,
  PASSPHRASE,
  restoreBackupBytes,
  saveBackup,
} from '../../../test/support/backupSupport';
import { findCredential } from '../../../test/support/recordLookup';
import { createTestStore } from '../../../test/support/testStore';
import { getEvidencePath } from '../../api/filePaths';
import { listEvidenceFiles } from '../../domain/backup/recordSummary';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { addHolder } from '../../domain/holder/holderChanges';
import { countEntries } from '../../domain/record/shardedCollection';
import { commitChange } from '../commitChange';
import { deleteAllData } from '../settings/settingsActions';
import { TaskCancelledError } from './ProgressReporter';
import { restoreRecords } from './restoreActions';

async function restoreCrewOnNewDevice() {
  const testStore = await createTestStore({ services: createOtherDeviceServices() });
  await restoreBackupBytes(testStore, await saveBackup(await createCrewStore()));
  return testStore;
}

test('backup, delete all data and restore give equal records and identical files', async () => {
  const testStore = await createCrewStore();
  const expectedData = getComparableData(testStore.services, CREW_RECORDS);
  const bytes = await saveBackup(testStore, PASSPHRASE);
  await testStore.run(deleteAllData());
  await restoreBackupBytes(testStore, bytes, PASSPHRASE);
  const { services, getRecords } = await testStore.restart();
  expect(getComparableData(services, getRecords())).toEqual(expectedData);
});

test('a restore stores files under new names and deletes the replaced ones', async () => {
  const testStore = await createCrewStore();
  await restoreBackupBytes(testStore, await saveBackup(testStore));
  const { fileStore } = testStore.services;
  const fileNames = await fileStore.listFileNames(`${fileStore.documentsDirectory}/evidence`);
  const newName = expect.stringMatching(/^[\w-]{36}\.pdf$/);
  expect(fileNames).toEqual([newName, newName]);
});

test('a record whose file is not in the backup is restored', async () => {
  const testStore = await createCrewStore();
  const { fileStore } = testStore.services;
  await fileStore.deletePath(getEvidencePath(fileStore, 'first.pdf'));
  await restoreBackupBytes(testStore, await saveBackup(testStore));
  expect(listEvidenceFiles(testStore.getRecords())).toHaveLength(2);
});

test('a restore schedules the reminders', async () => {
  const { services } = await restoreCrewOnNewDevice();
  expect(services.notifier.pending.size).toBe(2);
});

test('over the free limits a reminder that passed before the restore moves to the next one', async () => {
  const services = createOtherDeviceServices();
  // First aid expires on January 30, and its free reminder was due on January 16.
  services.clock.setNow('2027-01-20T14:00:00Z');
  const bytes = await saveBackup(await createCrewStore());
  await restoreBackupBytes(await createTestStore({ services }), bytes);
  const fireTimes = [...services.notifier.pending.values()].map(({ fireAt }) => fireAt);
  expect(fireTimes).toContain(Date.parse('2027-01-23T15:00:00Z'));
});

test('a Pro backup does not make a free device Pro', async () => {
  const { getRecords } = await restoreCrewOnNewDevice();
  expect(getRecords().entitlement.isPro).toBe(false);
});

test('over the free limits everything is restored and only creation is refused', async () => {
  const { getRecords, run } = await restoreCrewOnNewDevice();
  const apply = (draft: Parameters<typeof addHolder>[0]) =>
    addHolder(draft, { name: 'Omar', roleLabel: null });
  expect(countEntries(getRecords().holders)).toBe(2);
  await expect(run(commitChange({ apply }))).rejects.toThrow(TierLimitError);
});

test('a restore drops the planner unlocks of the credentials that it replaces', async () => {
  const testStore = await createCrewStore();
  const otherRecords = buildRecords({ holders: [{ name: 'Omar' }] });
  const bytes = await saveBackup(await createTestStore({ records: otherRecords }));
  const { id } = findCredential(CREW_RECORDS, 'First aid');
  await testStore.run(
    commitChange({
      apply: (draft) => draft.put('plannerUnlocks', id, { method: 'ad', unlockedAt: draft.now }),
    }),
  );
  await restoreBackupBytes(testStore, bytes);
  expect(countEntries(testStore.getRecords().plannerUnlocks)).toBe(0);
});

test('restored records count as backed up', async () => {
  const { getRecords, services } = await restoreCrewOnNewDevice();
  expect(getRecords().device).toMatchObject({
    lastBackupAt: services.clock.getNow(),
    firstUnsavedChangeAt: null,
  });
});

test('a failed write leaves the records and files as they were', async () => {
  const testStore = await createCrewStore();
  const source = await openBackupBytes(testStore, await saveBackup(testStore));
  const expectedBytes = getPersistedBytes(testStore.services);
  testStore.services.keyValueStore.isFull = true;
  await expect(testStore.run(restoreRecords(source))).rejects.toThrow(/out of storage/);
  expect(getPersistedBytes(testStore.services)).toEqual(expectedBytes);
});

test('cancelling while files are copied removes the copies', async () => {
  const testStore = await createCrewStore();
  const source = await openBackupBytes(testStore, await saveBackup(testStore));
  const controller = new AbortController();
  const restore = restoreRecords(source, {
    signal: controller.signal,
    onProgress: ({ step }) => step === 'restoreEvidence' && controller.abort(),
  });
  const expectedPaths = listFilesUnder(testStore.services, 'evidence');
  await expect(testStore.run(restore)).rejects.toThrow(TaskCancelledError);
  expect(listFilesUnder(testStore.services, 'evidence')).toEqual(expectedPaths);
});
