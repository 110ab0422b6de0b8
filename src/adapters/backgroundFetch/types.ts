export interface BackgroundFetchAdapter {
  /** Runs `task` while the app is in the background, at most every 15 minutes, at times that the system picks. */
  start(task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}
