import Joi from 'joi';
import { isCalendarDate } from '../date/calendarDate';
import { formatNumber } from '../text/formatCount';

// The messages are shown under form fields, so they are in the user's words.

export function createOptionalTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .allow('')
    .max(maxLength)
    .messages({ 'string.max': `Shorten this to ${formatNumber(maxLength)} characters or fewer.` });
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): Joi.StringSchema {
  return createOptionalTextSchema(maxLength)
    .empty('')
    .required()
    .messages({ 'any.required': emptyMessage });
}

export const optionalDateSchema = Joi.string()
  .allow(null)
  .custom((value: string, helpers) =>
    isCalendarDate(value) ? value : helpers.message({ custom: 'Choose a date from 1950 to 2100.' }),
  );

/** For a form that has an `issueDate` field beside it. */
export const expiryDateSchema = optionalDateSchema.custom((value: string, helpers) => {
  const { issueDate } = helpers.state.ancestors[0];
  return issueDate === null || value > issueDate
    ? value
    : helpers.message({ custom: 'Choose a date after the issue date.' });
});

/** Forms hold an empty optional text as an empty string; records hold null. */
export function toNullableText(text: string): string | null {
  return text === '' ? null : text;
}
