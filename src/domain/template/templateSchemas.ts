import Joi from 'joi';
import { MAX_TEXT_LENGTHS } from '../record/limits';
import { CATEGORIES, type Requirement } from '../record/types';
import { normalizeText } from '../text/normalizeText';
import { createRequiredTextSchema } from '../validation/fieldSchemas';

export const MAX_REQUIREMENT_COUNT = 30;
const MAX_VALIDITY_MONTHS = 240;

export interface RequirementInput extends Omit<Requirement, 'requirementKey'> {
  /** Null until the requirement is saved. */
  requirementKey: string | null;
}

export interface TemplateInput {
  name: string;
  requirements: readonly RequirementInput[];
}

/** The form holds `validityMonths` as typed text. */
export interface RequirementFormValues extends Omit<RequirementInput, 'validityMonths'> {
  validityMonths: string;
}

const DUPLICATE_TITLE_MESSAGE = 'Another requirement has this title. Choose a different one.';
const VALIDITY_MESSAGE = `Enter a whole number from 1 to ${MAX_VALIDITY_MONTHS}, or leave this empty.`;

function refuseDuplicates(
  schema: Joi.StringSchema,
  otherTexts: readonly string[],
  message: string,
): Joi.StringSchema {
  const otherKeys = new Set(otherTexts.map(normalizeText));
  return schema.custom((text: string, helpers) =>
    otherKeys.has(normalizeText(text)) ? helpers.message({ custom: message }) : text,
  );
}

const titleSchema = createRequiredTextSchema(MAX_TEXT_LENGTHS.title, 'Enter a title.');

const validityMonthsSchema = Joi.number().integer().min(1).max(MAX_VALIDITY_MONTHS);

const requirementSchema = Joi.object({
  requirementKey: Joi.string().allow(null),
  title: titleSchema,
  category: Joi.string().valid(...CATEGORIES),
  evidenceRequired: Joi.boolean(),
  validityMonths: validityMonthsSchema.allow(null),
});

export function createRequirementFormSchema(
  otherTitles: readonly string[],
): Joi.ObjectSchema<RequirementFormValues> {
  return requirementSchema.keys({
    title: refuseDuplicates(titleSchema, otherTitles, DUPLICATE_TITLE_MESSAGE),
    validityMonths: Joi.string()
      .trim()
      .allow('')
      .custom((text: string, helpers) =>
        validityMonthsSchema.validate(text).error
          ? helpers.message({ custom: VALIDITY_MESSAGE })
          : text,
      ),
  });
}

export function toRequirementInput(values: RequirementFormValues): RequirementInput {
  const { validityMonths } = values;
  return { ...values, validityMonths: validityMonths === '' ? null : Number(validityMonths) };
}

export function createTemplateSchema(
  otherNames: readonly string[],
): Joi.ObjectSchema<TemplateInput> {
  return Joi.object<TemplateInput>({
    name: refuseDuplicates(
      createRequiredTextSchema(MAX_TEXT_LENGTHS.name, 'Enter a name.'),
      otherNames,
      'Another template has this name. Choose a different one.',
    ),
    requirements: Joi.array()
      .items(requirementSchema)
      .min(1)
      .max(MAX_REQUIREMENT_COUNT)
      .unique((left, right) => normalizeText(left.title) === normalizeText(right.title))
      .messages({
        'array.min': 'Add at least one requirement.',
        'array.max': `A template holds up to ${MAX_REQUIREMENT_COUNT} requirements.`,
        'array.unique': DUPLICATE_TITLE_MESSAGE,
      }),
  });
}
