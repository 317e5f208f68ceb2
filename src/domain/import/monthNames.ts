import { normalizeText } from '../text/normalizeText';

const MIN_ABBREVIATION_LENGTH = 3;

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** Normalized. Spreadsheet apps write month names in the language of the computer. */
const MONTH_NAME_LISTS = [
  MONTH_NAMES.join(' ').toLowerCase(),
  'januar februar marz april mai juni juli august september oktober november dezember',
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
].map((names) => names.split(' '));

/** Returns the month, from 1 to 12, that `word` names or abbreviates; null when not exactly one. */
export function parseMonthName(word: string): number | null {
  const prefix = normalizeText(word).replace(/^mrz$/, 'marz');
  if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;
  const months = new Set<number>();
  MONTH_NAME_LISTS.forEach((names) =>
    names.forEach((name, index) => name.startsWith(prefix) && months.add(index + 1)),
  );
  return months.size === 1 ? ([...months][0] ?? null) : null;
}
