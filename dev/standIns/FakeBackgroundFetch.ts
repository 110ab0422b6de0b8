import type { BackgroundFetchAdapter } from '@/adapters/backgroundFetch/types';

export class FakeBackgroundFetch implements BackgroundFetchAdapter {
  private task: (() => Promise<void>) | undefined;

  start = async (task: () => Promise<void>): Promise<void> => {
    this.task = task;
  };

  stop = async (): Promise<void> => {
    this.task = undefined;
  };

  /** Does what the system does about every 15 minutes. */
  async runTask(): Promise<void> {
    await this.task?.();
  }
}
