import type { Cells } from './types';

export const NO_COLUMN = -1;
const MAX_QUOTED_LENGTH = 40;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** The apostrophe that keeps a spreadsheet app from reading text as a formula or a number. */
const TEXT_MARKER = /^'(?=\s*[=+\-@＝＋－＠]|[\t\r\n]|\d+$)/;
/** `="00123"`, the formula that keeps leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;
/** ASCII words with single spaces between them, which need no cleaning. */
const PLAIN_LINE = /^\w[!-~]*(?: [!-~]+)*$/;
const ROW_CONTENT = /[^\s`=_-]/;
const NO_VALUE = /^(?:[-–—?]*|#?n\/?a|none|null|nil|tb[acd]|unknown|pending)$/i;

export function getCell(cells: Cells, columnIndex: number): string {
  return columnIndex === NO_COLUMN ? '' : (cells[columnIndex] ?? '');
}

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== '';
}

/** False also for a cell that only draws a line, such as `-----`. */
export function hasContent(cell: string): boolean {
  return ROW_CONTENT.test(cell);
}

export function isFilledRow(cells: Cells): boolean {
  return cells.some(hasContent);
}

/** Removes surrounding whitespace and the markup that spreadsheet apps add. Keeps line breaks. */
export function cleanText(cell: string): string {
  return cell
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .replace(TEXT_MARKER, '')
    .trim();
}

export function cleanLine(cell: string): string {
  if (PLAIN_LINE.test(cell)) return cell;
  return cleanText(cell).replace(/\s+/g, ' ');
}

/** True for what people type in place of a value, such as `N/A`. */
export function isNoValueText(text: string): boolean {
  return NO_VALUE.test(text);
}

/** Quotes a cell for a message, shortened if it is long. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
