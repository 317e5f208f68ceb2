import { MASK_PREFIX } from '../credential/identifierMasking';
import type { Records } from '../record/types';
import { assignTargets } from './assignTargets';
import { groupRows, type RowGroup } from './groupRows';
import {
  getRowExpiryKey,
  indexHoldersByName,
  listStoredCredentials,
  PLACEHOLDER_EXPIRY_KEY,
  type StoredCredential,
} from './storedCredential';
import type { ImportRow } from './types';

/** The first three change the records. */
export type Outcome = 'new' | 'renewed' | 'filled' | 'unchanged' | 'earlier' | 'archived';

export interface PlannedRow {
  row: ImportRow;
  outcome: Outcome;
  group: RowGroup;
}

export interface ImportPlan {
  /** The rows of one group are adjacent, earliest expiry first. */
  plannedRows: readonly PlannedRow[];
  outcomeCounts: Record<Outcome, number>;
  /** The number of rows that change the records. */
  changeCount: number;
  newHolderCount: number;
}

export interface ImportRequest {
  rows: readonly ImportRow[];
  /** True when the file is known to list each credential once. */
  areRowsDistinct: boolean;
  renewalTargets?: ReadonlyMap<number, string>;
}

function hasNewDetails(row: ImportRow, { credential }: StoredCredential): boolean {
  return (
    (row.identifier !== null && credential.identifier === null) ||
    (row.issuer !== null && credential.issuer === null) ||
    (row.notes !== null && credential.notes === null)
  );
}

/** `expiryKey` is the credential's after the earlier rows; null when it does not exist yet. */
function compareExpiry(rowExpiryKey: string, expiryKey: string | null): Outcome {
  if (expiryKey === null) return 'new';
  if (rowExpiryKey === expiryKey || rowExpiryKey === PLACEHOLDER_EXPIRY_KEY) return 'unchanged';
  if (expiryKey === PLACEHOLDER_EXPIRY_KEY) return 'filled';
  return rowExpiryKey > expiryKey ? 'renewed' : 'earlier';
}

/** Decides what each row would do to `records`. */
export function planImport(request: ImportRequest, records: Records): ImportPlan {
  const { rows, areRowsDistinct, renewalTargets } = request;
  const holders = indexHoldersByName(records);
  const groups = groupRows(rows, areRowsDistinct);
  const hasMaskedTitles = holders.size > 0 && rows.some((row) => row.title.includes(MASK_PREFIX));
  assignTargets(groups, listStoredCredentials(records, hasMaskedTitles), renewalTargets);

  const plannedRows: PlannedRow[] = [];
  const outcomeCounts = { new: 0, renewed: 0, filled: 0, unchanged: 0, earlier: 0, archived: 0 };
  const newHolderKeys = new Set<string>();
  groups.forEach((group) => {
    const { target, latestRow } = group;
    const holder = holders.get(latestRow.holderKey);
    if (!holder) newHolderKeys.add(latestRow.holderKey);
    const isArchived = target ? target.isArchived : holder?.archived;
    let expiryKey = target ? target.expiryKey : null;

    group.rows.forEach((row) => {
      const rowExpiryKey = getRowExpiryKey(row);
      let outcome = isArchived ? 'archived' : compareExpiry(rowExpiryKey, expiryKey);
      if (outcome === 'unchanged' && row === latestRow && target && hasNewDetails(row, target)) {
        if (rowExpiryKey === expiryKey) outcome = 'filled';
      }
      if (expiryKey === null || rowExpiryKey > expiryKey) expiryKey = rowExpiryKey;
      outcomeCounts[outcome] += 1;
      plannedRows.push({ row, outcome, group });
    });
    // Two groups can share a target, by its current and its earlier number.
    if (target && expiryKey !== null) target.expiryKey = expiryKey;
  });

  const changeCount = outcomeCounts.new + outcomeCounts.renewed + outcomeCounts.filled;
  return { plannedRows, outcomeCounts, changeCount, newHolderCount: newHolderKeys.size };
}
