import type { LocalNotification } from '../domain/reminder/types';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'channelBlocked';

export type DeliveredNotification = Pick<LocalNotification, 'id' | 'title' | 'body'>;

export interface Notifier {
  /** Replaces a pending notification with the same id. Rejects unless `fireAt` is in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Shows `notification` now. */
  display(notification: LocalNotification): Promise<void>;
  /** Removes a pending notification. One that is displayed stays. */
  cancel(id: string): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll(): Promise<void>;
  /** On Android the result can include a notification that is due but delayed. */
  listPending(): Promise<LocalNotification[]>;
  /** Lists what is still displayed, and what was delivered while this process was running. */
  listDelivered(): Promise<DeliveredNotification[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  /** True when Android may hibernate the app, which stops its alarms. */
  isHibernationEnabled(): Promise<boolean>;
  openHibernationSettings(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (credentialId: string | null) => void): Unsubscribe;
  /** Reports a delivery while the app is in the foreground. */
  subscribeToDeliveries(listener: () => void): Unsubscribe;
  /** Android runs `handler` outside the foreground, after a delivery or a permission change. */
  setBackgroundHandler(handler: () => Promise<void>): void;
}
