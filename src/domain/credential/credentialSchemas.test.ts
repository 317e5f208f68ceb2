import { credentialSchema, toCredentialInput } from './credentialSchemas';

const VALUES = {
  holderId: 'holder',
  title: 'License',
  category: 'license',
  issuer: '',
  identifier: '',
  notes: '',
  issueDate: null,
  expiryDate: null,
  hasPeriod: true,
};

test.each([
  [{ title: '   ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(121) }, 'Shorten this to 120 characters or fewer.'],
  [{ notes: 'x'.repeat(2001) }, 'Shorten this to 2,000 characters or fewer.'],
  [{ holderId: '' }, 'Choose who holds this credential.'],
  [{ expiryDate: '2027-02-30' }, 'Choose a date from 1950 to 2100.'],
  [{ issueDate: '2027-01-10', expiryDate: '2027-01-10' }, 'Choose a date after the issue date.'],
])('invalid values %# give their message', (fields, expectedMessage) => {
  expect(credentialSchema.validate({ ...VALUES, ...fields }).error.message).toBe(expectedMessage);
});

test('text is trimmed', () => {
  expect(credentialSchema.validate({ ...VALUES, title: ' CPR ' }).value.title).toBe('CPR');
});

test('a placeholder without a date stays without a period', () => {
  expect(toCredentialInput({ ...VALUES, hasPeriod: false }).dates).toBeNull();
});
