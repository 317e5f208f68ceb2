import { buildRecords } from '../../../dev/sample/buildRecords';
import { createTestStore } from '../../../test/support/testStore';
import { EMPTY_RECORDS, PORTABLE_COLLECTION_NAMES } from '../../domain/record/records';
import { reconcileNotifications } from '../reminder/reconcileNotifications';
import { deleteAllData } from './settingsActions';

const records = buildRecords({
  isPro: true,
  holders: [{ name: 'Dana', credentials: [{ title: 'Card', expiryDate: '2027-06-01' }] }],
});

test.each(PORTABLE_COLLECTION_NAMES)('deleting all data empties the stored %s', async (name) => {
  const { run, restart } = await createTestStore({ records });
  await run(deleteAllData());
  expect((await restart()).getRecords()[name]).toEqual(EMPTY_RECORDS[name]);
});

test('deleting all data removes evidence, snapshots, recovery files and exports', async () => {
  const { run, services } = await createTestStore({ records });
  const { documentsDirectory, cacheDirectory, writeBytes, files } = services.fileStore;
  for (const name of ['evidence', 'snapshot', 'recovery']) {
    writeBytes(`${documentsDirectory}/${name}/file`, Uint8Array.of(1));
  }
  writeBytes(`${cacheDirectory}/temporary/report.pdf`, Uint8Array.of(1));
  await run(deleteAllData());
  expect([...files.keys()]).toEqual([]);
});

test('deleting all data cancels the notifications', async () => {
  const { run, services } = await createTestStore({ records });
  await run(reconcileNotifications());
  expect(services.notifier.pending.size).toBe(5);
  await run(deleteAllData());
  expect(services.notifier.pending.size).toBe(0);
});

test('deleting all data leaves no change that a backup should save', async () => {
  const { run, getRecords } = await createTestStore({ records });
  await run(deleteAllData());
  expect(getRecords().device.firstUnsavedChangeAt).toBeNull();
});

test('deleting all data keeps the subscription', async () => {
  const { run, getRecords } = await createTestStore({ records });
  await run(deleteAllData());
  expect(getRecords().entitlement.isPro).toBe(true);
});
