import BackgroundFetch from 'react-native-background-fetch';
import { phoneBackgroundFetch, registerHeadlessTask } from './phoneBackgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('keeps running on Android after termination and after a reboot', async () => {
  await phoneBackgroundFetch.start(jest.fn());

  const [options] = jest.mocked(BackgroundFetch.configure).mock.lastCall;
  expect(options).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
});

test('reports the end of a task that fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await phoneBackgroundFetch.start(() => Promise.reject(new Error('offline')));
  const [, handleEvent] = jest.mocked(BackgroundFetch.configure).mock.lastCall;

  await handleEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])('a headless event with timeout=%s runs the task %i times and finishes', async (timeout, runCount) => {
  const task = jest.fn();
  registerHeadlessTask(task);

  await jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall[0]({ taskId: 'task-1', timeout });

  expect(task).toHaveBeenCalledTimes(runCount);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
