import fc from 'fast-check';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { generateRecords } from '../../../dev/sample/generateRecords';
import {
  getComparableData,
  restoreBackupBytes,
  saveBackup,
} from '../../../test/support/backupSupport';
import { createTestStore, type TestStore } from '../../../test/support/testStore';
import { getEvidencePath } from '../../api/filePaths';
import { listEvidenceFiles } from '../../domain/backup/recordSummary';
import { fromEpochDay } from '../../domain/date/calendarDate';
import { CATEGORIES, EVIDENCE_MIME_TYPES } from '../../domain/record/types';
import { deleteAllData } from '../settings/settingsActions';

// Truncated user text can end in half of a surrogate pair.
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\ud83d', '"\\\n', '\ufeff'));
const optionalText = fc.option(text);
const date = fc.option(fc.integer({ min: -7305, max: 47846 }).map(fromEpochDay));
const category = fc.constantFrom(...CATEGORIES);

const evidence = fc.record({
  label: fc.constantFrom(null, 'Card'),
  reference: optionalText,
  note: optionalText,
  seenOn: date,
  file: fc.option(
    fc.record({
      relativePath: fc.uuid().map((id) => `${id}.pdf`),
      fileName: optionalText,
      mimeType: fc.constantFrom(...EVIDENCE_MIME_TYPES),
      sizeBytes: fc.nat(),
    }),
  ),
});

const credential = fc.record({
  title: text,
  category,
  issuer: optionalText,
  identifier: optionalText,
  notes: optionalText,
  archived: fc.boolean(),
  isPlaceholder: fc.boolean(),
  issueDate: date,
  expiryDate: date,
  earlierPeriods: fc.array(fc.record({ issueDate: date, expiryDate: date }), { maxLength: 2 }),
  evidence: fc.array(evidence, { maxLength: 3 }),
});

const requirements = fc.array(
  fc.record({ requirementKey: fc.uuid(), title: text, category, evidenceRequired: fc.boolean() }),
  { maxLength: 3 },
);

const recordsSample = fc.record({
  isPro: fc.boolean(),
  templates: fc.array(
    fc.record({ name: fc.constant('Crew'), versions: fc.array(requirements, { minLength: 1 }) }),
    { maxLength: 2 },
  ),
  holders: fc.array(
    fc.record({
      name: text,
      archived: fc.boolean(),
      templateName: fc.constantFrom('Crew', undefined),
      credentials: fc.array(credential, { maxLength: 4 }),
    }),
    { maxLength: 3 },
  ),
});

async function expectRoundTrip(testStore: TestStore, passphrase: string | null) {
  const expectedData = getComparableData(testStore.services, testStore.getRecords());
  const bytes = await saveBackup(testStore, passphrase);
  await testStore.run(deleteAllData());
  await restoreBackupBytes(testStore, bytes, passphrase);
  const { services, getRecords } = await testStore.restart();
  expect(getComparableData(services, getRecords())).toEqual(expectedData);
}

test('generated records and files survive backup, delete all data and restore', async () => {
  const property = fc.asyncProperty(
    recordsSample,
    fc.infiniteStream(fc.uint8Array({ maxLength: 200 })),
    fc.option(fc.string({ unit: 'grapheme', minLength: 8 })),
    async (sample, fileContents, passphrase) => {
      const testStore = await createTestStore({ records: buildRecords(sample) });
      const { fileStore } = testStore.services;
      for (const { relativePath } of listEvidenceFiles(testStore.getRecords())) {
        fileStore.writeBytes(getEvidencePath(fileStore, relativePath), fileContents.next().value);
      }
      await expectRoundTrip(testStore, passphrase);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 30 });
});

test('records that fill several record files survive a round trip', async () => {
  const records = generateRecords({ credentialCount: 1000, seed: 6 });
  await expectRoundTrip(await createTestStore({ records }), null);
});
