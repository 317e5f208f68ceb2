import type { CredentialRow } from '../credential/credentialRow';
import { countStates, type StateCounts } from '../credential/credentialState';

export interface HolderSummary {
  /** Excludes archived credentials. */
  counts: StateCounts;
  credentialCount: number;
  /** Shown beside the counts, so that archiving a requirement cannot pass for readiness. */
  archivedRequirementCount: number;
}

export function summarizeHolder(rows: readonly CredentialRow[]): HolderSummary {
  const currentRows = rows.filter((row) => !row.credential.archived);
  return {
    counts: countStates(currentRows),
    credentialCount: currentRows.length,
    archivedRequirementCount: rows.filter((row) => row.credential.archived && row.requirement)
      .length,
  };
}

/** A holder without credentials, or with an archived requirement, is not ready. */
export function isHolderReady(rows: readonly CredentialRow[]): boolean {
  const { counts, credentialCount, archivedRequirementCount } = summarizeHolder(rows);
  return credentialCount > 0 && counts.ready === credentialCount && archivedRequirementCount === 0;
}
