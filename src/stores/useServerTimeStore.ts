import { create } from 'zustand';

/** Smaller differences are network latency, and would only cause renders. */
const OFFSET_TOLERANCE_MS = 5000;

/** `offsetMs` is the server's clock minus the device's. */
export const useServerTimeStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerTimeStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerTimeStore.setState({ offsetMs });
  }
}

export function getServerNow(): Date {
  return new Date(Date.now() + useServerTimeStore.getState().offsetMs);
}
