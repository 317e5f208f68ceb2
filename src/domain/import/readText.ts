import { MAX_TEXT_LENGTHS } from '../record/limits';
import { formatNumber } from '../text/formatCount';
import { normalizeText } from '../text/normalizeText';
import { cleanLine, cleanText, isNoValueText } from './cellText';

export interface TextReading {
  text: string;
  /** The normalized text, for comparison. */
  key: string;
  errorMessage: string | null;
}

interface IdentifierReading {
  identifier: string | null;
  maskedIdentifier: string | null;
  errorMessage: string | null;
}

const FIELD_NAMES = {
  name: 'holder’s name',
  roleLabel: 'role',
  title: 'title',
  issuer: 'issuer',
  identifier: 'number',
  notes: 'note',
};
type TextField = keyof typeof FIELD_NAMES;

/** Any character that cleaning, a mask or a number format can involve. */
const SPECIAL_CHARACTER = /[^\w-]/;
const MASKED_IDENTIFIER = /^(•|\*{3})/;
/** `1.23457E+11`: a spreadsheet app dropped the digits of a long number. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

/** `9,900,001` and `9900001.0`: a spreadsheet app formatted the number as a quantity. */
const FORMATTED_QUANTITY = /^(\d{4,}|[1-9]\d{0,2}(?:,\d{3})+)(?:[.,]00?)?$/;

function removeNumberFormat(text: string): string {
  return FORMATTED_QUANTITY.exec(text)?.[1]?.replace(/,/g, '') ?? text;
}

function checkLength(text: string, field: TextField): string | null {
  const maxLength = MAX_TEXT_LENGTHS[field];
  if (text.length <= maxLength) return null;
  return `The ${FIELD_NAMES[field]} is longer than ${formatNumber(maxLength)} characters`;
}

export function readText(cell: string, field: Exclude<TextField, 'identifier'>): TextReading {
  if (field === 'notes') {
    const text = cleanText(cell);
    return { text, key: '', errorMessage: checkLength(text, field) };
  }
  const line = cleanLine(cell);
  const text = field === 'issuer' && isNoValueText(line) ? '' : line;
  return { text, key: normalizeText(text), errorMessage: checkLength(text, field) };
}

/** A final digit rules out words such as `TBD`. */
function isPlainIdentifier(cell: string): boolean {
  const lastCharacter = cell[cell.length - 1] ?? '';
  return lastCharacter >= '0' && lastCharacter <= '9' && !SPECIAL_CHARACTER.test(cell);
}

export function readIdentifier(cell: string): IdentifierReading {
  if (cell === '') return { identifier: null, maskedIdentifier: null, errorMessage: null };
  // Numbers do not repeat, so they cannot be cached. Most need none of the checks below.
  if (cell.length <= MAX_TEXT_LENGTHS.identifier && isPlainIdentifier(cell)) {
    return { identifier: cell, maskedIdentifier: null, errorMessage: null };
  }
  const text = removeNumberFormat(cleanLine(cell));
  const isMasked = MASKED_IDENTIFIER.test(text);
  return {
    identifier: isMasked || isNoValueText(text) ? null : text,
    maskedIdentifier: isMasked ? text : null,
    errorMessage: SCIENTIFIC_NOTATION.test(text)
      ? 'The spreadsheet shortened the number (it shows “E+”). Format that column as text and enter it again'
      : checkLength(text, 'identifier'),
  };
}
