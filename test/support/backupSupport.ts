import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { createFakeIdGenerator } from '../../dev/createId.fake';
import { buildRecords } from '../../dev/sample/buildRecords';
import { getEvidencePath } from '../../src/api/filePaths';
import { listEvidenceFiles } from '../../src/domain/backup/recordSummary';
import { PORTABLE_COLLECTION_NAMES, type PortableRecords } from '../../src/domain/record/records';
import { listKeyedEntries } from '../../src/domain/record/shardedCollection';
import type { Records } from '../../src/domain/record/types';
import { createBackup } from '../../src/store/backup/createBackup';
import { openBackup, pickBackup } from '../../src/store/backup/openBackup';
import { restoreRecords } from '../../src/store/backup/restoreActions';
import { writeSnapshot } from '../../src/store/backup/snapshotActions';
import { setExpiringWindow } from '../../src/store/settings/settingsActions';
import { createTestStore, type TestStore } from './testStore';

export const PASSPHRASE = 'correct horse';

function createFileSample(relativePath: string) {
  const mimeType = 'application/pdf' as const;
  return { label: 'Card', file: { relativePath, fileName: 'card.pdf', mimeType, sizeBytes: 15 } };
}

/** Pro: two holders, a template, three credentials, and two versions of one evidence file. */
export const CREW_RECORDS = buildRecords({
  isPro: true,
  templates: [{ name: 'Site crew', versions: [[{ title: 'Trade license' }]] }],
  holders: [
    {
      name: 'Dana Ruiz',
      templateName: 'Site crew',
      credentials: [
        {
          title: 'Trade license',
          identifier: 'EL-12345',
          issueDate: '2026-06-01',
          expiryDate: '2027-06-01',
          earlierPeriods: [{ issueDate: '2025-06-01', expiryDate: '2026-06-01' }],
          evidence: [createFileSample('first.pdf'), createFileSample('other.pdf')],
        },
        { title: 'First aid', expiryDate: '2027-01-30', evidence: [{ seenOn: '2026-02-02' }] },
      ],
    },
    { name: 'Søren Müller', credentials: [{ title: 'Forklift card', isPlaceholder: true }] },
  ],
});

export function writeEvidenceFiles({ fileStore }: FakeServices, records: Records) {
  for (const { relativePath } of listEvidenceFiles(records)) {
    fileStore.writeBytes(
      getEvidencePath(fileStore, relativePath),
      strToU8(`%PDF- ${relativePath}`),
    );
  }
}

export async function createCrewStore() {
  const testStore = await createTestStore({ records: CREW_RECORDS });
  writeEvidenceFiles(testStore.services, CREW_RECORDS);
  return testStore;
}

export function createOtherDeviceServices() {
  return createFakeServices({ createId: createFakeIdGenerator(2) });
}

/** Returns the services of a device that received the crew's snapshot and evidence, but no store. */
export async function createTransferredServices() {
  const { run, services } = await createCrewStore();
  await run(setExpiringWindow(45));
  await run(writeSnapshot());
  const newServices = createOtherDeviceServices();
  services.fileStore.files.forEach((bytes, path) => newServices.fileStore.writeBytes(path, bytes));
  return newServices;
}

export async function saveBackup({ run, services }: TestStore, passphrase: string | null = null) {
  await run(createBackup(passphrase));
  return services.filePicker.savedDocuments.at(-1)!.bytes;
}

export async function openBackupBytes(
  { run, services }: TestStore,
  bytes: Uint8Array,
  passphrase: string | null = null,
) {
  services.filePicker.queuePick({ fileName: 'backup.zip', bytes });
  return run(openBackup((await run(pickBackup()))!, passphrase));
}

export async function restoreBackupBytes(
  testStore: TestStore,
  bytes: Uint8Array,
  passphrase: string | null = null,
) {
  await testStore.run(restoreRecords(await openBackupBytes(testStore, bytes, passphrase)));
}

export function editArchive(bytes: Uint8Array, edit: (files: Record<string, Uint8Array>) => void) {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files);
}

/** Rewrites the text of the first record file, and gives the manifest its new checksum. */
export function editRecordFile(bytes: Uint8Array, edit: (text: string) => string) {
  return editArchive(bytes, (files) => {
    const content = strToU8(edit(strFromU8(files['records-1.json']!)));
    const manifest = JSON.parse(strFromU8(files['manifest.json']!));
    manifest.recordFiles[0].sizeBytes = content.length;
    manifest.recordFiles[0].sha256 = createHash('sha256').update(content).digest('hex');
    files['records-1.json'] = content;
    files['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Returns the portable records with each file's bytes in place of its name, which a restore changes. */
export function getComparableData({ fileStore }: FakeServices, records: PortableRecords) {
  const collections = PORTABLE_COLLECTION_NAMES.map((name) => [
    name,
    Object.fromEntries(listKeyedEntries<unknown>(records[name])),
  ]);
  const text = JSON.stringify({ ...Object.fromEntries(collections), settings: records.settings });
  return JSON.parse(text, (key, value) => {
    if (key !== 'relativePath') return value;
    const bytes = fileStore.files.get(getEvidencePath(fileStore, value));
    return bytes ? Buffer.from(bytes).toString('hex') : `missing ${value}`;
  });
}

/** Returns every stored value, and every file outside the cache. */
export function getPersistedBytes({ fileStore, keyValueStore }: FakeServices) {
  const files = [...fileStore.files].filter(([path]) => !path.startsWith(fileStore.cacheDirectory));
  return { values: new Map(keyValueStore.values), files: new Map(files) };
}

export function listFilesUnder({ fileStore }: FakeServices, directory: string) {
  return [...fileStore.files.keys()].filter((path) => path.includes(`/${directory}/`));
}
