import type { CalendarDate } from '../date/types';
import type { Period } from '../record/types';

/** In order of risk. */
export const CREDENTIAL_STATES = ['expired', 'missing', 'expiring', 'ready'] as const;
export type CredentialState = (typeof CREDENTIAL_STATES)[number];
export type StateCounts = Record<CredentialState, number>;

/** The two dates that decide every state, computed once so that rows only compare strings. */
export interface StateDates {
  currentDate: CalendarDate;
  lastExpiringDate: CalendarDate;
}

export function getCredentialState(
  currentPeriod: Period | null,
  isEvidenceMissing: boolean,
  dates: StateDates,
): CredentialState {
  if (currentPeriod === null || isEvidenceMissing) return 'missing';
  if (currentPeriod.expiryDate === null) return 'ready';
  if (currentPeriod.expiryDate < dates.currentDate) return 'expired';
  return currentPeriod.expiryDate <= dates.lastExpiringDate ? 'expiring' : 'ready';
}

export function countStates(rows: readonly { state: CredentialState }[]): StateCounts {
  const counts = { expired: 0, missing: 0, expiring: 0, ready: 0 };
  for (const row of rows) counts[row.state] += 1;
  return counts;
}
