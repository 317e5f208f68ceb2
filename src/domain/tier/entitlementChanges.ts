import { MILLISECONDS_PER_DAY } from '../date/calendarDate';
import type { Instant } from '../date/types';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { Entitlement } from '../record/types';

export const ENTITLEMENT_CACHE_DAYS = 7;

/** Tolerates a clock correction, but not a check made while the clock was set far ahead. */
const MAX_CLOCK_SKEW_MILLISECONDS = MILLISECONDS_PER_DAY;

export function isCacheFresh({ lastEntitlementCheck }: Entitlement, now: Instant): boolean {
  if (lastEntitlementCheck === null) return false;
  const cacheAge = now - lastEntitlementCheck;
  return (
    cacheAge >= -MAX_CLOCK_SKEW_MILLISECONDS &&
    cacheAge <= ENTITLEMENT_CACHE_DAYS * MILLISECONDS_PER_DAY
  );
}

/** Each credential's one free reminder is chosen again from now. */
export function applyDowngrade(draft: RecordsDraft): void {
  draft.update('entitlement', {
    isPro: false,
    downgradedAt: draft.now,
    reminderRestartMinute: draft.localMinute,
  });
}

/** A reply that confirms the free tier changes nothing: only Pro depends on the check time. */
export function applyStoreReply(
  draft: RecordsDraft,
  { isPro, checkedAt }: { isPro: boolean; checkedAt: Instant },
): void {
  if (isPro) {
    draft.update('entitlement', { isPro, lastEntitlementCheck: checkedAt });
  } else if (draft.records.entitlement.isPro) {
    draft.update('entitlement', { lastEntitlementCheck: checkedAt });
    applyDowngrade(draft);
  }
}

/** Without a reply from the store, Pro lasts as long as the cache is fresh. */
export function applyStoreFailure(draft: RecordsDraft): void {
  const { entitlement } = draft.records;
  if (!entitlement.isPro || isCacheFresh(entitlement, draft.now)) return;
  applyDowngrade(draft);
}
