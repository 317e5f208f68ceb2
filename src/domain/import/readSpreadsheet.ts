import { UserFacingError } from '../error/UserFacingError';
import type { ReportProgress } from '../task/mapChunks';
import { formatByteCount } from '../text/formatByteCount';
import { isFilledRow } from './cellText';
import {
  createColumnLimitError,
  createRowLimitError,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
} from './limits';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { Cells, Worksheet } from './types';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of `.xls` files and of password-protected `.xlsx` files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function limitColumns(cells: Cells): Cells {
  if (cells.length <= MAX_COLUMN_COUNT) return cells;
  if (isFilledRow(cells.slice(MAX_COLUMN_COUNT))) throw createColumnLimitError();
  return cells.slice(0, MAX_COLUMN_COUNT);
}

function limitWorksheet(worksheet: Worksheet): Worksheet {
  const { rows } = worksheet;
  const maxFilledRowCount = MAX_ROW_COUNT + 1;
  if (rows.length > maxFilledRowCount && rows.filter(isFilledRow).length > maxFilledRowCount) {
    throw createRowLimitError();
  }
  return { ...worksheet, rows: rows.map(limitColumns) };
}

/** Returns the non-empty sheets of a CSV or XLSX file, or rejects with a `UserFacingError`. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Worksheet[]> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(
      `This file is larger than ${formatByteCount(MAX_FILE_BYTE_COUNT)}. Split it into smaller files.`,
    );
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new UserFacingError(
      'This is an older Excel file (XLS), or it has a password. Save it as XLSX without a password, or as “CSV UTF-8”.',
    );
  }
  const worksheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readXlsx(bytes, reportProgress)
    : [{ name: 'CSV', isHidden: false, rows: readCsv(bytes) }];
  const filledWorksheets = worksheets.filter(({ rows }) => rows.some(isFilledRow));
  if (filledWorksheets.length === 0) throw new UserFacingError('This file is empty.');
  return filledWorksheets.map(limitWorksheet);
}
