import { EVIDENCE_DIRECTORY_NAME } from './directoryNames';
import { hasPortableChange } from './records';
import type { RecordsDraft } from './RecordsDraft';
import { getShard, isEmpty, listChangedShardIndexes } from './shardedCollection';
import type { Records } from './types';

/** `path` is relative to the documents directory. The file is deleted after the write. */
export function scheduleFileDeletion(draft: RecordsDraft, path: string): void {
  draft.put('pendingFileDeletions', draft.createId(), path);
}

function listEvidencePaths(records: Records, shardIndexes: readonly number[]): string[] {
  return shardIndexes
    .flatMap((shardIndex) => Object.values(getShard(records.evidence, shardIndex)).flat())
    .flatMap((evidence) => evidence.file?.relativePath ?? []);
}

/** Schedules the deletion of each file that `previous` references and the draft does not. */
export function scheduleRemovedEvidenceDeletions(draft: RecordsDraft, previous: Records): void {
  const shardIndexes = listChangedShardIndexes(previous.evidence, draft.records.evidence);
  const retainedPaths = new Set(listEvidencePaths(draft.records, shardIndexes));
  for (const relativePath of listEvidencePaths(previous, shardIndexes)) {
    if (retainedPaths.has(relativePath)) continue;
    scheduleFileDeletion(draft, `${EVIDENCE_DIRECTORY_NAME}/${relativePath}`);
  }
}

/** Notes that the snapshot and the last backup no longer match the records. */
export function markUnsavedChange(draft: RecordsDraft, previous: Records): void {
  if (!hasPortableChange(previous, draft.records)) return;
  const { device, holders } = draft.records;
  // Without a holder there is nothing worth a backup.
  const firstUnsavedChangeAt = isEmpty(holders) ? null : (device.firstUnsavedChangeAt ?? draft.now);
  if (device.isSnapshotStale && device.firstUnsavedChangeAt === firstUnsavedChangeAt) return;
  draft.update('device', { isSnapshotStale: true, firstUnsavedChangeAt });
}
