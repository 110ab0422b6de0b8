import type { PermissionStatus, Unsubscribe } from '../types';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a press opens. */
  url: string;
  /** The category name that Android shows in its notification settings. */
  channelName: string;
}

export interface NotificationsAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** `triggerAt` must be in the future. */
  scheduleNotification(notification: LocalNotification, triggerAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes displayed and scheduled notifications. */
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Calls `listener` with the `url` of each pressed notification, including one that launched the app. */
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}
