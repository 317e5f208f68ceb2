import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification } from '../../domain/reminder/types';
import type { DeliveredNotification, NotificationPermission, Notifier } from '../Notifier';
import { createNotifierEvents, readData } from './notifierEvents';
import NativeDevice from './spec/NativeDevice';

// Android never changes the sound or raises the importance of a channel that exists.
const CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Renewal reminders',
  description: 'Reminders before a credential expires',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android parses a title and a body as HTML. */
function toNativeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNativeNotification({ id, title, body, credentialId }: LocalNotification): Notification {
  return {
    id,
    title: toNativeText(title),
    body: toNativeText(body),
    // The unescaped text is read back to compare it with the plan.
    data: { title, body, ...(credentialId !== null && { credentialId }) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      sound: 'default',
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: toNativeText(body) },
    },
    ios: { sound: 'default' },
  };
}

function readText(notification: Notification): DeliveredNotification {
  return {
    id: notification.id ?? '',
    title: readData(notification, 'title') ?? '',
    body: readData(notification, 'body') ?? '',
  };
}

async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'channelBlocked' : 'granted';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

export function createNotifier(): Notifier {
  const { deliveries, ...subscriptions } = createNotifierEvents();
  let isChannelCreated = false;

  async function ensureChannel(): Promise<void> {
    if (!isChannelCreated) await notifee.createChannel(CHANNEL);
    isChannelCreated = true;
  }

  return {
    ...subscriptions,

    async schedule(notification) {
      await ensureChannel();
      await notifee.createTriggerNotification(toNativeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        // Exact alarms need a permission that Google Play restricts.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    async display(notification) {
      await ensureChannel();
      await notifee.displayNotification(toNativeNotification(notification));
    },

    cancel: (id) => notifee.cancelTriggerNotification(id),

    async cancelAll() {
      deliveries.clear();
      await notifee.cancelAllNotifications();
    },

    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification, trigger }) => ({
        ...readText(notification),
        fireAt: trigger.type === TriggerType.TIMESTAMP ? trigger.timestamp : 0,
        credentialId: readData(notification, 'credentialId'),
      }));
    },

    async listDelivered() {
      const displayed = await notifee.getDisplayedNotifications();
      return [...displayed.map((item) => item.notification), ...deliveries.values()].map(readText);
    },

    getPermission,

    requestPermission: async () => toPermission(await notifee.requestPermission()),

    async openNotificationSettings() {
      if (Platform.OS === 'ios') return Linking.openSettings();
      const isChannelBlocked = (await getPermission()) === 'channelBlocked';
      return notifee.openNotificationSettings(isChannelBlocked ? CHANNEL.id : undefined);
    },

    isHibernationEnabled: () => NativeDevice.isHibernationEnabled(),

    openHibernationSettings: () => NativeDevice.openHibernationSettings(),
  };
}
