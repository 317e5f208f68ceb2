import { cleanLine } from './cellText';

/**
 * What a state or status cell says that the dates do not: `noExpiry` and `unknown` explain an
 * empty expiry, `unfinished` means that a date beside it is only a deadline, and `withdrawn` means
 * that the credential does not count whatever its dates.
 */
export type StateHint = 'noExpiry' | 'unknown' | 'unfinished' | 'withdrawn' | 'none';

const HINT_PATTERNS: readonly (readonly [StateHint, RegExp])[] = [
  // Lanyard exports a credential that does not expire as Ready, with no expiry date.
  ['noExpiry', /^ready$/i],
  ['unknown', /^(missing|expired|expiring( soon)?|overdue|lapsed)$/i],
  [
    'unfinished',
    /^(pending|required|booked|allocated|in progress|incomplete|enrolled|assigned|not (yet due|started|attempted|completed?))$/i,
  ],
  [
    'withdrawn',
    /^(revoked|suspended|cancell?ed|surrendered|withdrawn|denied|failed|void|inactive|terminated)\b/i,
  ],
];

export function parseStateText(cell: string): StateHint {
  const text = cleanLine(cell);
  return HINT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'none';
}

export function isStateText(cell: string): boolean {
  return parseStateText(cell) !== 'none' || /^(active|valid|current|ok)$/i.test(cell);
}
