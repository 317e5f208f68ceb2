import type { CalendarDate } from '../date/types';
import { TierLimitError } from '../error/TierLimitError';
import { UserFacingError } from '../error/UserFacingError';
import {
  getCurrentPeriod,
  getPeriods,
  requireCredential,
  requireHolder,
} from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import { getEntry } from '../record/shardedCollection';
import type { Period, PlannerStepKind, PlannerUnlock, Records } from '../record/types';
import { canUsePlanner } from '../tier/tierPolicy';

/** Returns the current period of an active credential that has an expiry date. */
function requirePlannablePeriod(records: Records, credentialId: string): Period {
  const credential = requireCredential(records, credentialId);
  const isArchived = credential.archived || requireHolder(records, credential.holderId).archived;
  const period = getCurrentPeriod(getPeriods(records, credentialId));
  if (isArchived || !period?.expiryDate) {
    throw new UserFacingError('The planner needs an active credential with an expiry date.');
  }
  return period;
}

export function addPlannerUnlock(
  draft: RecordsDraft,
  credentialId: string,
  method: PlannerUnlock['method'],
): void {
  requireCredential(draft.records, credentialId);
  if (getEntry(draft.records.plannerUnlocks, credentialId)) return;
  draft.put('plannerUnlocks', credentialId, { method, unlockedAt: draft.now });
}

/** A null `completionDate` marks the step as not done. */
export function setStepCompletion(
  draft: RecordsDraft,
  credentialId: string,
  kind: PlannerStepKind,
  completionDate: CalendarDate | null,
): void {
  const period = requirePlannablePeriod(draft.records, credentialId);
  if (!canUsePlanner(draft.records, credentialId)) throw new TierLimitError('planner');
  // A plan that was started on Pro stays open after the subscription expires.
  addPlannerUnlock(draft, credentialId, 'pro');

  const completedPlannerSteps = { ...period.completedPlannerSteps };
  if (completionDate === null) delete completedPlannerSteps[kind];
  else completedPlannerSteps[kind] ??= completionDate;
  const earlierPeriods = getPeriods(draft.records, credentialId).slice(0, -1);
  draft.put('periods', credentialId, [...earlierPeriods, { ...period, completedPlannerSteps }]);
}
