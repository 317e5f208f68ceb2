import { applyTerm, countUncoveredDays, getTermMonths, suggestRenewalDates } from './periodRules';

const CURRENT_DATE = '2027-01-10';
const toDates = (issueDate, expiryDate) => ({ issueDate, expiryDate });

test('January 1 to December 31 is a term of 12 months', () => {
  expect(getTermMonths(toDates('2026-01-01', '2026-12-31'))).toBe(12);
});

test('a term keeps an expiry date that was entered alone', () => {
  expect(applyTerm(toDates(null, '2027-06-30'), 24, CURRENT_DATE)).toEqual(
    toDates('2025-06-30', '2027-06-30'),
  );
});

test.each([
  [
    'repeats the term from the expiry date',
    ['2025-01-30', '2027-01-30'],
    ['2027-01-30', '2029-01-30'],
  ],
  ['starts today after an expiry', ['2025-12-01', '2026-12-01'], ['2027-01-10', '2028-01-10']],
  ['repeats a short term in days', ['2027-01-05', '2027-01-15'], ['2027-01-15', '2027-01-25']],
  ['rounds an irregular term to years', ['2025-03-12', '2027-01-30'], ['2027-01-30', '2029-01-30']],
  ['is one year without an issue date', [null, '2027-01-30'], ['2027-01-30', '2028-01-30']],
])('the suggested renewal %s', (_, previous, expected) => {
  expect(suggestRenewalDates(toDates(...previous), null, CURRENT_DATE)).toEqual(
    toDates(...expected),
  );
});

test.each([
  ['2025-01-30', 11],
  ['2025-01-19', 0],
  ['2025-01-02', 0],
])('a period ending 2025-01-18 and one from %s leave %i days uncovered', (issueDate, expected) => {
  expect(countUncoveredDays(toDates(null, '2025-01-18'), toDates(issueDate, null))).toBe(expected);
});
