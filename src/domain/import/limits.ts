import { UserFacingError } from '../error/UserFacingError';
import { BYTES_PER_MEGABYTE } from '../text/formatByteCount';
import { formatNumber } from '../text/formatCount';

export const MAX_FILE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
/** Excludes empty rows and the header row. */
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
/** Reading stops at this row, which leaves room for an empty row after each filled one. */
export const MAX_ROW_NUMBER = 2 * (MAX_ROW_COUNT + 1);
/** A credential's periods are one stored entry, so a file must not add them without bound. */
export const MAX_HISTORY_LENGTH = 50;
export const MAX_VALIDITY_MONTHS = 600;

export function createRowLimitError(): UserFacingError {
  return new UserFacingError(
    `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
  );
}

export function createColumnLimitError(): UserFacingError {
  return new UserFacingError(
    `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you do not need.`,
  );
}
