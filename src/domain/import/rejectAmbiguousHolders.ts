import { listEntries } from '../record/shardedCollection';
import type { Records } from '../record/types';
import { normalizeText } from '../text/normalizeText';
import { quoteText } from './cellText';
import type { ImportRow, RowError } from './types';

interface RowsAndErrors {
  rows: readonly ImportRow[];
  errors: readonly RowError[];
}

function findRepeatedNameKeys(records: Records): Set<string> {
  const seenKeys = new Set<string>();
  const repeatedKeys = new Set<string>();
  for (const holder of listEntries(records.holders)) {
    if (holder.archived) continue;
    const key = normalizeText(holder.name);
    (seenKeys.has(key) ? repeatedKeys : seenKeys).add(key);
  }
  return repeatedKeys;
}

/** Turns each row whose name fits two active holders into an error: it could renew the wrong one. */
export function rejectAmbiguousHolders<Reading extends RowsAndErrors>(
  reading: Reading,
  records: Records,
): Reading {
  const repeatedKeys = findRepeatedNameKeys(records);
  if (repeatedKeys.size === 0) return reading;
  const nameErrors = reading.rows
    .filter((row) => repeatedKeys.has(row.holderKey))
    .map(({ rowNumber, holderName }) => ({
      rowNumber,
      message: `Two holders are named ${quoteText(holderName)}. Add an initial to one, in Lanyard and in the file`,
    }));
  return {
    ...reading,
    rows: reading.rows.filter((row) => !repeatedKeys.has(row.holderKey)),
    errors: [...reading.errors, ...nameErrors].sort((a, b) => a.rowNumber - b.rowNumber),
  };
}
