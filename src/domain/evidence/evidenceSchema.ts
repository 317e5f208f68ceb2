import Joi from 'joi';
import type { CalendarDate } from '../date/types';
import { MAX_TEXT_LENGTHS } from '../record/limits';
import {
  createOptionalTextSchema,
  optionalDateSchema,
  toNullableText,
} from '../validation/fieldSchemas';
import type { EvidenceDetails } from './evidenceChanges';

export interface EvidenceFormValues {
  label: string;
  reference: string;
  note: string;
  seenOn: CalendarDate | null;
}

export function createEvidenceSchema(
  currentDate: CalendarDate,
): Joi.ObjectSchema<EvidenceFormValues> {
  return Joi.object({
    label: createOptionalTextSchema(MAX_TEXT_LENGTHS.title),
    reference: createOptionalTextSchema(MAX_TEXT_LENGTHS.reference),
    note: createOptionalTextSchema(MAX_TEXT_LENGTHS.notes),
    seenOn: optionalDateSchema.custom((value: string, helpers) =>
      value <= currentDate ? value : helpers.message({ custom: 'Choose today or an earlier day.' }),
    ),
  });
}

export function toEvidenceDetails(values: EvidenceFormValues): EvidenceDetails {
  return {
    label: toNullableText(values.label),
    reference: toNullableText(values.reference),
    note: toNullableText(values.note),
    seenOn: values.seenOn,
  };
}
