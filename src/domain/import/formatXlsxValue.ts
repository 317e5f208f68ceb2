interface NumberFormat {
  /** Absent for a built-in format. */
  template?: string;
}

/** Zeros with literal text around them, such as `00000`, `000\-0000` or `"RN"000000`. */
const PADDING_TEMPLATE = /^(?:[0 -]|\\.|"[^"]*")+$/;
const TEMPLATE_TOKEN = /\\.|"[^"]*"|./g;
/** A spreadsheet keeps 15 digits of a number and replaces the others with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;

function padDigits(digits: string, template: string): string {
  const tokens = template.match(TEMPLATE_TOKEN) ?? [];
  const zeroCount = tokens.filter((token) => token === '0').length;
  if (zeroCount === 0) return digits;
  const paddedDigits = digits.padStart(zeroCount, '0');
  // The first zero also takes the digits that the template has no room for.
  const firstLength = paddedDigits.length - zeroCount + 1;
  const digitGroups = [paddedDigits.slice(0, firstLength), ...paddedDigits.slice(firstLength)];
  return tokens
    .map((token) => (token === '0' ? digitGroups.shift() : token.replace(/^\\|"/g, '')))
    .join('');
}

function formatNumber(value: number, template = ''): string {
  if (value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  const isPadded = Number.isInteger(value) && value >= 0 && PADDING_TEMPLATE.test(template);
  return isPadded ? padDigits(String(value), template) : String(value);
}

/** Returns a cell's text. A date is ISO, and a number keeps the zeros that its format shows. */
export function formatXlsxValue(value: unknown, format?: NumberFormat): string {
  if (typeof value === 'number') return formatNumber(value, format?.template);
  if (!(value instanceof Date)) return String(value);
  // The library returns the cell's date and time in UTC. `toJSON` is null for an invalid date.
  return value.toJSON()?.split('T')[0] ?? '#NUM!';
}
