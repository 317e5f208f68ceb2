import { formatXlsxValue } from './formatXlsxValue';

test.each([
  [123, '00000', '00123'],
  [1234567, '00000', '1234567'],
  [4567, '000\\-0000', '000-4567'],
  [123456789, '000\\-0000', '12345-6789'],
  [42, '"RN0"0000', 'RN00042'],
  [1234, '#,##0.00', '1234'],
  [1.5, '000', '1.5'],
])('shows %p in the format %p as %p', (value, template, expected) => {
  expect(formatXlsxValue(value, { template })).toBe(expected);
});

test('marks a number whose last digits the spreadsheet has rounded', () => {
  expect(formatXlsxValue(1234567890123450)).toBe('1.23456789012345e+15');
});
