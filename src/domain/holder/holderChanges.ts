import { removeCredentialRecords, restartReminderSchedule } from '../credential/credentialChanges';
import { listHolderCredentials, requireHolder } from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { Holder } from '../record/types';

export type HolderInput = Pick<Holder, 'name' | 'roleLabel'>;

/** Returns the new holder's id. */
export function addHolder(draft: RecordsDraft, { name, roleLabel }: HolderInput): string {
  const id = draft.createId();
  draft.put('holders', id, {
    id,
    name,
    roleLabel,
    templateId: null,
    templateVersion: null,
    archived: false,
    createdAt: draft.now,
  });
  return id;
}

export function patchHolder(draft: RecordsDraft, holderId: string, fields: Partial<Holder>): void {
  draft.put('holders', holderId, { ...requireHolder(draft.records, holderId), ...fields });
}

export function setHolderArchived(draft: RecordsDraft, holderId: string, archived: boolean): void {
  patchHolder(draft, holderId, { archived });
  if (archived) return;
  for (const credential of listHolderCredentials(draft.records, holderId)) {
    restartReminderSchedule(draft, credential.id);
  }
}

export function removeHolder(draft: RecordsDraft, holderId: string): void {
  for (const credential of listHolderCredentials(draft.records, holderId)) {
    removeCredentialRecords(draft, credential.id);
  }
  draft.remove('holders', holderId);
}
