import type { Clock } from '../src/clock.js';

/** Runs at the speed of system time, from any point. */
export class AdjustableClock implements Clock {
  constructor(public offsetMs = 0) {}

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
