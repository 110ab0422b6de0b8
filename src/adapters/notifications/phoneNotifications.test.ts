import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPhoneNotifications } from './phoneNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'offer-1',
  title: 'Offer',
  body: 'A&B <1>',
  url: 'jangbiro://offers/1',
  channelName: 'Offers',
};
const PRESS = { type: EventType.PRESS, detail: { notification: { data: { url: NOTIFICATION.url } } } };

beforeEach(() => jest.mocked(notifee.getInitialNotification).mockResolvedValue(null));

test('displays a notification that opens the app, on the channel that it creates', async () => {
  await createPhoneNotifications().displayNotification(NOTIFICATION);

  const [channel] = jest.mocked(notifee.createChannel).mock.lastCall;
  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0]).toMatchObject({
    id: 'offer-1',
    body: 'A&B <1>',
    data: { url: NOTIFICATION.url },
    android: { channelId: channel.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

test('escapes HTML on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createPhoneNotifications().displayNotification(NOTIFICATION);
  platform.restore();

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].body).toBe('A&amp;B &lt;1>');
});

test('schedules by timestamp, without an exact alarm', async () => {
  await createPhoneNotifications().scheduleNotification(NOTIFICATION, new Date(5000));

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 5000,
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reads authorization status %i as %s', async (authorizationStatus, permission) => {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({ authorizationStatus });

  expect(await createPhoneNotifications().getPermission()).toBe(permission);
});

test('delivers a foreground press and ignores a dismissal', () => {
  const listener = jest.fn();
  createPhoneNotifications().subscribeToPresses(listener);
  const [handleEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;

  handleEvent({ ...PRESS, type: EventType.DISMISSED });
  handleEvent(PRESS);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
});

test('delivers the press that launched the app once, although notifee reports it twice', async () => {
  const notifications = createPhoneNotifications();
  await jest.mocked(notifee.onBackgroundEvent).mock.lastCall[0](PRESS);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS.detail);
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]));
});
