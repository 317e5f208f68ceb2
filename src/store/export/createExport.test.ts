import { buildRecords } from '../../../dev/sample/buildRecords';
import { generateRecords } from '../../../dev/sample/generateRecords';
import { createEvidenceFile, EXPORT_OPTIONS } from '../../../test/support/exportSamples';
import { createTestStore, type TestStore } from '../../../test/support/testStore';
import { getTemporaryDirectory } from '../../api/filePaths';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { listExportRecords } from '../../domain/export/exportHistory';
import { listEntries } from '../../domain/record/shardedCollection';
import { EXPORT_TYPES } from '../../domain/record/types';
import { recordRenewal } from '../credential/credentialActions';
import { createExport } from './createExport';

const HOLDERS = [
  { name: 'Dana', credentials: [{ title: 'Trade license', expiryDate: '2027-06-01' }] },
  { name: 'Omar', credentials: [{ title: 'Forklift card', expiryDate: '2027-06-01' }] },
];
const RECORDS = buildRecords({ isPro: true, holders: HOLDERS });
const OMAR_ID = listEntries(RECORDS.holders).find(({ name }) => name === 'Omar')!.id;

function listOutputs({ services: { fileStore }, getRecords }: TestStore) {
  const paths = [...fileStore.files.keys()].filter((path) =>
    path.startsWith(getTemporaryDirectory(fileStore)),
  );
  return [...paths, ...listEntries(getRecords().exportRecords)];
}

test.each([
  ['pdf', 'Readiness report 2027-01-10.pdf', true],
  ['csv', 'Credential register 2027-01-10.csv', true],
  ['calendar', 'Expiry dates 2027-01-10.ics', true],
  ['evidencePackage', 'Evidence package 2027-01-10.zip', false],
] as const)('%s leaves only %j and its record', async (type, fileName, masked) => {
  const testStore = await createTestStore({ records: RECORDS });
  await testStore.run(createExport({ ...EXPORT_OPTIONS, type }));
  expect(listOutputs(testStore)).toEqual([
    expect.stringContaining(`/${fileName}`),
    expect.objectContaining({ type, masked, holderIds: null }),
  ]);
});

test('the file name of a forecast for one holder has the name and both dates', async () => {
  const { run } = await createTestStore({ records: RECORDS });
  const result = await run(
    createExport({ ...EXPORT_OPTIONS, holderIds: [OMAR_ID], asOfDate: '2027-03-01' }),
  );
  expect(result?.fileName).toBe('Omar - Forecast for 2027-03-01 made 2027-01-10.pdf');
});

test('exports only the selected holders', async () => {
  const { run, services } = await createTestStore({ records: RECORDS });
  const result = await run(createExport({ ...EXPORT_OPTIONS, type: 'csv', holderIds: [OMAR_ID] }));
  expect((await services.fileStore.readText(result!.path)).match(/Dana|Omar/g)).toEqual(['Omar']);
});

test('reads the date from the clock at the time of the export', async () => {
  const { run, services } = await createTestStore({ records: RECORDS });
  services.clock.advanceDays(1);
  expect((await run(createExport(EXPORT_OPTIONS)))?.fileName).toContain('2027-01-11');
});

test.each(EXPORT_TYPES)('%s needs Pro', async (type) => {
  const testStore = await createTestStore({ records: buildRecords({ holders: HOLDERS }) });
  await expect(testStore.run(createExport({ ...EXPORT_OPTIONS, type }))).rejects.toThrow(
    TierLimitError,
  );
  expect(listOutputs(testStore)).toEqual([]);
});

test.each(EXPORT_TYPES)('%s on a full disk names the cause and leaves nothing', async (type) => {
  const testStore = await createTestStore({ records: RECORDS });
  testStore.services.fileStore.capacityByteCount = 100;
  await expect(testStore.run(createExport({ ...EXPORT_OPTIONS, type }))).rejects.toThrow(
    DiskFullError,
  );
  expect(listOutputs(testStore)).toEqual([]);
});

test('deletes the file when its record cannot be saved', async () => {
  const testStore = await createTestStore({ records: RECORDS });
  testStore.services.keyValueStore.isFull = true;
  await expect(testStore.run(createExport(EXPORT_OPTIONS))).rejects.toThrow(DiskFullError);
  expect(listOutputs(testStore)).toEqual([]);
});

test.each(['preparing', 'printing', 'compressing'])(
  'a cancel while %s leaves nothing',
  async (cancelledStep) => {
    const testStore = await createTestStore({ records: RECORDS });
    const controller = new AbortController();
    const thunk = createExport(
      { ...EXPORT_OPTIONS, type: 'evidencePackage' },
      {
        signal: controller.signal,
        onProgress: ({ step }) => step === cancelledStep && controller.abort(),
      },
    );
    expect(await testStore.run(thunk)).toBeNull();
    expect(listOutputs(testStore)).toEqual([]);
  },
);

test('keeps the 20 newest records', async () => {
  const { run, services, getRecords } = await createTestStore({ records: RECORDS });
  const times = [];
  for (let count = 0; count < 22; count++) {
    services.clock.advanceDays(1);
    times.unshift(services.clock.getNow());
    await run(createExport(EXPORT_OPTIONS));
  }
  const exportRecords = listExportRecords(getRecords().exportRecords);
  expect(exportRecords.map(({ createdAt }) => createdAt)).toEqual(times.slice(0, 20));
});

test('a record names at most 1,000 holders', async () => {
  const records = generateRecords({ credentialCount: 8 * 1001, seed: 1 });
  const holderIds = listEntries(records.holders).map(({ id }) => id);
  const { run, getRecords } = await createTestStore({ records });
  await run(createExport({ ...EXPORT_OPTIONS, type: 'csv', holderIds }));
  expect(listEntries(getRecords().exportRecords)[0]?.holderIds).toHaveLength(1000);
});

describe('a number typed into every text field', () => {
  const text = 'See abc-12345 or XY987654';
  const file = createEvidenceFile('a.jpg', `${text}.jpg`);
  const credential = { title: text, issuer: text, notes: text, expiryDate: '2027-06-01' };
  const evidence = [{ label: text, reference: text, note: text, file }];
  const records = buildRecords({
    isPro: true,
    templates: [{ name: text, versions: [[]] }],
    holders: [
      {
        name: text,
        roleLabel: text,
        templateName: text,
        credentials: [{ ...credential, identifier: 'XY987654', evidence }, credential],
      },
    ],
  });

  async function exportAfterRenewal(type: 'pdf' | 'csv' | 'calendar', isMasked: boolean) {
    const { run, services } = await createTestStore({ records });
    const { id } = listEntries(records.credentials).find(({ identifier }) => identifier)!;
    const renewal = {
      issueDate: '2027-01-10',
      expiryDate: '2028-06-01',
      issuer: text,
      identifier: 'ABC12345',
    };
    await run(recordRenewal(id, renewal));
    const result = await run(createExport({ ...EXPORT_OPTIONS, type, isMasked }));
    const content =
      services.pdfRenderer.requests[0]?.html ?? (await services.fileStore.readText(result!.path));
    return `${result?.fileName} ${content.replaceAll('\r\n ', '')}`;
  }

  test.each([
    ['pdf', true],
    ['csv', true],
    ['calendar', false],
  ] as const)('is masked throughout the %s export with isMasked=%s', async (type, isMasked) => {
    const output = await exportAfterRenewal(type, isMasked);
    expect(output).toContain('See ••••2345 or ••••7654');
    expect(output).not.toMatch(/abc-?12345|XY987654/i);
  });

  test('stays as typed in an unmasked export', async () => {
    expect(await exportAfterRenewal('pdf', false)).not.toContain('••••');
  });
});
