import type { Instant } from '../domain/date/types';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'channelBlocked';

export interface LocalNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** The credential that a tap opens; null opens the risk queue. */
  credentialId: string | null;
}

export interface Notifier {
  /** Replaces a pending notification with the same id. Rejects unless `fireAt` is in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Shows `notification` now. */
  display(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll(): Promise<void>;
  /** On Android the result can include a notification that is due but delayed. */
  listPending(): Promise<LocalNotification[]>;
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
}
