import { listEntries } from '../record/shardedCollection';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { ExportRecord, Records } from '../record/types';

// Together these keep a stored value under 1 MB, even when every record falls into one shard.
const MAX_EXPORT_RECORD_COUNT = 20;
export const MAX_RECORDED_HOLDER_COUNT = 1000;

/** Newest first. */
export function listExportRecords(exportRecords: Records['exportRecords']): ExportRecord[] {
  return listEntries(exportRecords).sort((left, right) => right.createdAt - left.createdAt);
}

export function addExportRecord(
  draft: RecordsDraft,
  { type, masked, holderIds }: Omit<ExportRecord, 'id' | 'createdAt'>,
): void {
  listExportRecords(draft.records.exportRecords)
    .slice(MAX_EXPORT_RECORD_COUNT - 1)
    .forEach((record) => draft.remove('exportRecords', record.id));
  const id = draft.createId();
  draft.put('exportRecords', id, {
    id,
    type,
    masked,
    holderIds: holderIds?.slice(0, MAX_RECORDED_HOLDER_COUNT) ?? null,
    createdAt: draft.now,
  });
}
