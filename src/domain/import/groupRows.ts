import { compareKeys } from '../text/normalizeText';
import { getRowExpiryKey, toNumberKey, type StoredCredential } from './storedCredential';
import type { ImportRow } from './types';

/** The rows of a file that are one credential: duplicates, or its history of renewals. */
export interface RowGroup {
  /** Earliest expiry first. */
  rows: ImportRow[];
  latestRow: ImportRow;
  /** Empty without a number. */
  numberKey: string;
  /** The stored credential that the rows match. */
  target: StoredCredential | null;
  /** Credentials of the same title that the user can choose to renew instead of adding one. */
  alternatives: readonly StoredCredential[];
}

const NO_ALTERNATIVES: readonly StoredCredential[] = [];

/** With `areRowsDistinct`, each row is its own credential even where two look alike. */
export function groupRows(rows: readonly ImportRow[], areRowsDistinct: boolean): RowGroup[] {
  const groups: RowGroup[] = [];
  const groupsByKey = new Map<string, RowGroup>();
  rows.forEach((row) => {
    const numberKey = row.identifier === null ? '' : toNumberKey(row.identifier);
    const detailsKey = numberKey || `${row.maskedIdentifier ?? ''}\n${row.issuerKey}`;
    const key = `${row.holderKey}\n${row.titleKey}\n${detailsKey}`;
    const group = areRowsDistinct && numberKey === '' ? undefined : groupsByKey.get(key);
    if (group) {
      group.rows.push(row);
      return;
    }
    const newGroup = {
      rows: [row],
      latestRow: row,
      numberKey,
      target: null,
      alternatives: NO_ALTERNATIVES,
    };
    groups.push(newGroup);
    groupsByKey.set(key, newGroup);
  });

  groups.forEach((group) => {
    if (group.rows.length === 1) return;
    group.rows.sort((a, b) => compareKeys(getRowExpiryKey(a), getRowExpiryKey(b)) || a.id - b.id);
    group.latestRow = group.rows[group.rows.length - 1] ?? group.latestRow;
  });
  return groups;
}
