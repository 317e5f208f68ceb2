import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { Notifier } from '../Notifier';

type TapListener = (credentialId: string | null) => void;

interface NotifierEvents extends Pick<
  Notifier,
  'subscribeToTaps' | 'subscribeToDeliveries' | 'setBackgroundHandler'
> {
  /** The notifications whose delivery this process has seen, by id. */
  deliveries: Map<string, Notification>;
}

const RECONCILE_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.APP_BLOCKED,
  EventType.CHANNEL_BLOCKED,
];

export function readData({ data }: Notification, key: string): string | null {
  const value = data?.[key];
  return typeof value === 'string' ? value : null;
}

export function createNotifierEvents(): NotifierEvents {
  const deliveries = new Map<string, Notification>();
  const tapListeners = new Set<TapListener>();
  const tappedIds = new Set<string | undefined>();
  let unreportedTap: Notification | null = null;

  function flushTap(): void {
    if (unreportedTap === null || tapListeners.size === 0) return;
    const credentialId = readData(unreportedTap, 'credentialId');
    unreportedTap = null;
    tapListeners.forEach((listener) => listener(credentialId));
  }

  // The tap that launches the app arrives both as an event and as the initial notification.
  function reportTap(notification: Notification): void {
    if (tappedIds.has(notification.id)) return;
    tappedIds.add(notification.id);
    unreportedTap = notification;
    flushTap();
  }

  function handleEvent({ type, detail: { notification } }: Event): void {
    if (notification?.id === undefined) return;
    if (type === EventType.PRESS) reportTap(notification);
    if (type === EventType.DELIVERED) deliveries.set(notification.id, notification);
  }

  return {
    deliveries,

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      notifee.getInitialNotification().then(
        (initial) => initial && reportTap(initial.notification),
        // The app then opens on the dashboard, which lists the credential.
        () => undefined,
      );
      flushTap();
      return () => {
        tapListeners.delete(listener);
        unsubscribe();
      };
    },

    subscribeToDeliveries: (listener) =>
      notifee.onForegroundEvent((event) => {
        handleEvent(event);
        if (event.type === EventType.DELIVERED) listener();
      }),

    setBackgroundHandler(handler) {
      notifee.onBackgroundEvent(async (event) => {
        // A tap that resumes the app arrives here, because the app is not active yet.
        handleEvent(event);
        if (RECONCILE_EVENT_TYPES.includes(event.type)) await handler();
      });
    },
  };
}
