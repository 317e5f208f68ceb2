import { MILLISECONDS_PER_DAY } from '../date/calendarDate';
import type { Instant } from '../date/types';
import { countEntries } from '../record/shardedCollection';
import type { Records } from '../record/types';

export const MAX_UNSAVED_DAY_COUNT = 30;

/** A dismissal postpones the suggestion by the same number of days. */
export function shouldSuggestBackup(records: Records, now: Instant): boolean {
  const { firstUnsavedChangeAt, backupSuggestionDismissedAt } = records.device;
  if (firstUnsavedChangeAt === null) return false;
  const startedAt = Math.max(firstUnsavedChangeAt, backupSuggestionDismissedAt ?? 0);
  const isOverdue = now - startedAt > MAX_UNSAVED_DAY_COUNT * MILLISECONDS_PER_DAY;
  return isOverdue && countEntries(records.holders) > 0;
}
