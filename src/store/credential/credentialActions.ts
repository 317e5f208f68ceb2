import {
  addCredential,
  addRenewal,
  removeCredential,
  removeLastRenewal,
  setCredentialArchived,
  updateCredential,
  type CredentialInput,
  type RenewalInput,
} from '../../domain/credential/credentialChanges';
import { getPeriods, listHolderCredentials } from '../../domain/record/accessors';
import type { Credential, Records } from '../../domain/record/types';
import { normalizeText } from '../../domain/text/normalizeText';
import { commitChange } from '../commitChange';
import { prepareEvidence, type PendingEvidence } from '../evidence/prepareEvidence';
import type { AppThunk } from '../types';

function findMatchingPlaceholder(records: Records, input: CredentialInput): Credential | undefined {
  const titleKey = normalizeText(input.title);
  return listHolderCredentials(records, input.holderId).find(
    (credential) =>
      credential.requirementKey !== null &&
      !credential.archived &&
      getPeriods(records, credential.id).length === 0 &&
      normalizeText(credential.title) === titleKey,
  );
}

/** Fills the holder's placeholder of the same title if there is one. Resolves with the id. */
export function createCredential(input: CredentialInput): AppThunk<string> {
  return commitChange({
    apply(draft) {
      const placeholder = findMatchingPlaceholder(draft.records, input);
      if (!placeholder) return addCredential(draft, input);
      updateCredential(draft, placeholder.id, {
        ...input,
        issuer: input.issuer ?? placeholder.issuer,
        identifier: input.identifier ?? placeholder.identifier,
        notes: input.notes ?? placeholder.notes,
      });
      return placeholder.id;
    },
  });
}

export function editCredential(credentialId: string, input: CredentialInput): AppThunk {
  return commitChange({
    apply: (draft) => updateCredential(draft, credentialId, input),
    // Moving a required credential adds a placeholder, and editing must work on every tier.
    isLimitExempt: true,
  });
}

export function recordRenewal(
  credentialId: string,
  input: RenewalInput,
  pendingEvidence: PendingEvidence | null = null,
): AppThunk {
  return (dispatch, _, { services }) => {
    const evidence = pendingEvidence && prepareEvidence(pendingEvidence, services.createId);
    return dispatch(
      commitChange({
        fileCopies: evidence?.fileCopies,
        apply(draft) {
          addRenewal(draft, credentialId, input);
          evidence?.apply(draft, credentialId);
        },
      }),
    );
  };
}

export function undoLastRenewal(credentialId: string): AppThunk {
  return commitChange({ apply: (draft) => removeLastRenewal(draft, credentialId) });
}

export function archiveCredential(credentialId: string, archived: boolean): AppThunk {
  return commitChange({ apply: (draft) => setCredentialArchived(draft, credentialId, archived) });
}

export function deleteCredential(credentialId: string): AppThunk {
  return commitChange({ apply: (draft) => removeCredential(draft, credentialId) });
}
