import type { DeliveredNotification, Notifier } from '../../api/Notifier';
import type { Services } from '../../api/Services';
import { MILLISECONDS_PER_DAY } from '../../domain/date/calendarDate';
import type { Records } from '../../domain/record/types';
import {
  planNotifications,
  planOverdueNotification,
} from '../../domain/reminder/planNotifications';
import type { LocalNotification } from '../../domain/reminder/types';
import type { NotificationStatus } from './notificationSlice';

/** The system rejects a time that has passed when the call reaches it. */
const SCHEDULING_MARGIN_MS = 5_000;

type NotificationServices = Pick<Services, 'clock' | 'notifier'>;

interface SyncOptions {
  /** Android lists its triggers from a database, which outlives the alarms of a stopped app. */
  shouldRecreateTriggers: boolean;
}

type Operation = () => Promise<void>;

function hasSameText(left: DeliveredNotification, right: DeliveredNotification): boolean {
  return left.id === right.id && left.title === right.title && left.body === right.body;
}

function isSameNotification(left: LocalNotification, right: LocalNotification): boolean {
  return (
    hasSameText(left, right) &&
    left.fireAt === right.fireAt &&
    left.credentialId === right.credentialId
  );
}

async function scheduleNotification(
  { clock, notifier }: NotificationServices,
  notification: LocalNotification,
  isPending: boolean,
): Promise<void> {
  const earliestFireAt = clock.getNow() + SCHEDULING_MARGIN_MS;
  // Replacing a trigger that is about to fire could deliver it twice.
  if (isPending && notification.fireAt < earliestFireAt) return;
  await notifier.schedule({
    ...notification,
    fireAt: Math.max(notification.fireAt, earliestFireAt),
  });
}

async function replaceOverdue(
  notifier: Notifier,
  notification: LocalNotification,
  replacedIds: readonly string[],
): Promise<void> {
  await notifier.display(notification);
  for (const id of replacedIds) await notifier.cancel(id);
}

/** Lists the calls that make the pending notifications match `records`. */
async function listOperations(
  services: NotificationServices,
  records: Records,
  isPermitted: boolean,
  { shouldRecreateTriggers }: SyncOptions,
): Promise<Operation[]> {
  const { clock, notifier } = services;
  const now = clock.getNow();
  const pending = await notifier.listPending();
  const delivered = await notifier.listDelivered();

  // After a move west, the wall-clock time of a delivered reminder can be ahead again.
  const planned = planNotifications(records, now, clock.getUtcOffsetMinutes).filter(
    (notification) =>
      notification.fireAt > now + MILLISECONDS_PER_DAY ||
      !delivered.some((other) => hasSameText(notification, other)),
  );
  // Android reports a delivery before it removes the trigger from its list.
  const undeliveredIds = pending
    .filter(({ id }) => !delivered.some((other) => other.id === id))
    .map(({ id }) => id);
  const overdue = planOverdueNotification(records, undeliveredIds, now, clock.getUtcOffsetMinutes);

  const isPendingAsPlanned = (notification: LocalNotification): boolean =>
    pending.some((other) => isSameNotification(notification, other));
  // Without permission, correct triggers stay: iOS does not tell the app when it is granted again.
  const retained = isPermitted ? planned : planned.filter(isPendingAsPlanned);
  const retainedIds = new Set([...retained.map(({ id }) => id), ...(overdue?.replacedIds ?? [])]);

  // Cancellations come first, so the count stays below the limit of iOS.
  const operations = pending
    .filter(({ id }) => !retainedIds.has(id))
    .map(
      ({ id }) =>
        () =>
          notifier.cancel(id),
    );
  if (!isPermitted) return operations;

  if (overdue) {
    operations.push(() => replaceOverdue(notifier, overdue.notification, overdue.replacedIds));
  }
  for (const notification of planned) {
    if (!shouldRecreateTriggers && isPendingAsPlanned(notification)) continue;
    const isPending = pending.some(({ id }) => id === notification.id);
    operations.push(() => scheduleNotification(services, notification, isPending));
  }
  return operations;
}

/** Must run inside the write queue. Never rejects, and one failed call does not stop the others. */
export async function syncNotifications(
  services: NotificationServices,
  records: Records,
  options: SyncOptions,
): Promise<NotificationStatus> {
  const { notifier } = services;
  const status: NotificationStatus = {
    permission: null,
    isHibernationEnabled: false,
    hasSchedulingError: false,
  };
  const recordError = (): void => {
    status.hasSchedulingError = true;
  };
  try {
    status.permission = await notifier.getPermission();
    const isPermitted = status.permission === 'granted';
    for (const runOperation of await listOperations(services, records, isPermitted, options)) {
      await runOperation().catch(recordError);
    }
  } catch {
    recordError();
  }
  status.isHibernationEnabled = await notifier.isHibernationEnabled().catch(() => false);
  return status;
}
