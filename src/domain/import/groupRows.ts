import type { ReportProgress } from '../task/mapChunks';
import { compareKeys } from '../text/normalizeText';
import { forEachInChunks } from './progress';
import { getRowExpiryKey, toNumberKey, type StoredCredential } from './storedCredential';
import type { ImportRow } from './types';

/** The rows of a file that are one credential: duplicates, or its history of renewals. */
export interface RowGroup {
  /** Earliest expiry first. */
  rows: ImportRow[];
  latestRow: ImportRow;
  /** True when the file has another group of the same holder and title. */
  hasSibling: boolean;
  /** The stored credential that the rows match. */
  target: StoredCredential | null;
  /** Credentials of the same title that the user can choose to renew instead of adding one. */
  alternatives: readonly StoredCredential[];
}

const NO_ALTERNATIVES: readonly StoredCredential[] = [];

function getDetailsKey({ identifier, maskedIdentifier, issuerKey }: ImportRow): string {
  return identifier === null ? `${maskedIdentifier ?? ''}\n${issuerKey}` : toNumberKey(identifier);
}

/** With `areRowsDistinct`, each row without a number is its own credential even where two look alike. */
export async function groupRows(
  rows: readonly ImportRow[],
  areRowsDistinct: boolean,
  reportProgress: ReportProgress,
): Promise<RowGroup[]> {
  const groups: RowGroup[] = [];
  /** The first group of each holder and title. A second row adds it to `groupsByDetails`. */
  const firstGroups = new Map<string, RowGroup>();
  const groupsByDetails = new Map<string, RowGroup>();

  function addGroup(row: ImportRow, hasSibling = false): RowGroup {
    const group = {
      rows: [row],
      latestRow: row,
      hasSibling,
      target: null,
      alternatives: NO_ALTERNATIVES,
    };
    groups.push(group);
    return group;
  }

  await forEachInChunks(rows, reportProgress, (row) => {
    if (areRowsDistinct && row.identifier === null) {
      addGroup(row);
      return;
    }
    const titleKey = `${row.holderKey}\n${row.titleKey}`;
    const firstGroup = firstGroups.get(titleKey);
    // Normalizing a number is slow, and only a holder's repeated title needs it.
    if (!firstGroup) {
      firstGroups.set(titleKey, addGroup(row));
      return;
    }
    if (firstGroup.rows.length === 1 && !firstGroup.hasSibling) {
      groupsByDetails.set(`${titleKey}\n${getDetailsKey(firstGroup.latestRow)}`, firstGroup);
    }
    const key = `${titleKey}\n${getDetailsKey(row)}`;
    const group = groupsByDetails.get(key);
    if (group) {
      group.rows.push(row);
    } else {
      firstGroup.hasSibling = true;
      groupsByDetails.set(key, addGroup(row, true));
    }
  });

  groups.forEach((group) => {
    if (group.rows.length === 1) return;
    group.rows.sort((a, b) => compareKeys(getRowExpiryKey(a), getRowExpiryKey(b)) || a.id - b.id);
    group.latestRow = group.rows[group.rows.length - 1] ?? group.latestRow;
  });
  return groups;
}
