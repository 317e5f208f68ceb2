import { buildRecords } from '../../../dev/sample/buildRecords';
import { getExportContent, ignoreProgress } from '../../../test/support/exportSamples';
import { previewCsv } from '../../../test/support/importPreview';
import { findCredential } from '../../../test/support/recordLookup';
import { createCsv } from '../../../test/support/spreadsheetFiles';
import { createTestStore, type TestStore } from '../../../test/support/testStore';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { buildCsvRegister } from '../../domain/export/csvRegister';
import { getPeriods } from '../../domain/record/accessors';
import { countEntries } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';
import { commitChange } from '../commitChange';
import { archiveCredential } from '../credential/credentialActions';
import type { ImportMonitor } from './createProgressReporter';
import { commitImport, readPickedSpreadsheet, undoImport } from './importActions';

const HEADER = 'Name,Title,Expiry';
const RECORDS = buildRecords({
  holders: [{ name: 'Dana', credentials: [{ title: 'CPR', expiryDate: '2027-02-01' }] }],
});
const LINES = [HEADER, 'Dana,CPR,2029-02-01', 'Dana,Hoist,2027-03-15'];

async function importLines(testStore: TestStore, lines: string[], monitor?: ImportMonitor) {
  const preview = await previewCsv(lines, {}, testStore.getRecords());
  return testStore.run(commitImport(preview, monitor));
}

function createLines(rowCount: number) {
  return [
    HEADER,
    ...Array.from({ length: rowCount }, (_, index) => `Dana,Course ${index},2028-01-20`),
  ];
}

test('writes the import in one call', async () => {
  const testStore = await createTestStore({ records: RECORDS });
  const setMany = jest.spyOn(testStore.services.keyValueStore, 'setMany');
  await importLines(testStore, LINES);
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(countEntries((await testStore.restart()).getRecords().credentials)).toBe(2);
});

test('a date imported in Chicago reads the same in Auckland', async () => {
  const testStore = await createTestStore();
  await importLines(testStore, LINES);
  testStore.services.clock.setTimeZone('Pacific/Auckland');
  const records = (await testStore.restart()).getRecords();
  expect(getPeriods(records, findCredential(records, 'Hoist').id)[0].expiryDate).toBe('2027-03-15');
});

test('a full disk changes nothing', async () => {
  const testStore = await createTestStore({ records: RECORDS });
  const before = testStore.getRecords();
  testStore.services.keyValueStore.isFull = true;
  await expect(importLines(testStore, LINES)).rejects.toThrow(DiskFullError);
  expect(testStore.getRecords()).toBe(before);
});

test('refuses an import past the free limits', async () => {
  const testStore = await createTestStore();
  await expect(importLines(testStore, createLines(11))).rejects.toThrow(TierLimitError);
});

test('reports progress', async () => {
  const testStore = await createTestStore({ records: buildRecords({ isPro: true }) });
  const onProgress = jest.fn();
  await importLines(testStore, createLines(1000), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a cancelled import changes nothing', async () => {
  const testStore = await createTestStore({ records: RECORDS });
  const before = testStore.getRecords();
  expect(await importLines(testStore, LINES, { isCancelled: () => true })).toBeNull();
  expect(testStore.getRecords()).toBe(before);
});

test('confirming one preview twice adds nothing the second time', async () => {
  const testStore = await createTestStore();
  const preview = await previewCsv(LINES);
  await testStore.run(commitImport(preview));
  expect(await testStore.run(commitImport(preview))).toMatchObject({ changeCount: 0 });
});

describe('undo', () => {
  test('restores the stored records', async () => {
    const testStore = await createTestStore({ records: RECORDS });
    await testStore.run(undoImport((await importLines(testStore, LINES))!));
    const { credentials, periods } = (await testStore.restart()).getRecords();
    expect({ credentials, periods }).toEqual({
      credentials: RECORDS.credentials,
      periods: RECORDS.periods,
    });
  });

  test('is refused after another change', async () => {
    const testStore = await createTestStore({ records: RECORDS });
    const completed = await importLines(testStore, LINES);
    await testStore.run(archiveCredential(findCredential(RECORDS, 'CPR').id, true));
    await expect(testStore.run(undoImport(completed!))).rejects.toThrow('cannot be undone');
  });

  test('removes the planner unlock of an imported credential', async () => {
    const testStore = await createTestStore();
    const completed = await importLines(testStore, LINES);
    const { id } = findCredential(testStore.getRecords(), 'Hoist');
    await testStore.run(
      commitChange({
        apply: (draft) => draft.put('plannerUnlocks', id, { method: 'ad', unlockedAt: 0 }),
      }),
    );
    await testStore.run(undoImport(completed!));
    expect(countEntries(testStore.getRecords().plannerUnlocks)).toBe(0);
  });
});

test.each([
  ['read', createCsv(...LINES)],
  ['refused', createCsv('')],
])('deletes the copy of a file that was %s', async (_, bytes) => {
  const { services, run } = await createTestStore();
  services.filePicker.queuePick({ fileName: 'crew.csv', bytes });
  const file = (await services.filePicker.pickDocument('spreadsheet'))!;
  await Promise.allSettled([run(readPickedSpreadsheet(file))]);
  expect(await services.fileStore.hasFile(file.path)).toBe(false);
});

describe('Lanyard’s own CSV', () => {
  const records = buildRecords({
    isPro: true,
    holders: [
      {
        name: '=王芳',
        credentials: [
          {
            title: 'Card ABC12345',
            identifier: 'ABC12345',
            issuer: '@Board',
            expiryDate: '2027-01-30',
          },
          { title: '+Diploma', category: 'other', issueDate: '2020-05-01' },
          { title: 'Hoist', category: 'permit', isPlaceholder: true },
          { title: 'Van permit', expiryDate: '2027-08-01' },
          { title: 'Van permit', expiryDate: '2027-09-01' },
        ],
      },
    ],
  });

  function exportCsv(source: Records, isMasked: boolean) {
    return buildCsvRegister(getExportContent(source, { type: 'csv', isMasked }), ignoreProgress);
  }

  test('gives the same file after an import on a new install', async () => {
    const text = await exportCsv(records, false);
    const testStore = await createTestStore({ records: buildRecords({ isPro: true }) });
    expect((await previewCsv([text])).questions).toEqual([]);
    await importLines(testStore, [text]);
    expect(await exportCsv(testStore.getRecords(), false)).toBe(text);
  });

  test.each([true, false])('changes nothing where it came from (isMasked=%p)', async (isMasked) => {
    const { plan } = await previewCsv([await exportCsv(records, isMasked)], {}, records);
    expect(plan.outcomeCounts.unchanged).toBe(5);
  });
});
