import { getSeoulDate } from './domain/calendar.js';

/** The time source for business deadlines. Tokens and job leases use system time instead. */
export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Returns the current calendar date in Seoul. */
export function getToday(clock: Clock): string {
  return getSeoulDate(clock.getNow());
}
