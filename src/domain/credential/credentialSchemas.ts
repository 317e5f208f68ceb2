import Joi from 'joi';
import { MAX_TEXT_LENGTHS } from '../record/limits';
import { CATEGORIES, type Category } from '../record/types';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  expiryDateSchema,
  optionalDateSchema,
  toNullableText,
} from '../validation/fieldSchemas';
import type { CredentialInput, PeriodDates, RenewalInput } from './credentialChanges';

export interface RenewalFormValues extends PeriodDates {
  issuer: string;
  identifier: string;
}

export interface CredentialFormValues extends RenewalFormValues {
  holderId: string;
  title: string;
  category: Category;
  notes: string;
  /** False for a placeholder until the user chooses "No expiry". */
  hasPeriod: boolean;
}

const renewalFields = {
  issueDate: optionalDateSchema,
  expiryDate: expiryDateSchema,
  issuer: createOptionalTextSchema(MAX_TEXT_LENGTHS.issuer),
  identifier: createOptionalTextSchema(MAX_TEXT_LENGTHS.identifier),
};

export const renewalSchema = Joi.object<RenewalFormValues>(renewalFields);

export const credentialSchema = Joi.object<CredentialFormValues>({
  ...renewalFields,
  holderId: Joi.string().messages({ 'string.empty': 'Choose who holds this credential.' }),
  title: createRequiredTextSchema(MAX_TEXT_LENGTHS.title, 'Enter a title.'),
  category: Joi.string().valid(...CATEGORIES),
  notes: createOptionalTextSchema(MAX_TEXT_LENGTHS.notes),
  hasPeriod: Joi.boolean(),
});

export function toRenewalInput(values: RenewalFormValues): RenewalInput {
  return {
    issueDate: values.issueDate,
    expiryDate: values.expiryDate,
    issuer: toNullableText(values.issuer),
    identifier: toNullableText(values.identifier),
  };
}

/** True when saving `values` gives the credential a period, with or without an expiry date. */
export function hasPeriodValues(
  values: Pick<CredentialFormValues, 'hasPeriod' | 'issueDate' | 'expiryDate'>,
): boolean {
  return values.hasPeriod || values.issueDate !== null || values.expiryDate !== null;
}

export function toCredentialInput(values: CredentialFormValues): CredentialInput {
  const { issueDate, expiryDate, issuer, identifier } = toRenewalInput(values);
  return {
    holderId: values.holderId,
    title: values.title,
    category: values.category,
    issuer,
    identifier,
    notes: toNullableText(values.notes),
    dates: hasPeriodValues(values) ? { issueDate, expiryDate } : null,
  };
}
