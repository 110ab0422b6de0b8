import notifee from '@notifee/react-native';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { setGenericPassword } from 'react-native-keychain';
import { createAccount } from '@dev/jest/createAccount';
import { createOfferTask, createTaskList } from '@dev/jest/createTasks';
import '@dev/jest/setUpRendering';
import '@dev/jest/startTestServices';
import { stubApi } from '@dev/jest/stubApi';
import { signIn } from '@/services/authService';
import { endSession } from '@/services/session';

// jest.config.js runs this file under both the iOS and the Android platform. Only the native libraries are mocked.

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@dev/jest/fileSystemMock'));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => jest.requireActual('@dev/jest/documentPickerMock'));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => jest.requireActual('@dev/jest/keychainMock'));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const SESSION = { account: createAccount(), accessToken: 'access-1', refreshToken: 'refresh-1' };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const PhoneApp = registerComponent.mock.lastCall[1]();
const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall;

afterEach(() => act(() => endSession('requested')));

test("a user signs in and reaches Home on the phone's adapters", async () => {
  stubApi({ 'POST /auth/signin': SESSION, 'GET /tasks': createTaskList([createOfferTask()]) });
  await renderAsync(<PhoneApp />);

  await userEvent.paste(await screen.findByLabelText(/^Phone/), '01012345678');
  await userEvent.paste(screen.getByLabelText('Password'), 'password');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Answer offer: Crane 50 t')).toBeOnTheScreen();
  expect(jest.mocked(setGenericPassword).mock.lastCall[1]).toContain('refresh-1');
});

test('the headless task raises an alert for a new offer without any UI', async () => {
  const api = stubApi({ 'POST /auth/signin': SESSION, 'GET /tasks': createTaskList() });
  await runHeadlessTask({ taskId: 'signed-out' });
  await signIn({ identifier: '01012345678', password: 'password' });
  await runHeadlessTask({ taskId: 'no-tasks' });

  api.setStub('GET /tasks', createTaskList([createOfferTask()]));
  await runHeadlessTask({ taskId: 'new-offer' });

  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([[{ id: 'answerOffer:1' }]]);
});
