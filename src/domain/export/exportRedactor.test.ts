import { buildRecords } from '../../../dev/sample/buildRecords';
import { buildRankedRows } from '../credential/credentialRow';
import { createExportRedactor } from './exportRedactor';

function createRedactors(identifier: string) {
  const holders = [
    { name: 'Dana', credentials: [{ title: 'License', identifier }] },
    { name: 'Omar', credentials: [{ title: 'License' }] },
  ];
  const rows = buildRankedRows(buildRecords({ holders }), '2027-01-10');
  const redact = createExportRedactor(rows);
  return {
    redactForOwner: (text: string) => redact(text, rows[0]!.holder.id),
    redactForOther: (text: string) => redact(text, rows[1]!.holder.id),
  };
}

test('masks an identifier retyped with another case and other separators', () => {
  expect(createRedactors('ABC-12345').redactForOwner('Card abc 123.45')).toBe('Card ••••2345');
});

test('masks an identifier in the text of another holder', () => {
  expect(createRedactors('ABC12345').redactForOther('Under ABC12345')).toBe('Under ••••2345');
});

test.each([
  ['10', 'OSHA 10', 'OSHA ••••'],
  ['Pending', 'Pending review', '••••ding review'],
])('masks the ambiguous identifier %j only for its own holder', (identifier, text, expected) => {
  const { redactForOwner, redactForOther } = createRedactors(identifier);
  expect([redactForOwner(text), redactForOther(text)]).toEqual([expected, text]);
});

test('an identifier of separators alone masks nothing', () => {
  expect(createRedactors('--').redactForOwner('First-aid 2')).toBe('First-aid 2');
});
