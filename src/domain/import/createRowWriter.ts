import {
  addCredential,
  addRenewal,
  patchCredential,
  setCurrentDates,
} from '../credential/credentialChanges';
import { addHolder } from '../holder/holderChanges';
import { getPeriods, requireCredential } from '../record/accessors';
import { MAX_TEXT_LENGTHS } from '../record/limits';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { RowGroup } from './groupRows';
import type { PlannedRow } from './planImport';
import { indexHoldersByName } from './storedCredential';
import type { ImportRow } from './types';

/** A placeholder has no period to hold an issue date, so its note keeps the date. */
function getNotes({ notes, isPlaceholder, dates }: ImportRow): string | null {
  if (!isPlaceholder || dates.issueDate === null) return notes;
  const text = `${notes ?? ''}\nIssued ${dates.issueDate}`.trim();
  return text.length > MAX_TEXT_LENGTHS.notes ? notes : text;
}

function fillEmptyDetails(draft: RecordsDraft, credentialId: string, row: ImportRow): void {
  const { issuer, identifier, notes } = requireCredential(draft.records, credentialId);
  patchCredential(draft, credentialId, {
    issuer: issuer ?? row.issuer,
    identifier: identifier ?? row.identifier,
    notes: notes ?? row.notes,
  });
}

function writeMatchedRow(draft: RecordsDraft, credentialId: string, planned: PlannedRow): void {
  const { row, outcome } = planned;
  if (outcome === 'renewed') {
    const { issuer, identifier } = requireCredential(draft.records, credentialId);
    const details = { issuer: row.issuer ?? issuer, identifier: row.identifier ?? identifier };
    addRenewal(draft, credentialId, { ...row.dates, ...details });
  } else if (!row.isPlaceholder && getPeriods(draft.records, credentialId).length === 0) {
    setCurrentDates(draft, credentialId, row.dates);
  }
  fillEmptyDetails(draft, credentialId, row);
}

/** Returns a function that writes the rows of a plan to `draft`. Call it in the plan's order. */
export function createRowWriter(draft: RecordsDraft): (planned: PlannedRow) => void {
  const holderIds = new Map(
    [...indexHoldersByName(draft.records)].map(([key, holder]) => [key, holder.id]),
  );
  const createdIds = new Map<RowGroup, string>();

  function createCredential(row: ImportRow): string {
    const holderId =
      holderIds.get(row.holderKey) ??
      addHolder(draft, { name: row.holderName, roleLabel: row.roleLabel });
    holderIds.set(row.holderKey, holderId);
    const { title, category, issuer, identifier } = row;
    const dates = row.isPlaceholder ? null : row.dates;
    const notes = getNotes(row);
    return addCredential(draft, { holderId, title, category, issuer, identifier, notes, dates });
  }

  return (planned) => {
    const { row, outcome, group } = planned;
    const credentialId = group.target?.credential.id ?? createdIds.get(group);
    if (outcome === 'new') {
      createdIds.set(group, createCredential(row));
    } else if (credentialId === undefined) {
      return;
    } else if (outcome === 'renewed' || outcome === 'filled') {
      writeMatchedRow(draft, credentialId, planned);
    } else if (outcome === 'unchanged' && group.target === null) {
      // A duplicate of a row that this import added can have details that the first one lacks.
      fillEmptyDetails(draft, credentialId, row);
    }
  };
}
