import { strFromU8, strToU8 } from 'fflate';
import {
  createCrewStore,
  getPersistedBytes,
  listFilesUnder,
} from '../../../test/support/backupSupport';
import type { TestStore } from '../../../test/support/testStore';
import { commitChange } from '../commitChange';
import { deleteAllData, setExpiringWindow } from '../settings/settingsActions';
import { openLatestSnapshot, writeSnapshot } from './snapshotActions';

async function writeSnapshotWithWindow({ run }: TestStore, expiringWindowDays: number) {
  await run(setExpiringWindow(expiringWindowDays));
  await run(writeSnapshot());
}

async function createStoreWithSnapshots(...windows: number[]) {
  const testStore = await createCrewStore();
  for (const dayCount of windows) await writeSnapshotWithWindow(testStore, dayCount);
  return testStore;
}

async function readSnapshotWindow({ run }: TestStore) {
  return (await run(openLatestSnapshot()))?.records.settings.expiringWindowDays;
}

function listSnapshotPaths({ services }: TestStore, suffix: string) {
  return listFilesUnder(services, 'snapshot').filter((path) => path.endsWith(suffix));
}

function readSnapshotText({ services }: TestStore) {
  const paths = listFilesUnder(services, 'snapshot');
  return paths.map((path) => strFromU8(services.fileStore.files.get(path)!)).join();
}

test('a change that is not to the records writes no snapshot', async () => {
  const { run, services } = await createStoreWithSnapshots(40);
  await run(commitChange({ apply: (draft) => draft.update('entitlement', { isPro: false }) }));
  const expectedBytes = getPersistedBytes(services);
  await run(writeSnapshot());
  expect(getPersistedBytes(services)).toEqual(expectedBytes);
});

test('only the newest snapshot and the previous one are kept', async () => {
  const testStore = await createStoreWithSnapshots(40, 50, 60);
  expect(readSnapshotText(testStore).match(/(?<="expiringWindowDays":)\d+/g)).toEqual(['50', '60']);
  expect(listSnapshotPaths(testStore, '')).toHaveLength(4);
});

test('a snapshot holds no subscription state', async () => {
  expect(readSnapshotText(await createStoreWithSnapshots(40))).not.toMatch(/isPro|plannerUnlocks/);
});

test('the newest snapshot is found after the clock was set back', async () => {
  const testStore = await createStoreWithSnapshots(40);
  testStore.services.clock.advanceDays(-400);
  await writeSnapshotWithWindow(testStore, 50);
  expect(await readSnapshotWindow(testStore)).toBe(50);
});

test('the previous snapshot stands in for a damaged one', async () => {
  const testStore = await createStoreWithSnapshots(40, 50);
  const newestPath = listSnapshotPaths(testStore, 'records-1.json').at(-1)!;
  testStore.services.fileStore.writeBytes(newestPath, strToU8('[{"coll'));
  expect(await readSnapshotWindow(testStore)).toBe(40);
});

test('the previous snapshot does not stand in for one of a newer format', async () => {
  const testStore = await createStoreWithSnapshots(40, 50);
  const newestPath = listSnapshotPaths(testStore, 'manifest.json').at(-1)!;
  const manifest = strToU8('{"format":"lanyard","formatVersion":2}');
  testStore.services.fileStore.writeBytes(newestPath, manifest);
  await expect(readSnapshotWindow(testStore)).rejects.toThrow(/Update the app/);
});

test.each([
  ['writeText', 40],
  ['computeSha256', 40],
  ['moveFile', 40],
  ['deletePath', 50],
] as const)('a kill at %s leaves a whole snapshot', async (methodName, expectedWindow) => {
  const testStore = await createStoreWithSnapshots(35, 40);
  await testStore.run(setExpiringWindow(50));
  await new Promise<void>((resolve) => {
    jest.spyOn(testStore.services.fileStore, methodName).mockImplementationOnce(() => {
      resolve();
      return new Promise<never>(() => undefined);
    });
    void testStore.store.dispatch(writeSnapshot());
  });
  expect(await readSnapshotWindow(await testStore.restart())).toBe(expectedWindow);
});

test('a snapshot that failed is written at the next attempt', async () => {
  const testStore = await createCrewStore();
  jest.spyOn(testStore.services.fileStore, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await writeSnapshotWithWindow(testStore, 40);
  await testStore.run(writeSnapshot());
  expect(await readSnapshotWindow(testStore)).toBe(40);
});

test('deleting all data during a snapshot leaves no old record in any snapshot', async () => {
  const testStore = await createStoreWithSnapshots(40, 50);
  await testStore.run(setExpiringWindow(60));
  await Promise.all([testStore.run(writeSnapshot()), testStore.run(deleteAllData())]);
  await testStore.run(writeSnapshot());
  expect(readSnapshotText(testStore)).not.toContain('Dana Ruiz');
});

test('a retried deletion of an old snapshot leaves the new one', async () => {
  const testStore = await createStoreWithSnapshots(40);
  const deletePath = jest.spyOn(testStore.services.fileStore, 'deletePath');
  deletePath.mockRejectedValue(new Error('EBUSY'));
  await testStore.run(deleteAllData());
  await writeSnapshotWithWindow(testStore, 50);
  deletePath.mockRestore();
  await testStore.run(setExpiringWindow(60));
  expect(await readSnapshotWindow(testStore)).toBe(50);
});
