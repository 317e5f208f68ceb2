import { parse } from 'csv-parse/sync';
import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { generateRecords } from '../../../dev/sample/generateRecords';
import {
  getExportContent,
  ignoreProgress,
  SYNTAX_LIKE_TEXTS,
} from '../../../test/support/exportSamples';
import type { Records } from '../record/types';
import { buildCsvRegister } from './csvRegister';
import type { ExportOptions } from './exportOptions';

function buildText(records: Records, options: Partial<ExportOptions> = {}) {
  return buildCsvRegister(getExportContent(records, { type: 'csv', ...options }), ignoreProgress);
}

async function readRows(records: Records, options: Partial<ExportOptions> = {}) {
  const text = await buildText(records, options);
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

function buildCrew(...credentials: CredentialSample[]) {
  return buildRecords({
    templates: [{ name: 'Site crew', versions: [[], []] }],
    holders: [{ name: 'Dana Ruiz', templateName: 'Site crew', credentials }],
  });
}

const LICENSE = {
  title: 'Master electrician',
  issuer: 'State Board',
  identifier: 'ABC12345',
  issueDate: '2025-01-30',
  expiryDate: '2027-01-30',
  evidence: [{ label: 'Front' }, { label: 'Front' }],
};

test('writes a byte-order mark, the eleven columns and CRLF line ends', async () => {
  expect(await buildText(buildCrew(LICENSE))).toBe(
    '\ufeffHolder,Title,Category,Issuer,Identifier,Issue date,Expiry date,State,Template name,Template version,Latest evidence version\r\n' +
      'Dana Ruiz,Master electrician,License,State Board,••••2345,2025-01-30,2027-01-30,Expiring,Site crew,2,2\r\n',
  );
});

test('writes the full identifier when masking is off', async () => {
  expect(await readRows(buildCrew(LICENSE), { isMasked: false })).toMatchObject([
    { Identifier: 'ABC12345' },
  ]);
});

test('leaves the template cells empty when template versions are off', async () => {
  const rows = await readRows(buildCrew(LICENSE), { includesTemplateVersions: false });
  expect(rows).toMatchObject([{ 'Template name': '', 'Template version': '' }]);
});

test('takes the evidence version from the most recently added evidence', async () => {
  const evidence = [...LICENSE.evidence, { label: 'Back' }];
  expect(await readRows(buildCrew({ ...LICENSE, evidence }))).toMatchObject([
    { 'Latest evidence version': '1' },
  ]);
});

test('includes placeholders and omits archived credentials', async () => {
  const records = buildCrew(
    { title: 'Permit', isPlaceholder: true },
    { ...LICENSE, archived: true },
  );
  expect(await readRows(records)).toMatchObject([{ Title: 'Permit', State: 'Missing' }]);
});

test('states are those of the current date even when an as-of date is set', async () => {
  expect(await readRows(buildCrew(LICENSE), { asOfDate: '2028-01-01' })).toMatchObject([
    { State: 'Expiring' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', ' =1+1', '＝1+1', '=1+1\nsecond line'])(
  'puts an apostrophe before the formula %j',
  async (text) => {
    const records = buildRecords({
      holders: [{ name: text, credentials: [{ title: text, issuer: text, identifier: text }] }],
    });
    const expected = `'${text}`;
    expect(await readRows(records, { isMasked: false })).toMatchObject([
      { Holder: expected, Title: expected, Issuer: expected, Identifier: expected },
    ]);
  },
);

test.each(SYNTAX_LIKE_TEXTS.filter((text) => !text.startsWith('=')))(
  'reads back %j unchanged',
  async (title) => {
    expect(await readRows(buildCrew({ title }))).toMatchObject([{ Title: title }]);
  },
);

test('writes every row of a register that spans several chunks', async () => {
  expect(await readRows(generateRecords({ credentialCount: 2001, seed: 1 }))).toHaveLength(2001);
});
