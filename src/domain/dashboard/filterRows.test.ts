import { buildRecords } from '../../../dev/sample/buildRecords';
import { buildRankedRows } from '../credential/credentialRow';
import { filterRows, NO_FILTER } from './filterRows';

const records = buildRecords({
  holders: [
    {
      name: 'Elif Şahin',
      credentials: [
        { title: 'Forklift', category: 'training', expiryDate: '2027-01-12', notes: 'Call Renée' },
        { title: 'Old permit', archived: true },
      ],
    },
    { name: 'Søren', credentials: [{ title: 'Workers’ comp', issuer: 'Zürich Mutual' }] },
  ],
});

function listTitles(filter) {
  const rows = filterRows(buildRankedRows(records, '2027-01-10'), { ...NO_FILTER, ...filter });
  return rows.map((row) => row.credential.title);
}

test.each([
  ['FORK', 'Forklift'],
  ['sahin', 'Forklift'],
  ['renee', 'Forklift'],
  [' elif  fork ', 'Forklift'],
  ['soren', 'Workers’ comp'],
  ['zurich', 'Workers’ comp'],
  ["workers'", 'Workers’ comp'],
])('the query "%s" finds %s', (query, expectedTitle) => {
  expect(listTitles({ query })).toEqual([expectedTitle]);
});

test.each([
  { state: 'expiring' },
  { category: 'training' },
  { expiryRange: { startDate: '2027-01-06', endDate: '2027-01-12' } },
])('the filter %j keeps only its rows', (filter) => {
  expect(listTitles(filter)).toEqual(['Forklift']);
});

test('the archived filter lists only archived rows', () => {
  expect(listTitles({ isArchived: true })).toEqual(['Old permit']);
});
