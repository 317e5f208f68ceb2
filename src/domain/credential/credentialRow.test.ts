import { buildRecords } from '../../../dev/sample/buildRecords';
import { buildRankedRows } from './credentialRow';

const CURRENT_DATE = '2027-01-10';
const templates = [{ name: 'Crew', versions: [[{ title: 'Policy', evidenceRequired: true }]] }];

function rankCredentials(credentials) {
  const holders = [{ name: 'Dana', templateName: 'Crew', credentials }];
  return buildRankedRows(buildRecords({ templates, holders }), CURRENT_DATE);
}

test.each([
  ['2027-01-09', 'expired'],
  ['2027-01-10', 'expiring'],
  ['2027-02-09', 'expiring'],
  ['2027-02-10', 'ready'],
  [null, 'ready'],
])('expiry date %s is %s on 2027-01-10', (expiryDate, expected) => {
  expect(rankCredentials([{ title: 'Card', expiryDate }])[0].state).toBe(expected);
});

test('a placeholder is missing', () => {
  expect(rankCredentials([{ title: 'Card', isPlaceholder: true }])[0].state).toBe('missing');
});

test('absent required evidence takes precedence over an expiry', () => {
  expect(rankCredentials([{ title: 'Policy', expiryDate: '2026-01-01' }])[0].state).toBe('missing');
});

test('metadata satisfies required evidence', () => {
  expect(rankCredentials([{ title: 'Policy', evidence: [{ note: 'Seen' }] }])[0].state).toBe(
    'ready',
  );
});

test('rows rank by state, then by expiry with undated last, then by title', () => {
  const rows = rankCredentials([
    { title: 'Undated B' },
    { title: 'undated A' },
    { title: 'Ready', expiryDate: '2029-01-01' },
    { title: 'Expiring later', expiryDate: '2027-01-30' },
    { title: 'Expiring sooner', expiryDate: '2027-01-12' },
    { title: 'Missing', isPlaceholder: true },
    { title: 'Expired', expiryDate: '2026-12-01' },
  ]);
  expect(rows.map((row) => row.credential.title)).toEqual([
    'Expired',
    'Missing',
    'Expiring sooner',
    'Expiring later',
    'Ready',
    'undated A',
    'Undated B',
  ]);
});
