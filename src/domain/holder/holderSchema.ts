import Joi from 'joi';
import { MAX_TEXT_LENGTHS } from '../record/limits';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation/fieldSchemas';

export interface HolderFormValues {
  name: string;
  roleLabel: string;
  templateId: string | null;
}

export const holderSchema = Joi.object<HolderFormValues>({
  name: createRequiredTextSchema(MAX_TEXT_LENGTHS.name, 'Enter a name.'),
  roleLabel: createOptionalTextSchema(MAX_TEXT_LENGTHS.roleLabel),
  templateId: Joi.string().allow(null),
});
