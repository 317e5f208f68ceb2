import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { strFromU8, unzipSync } from 'fflate';
import {
  createCrewStore,
  getPersistedBytes,
  listFilesUnder,
  PASSPHRASE,
  saveBackup,
} from '../../../test/support/backupSupport';
import { getEvidencePath } from '../../api/filePaths';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { setExpiringWindow } from '../settings/settingsActions';
import { createBackup } from './createBackup';
import { TaskCancelledError } from './ProgressReporter';

test('a backup holds the manifest, the records and every evidence version', async () => {
  const files = unzipSync(await saveBackup(await createCrewStore()));
  expect(Object.keys(files).sort()).toEqual([
    'evidence/first.pdf',
    'evidence/other.pdf',
    'manifest.json',
    'records-1.json',
  ]);
});

test('a passphrase encrypts every entry with AES-256', async () => {
  const bytes = await saveBackup(await createCrewStore(), PASSPHRASE);
  const entries = await new ZipReader(new Uint8ArrayReader(bytes)).getEntries();
  expect(entries.map((entry) => entry.extraFieldAES?.strength)).toEqual([3, 3, 3, 3]);
});

test('a backup holds no subscription state', async () => {
  const files = unzipSync(await saveBackup(await createCrewStore()));
  const text = Object.values(files).map((bytes) => strFromU8(bytes));
  expect(text.join()).not.toMatch(/isPro|plannerUnlocks/);
});

test('evidence is never read into JavaScript memory', async () => {
  const testStore = await createCrewStore();
  const readBytes = jest.spyOn(testStore.services.fileStore, 'readBytes');
  const readText = jest.spyOn(testStore.services.fileStore, 'readText');
  await saveBackup(testStore);
  expect([...readBytes.mock.calls, ...readText.mock.calls].join()).not.toContain('evidence');
});

test('a missing evidence file is reported and does not block the backup', async () => {
  const { run, services } = await createCrewStore();
  await services.fileStore.deletePath(getEvidencePath(services.fileStore, 'first.pdf'));
  expect(await run(createBackup(null))).toMatchObject({ missingFileCount: 1 });
});

test('a saved backup sets the last backup time and clears the unsaved changes', async () => {
  const { run, services, getRecords } = await createCrewStore();
  await run(setExpiringWindow(45));
  await run(createBackup(null));
  expect(getRecords().device).toMatchObject({
    lastBackupAt: services.clock.getNow(),
    firstUnsavedChangeAt: null,
  });
});

test('a change made during a backup stays unsaved', async () => {
  const { run, services, getRecords } = await createCrewStore();
  jest.spyOn(services.filePicker, 'saveDocument').mockImplementation(async () => {
    await run(setExpiringWindow(45));
    return true;
  });
  await run(createBackup(null));
  expect(getRecords().device.firstUnsavedChangeAt).toBe(services.clock.getNow());
});

test('cancelling the save dialog does not count as a backup', async () => {
  const { run, services, getRecords } = await createCrewStore();
  services.filePicker.saveOutcome = 'cancelled';
  expect(await run(createBackup(null))).toBeNull();
  expect(getRecords().device.lastBackupAt).toBeNull();
});

test('a backup leaves no temporary file', async () => {
  const testStore = await createCrewStore();
  await saveBackup(testStore);
  expect(listFilesUnder(testStore.services, 'temporary')).toEqual([]);
});

test.each(['writeRecords', 'collectEvidence', 'createArchive'])(
  'cancelling during %s saves nothing and leaves no temporary file',
  async (cancelledStep) => {
    const { run, services } = await createCrewStore();
    const controller = new AbortController();
    const backup = createBackup(null, {
      signal: controller.signal,
      onProgress: ({ step }) => step === cancelledStep && controller.abort(),
    });
    await expect(run(backup)).rejects.toThrow(TaskCancelledError);
    expect(services.filePicker.savedDocuments).toEqual([]);
    expect(listFilesUnder(services, 'temporary')).toEqual([]);
  },
);

test('too little free space is refused before any evidence is copied', async () => {
  const { run, services } = await createCrewStore();
  const expectedBytes = getPersistedBytes(services);
  jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(10);
  const copyFile = jest.spyOn(services.fileStore, 'copyFile');
  await expect(run(createBackup(null))).rejects.toThrow(DiskFullError);
  expect(copyFile).not.toHaveBeenCalled();
  expect(getPersistedBytes(services)).toEqual(expectedBytes);
});
