import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { applyPlan, previewCsv } from '../../../test/support/importPreview';
import { findCredential } from '../../../test/support/recordLookup';
import { getPeriods } from '../record/accessors';
import { countEntries } from '../record/shardedCollection';
import type { Records } from '../record/types';
import type { ImportChoices } from './types';

const LICENSE = { title: 'License', identifier: 'TX-12345', expiryDate: '2027-03-15' };

function buildHolderRecords(...credentials: CredentialSample[]) {
  return buildRecords({ holders: [{ name: 'Dana Ruiz', credentials }] });
}

async function importLines(records: Records, lines: string[], choices?: ImportChoices) {
  const { plan } = await previewCsv(
    ['Name,Title,Number,Expiry,Issuer', ...lines],
    choices,
    records,
  );
  return {
    plan,
    outcomes: plan.plannedRows.map(({ outcome }) => outcome),
    records: applyPlan(plan, records),
  };
}

function listExpiryDates(records: Records, title: string) {
  return getPeriods(records, findCredential(records, title).id).map((period) => period.expiryDate);
}

test('ignores case and spaces in holder names', async () => {
  const { records } = await importLines(buildHolderRecords(), ['dana  RUIZ ,CPR,,2027-03-15']);
  expect(countEntries(records.holders)).toBe(1);
});

test('records a later expiry as a renewal', async () => {
  const { records } = await importLines(buildHolderRecords(LICENSE), [
    'Dana Ruiz,license,,2029-03-15',
  ]);
  expect(listExpiryDates(records, 'License')).toEqual(['2027-03-15', '2029-03-15']);
  expect(findCredential(records, 'License').identifier).toBe('TX-12345');
});

test('matches by number before title', async () => {
  const stored = buildHolderRecords(LICENSE, { title: 'Electrician', expiryDate: '2027-01-15' });
  const { records } = await importLines(stored, ['Dana Ruiz,Electrician,tx 12345,2029-03-15']);
  expect(listExpiryDates(records, 'License')).toHaveLength(2);
  expect(listExpiryDates(records, 'Electrician')).toHaveLength(1);
});

test('fills the requirement of the title before it renews by a shared number', async () => {
  const stored = buildHolderRecords(LICENSE, {
    title: 'Hazmat',
    isPlaceholder: true,
    requirementKey: 'hazmat',
  });
  const { outcomes } = await importLines(stored, ['Dana Ruiz,Hazmat,TX-12345,2029-03-15']);
  expect(outcomes).toEqual(['filled']);
});

test('reports a row whose name fits two holders', async () => {
  const stored = buildRecords({ holders: [{ name: 'John Smith' }, { name: 'john smith' }] });
  const preview = await previewCsv(['Name,Title,Expiry', 'John Smith,CPR,2028-01-01'], {}, stored);
  expect(preview).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, message: expect.stringContaining('Two holders are named') }],
  });
});

test('keeps two titles apart that share a number in the file', async () => {
  const lines = ['Dana Ruiz,Hazmat,TX-12345,2028-03-15', 'Dana Ruiz,License,TX-12345,2027-03-15'];
  expect((await importLines(buildHolderRecords(LICENSE), lines)).outcomes).toEqual([
    'new',
    'unchanged',
  ]);
});

test('does not match another holder’s number', async () => {
  const { outcomes } = await importLines(buildHolderRecords(LICENSE), [
    'Omar,License,TX-12345,2029-03-15',
  ]);
  expect(outcomes).toEqual(['new']);
});

test('fills a placeholder', async () => {
  const stored = buildHolderRecords({ title: 'CPR', isPlaceholder: true });
  const { outcomes, records } = await importLines(stored, ['Dana Ruiz,CPR,C-77,2028-03-15']);
  expect(outcomes).toEqual(['filled']);
  expect(listExpiryDates(records, 'CPR')).toEqual(['2028-03-15']);
  expect(findCredential(records, 'CPR').identifier).toBe('C-77');
});

describe('the same title with a different number', () => {
  const lines = ['Dana Ruiz,License,NM-99999,2029-03-15'];

  test('is a new credential', async () => {
    const { records } = await importLines(buildHolderRecords(LICENSE), lines);
    expect(countEntries(records.credentials)).toBe(2);
  });

  test('is a renewal when the user says so', async () => {
    const stored = buildHolderRecords(LICENSE);
    const [{ row, group }] = (await importLines(stored, lines)).plan.plannedRows;
    const renewalTargets = new Map([[row.id, group.alternatives[0].credential.id]]);
    const { records } = await importLines(stored, lines, { renewalTargets });
    expect(listExpiryDates(records, 'License')).toEqual(['2027-03-15', '2029-03-15']);
    expect(findCredential(records, 'License').identifier).toBe('NM-99999');
  });
});

test('adds a row from another issuer as a new credential', async () => {
  const stored = buildHolderRecords({
    title: 'License',
    issuer: 'Texas',
    expiryDate: '2027-03-15',
  });
  expect((await importLines(stored, ['Dana Ruiz,License,,2029-03-15,Ohio'])).outcomes).toEqual([
    'new',
  ]);
});

test('does not pick one of two credentials that a row fits equally', async () => {
  const stored = buildHolderRecords(LICENSE, { ...LICENSE, identifier: 'NM-99999' });
  const { plan } = await importLines(stored, ['Dana Ruiz,License,,2029-03-15']);
  expect(plan.plannedRows[0].outcome).toBe('new');
  expect(plan.plannedRows[0].group.alternatives).toHaveLength(2);
});

test.each([
  ['an earlier expiry', LICENSE, '2026-03-15', 'earlier'],
  ['no expiry', LICENSE, 'Never', 'earlier'],
  ['an unknown expiry', LICENSE, '', 'unchanged'],
  ['an archived match', { ...LICENSE, archived: true }, '2029-03-15', 'archived'],
])('lists %s and changes nothing', async (_, credential, expiry, outcome) => {
  const stored = buildHolderRecords(credential);
  const { outcomes, records } = await importLines(stored, [`Dana Ruiz,License,TX-12345,${expiry}`]);
  expect(outcomes).toEqual([outcome]);
  expect(records).toBe(stored);
});

test('adds nothing to an archived holder', async () => {
  const stored = buildRecords({ holders: [{ name: 'Dana Ruiz', archived: true }] });
  expect((await importLines(stored, ['Dana Ruiz,CPR,,2028-03-15'])).outcomes).toEqual(['archived']);
});

test('makes the rows of one credential its history, whatever their order', async () => {
  const lines = [
    'Dana Ruiz,CPR,,2028-03-15',
    'Dana Ruiz,CPR,,2026-03-15',
    'Dana Ruiz,CPR,,2028-03-15',
  ];
  const { records } = await importLines(buildHolderRecords(), lines);
  expect(listExpiryDates(records, 'CPR')).toEqual(['2026-03-15', '2028-03-15']);
});

test('imports only the latest 50 rows of one credential’s history', async () => {
  const lines = Array.from({ length: 60 }, (_, index) => `Dana Ruiz,CPR,,${1970 + index}-03-15`);
  const { plan } = await importLines(buildHolderRecords(), lines);
  expect(plan.outcomeCounts).toMatchObject({ overLimit: 10, new: 1, renewed: 49 });
});

test('does not count duplicate rows toward the history limit', async () => {
  const lines = Array.from({ length: 50 }, (_, index) => `Dana Ruiz,CPR,,${1970 + index}-03-15`);
  const { records } = await importLines(buildHolderRecords(), [...lines, ...lines]);
  expect(listExpiryDates(records, 'CPR')).toHaveLength(50);
});

test('lists a row that is behind every credential that it fits', async () => {
  const stored = buildHolderRecords(LICENSE, { ...LICENSE, identifier: 'NM-99999' });
  const { outcomes } = await importLines(stored, ['Dana Ruiz,License,,2025-03-15']);
  expect(outcomes).toEqual(['earlier']);
});

test('takes the details of a duplicate row when it fills a placeholder', async () => {
  const stored = buildHolderRecords({ title: 'CPR', isPlaceholder: true });
  const lines = ['Dana Ruiz,CPR,C-77,2028-03-15', 'Dana Ruiz,CPR,C-77,2028-03-15,Ohio'];
  expect(findCredential((await importLines(stored, lines)).records, 'CPR').issuer).toBe('Ohio');
});

test('matches a row that names its issuer before one that does not', async () => {
  const stored = buildHolderRecords({ title: 'CPR', issuer: 'Ohio', expiryDate: '2027-03-15' });
  const lines = ['Dana Ruiz,CPR,,2028-03-15', 'Dana Ruiz,CPR,,2029-03-15,Ohio'];
  expect((await importLines(stored, lines)).outcomes).toEqual(['new', 'renewed']);
});

test('keeps the issue date of a Missing credential in its note', async () => {
  const stored = buildHolderRecords();
  const { plan } = await previewCsv(
    ['Name,Title,Issued,Expiry', 'Dana Ruiz,CPR,2025-05-20,'],
    {},
    stored,
  );
  expect(findCredential(applyPlan(plan, stored), 'CPR').notes).toBe('Issued 2025-05-20');
});

describe('a masked number', () => {
  test('never replaces a real one', async () => {
    const { records } = await importLines(buildHolderRecords(LICENSE), [
      'Dana Ruiz,License,••••2345,2029-03-15',
    ]);
    expect(listExpiryDates(records, 'License')).toHaveLength(2);
    expect(findCredential(records, 'License').identifier).toBe('TX-12345');
  });

  test('never becomes a number', async () => {
    const { records } = await importLines(buildHolderRecords(), [
      'Dana Ruiz,License,••••2345,2029-03-15',
    ]);
    expect(findCredential(records, 'License').identifier).toBeNull();
  });

  test('selects among credentials of one title', async () => {
    const stored = buildHolderRecords(LICENSE, { ...LICENSE, identifier: 'NM-99999' });
    const { plan } = await importLines(stored, ['Dana Ruiz,License,••••9999,2029-03-15']);
    expect(plan.plannedRows[0].group.target?.credential.identifier).toBe('NM-99999');
  });
});
