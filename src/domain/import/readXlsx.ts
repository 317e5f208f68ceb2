import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { UserFacingError } from '../error/UserFacingError';
import { formatByteCount } from '../text/formatByteCount';
import {
  createColumnLimitError,
  createRowLimitError,
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  MAX_UNPACKED_BYTE_COUNT,
} from './limits';
import type { Worksheet } from './types';

const XML_PART_NAME = /\.(xml|rels)$/;
const WORKSHEET_PART_NAME = /^xl\/worksheets\/[^/]+\.xml$/;
/** The address of a cell that has content and is past column Z or row 9,999. */
const DISTANT_CELL = /c r="([A-Z]{2,}|[A-Z](?=\d{5}))(\d+)"[^>/]*>/g;
const ERROR_CELL_TYPE = ' t="e"';

function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Runs first, because read-excel-file allocates every cell up to the most distant one. */
function assertCellsWithinLimits(worksheetXml: string): void {
  for (const [, letters = '', rowNumber] of worksheetXml.matchAll(DISTANT_CELL)) {
    if (toColumnNumber(letters) > MAX_COLUMN_COUNT) throw createColumnLimitError();
    if (Number(rowNumber) > MAX_ROW_NUMBER) throw createRowLimitError();
  }
}

function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  // The first pass only reads the directory, so that a refusal inflates nothing.
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpackedByteCount += Math.max(size, originalSize);
      return false;
    },
  });
  if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new UserFacingError(
      `This workbook is larger than ${formatByteCount(MAX_UNPACKED_BYTE_COUNT)} when unpacked. Save the sheet you need as “CSV UTF-8”.`,
    );
  }
  return unzipSync(bytes, { filter: ({ name }) => XML_PART_NAME.test(name) });
}

/** read-excel-file inflates a large part in a `Worker`, which Hermes lacks; a stored one it copies. */
function repackUncompressed(bytes: Uint8Array): Uint8Array {
  const parts = unpackXmlParts(bytes);
  for (const [name, part] of Object.entries(parts)) {
    if (!WORKSHEET_PART_NAME.test(name)) continue;
    const xml = legacyHookDecode(part);
    assertCellsWithinLimits(xml);
    // read-excel-file reads `#N/A` as an empty cell, which could pass for "does not expire".
    if (xml.includes(ERROR_CELL_TYPE)) {
      parts[name] = strToU8(xml.split(ERROR_CELL_TYPE).join(' t="str"'));
    }
  }
  return zipSync(parts, { level: 0 });
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // The library returns the cell's date and time in UTC. `toJSON` is null for an invalid date.
  return value.toJSON()?.split('T')[0] ?? '#NUM!';
}

export async function readXlsx(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(repackUncompressed(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      'This file is damaged or isn’t an Excel workbook. Save it as XLSX or “CSV UTF-8”, then try again.',
      { cause: error },
    );
  }
}
