import Joi from 'joi';
import { MAX_EXPIRING_WINDOW_DAYS, MIN_EXPIRING_WINDOW_DAYS } from '../record/limits';

export const expiringWindowSchema = Joi.number()
  .integer()
  .min(MIN_EXPIRING_WINDOW_DAYS)
  .max(MAX_EXPIRING_WINDOW_DAYS)
  .messages({
    '*': `Enter a whole number from ${MIN_EXPIRING_WINDOW_DAYS} to ${MAX_EXPIRING_WINDOW_DAYS}.`,
  });
