import { cleanLine, getCell, isFilledCell } from './cellText';
import { matchHeader } from './headerRules';
import { isDateText } from './parseDateText';
import type { Cells, Column } from './types';

const MAX_SAMPLE_COUNT = 12;
const MIN_UPPER_HEADER_CELL_COUNT = 3;
const COLUMN_CODE = /^([A-Z]{1,2}|\d{1,3})?$/;

/** A training matrix can have its course titles in one row and only a letter for each below. */
function findUpperHeaderRow(rows: readonly Cells[], headerRowIndex: number): Cells {
  const upperRows = rows.slice(0, Math.max(headerRowIndex, 0));
  return (
    upperRows.find((row) => row.filter(isFilledCell).length >= MIN_UPPER_HEADER_CELL_COUNT) ?? []
  );
}

/** Prefixes a repeated header with the merged cell above it: `Expiry` becomes `CPR Expiry`. */
function qualifyRepeatedHeaders(headerRow: Cells, rowAbove: Cells): string[] {
  const headers = headerRow.map(cleanLine);
  return headers.map((header, index) => {
    if (header === '' || headers.indexOf(header) === headers.lastIndexOf(header)) return header;
    const groupHeaders = rowAbove.slice(0, index + 1).filter(isFilledCell);
    const isGrouped = rowAbove.filter(isFilledCell).length > 1;
    return isGrouped ? cleanLine(`${groupHeaders.pop() ?? ''} ${header}`) : header;
  });
}

function listSamples(dataRows: readonly Cells[], columnIndex: number): string[] {
  const samples: string[] = [];
  dataRows.some((cells) => {
    const cell = cells[columnIndex];
    if (cell && isFilledCell(cell)) samples.push(cleanLine(cell));
    return samples.length === MAX_SAMPLE_COUNT;
  });
  return samples;
}

export function describeColumns(rows: readonly Cells[], headerRowIndex: number): Column[] {
  const headerRow = qualifyRepeatedHeaders(
    rows[headerRowIndex] ?? [],
    rows[headerRowIndex - 1] ?? [],
  );
  const upperHeaderRow = findUpperHeaderRow(rows, headerRowIndex);
  const dataRows = rows.slice(headerRowIndex + 1);
  const columnCount = dataRows.reduce(
    (count, cells) => (cells.length > count ? cells.length : count),
    headerRow.length,
  );
  return Array.from({ length: columnCount }, (_, index) => {
    const ownHeader = getCell(headerRow, index);
    const isCode = COLUMN_CODE.test(ownHeader) && matchHeader(ownHeader) === null;
    const header = (isCode && cleanLine(getCell(upperHeaderRow, index))) || ownHeader;
    const samples = listSamples(dataRows, index);
    return { index, header, samples, hasDates: samples.some(isDateText) };
  });
}

/** Returns the header, or a spreadsheet app's name for the column: `Column AB`. */
export function getColumnName({ header, index }: Column): string {
  const getLetter = (letterIndex: number): string => String.fromCharCode(65 + letterIndex);
  const prefix = index < 26 ? '' : getLetter(Math.floor(index / 26) - 1);
  return header || `Column ${prefix}${getLetter(index % 26)}`;
}
