import { MINUTES_PER_DAY, toLocalMinute } from '../date/localTime';
import type { GetUtcOffsetMinutes, Instant, LocalMinute } from '../date/types';
import type { Records } from '../record/types';
import { describeCredentials, OPEN_APP_CONTENT } from './notificationContent';
import { formatNotificationId, parseNotificationId } from './notificationId';
import { buildReminderIndex } from './reminderIndex';
import { createReminderContext, getScheduleStart, isMinuteAfter } from './reminderRules';
import type { LocalNotification } from './types';

/** iOS silently drops pending notifications past 64. */
const MAX_NOTIFICATION_COUNT = 50;
const EXACT_NOTIFICATION_COUNT = 30;
/** 19 digests of this length cover at least 380 days. */
const DIGEST_LENGTH_MINUTES = 20 * MINUTES_PER_DAY;

interface FireTimeGroup {
  kind: 'exact' | 'digest' | 'remainder';
  firstMinute: LocalMinute;
  lastMinute: LocalMinute;
  fireMinutes: LocalMinute[];
}

function getGroupKind(groupIndex: number, fireTimeCount: number): FireTimeGroup['kind'] {
  if (fireTimeCount <= MAX_NOTIFICATION_COUNT) return 'exact';
  if (groupIndex < EXACT_NOTIFICATION_COUNT) return 'exact';
  return groupIndex < MAX_NOTIFICATION_COUNT - 1 ? 'digest' : 'remainder';
}

function coversMinute({ kind, firstMinute }: FireTimeGroup, minute: LocalMinute): boolean {
  return kind === 'digest' ? minute < firstMinute + DIGEST_LENGTH_MINUTES : kind === 'remainder';
}

/** `fireMinutes` is ascending. A group fires at its first minute, so no reminder is late. */
function groupFireTimes(fireMinutes: readonly LocalMinute[]): FireTimeGroup[] {
  const groups: FireTimeGroup[] = [];
  for (const minute of fireMinutes) {
    const group = groups[groups.length - 1];
    if (group && coversMinute(group, minute)) {
      group.lastMinute = minute;
      group.fireMinutes.push(minute);
    } else {
      const kind = getGroupKind(groups.length, fireMinutes.length);
      groups.push({ kind, firstMinute: minute, lastMinute: minute, fireMinutes: [minute] });
    }
  }
  return groups;
}

function getEpochDay(localMinute: LocalMinute): number {
  return Math.floor(localMinute / MINUTES_PER_DAY);
}

/** Returns the notifications that should be pending at `now`, earliest first. */
export function planNotifications(
  records: Records,
  now: Instant,
  getOffset: GetUtcOffsetMinutes,
): LocalNotification[] {
  const context = createReminderContext(records, now, getOffset);
  const index = buildReminderIndex(records, context);
  const fireMinutes = [...index.keys()].filter((minute) => isMinuteAfter(minute, now, context));
  // A typed array sorts without calling a comparator.
  const sortedMinutes = Array.from(Int32Array.from(fireMinutes).sort());

  return groupFireTimes(sortedMinutes).map((group) => {
    const timing = {
      id: formatNotificationId(group),
      fireAt: context.getInstant(group.firstMinute),
    };
    if (group.kind === 'remainder') return { ...timing, ...OPEN_APP_CONTENT };
    const entries = group.fireMinutes.flatMap((minute) => index.get(minute) ?? []);
    return { ...timing, ...describeCredentials(records, entries, getEpochDay(group.firstMinute)) };
  });
}

interface OverduePlan {
  notification: LocalNotification;
  /** The pending notifications that `notification` replaces. */
  replacedIds: string[];
}

/**
 * Merges the pending notifications whose time has passed, because Android delayed them or the
 * time zone moved east, into one with current text. Returns null when none is still valid.
 */
export function planOverdueNotification(
  records: Records,
  pendingIds: readonly string[],
  now: Instant,
  getOffset: GetUtcOffsetMinutes,
): OverduePlan | null {
  const context = createReminderContext(records, now, getOffset);
  const overdueRanges = pendingIds
    .flatMap((id) => parseNotificationId(id) ?? [])
    .filter(({ firstMinute }) => !isMinuteAfter(firstMinute, now, context));
  const [firstRange] = overdueRanges;
  if (!firstRange) return null;

  const isOverdue = (minute: LocalMinute): boolean =>
    !isMinuteAfter(minute, now, context) &&
    overdueRanges.some((range) => minute >= range.firstMinute && minute <= range.lastMinute);
  const entries = [...buildReminderIndex(records, context)]
    .filter(([minute]) => isOverdue(minute))
    .flatMap(([minute, minuteEntries]) =>
      minuteEntries.filter(
        ({ credential }) => minute > getScheduleStart(credential.reminderSchedule, context),
      ),
    );
  if (entries.length === 0) return null;

  const content = describeCredentials(records, entries, getEpochDay(toLocalMinute(now, getOffset)));
  return {
    notification: { id: formatNotificationId(firstRange), fireAt: now, ...content },
    replacedIds: overdueRanges.map(formatNotificationId),
  };
}
