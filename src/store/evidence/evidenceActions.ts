import { removeEvidenceVersion } from '../../domain/evidence/evidenceChanges';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';
import { prepareEvidence, type PendingEvidence } from './prepareEvidence';

export function saveEvidence(credentialId: string, pending: PendingEvidence): AppThunk {
  return (dispatch, _, { services }) => {
    const { fileCopies, apply } = prepareEvidence(pending, services.createId);
    return dispatch(commitChange({ fileCopies, apply: (draft) => apply(draft, credentialId) }));
  };
}

export function deleteEvidenceVersion(credentialId: string, evidenceId: string): AppThunk {
  return commitChange({ apply: (draft) => removeEvidenceVersion(draft, credentialId, evidenceId) });
}
