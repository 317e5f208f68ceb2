import {
  getEvidence,
  getPeriods,
  listHolderCredentials,
  requireCredential,
} from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { Credential, Records } from '../record/types';
import { normalizeText } from '../text/normalizeText';
import {
  addCredential,
  patchCredential,
  removeCredentialRecords,
  updateCredential,
  type CredentialInput,
} from './credentialChanges';

/** Finds the holder's archived or unfilled credential that is linked to a requirement by this title. */
function findOpenRequirementCredential(
  records: Records,
  { holderId, title }: Pick<Credential, 'holderId' | 'title'>,
): Credential | undefined {
  const titleKey = normalizeText(title);
  return listHolderCredentials(records, holderId).find(
    (credential) =>
      credential.requirementKey !== null &&
      (credential.archived || getPeriods(records, credential.id).length === 0) &&
      normalizeText(credential.title) === titleKey,
  );
}

/** True for a placeholder that has no dates, details or evidence. */
export function hasNoUserData(records: Records, credential: Credential): boolean {
  return (
    (credential.issuer ?? credential.identifier ?? credential.notes) === null &&
    getPeriods(records, credential.id).length === 0 &&
    getEvidence(records, credential.id).length === 0
  );
}

/** Gives an unlinked credential the requirement of the same title, if nothing active meets it. */
export function linkToOpenRequirement(draft: RecordsDraft, credentialId: string): void {
  const credential = requireCredential(draft.records, credentialId);
  const previous = findOpenRequirementCredential(draft.records, credential);
  if (!previous) return;
  patchCredential(draft, credentialId, { requirementKey: previous.requirementKey });
  if (hasNoUserData(draft.records, previous)) removeCredentialRecords(draft, previous.id);
  else patchCredential(draft, previous.id, { requirementKey: null });
}

/** Fills the holder's placeholder of the same title if there is one. Returns the credential's id. */
export function addOrFillCredential(draft: RecordsDraft, input: CredentialInput): string {
  const placeholder = findOpenRequirementCredential(draft.records, input);
  if (!placeholder || placeholder.archived) {
    const credentialId = addCredential(draft, input);
    linkToOpenRequirement(draft, credentialId);
    return credentialId;
  }
  updateCredential(draft, placeholder.id, {
    ...input,
    category: placeholder.category,
    issuer: input.issuer ?? placeholder.issuer,
    identifier: input.identifier ?? placeholder.identifier,
    notes: input.notes ?? placeholder.notes,
    // A new form defaults to "No expiry", which alone must not make a requirement Ready.
    dates: (input.dates?.issueDate ?? input.dates?.expiryDate) ? input.dates : null,
  });
  return placeholder.id;
}
