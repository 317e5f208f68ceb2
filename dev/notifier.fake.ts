import type { Clock } from '../src/api/Clock';
import type { NotificationPermission, Notifier } from '../src/api/Notifier';
import type { LocalNotification } from '../src/domain/reminder/types';
import { createListenerSet } from './listenerSet';

/** iOS silently drops pending requests past this count. */
const MAX_PENDING_COUNT = 64;

export interface FakeNotifier extends Notifier {
  /** By id. */
  readonly pending: Map<string, LocalNotification>;
  /** Every notification that was shown, in order. `cancelAll` does not clear it. */
  readonly delivered: LocalNotification[];
  readonly openedSettings: ('notification' | 'hibernation')[];
  permission: NotificationPermission;
  /** The answer to the system prompt, which appears only while `permission` is `undetermined`. */
  requestOutcome: 'granted' | 'denied';
  canHibernate: boolean;
  /** Keeps due notifications pending until `deliverDue`, like Android's inexact alarms. */
  isDeliveryDelayed: boolean;
  /** Delivers and returns the due notifications. Without permission they are dropped. */
  deliverDue(): LocalNotification[];
  /** Taps a delivered notification. With no subscriber yet, it is the tap that launches the app. */
  tap(id: string): void;
  /** Runs the background handler, as Android does after a delivery. */
  runBackgroundHandler(): Promise<void>;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const tapListeners = createListenerSet<string | null>();
  const deliveryListeners = createListenerSet();
  const displayed = new Map<string, LocalNotification>();
  let launchNotification: LocalNotification | null = null;
  let backgroundHandler: (() => Promise<void>) | null = null;

  function removeDue(): LocalNotification[] {
    const now = clock.getNow();
    const dueNotifications = [...notifier.pending.values()]
      .filter(({ fireAt }) => fireAt <= now)
      .sort((first, second) => first.fireAt - second.fireAt);
    dueNotifications.forEach(({ id }) => notifier.pending.delete(id));
    return dueNotifications;
  }

  function recordDeliveries(notifications: LocalNotification[]): LocalNotification[] {
    if (notifier.permission !== 'granted') return [];
    notifier.delivered.push(...notifications);
    notifications.forEach((notification) => displayed.set(notification.id, notification));
    return notifications;
  }

  const notifier: FakeNotifier = {
    pending: new Map(),
    delivered: [],
    openedSettings: [],
    permission: 'granted',
    requestOutcome: 'granted',
    canHibernate: false,
    isDeliveryDelayed: false,

    async schedule(notification) {
      const { id, fireAt } = notification;
      if (fireAt <= clock.getNow()) {
        throw new Error(`fireAt must be in the future (id=${id}, fireAt=${fireAt}).`);
      }
      if (notifier.pending.has(id) || notifier.pending.size < MAX_PENDING_COUNT) {
        notifier.pending.set(id, notification);
      }
    },

    async display(notification) {
      recordDeliveries([notification]);
    },

    async cancel(id) {
      notifier.pending.delete(id);
    },

    async cancelAll() {
      notifier.pending.clear();
      displayed.clear();
    },

    async listPending() {
      if (!notifier.isDeliveryDelayed) recordDeliveries(removeDue());
      return [...notifier.pending.values()];
    },

    listDelivered: async () => [...displayed.values()],

    getPermission: async () => notifier.permission,

    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.requestOutcome;
      return notifier.permission;
    },

    async openNotificationSettings() {
      notifier.openedSettings.push('notification');
    },

    isHibernationEnabled: async () => notifier.canHibernate,

    async openHibernationSettings() {
      notifier.openedSettings.push('hibernation');
    },

    subscribeToTaps(listener) {
      const unsubscribe = tapListeners.subscribe(listener);
      const notification = launchNotification;
      launchNotification = null;
      if (notification) {
        void Promise.resolve().then(() => tapListeners.emit(notification.credentialId));
      }
      return unsubscribe;
    },

    subscribeToDeliveries: deliveryListeners.subscribe,

    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },

    async runBackgroundHandler() {
      if (!backgroundHandler) throw new Error('No background handler is set.');
      await backgroundHandler();
    },

    deliverDue() {
      const notifications = recordDeliveries(removeDue());
      notifications.forEach(() => deliveryListeners.emit());
      return notifications;
    },

    tap(id) {
      const notification = notifier.delivered.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`The notification was not delivered (id=${id}).`);
      if (tapListeners.hasListeners()) tapListeners.emit(notification.credentialId);
      else launchNotification = notification;
    },
  };
  return notifier;
}
