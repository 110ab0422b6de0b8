import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetchAdapter } from './types';

const MIN_INTERVAL_MINUTES = 15;

/** The system throttles an app that does not report the end of a task. */
async function runAndFinish(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task taskId=${taskId} failed`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const phoneBackgroundFetch: BackgroundFetchAdapter = {
  async start(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => runAndFinish(task, taskId),
      (taskId) => BackgroundFetch.finish(taskId),
    );
  },

  async stop() {
    await BackgroundFetch.stop();
  },
};

/** Android runs `task`, without any UI, after the app has been terminated. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) BackgroundFetch.finish(taskId);
    else await runAndFinish(task, taskId);
  });
}
