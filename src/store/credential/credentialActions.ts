import {
  addRenewal,
  removeCredential,
  removeLastRenewal,
  setCredentialArchived,
  updateCredential,
  type CredentialInput,
  type RenewalInput,
} from '../../domain/credential/credentialChanges';
import {
  addOrFillCredential,
  linkToOpenRequirement,
} from '../../domain/credential/requirementLinking';
import { requireCredential } from '../../domain/record/accessors';
import type { RecordsDraft } from '../../domain/record/RecordsDraft';
import { commitChange } from '../commitChange';
import { prepareEvidence, type PendingEvidence } from '../evidence/prepareEvidence';
import type { AppThunk } from '../types';

/** Commits `change` and the evidence for the credential whose id it returns, in one write. */
function commitWithEvidence(
  pendingEvidence: PendingEvidence | null,
  change: (draft: RecordsDraft) => string,
): AppThunk<string> {
  return (dispatch, _, { services }) => {
    const evidence = pendingEvidence && prepareEvidence(pendingEvidence, services.createId);
    return dispatch(
      commitChange({
        fileCopies: evidence?.fileCopies,
        apply(draft) {
          const credentialId = change(draft);
          evidence?.apply(draft, credentialId);
          return credentialId;
        },
      }),
    );
  };
}

/** Resolves with the id of the new credential, or of the placeholder that it filled. */
export function createCredential(
  input: CredentialInput,
  pendingEvidence: PendingEvidence | null = null,
): AppThunk<string> {
  return commitWithEvidence(pendingEvidence, (draft) => addOrFillCredential(draft, input));
}

export function editCredential(credentialId: string, input: CredentialInput): AppThunk {
  return commitChange({
    apply(draft) {
      const previousHolderId = requireCredential(draft.records, credentialId).holderId;
      updateCredential(draft, credentialId, input);
      if (input.holderId !== previousHolderId) linkToOpenRequirement(draft, credentialId);
    },
    // Moving a required credential adds a placeholder, and editing must work on every tier.
    isLimitExempt: true,
  });
}

export function recordRenewal(
  credentialId: string,
  input: RenewalInput,
  pendingEvidence: PendingEvidence | null = null,
): AppThunk<string> {
  return commitWithEvidence(pendingEvidence, (draft) => {
    addRenewal(draft, credentialId, input);
    return credentialId;
  });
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
