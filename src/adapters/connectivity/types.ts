import type { Unsubscribe } from '../types';

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
