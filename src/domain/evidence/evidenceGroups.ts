import { getCurrentPeriod } from '../record/accessors';
import type { Evidence, Period } from '../record/types';

/** Returns the latest version of each group, in the order of the groups' oldest versions. */
export function listCurrentEvidence(evidence: readonly Evidence[]): Evidence[] {
  return [...new Map(evidence.map((item) => [item.groupId, item])).values()];
}

/** Newest first. */
export function listGroupVersions(evidence: readonly Evidence[], groupId: string): Evidence[] {
  return evidence.filter((item) => item.groupId === groupId).reverse();
}

/** `current` is the latest version of its group, or undefined for a new group. */
export function getNextVersion(current: Evidence | undefined): number {
  return (current?.lastIssuedVersion ?? 0) + 1;
}

/** Evidence saved together with a renewal has the renewal's timestamp, so it is not earlier. */
export function isFromBeforeRenewal(evidence: Evidence, periods: readonly Period[]): boolean {
  const renewal = periods.length > 1 ? getCurrentPeriod(periods) : null;
  return renewal !== null && evidence.createdAt < renewal.recordedAt;
}
