import { buildRecords, type CredentialSample } from '../../../../dev/sample/buildRecords';
import { generateRecords } from '../../../../dev/sample/generateRecords';
import { createEvidenceFile, getReportHtml } from '../../../../test/support/exportSamples';
import { listEntries } from '../../record/shardedCollection';
import { getPaperSize } from './paperSize';

const LICENSE = { title: 'Trade license', identifier: 'ABC12345', expiryDate: '2027-06-01' };

function buildCrew(...credentials: CredentialSample[]) {
  const requirement = { title: 'Liability', evidenceRequired: true };
  return buildRecords({
    templates: [{ name: 'Site crew', versions: [[requirement]] }],
    holders: [{ name: 'Dana', roleLabel: 'Electrician', templateName: 'Site crew', credentials }],
  });
}

async function getReportText(...parameters: Parameters<typeof getReportHtml>) {
  const html = await getReportHtml(...parameters);
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]+>|\s)+/g, ' ');
}

test.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['zh-Hans-US', 612],
  ['en-GB', 595],
  ['de', 595],
  ['de-DE-u-ca-gregory', 595],
])('the paper for %s is %i points wide', (locale, widthPoints) => {
  expect(getPaperSize(locale).widthPoints).toBe(widthPoints);
});

test('the header gives the date, holder count, masking and state counts', async () => {
  expect(await getReportText(buildCrew(LICENSE))).toContain(
    'Readiness report Lanyard As of January 10, 2027 · 1 holder · Numbers masked 0 Expired 0 Missing 0 Expiring 1 Ready',
  );
});

test('the footer gives the generation time and the expiring window', async () => {
  expect(await getReportText(buildCrew(LICENSE))).toContain(
    'Generated Jan 10, 2027, 9:41 AM (America/Chicago). Expiring means within 30 days. Nothing is archived.',
  );
});

test('a forecast has the states of its date', async () => {
  expect(await getReportText(buildCrew(LICENSE), { asOfDate: '2027-06-02' })).toContain(
    'Readiness forecast Lanyard As of June 2, 2027 · 1 holder · Numbers masked Forecast for Jun 2, 2027, if nothing is renewed or added before then. 1 Expired',
  );
});

test('every page of a forecast is labelled', async () => {
  const html = await getReportHtml(generateRecords({ credentialCount: 40, seed: 1 }), {
    asOfDate: '2027-06-02',
  });
  const footers = html.match(/<footer[^]*?<\/footer>/g) ?? [];
  expect(footers.length).toBeGreaterThan(1);
  for (const footer of footers) expect(footer).toContain('Forecast for Jun 2, 2027');
});

test.each([
  [true, 'Dana Electrician · Site crew, version 1 Credential'],
  [false, 'Dana Electrician Credential'],
])(
  'with includesTemplateVersions=%s the heading reads %j',
  async (includesTemplateVersions, expected) => {
    expect(await getReportText(buildCrew(LICENSE), { includesTemplateVersions })).toContain(
      expected,
    );
  },
);

test.each<[string, CredentialSample, string]>([
  ['a placeholder', { title: 'Permit', isPlaceholder: true }, 'Not added Missing —'],
  ['no expiry', { title: 'Diploma' }, 'No expiry Ready'],
  ['a future start', { ...LICENSE, issueDate: '2027-02-03' }, 'Jun 1, 2027 Starts Feb 3'],
  [
    'an expired credential that lacks required evidence',
    { title: 'Liability', expiryDate: '2027-01-01' },
    'Jan 1, 2027 Expired Missing Required, none added',
  ],
  [
    'only the current version of evidence',
    { ...LICENSE, evidence: [{ seenOn: '2026-03-12' }, { file: createEvidenceFile('a.jpg') }] },
    'Ready Photo, version 2 Generated',
  ],
  [
    'a masked reference',
    { ...LICENSE, evidence: [{ seenOn: '2026-03-12', reference: 'REF-998877' }] },
    'Original seen Mar 12, 2026 Ref. ••••8877',
  ],
  [
    'evidence older than the renewal',
    {
      ...LICENSE,
      earlierPeriods: [{ issueDate: null, expiryDate: '2026-06-01' }],
      evidence: [{ createdAt: 0 }],
    },
    'From before this renewal',
  ],
])('a row shows %s', async (_, credential, expected) => {
  expect(await getReportText(buildCrew(credential))).toContain(expected);
});

test('states how much is archived', async () => {
  const holders = [
    { name: 'Dana', credentials: [{ ...LICENSE, archived: true }] },
    { name: 'Omar', archived: true },
  ];
  const text = await getReportText(buildRecords({ holders }));
  expect(text).toContain('Dana 1 credential archived');
  expect(text).toContain('Not shown: 1 archived holder and 1 archived credential.');
});

test('counts archived holders also when every active holder is selected by id', async () => {
  const records = buildRecords({ holders: [{ name: 'Dana' }, { name: 'Omar', archived: true }] });
  const holderIds = listEntries(records.holders).flatMap(({ id, archived }) =>
    archived ? [] : id,
  );
  expect(await getReportText(records, { holderIds })).toContain('Not shown: 1 archived holder.');
});

test('an archived holder appears, marked, when selected', async () => {
  const records = buildRecords({
    holders: [{ name: 'Omar', archived: true, credentials: [LICENSE] }],
  });
  const holderIds = listEntries(records.holders).map(({ id }) => id);
  expect(await getReportText(records, { holderIds })).toMatch(
    /Omar Archived holder .* Trade license/,
  );
});

test('shows a holder without credentials', async () => {
  expect(await getReportText(buildCrew())).toMatch(/Dana .* No credentials to show\./);
});

test('refuses more than 10,000 credentials and names the limit', async () => {
  const records = generateRecords({ credentialCount: 10_001, seed: 1 });
  await expect(getReportHtml(records)).rejects.toThrow('up to 10,000 credentials');
});
