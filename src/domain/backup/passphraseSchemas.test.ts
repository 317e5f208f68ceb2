import { backupFormSchema, unlockFormSchema } from './passphraseSchemas';

function validateForm(passphrase: string, confirmation = passphrase, isEncrypted = true) {
  return backupFormSchema.validate({ isEncrypted, passphrase, confirmation });
}

test('a short passphrase is refused with the minimum length', () => {
  expect(validateForm('1234567').error?.message).toBe('Use at least 8 characters.');
});

test('a confirmation that differs is refused', () => {
  expect(validateForm('correct horse', 'correct house').error?.message).toMatch(/are different/);
});

test('no passphrase is needed with encryption off', () => {
  expect(validateForm('', '', false).error).toBeUndefined();
});

test('both encodings of an accented letter give one passphrase', () => {
  expect(validateForm('cafe\u0301 au lait').value.passphrase).toBe(
    unlockFormSchema.validate({ passphrase: 'caf\u00e9 au lait' }).value.passphrase,
  );
});
