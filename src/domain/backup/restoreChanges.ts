import type { PortableRecords } from '../record/records';
import type { RecordsDraft } from '../record/RecordsDraft';
import { countEntries, createCollection, listKeyedEntries } from '../record/shardedCollection';
import type { Evidence, Records } from '../record/types';
import { applyDowngrade } from '../tier/entitlementChanges';
import { FREE_CREDENTIAL_LIMIT, FREE_HOLDER_LIMIT, hasProFeatures } from '../tier/tierPolicy';

interface RenamedFile {
  previousName: string;
  name: string;
}

/**
 * Gives each evidence file in `fileNames` a new name, so that a restore never overwrites a file.
 * A record whose file is not among them is unchanged.
 */
export function renameEvidenceFiles(
  records: PortableRecords,
  fileNames: ReadonlySet<string>,
  createId: () => string,
): { records: PortableRecords; renamedFiles: RenamedFile[] } {
  const renamedFiles: RenamedFile[] = [];

  function renameFile(evidence: Evidence): Evidence {
    if (evidence.file === null || !fileNames.has(evidence.file.relativePath)) return evidence;
    const previousName = evidence.file.relativePath;
    const extension = /\.\w{1,8}$/.exec(previousName)?.[0] ?? '';
    const name = `${createId()}${extension}`;
    renamedFiles.push({ previousName, name });
    return { ...evidence, file: { ...evidence.file, relativePath: name } };
  }

  const evidence = createCollection(
    listKeyedEntries(records.evidence).map(([key, list]) => [key, list.map(renameFile)] as const),
  );
  return { records: { ...records, evidence }, renamedFiles };
}

export function exceedsFreeTier(
  records: PortableRecords,
  device: Pick<Records, 'entitlement'>,
): boolean {
  return (
    !hasProFeatures(device) &&
    (countEntries(records.holders) > FREE_HOLDER_LIMIT ||
      countEntries(records.credentials) > FREE_CREDENTIAL_LIMIT)
  );
}

/** This install keeps its subscription, and its planner unlocks for credentials that remain. */
export function replaceRecords(draft: RecordsDraft, records: PortableRecords): void {
  draft.replacePortableRecords(records);
  // A free reminder that fell due between the backup and now was never delivered on this device.
  draft.update('entitlement', { reminderRestartMinute: draft.localMinute });
  if (exceedsFreeTier(records, draft.records)) applyDowngrade(draft);
}
