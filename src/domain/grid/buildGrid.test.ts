import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { buildRankedRows, getStateDates, groupRowsByHolder } from '../credential/credentialRow';
import { listEntries } from '../record/shardedCollection';
import { buildGrid } from './buildGrid';
import { describeCell, getCellText } from './describeGrid';

const CURRENT_DATE = '2027-01-10';
const VERSIONS = [[{ title: 'License' }], [{ title: 'License' }, { title: 'CPR' }]];

/** Builds the grid of one holder. Without `templateVersion`, the holder has no template. */
function buildHolderGrid(
  credentials: CredentialSample[],
  {
    templateVersion,
    asOfDate = CURRENT_DATE,
  }: { templateVersion?: number; asOfDate?: string } = {},
) {
  const records = buildRecords({
    templates: templateVersion ? [{ name: 'Crew', versions: VERSIONS }] : [],
    holders: [{ name: 'Dana', templateName: 'Crew', templateVersion, credentials }],
  });
  const { columns, rows } = buildGrid({
    template: listEntries(records.templates)[0] ?? null,
    holders: listEntries(records.holders),
    rowsByHolder: groupRowsByHolder(buildRankedRows(records, CURRENT_DATE)),
    dates: getStateDates(asOfDate, 30),
  });
  const row = rows[0]!;
  const dates = { currentDate: CURRENT_DATE, asOfDate };
  return {
    isReady: row.isReady,
    titles: columns.map(({ title }) => title),
    labels: columns.map((column) => describeCell(row, column, dates)),
    texts: [...row.cells.values()].map((cell) => getCellText(cell, dates)),
  };
}

test('a holder who meets every requirement is ready', () => {
  const grid = buildHolderGrid([{ title: 'CPR' }, { title: 'License' }], { templateVersion: 2 });

  expect(grid).toMatchObject({ isReady: true, titles: ['License', 'CPR'] });
});

test('an archived requirement is not ready', () => {
  const grid = buildHolderGrid([{ title: 'License' }, { title: 'CPR', archived: true }], {
    templateVersion: 2,
  });

  expect(grid.labels[1]).toBe('Dana, CPR: Archived');
  expect(grid.isReady).toBe(false);
});

test('a requirement from a later version is not ready', () => {
  const grid = buildHolderGrid([{ title: 'License' }], { templateVersion: 1 });

  expect(grid.labels[1]).toBe('Dana, CPR: Not applied, on an older template version');
  expect(grid.isReady).toBe(false);
});

test('a problem outside the template appears in the last column', () => {
  const permit = { title: 'Permit', expiryDate: '2027-01-04' };
  const grid = buildHolderGrid([{ title: 'License' }, { title: 'CPR' }, permit], {
    templateVersion: 2,
  });

  expect(grid.labels[2]).toBe('Dana, Other credentials: Permit, Expired, expiry Jan 4, 2027');
  expect(grid.isReady).toBe(false);
});

test.each([
  ['2027-01-29', 'Ready'],
  ['2027-03-01', 'Expiring'],
  ['2027-03-02', 'Expired'],
])('as of %s, an expiry on March 1 is a forecast of %s', (asOfDate, expectedState) => {
  const grid = buildHolderGrid([{ title: 'CPR', expiryDate: '2027-03-01' }], { asOfDate });

  expect(grid.labels).toEqual([`Dana, CPR: ${expectedState}, expiry Mar 1, 2027, forecast`]);
});

test.each<[string, Partial<CredentialSample>]>([
  ['6 days ago', { expiryDate: '2027-01-04' }],
  ['Today', { expiryDate: CURRENT_DATE }],
  ['20 days', { expiryDate: '2027-01-30' }],
  ['Aug 2027', { expiryDate: '2027-08-03' }],
  ['Starts Feb 3', { issueDate: '2027-02-03', expiryDate: '2028-02-03' }],
  ['No expiry', {}],
  ['Missing', { isPlaceholder: true }],
])('a cell reads "%s"', (expectedText, fields) => {
  expect(buildHolderGrid([{ title: 'CPR', ...fields }]).texts).toEqual([expectedText]);
});

describe('without a template', () => {
  it('shows the riskiest of the credentials that share a title', () => {
    const grid = buildHolderGrid([{ title: 'cpr' }, { title: 'CPR', expiryDate: '2027-01-04' }]);

    expect(grid.labels).toEqual(['Dana, CPR: Expired, expiry Jan 4, 2027, and 1 more']);
  });

  it('masks a number in a column title', () => {
    const grid = buildHolderGrid([{ title: 'Card AB12345', identifier: 'AB12345' }]);

    expect(grid.titles).toEqual(['Card ••••2345']);
  });

  it('collects the titles past the thirtieth in the last column', () => {
    const grid = buildHolderGrid(
      Array.from({ length: 33 }, (_, index) => ({ title: `T${index}` })),
    );

    expect(grid.labels.slice(30)).toEqual([
      expect.stringMatching(/Other credentials.*and 2 more$/),
    ]);
  });

  it('does not count a holder without active credentials as ready', () => {
    const grid = buildHolderGrid([{ title: 'CPR', archived: true }]);

    expect(grid).toMatchObject({ isReady: false, titles: [] });
  });
});
