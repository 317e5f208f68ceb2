import { maskIdentifier, redactIdentifiers } from './identifierMasking';

test('an identifier shows four bullets and its last four characters', () => {
  expect(maskIdentifier('POLICY-ABC12345')).toBe('••••2345');
});

test('an identifier of four characters shows only bullets', () => {
  expect(maskIdentifier('2345')).toBe('••••');
});

test.each(['ABC12345', 'abc12345', 'ABC 123-45', 'a.b.c_12345'])(
  '"%s" in text is masked',
  (text) => {
    expect(redactIdentifiers(`Card ${text}.pdf`, ['ABC-12345'])).toBe('Card ••••2345.pdf');
  },
);

test('an identifier that contains another is masked whole', () => {
  expect(redactIdentifiers('X12345678', ['12345', 'X12345678'])).toBe('••••5678');
});

test('a number is masked where it is written without its prefix', () => {
  expect(redactIdentifiers('Nurse 48213377', ['RN 48213377'])).toBe('Nurse ••••3377');
});

test('a short identifier is masked only as a whole word', () => {
  expect(redactIdentifiers('No. 12 of 2012', ['12'])).toBe('No. •••• of 2012');
});

test('pattern characters in an identifier are literal', () => {
  expect(redactIdentifiers('A+(1)$&99 and AA199', ['A+(1)$&99'])).toBe('••••$&99 and AA199');
});
