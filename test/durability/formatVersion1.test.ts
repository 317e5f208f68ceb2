import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getPeriods } from '../../src/domain/record/accessors';
import { restoreRecords } from '../../src/store/backup/restoreActions';
import { openLatestSnapshot } from '../../src/store/backup/snapshotActions';
import {
  createOtherDeviceServices,
  getComparableData,
  restoreBackupBytes,
} from '../support/backupSupport';
import { findCredential } from '../support/recordLookup';
import { createTestStore, type TestStore } from '../support/testStore';

// The app wrote these files in format version 1. Never regenerate them: users hold such files.
const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixture/version1');
const FIXTURE_PASSPHRASE = 'correct horse';

function readFixture(name: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name));
}

function createServicesWithDocuments() {
  const services = createOtherDeviceServices();
  for (const directory of ['evidence', 'snapshot']) {
    for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, 'documents', directory))) {
      services.fileStore.writeBytes(
        `${services.fileStore.documentsDirectory}/${directory}/${name}`,
        readFixture(`documents/${directory}/${name}`),
      );
    }
  }
  return services;
}

async function openFixtureStore() {
  const services = createServicesWithDocuments();
  await services.keyValueStore.setMany(JSON.parse(readFixture('store.json').toString()));
  return createTestStore({ services });
}

function getData({ services, getRecords }: TestStore) {
  return getComparableData(services, getRecords());
}

test('the version 1 store opens with its renewal history', async () => {
  const records = (await openFixtureStore()).getRecords();
  const periods = getPeriods(records, findCredential(records, 'Trade license').id);
  expect(periods.map(({ expiryDate }) => expiryDate)).toEqual(['2026-06-01', '2027-06-01']);
});

test('the version 1 backup restores the data of that store', async () => {
  const testStore = await createTestStore({ services: createOtherDeviceServices() });
  await restoreBackupBytes(
    testStore,
    new Uint8Array(readFixture('backup.zip')),
    FIXTURE_PASSPHRASE,
  );
  expect(getData(testStore)).toEqual(getData(await openFixtureStore()));
});

test('the version 1 snapshot restores the data of that store', async () => {
  const testStore = await createTestStore({ services: createServicesWithDocuments() });
  await testStore.run(restoreRecords((await testStore.run(openLatestSnapshot()))!));
  expect(getData(testStore)).toEqual(getData(await openFixtureStore()));
});
