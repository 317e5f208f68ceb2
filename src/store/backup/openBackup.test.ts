import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createCrewStore,
  editArchive,
  editRecordFile,
  getPersistedBytes,
  listFilesUnder,
  openBackupBytes,
  PASSPHRASE,
  saveBackup,
} from '../../../test/support/backupSupport';
import { countEntries } from '../../domain/record/shardedCollection';

let backup: Uint8Array;

beforeAll(async () => {
  backup = await saveBackup(await createCrewStore());
});

function replaceInManifest(text: string, replacement: string) {
  return editArchive(backup, (files) => {
    files['manifest.json'] = strToU8(strFromU8(files['manifest.json']!).replace(text, replacement));
  });
}

function replaceInRecords(pattern: string | RegExp, replacement: string) {
  return editRecordFile(backup, (text) => text.replace(pattern, replacement));
}

function addEntry(path: string) {
  return editArchive(backup, (files) => (files[path] = strToU8('x')));
}

describe.each<[string, Record<string, () => Uint8Array>]>([
  [
    'foreign',
    {
      'a text file': () => strToU8('Name,Expiry'),
      'an empty file': () => new Uint8Array(),
      'a ZIP without a manifest': () => zipSync({ 'photo.jpg': strToU8('x') }),
      'another program’s manifest': () => zipSync({ 'manifest.json': strToU8('{"name":"x"}') }),
    },
  ],
  [
    'newerFormat',
    { 'format version 2': () => replaceInManifest('"formatVersion":1', '"formatVersion":2') },
  ],
  [
    'damaged',
    {
      'a truncated archive': () => backup.slice(0, backup.length / 2),
      'a changed evidence file': () =>
        editArchive(backup, (files) => (files['evidence/first.pdf']![0] = 0)),
      'a removed evidence file': () =>
        editArchive(backup, (files) => delete files['evidence/first.pdf']),
      'a changed record file': () =>
        editArchive(backup, (files) => {
          const text = strFromU8(files['records-1.json']!);
          files['records-1.json'] = strToU8(text.replace('Dana', 'Dina'));
        }),
      'an entry above the archive root': () => addEntry('../outside.txt'),
      'an entry with an absolute path': () => addEntry('/outside.txt'),
      'a manifest file name with a path': () => replaceInManifest('first.pdf', '../manifest.json'),
      'an evidence path that escapes': () => replaceInRecords('first.pdf', '../snapshot'),
      'a credential without its holder': () => replaceInRecords(/"holderId":"\w/, '"holderId":"z'),
      'a date that does not exist': () => replaceInRecords('2027-01-30', '2027-02-30'),
    },
  ],
])('reason=%s', (reason, cases) => {
  test.each(Object.entries(cases))('%s is refused and changes nothing', async (_, createBytes) => {
    const testStore = await createCrewStore();
    const expectedBytes = getPersistedBytes(testStore.services);
    await expect(openBackupBytes(testStore, createBytes())).rejects.toMatchObject({ reason });
    expect(getPersistedBytes(testStore.services)).toEqual(expectedBytes);
  });
});

test('a wrong passphrase has its own reason', async () => {
  const testStore = await createCrewStore();
  const bytes = await saveBackup(testStore, PASSPHRASE);
  await expect(openBackupBytes(testStore, bytes, 'wrong horse')).rejects.toMatchObject({
    reason: 'wrongPassphrase',
  });
});

test('an archive larger than the free space is refused before extraction', async () => {
  const testStore = await createCrewStore();
  jest.spyOn(testStore.services.fileStore, 'getFreeByteCount').mockResolvedValue(100);
  const extractZip = jest.spyOn(testStore.services.zipArchive, 'extractZip');
  await expect(openBackupBytes(testStore, backup)).rejects.toThrow(/Free up \d+ KB/);
  expect(extractZip).not.toHaveBeenCalled();
});

test('a refused backup leaves no extracted file', async () => {
  const testStore = await createCrewStore();
  await expect(openBackupBytes(testStore, replaceInRecords('[', '{'))).rejects.toThrow();
  expect(listFilesUnder(testStore.services, 'temporary').join()).not.toMatch(/json|pdf/);
});

test('a backup that a computer unzipped and zipped again opens', async () => {
  const bytes = zipSync({ 'My backup': unzipSync(backup), '__MACOSX/._My backup': strToU8('x') });
  const opened = await openBackupBytes(await createCrewStore(), bytes);
  expect(countEntries(opened.records.credentials)).toBe(3);
});
