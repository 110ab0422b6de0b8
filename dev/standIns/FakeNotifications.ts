import type { LocalNotification, NotificationsAdapter } from '@/adapters/notifications/types';
import type { PermissionStatus } from '@/adapters/types';
import { Emitter } from './Emitter';

interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export class FakeNotifications implements NotificationsAdapter {
  permission: PermissionStatus = 'granted';
  /** What the user answers to the system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  displayed: LocalNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  readonly changes = new Emitter<void>();
  private readonly presses = new Emitter<string>();

  getPermission = async (): Promise<PermissionStatus> => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    this.permission = this.promptAnswer;
    return this.permission;
  };

  displayNotification = async (notification: LocalNotification): Promise<void> => {
    this.displayed = [notification, ...this.displayed.filter(({ id }) => id !== notification.id)];
    this.changes.emit();
  };

  scheduleNotification = async (notification: LocalNotification, triggerAt: Date): Promise<void> => {
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== notification.id), { ...notification, triggerAt }];
    this.changes.emit();
  };

  getScheduledIds = async (): Promise<string[]> => this.scheduled.map(({ id }) => id);

  cancelNotifications = async (ids: string[]): Promise<void> => {
    this.displayed = this.displayed.filter(({ id }) => !ids.includes(id));
    this.scheduled = this.scheduled.filter(({ id }) => !ids.includes(id));
    this.changes.emit();
  };

  cancelAllNotifications = (): Promise<void> =>
    this.cancelNotifications([...this.displayed, ...this.scheduled].map(({ id }) => id));

  subscribeToPresses = this.presses.subscribe;

  pressNotification(notification: LocalNotification): void {
    this.displayed = this.displayed.filter(({ id }) => id !== notification.id);
    this.changes.emit();
    this.presses.emit(notification.url);
  }

  /** Displays the scheduled notifications whose time has come. */
  deliverScheduled(now: Date): void {
    this.displayed = [...this.scheduled.filter(({ triggerAt }) => triggerAt <= now), ...this.displayed];
    this.scheduled = this.scheduled.filter(({ triggerAt }) => triggerAt > now);
    this.changes.emit();
  }
}
