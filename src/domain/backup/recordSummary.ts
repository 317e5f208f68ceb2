import type { PortableRecords } from '../record/records';
import { countEntries, listEntries } from '../record/shardedCollection';
import type { EvidenceFile } from '../record/types';
import { sumByteCounts } from './archiveEntries';

export interface RecordSummary {
  holderCount: number;
  credentialCount: number;
  templateCount: number;
  fileCount: number;
  fileByteCount: number;
}

/** Covers every version of every evidence group. */
export function listEvidenceFiles(records: Pick<PortableRecords, 'evidence'>): EvidenceFile[] {
  return listEntries(records.evidence)
    .flat()
    .flatMap(({ file }) => file ?? []);
}

export function summarizeRecords(records: PortableRecords): RecordSummary {
  const files = listEvidenceFiles(records);
  return {
    holderCount: countEntries(records.holders),
    credentialCount: countEntries(records.credentials),
    templateCount: listEntries(records.templates).filter(({ deleted }) => !deleted).length,
    fileCount: files.length,
    fileByteCount: sumByteCounts(files),
  };
}

export function isSummaryEmpty({ holderCount, templateCount }: RecordSummary): boolean {
  return holderCount === 0 && templateCount === 0;
}

/** Counts the evidence files whose relative path is not in `availableNames`. */
export function countMissingFiles(
  records: PortableRecords,
  availableNames: ReadonlySet<string>,
): number {
  return listEvidenceFiles(records).filter((file) => !availableNames.has(file.relativePath)).length;
}
