import type { FakeBackgroundFetch } from '../standIns/FakeBackgroundFetch';
import type { FakeNotifications } from '../standIns/FakeNotifications';

/** What the panel and the end-to-end tests can do to the running app from outside it. */
export interface PreviewControls {
  backgroundFetch: FakeBackgroundFetch;
  notifications: FakeNotifications;
  /** Signs out first if necessary. */
  signIn(identifier: string, password: string): Promise<void>;
  setOffline(isOffline: boolean): void;
  openUrl(url: string): void;
  /** Returns false while the navigator has no such screen, for example before sign-in has rendered. */
  openScreen(name: string, params?: object): boolean;
  /** Refetches what is on screen, as returning to the app does. */
  refreshData(): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the app has started. */
    previewControls: PreviewControls;
  }
}

/** Posted to the parent window once `previewControls` is set. */
export const PREVIEW_READY_MESSAGE = 'previewReady';
