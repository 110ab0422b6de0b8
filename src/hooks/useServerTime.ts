import { useEffect, useMemo, useState } from 'react';
import { useServerTimeStore } from '@/stores/useServerTimeStore';
import { getSeoulDate } from '@/utils/dates';

const MINUTE_MS = 60_000;

/** The current time on the server's clock, updated every `intervalMs`. */
export function useServerNow(intervalMs: number = MINUTE_MS): Date {
  const offsetMs = useServerTimeStore((state) => state.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}

/** Today in Seoul on the server's clock, as `YYYY-MM-DD`. */
export function useServerToday(): string {
  return getSeoulDate(useServerNow());
}
