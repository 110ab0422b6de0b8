import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import type { PermissionStatus } from '../types';
import type { LocalNotification, NotificationsAdapter } from './types';

const CHANNEL_ID = 'tasks';

/** Android reports a permission that was never requested as denied. */
function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function createNotification({ id, title, body, url, channelName }: LocalNotification): Promise<Notification> {
  // Creating an existing channel only renames it, which keeps its name in the app's language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.brand,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call it while the bundle loads: notifee delivers a background press before any component mounts. */
export function createPhoneNotifications(): NotificationsAdapter {
  let pressListener: ((url: string) => void) | undefined;
  let pendingPress: Notification | undefined;

  function deliverPress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string') return;
    pendingPress = pressListener ? undefined : notification;
    pressListener?.(url);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    getPermission: async () => getPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionStatus(await notifee.requestPermission()),

    async displayNotification(notification) {
      await notifee.displayNotification(await createNotification(notification));
    },

    // Without the `alarmManager` option Android uses WorkManager, which needs no exact-alarm permission.
    async scheduleNotification(notification, triggerAt) {
      await notifee.createTriggerNotification(await createNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt.getTime(),
      });
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    async cancelNotifications(ids) {
      await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    subscribeToPresses(listener) {
      pressListener = listener;
      void notifee.getInitialNotification().then((initial) => deliverPress(pendingPress ?? initial?.notification));
      return () => {
        pressListener = undefined;
      };
    },
  };
}
