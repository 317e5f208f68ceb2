import { addEvidence, type EvidenceDetails } from '../../domain/evidence/evidenceChanges';
import { getFileExtension } from '../../domain/evidence/fileTypes';
import type { RecordsDraft } from '../../domain/record/RecordsDraft';
import type { FileCopy } from '../commitChange';
import type { PendingFile } from './pickEvidenceFile';

/** Evidence that the user has entered and not yet saved. */
export interface PendingEvidence extends EvidenceDetails {
  /** The group to replace; null starts a new group. */
  groupId: string | null;
  file: PendingFile | null;
}

interface PreparedEvidence {
  fileCopies: FileCopy[];
  apply(draft: RecordsDraft, credentialId: string): void;
}

/** Returns the parts of a `commitChange` that saves `pending`. The picked file stays, for a retry. */
export function prepareEvidence(
  pending: PendingEvidence,
  createId: () => string,
): PreparedEvidence {
  if (pending.file === null) {
    return {
      fileCopies: [],
      apply: (draft, credentialId) => addEvidence(draft, credentialId, { ...pending, file: null }),
    };
  }
  const { path, ...fileFields } = pending.file;
  const relativePath = `${createId()}.${getFileExtension(fileFields.mimeType)}`;
  const file = { relativePath, ...fileFields };
  return {
    fileCopies: [{ sourcePath: path, relativePath }],
    apply: (draft, credentialId) => addEvidence(draft, credentialId, { ...pending, file }),
  };
}
