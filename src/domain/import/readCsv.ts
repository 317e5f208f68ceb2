import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { UserFacingError } from '../error/UserFacingError';
import { findHeaderRow, MAX_HEADER_ROW_COUNT } from './findHeaderRow';
import { createRowLimitError, MAX_COLUMN_COUNT, MAX_ROW_NUMBER } from './limits';
import type { Cells } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
const DELIMITER_LINE = /^"?sep=([^"\n])"?[,;\t ]*\n/i;

function parseText(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<Cells> {
  // Without `newline`, papaparse detects it in quadratic time on a fully quoted file.
  return Papa.parse<Cells>(text, { delimiter, newline: '\n', preview: maxRowCount });
}

/** Prefers the delimiter that reveals a header. Title rows defeat papaparse's own detection. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (delimiters.length < 2) return delimiters[0] ?? ',';

  const candidates = delimiters.map((delimiter) => {
    const rows = parseText(sample, delimiter, MAX_HEADER_ROW_COUNT).data;
    const splitRows = rows.flatMap((row) =>
      row.length > 1 ? [row.slice(0, MAX_COLUMN_COUNT)] : [],
    );
    const { roleCount } = findHeaderRow(splitRows);
    return { delimiter, roleCount, cellCount: splitRows.flat().length };
  });
  candidates.sort((a, b) => b.roleCount - a.roleCount || b.cellCount - a.cellCount);
  return candidates[0]?.delimiter ?? ',';
}

function normalizeLineEnds(text: string): string {
  // On Hermes, splitting is several times faster than a regular expression over the whole file.
  const result = text.includes('\r') ? text.split('\r\n').join('\n') : text;
  return result.includes('\r') ? result.replace(/\r\n?/g, '\n') : result;
}

/** papaparse reads the quotes of `a, "b, c"` as text, which would shift the later cells. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!DELIMITERS.includes(delimiter) || !text.includes(' "')) return text;
  const quotedField = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedField, '$1$2');
}

/** Spreadsheet apps can save a million formatted but empty rows after the data. */
function removeTrailingEmptyRows(text: string, delimiter: string): string {
  const emptyRowCharacters = `${delimiter}\n `;
  let endIndex = text.length;
  while (endIndex > 0 && emptyRowCharacters.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

export function readCsv(bytes: Uint8Array): Cells[] {
  const decodedText = legacyHookDecode(bytes);
  if (decodedText.includes('\ufffd') || decodedText.includes('\0')) {
    throw new UserFacingError(
      'The text in this file cannot be read. Save it as “CSV UTF-8” or XLSX, then try again.',
    );
  }
  const text = normalizeLineEnds(decodedText);

  // Spreadsheet apps hide the `sep=` line, so it has no row number.
  const delimiterLine = DELIMITER_LINE.exec(text);
  const body = text.slice(delimiterLine?.[0].length ?? 0);
  const delimiter = delimiterLine?.[1] ?? detectDelimiter(body);
  const table = removeSpacesBeforeQuotes(removeTrailingEmptyRows(body, delimiter), delimiter);

  const { data: rows, errors, meta } = parseText(table, delimiter, MAX_ROW_NUMBER);
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new UserFacingError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark (") that is not closed where its cell ends. Fix it, or save the file again from a spreadsheet app.`,
    );
  }
  if (meta.truncated) throw createRowLimitError();
  return rows;
}
