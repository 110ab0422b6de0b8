import type { Unsubscribe } from '../types';

export interface LinkingAdapter {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the dialler. Rejects on a device that cannot make calls. */
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Deep links opened while the app runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
