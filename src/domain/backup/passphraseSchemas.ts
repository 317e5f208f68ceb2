import Joi from 'joi';

export const MIN_PASSPHRASE_LENGTH = 8;

export interface BackupFormValues {
  isEncrypted: boolean;
  passphrase: string;
  confirmation: string;
}

// A passphrase is not trimmed: other ZIP programs must open the backup with the same text.
// It is normalized, because keyboards differ in how they encode an accented letter.
const passphraseSchema = Joi.string().normalize('NFC');

function requireWhenEncrypted(schema: Joi.Schema): Joi.Schema {
  return Joi.any().when('isEncrypted', { is: true, then: schema });
}

export const backupFormSchema = Joi.object<BackupFormValues>({
  isEncrypted: Joi.boolean(),
  passphrase: requireWhenEncrypted(
    passphraseSchema.min(MIN_PASSPHRASE_LENGTH).messages({
      'string.empty': 'Enter a passphrase.',
      'string.min': `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    }),
  ),
  confirmation: requireWhenEncrypted(
    passphraseSchema
      .custom((value: string, helpers) =>
        value === helpers.state.ancestors[0].passphrase
          ? value
          : helpers.message({ custom: 'The two passphrases are different. Type this one again.' }),
      )
      .messages({ 'string.empty': 'Enter the passphrase again.' }),
  ),
});

export const unlockFormSchema = Joi.object<Pick<BackupFormValues, 'passphrase'>>({
  passphrase: passphraseSchema.messages({ 'string.empty': 'Enter the passphrase.' }),
});
