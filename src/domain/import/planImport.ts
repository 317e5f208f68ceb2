import { MASK_PREFIX } from '../credential/identifierMasking';
import type { Records } from '../record/types';
import type { ReportProgress } from '../task/mapChunks';
import { assignTargets } from './assignTargets';
import { groupRows, type RowGroup } from './groupRows';
import { MAX_HISTORY_LENGTH } from './limits';
import { forEachInChunks, scaleProgress } from './progress';
import {
  getRowExpiryKey,
  indexHoldersByName,
  listStoredCredentials,
  PLACEHOLDER_EXPIRY_KEY,
  type StoredCredential,
} from './storedCredential';
import type { ImportRow } from './types';

/** The first three change the records. */
export type Outcome =
  'new' | 'renewed' | 'filled' | 'unchanged' | 'earlier' | 'overLimit' | 'archived';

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

function hasNewDetails(
  { latestRow: row, hasSibling }: RowGroup,
  { credential }: StoredCredential,
): boolean {
  // Without a number, the note could belong to another credential of the same title.
  const isNoteCertain = row.identifier !== null || !hasSibling;
  return (
    (row.identifier !== null && credential.identifier === null) ||
    (row.issuer !== null && credential.issuer === null) ||
    (isNoteCertain && row.notes !== null && credential.notes === null)
  );
}

/** `expiryKey` is the credential's after the earlier rows; null when it does not exist yet. */
function compareExpiry(rowExpiryKey: string, expiryKey: string | null): Outcome {
  if (expiryKey === null) return 'new';
  if (rowExpiryKey === expiryKey || rowExpiryKey === PLACEHOLDER_EXPIRY_KEY) return 'unchanged';
  if (expiryKey === PLACEHOLDER_EXPIRY_KEY) return 'filled';
  return rowExpiryKey > expiryKey ? 'renewed' : 'earlier';
}

/** Returns the earliest expiry that is within the history limit. `rows` are earliest first. */
function findOldestExpiryKey(rows: readonly ImportRow[]): string {
  if (rows.length <= MAX_HISTORY_LENGTH) return PLACEHOLDER_EXPIRY_KEY;
  const expiryKeys = [...new Set(rows.map(getRowExpiryKey))];
  return expiryKeys[expiryKeys.length - MAX_HISTORY_LENGTH] ?? PLACEHOLDER_EXPIRY_KEY;
}

/** Adds the outcome of each row, and advances the target's expiry as the rows would. */
function planGroup(group: RowGroup, isArchived: boolean, plannedRows: PlannedRow[]): void {
  const { rows, latestRow, target } = group;
  const oldestExpiryKey = findOldestExpiryKey(rows);
  let expiryKey = target ? target.expiryKey : null;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] ?? latestRow;
    const rowExpiryKey = getRowExpiryKey(row);
    let outcome: Outcome;
    if (isArchived) {
      outcome = 'archived';
    } else if (rowExpiryKey < oldestExpiryKey) {
      outcome = 'overLimit';
    } else if (
      row === latestRow &&
      rowExpiryKey === expiryKey &&
      target &&
      hasNewDetails(group, target)
    ) {
      outcome = 'filled';
    } else {
      outcome = compareExpiry(rowExpiryKey, expiryKey);
      if (expiryKey === null || rowExpiryKey > expiryKey) expiryKey = rowExpiryKey;
    }
    plannedRows.push({ row, outcome, group });
  }
  // Two groups can share a target, by its current and its earlier number.
  if (target && expiryKey !== null) target.expiryKey = expiryKey;
}

/** Decides what each row would do to `records`. */
export async function planImport(
  request: ImportRequest,
  records: Records,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { rows, areRowsDistinct, renewalTargets } = request;
  const holders = indexHoldersByName(records);
  const groups = await groupRows(rows, areRowsDistinct, scaleProgress(reportProgress, 0, 0.25));
  const hasMaskedTitles = holders.size > 0 && rows.some((row) => row.title.includes(MASK_PREFIX));
  const stored = await listStoredCredentials(
    records,
    hasMaskedTitles,
    scaleProgress(reportProgress, 0.25, 0.5),
  );
  await assignTargets(groups, stored, renewalTargets, scaleProgress(reportProgress, 0.5, 0.75));

  const plannedRows: PlannedRow[] = [];
  const outcomeCounts = {
    new: 0,
    renewed: 0,
    filled: 0,
    unchanged: 0,
    earlier: 0,
    overLimit: 0,
    archived: 0,
  };
  const newHolderKeys = new Set<string>();
  await forEachInChunks(groups, scaleProgress(reportProgress, 0.75, 1), (group) => {
    const { holderKey } = group.latestRow;
    const holder = holders.get(holderKey);
    if (!holder) newHolderKeys.add(holderKey);
    planGroup(group, group.target?.isArchived ?? holder?.archived ?? false, plannedRows);
  });
  plannedRows.forEach(({ outcome }) => (outcomeCounts[outcome] += 1));

  const changeCount = outcomeCounts.new + outcomeCounts.renewed + outcomeCounts.filled;
  return { plannedRows, outcomeCounts, changeCount, newHolderCount: newHolderKeys.size };
}
