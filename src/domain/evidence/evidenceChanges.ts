import { UserFacingError } from '../error/UserFacingError';
import { getEvidence, requireCredential } from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { Evidence } from '../record/types';
import { getNextVersion, listGroupVersions } from './evidenceGroups';

export type EvidenceDetails = Pick<Evidence, 'label' | 'reference' | 'note' | 'seenOn'>;

interface EvidenceInput extends EvidenceDetails, Pick<Evidence, 'file'> {
  /** The group to append a version to; null starts a new group. */
  groupId: string | null;
}

/** A version without a `label` keeps the label of the version that it replaces. */
export function addEvidence(draft: RecordsDraft, credentialId: string, input: EvidenceInput): void {
  requireCredential(draft.records, credentialId);
  const { file, reference, note, seenOn } = input;
  if (file === null && reference === null && note === null && seenOn === null) {
    throw new UserFacingError('Enter a reference, a date or a note.');
  }
  const evidence = getEvidence(draft.records, credentialId);
  const groupId = input.groupId ?? draft.createId();
  const [current] = listGroupVersions(evidence, groupId);
  const version = getNextVersion(current);
  draft.put('evidence', credentialId, [
    ...evidence,
    {
      id: draft.createId(),
      groupId,
      version,
      lastIssuedVersion: version,
      label: input.label ?? current?.label ?? null,
      file,
      reference,
      note,
      seenOn,
      createdAt: draft.now,
    },
  ]);
}

/** The commit deletes the version's file. */
export function removeEvidenceVersion(
  draft: RecordsDraft,
  credentialId: string,
  evidenceId: string,
): void {
  const evidence = getEvidence(draft.records, credentialId);
  const removed = evidence.find((item) => item.id === evidenceId);
  if (!removed) throw new UserFacingError('This evidence no longer exists.');
  const remaining = evidence
    .filter((item) => item !== removed)
    .map((item) =>
      item.groupId === removed.groupId && item.lastIssuedVersion < removed.lastIssuedVersion
        ? { ...item, lastIssuedVersion: removed.lastIssuedVersion }
        : item,
    );
  if (remaining.length > 0) draft.put('evidence', credentialId, remaining);
  else draft.remove('evidence', credentialId);
}
