import { addHours } from 'date-fns';
import { getToday } from '../../src/clock.js';
import type { AppContext } from '../../src/context.js';
import { addCalendarDays, getSeoulInstant } from '../../src/domain/calendar.js';

/** Gives real operations a clock in the past, relative to the day on which the demo data is loaded. */
export interface Timeline {
  /** The calendar date `dayOffset` days from today. */
  getDate(dayOffset: number): string;
  /** A context whose clock reads `time` in Seoul on that date. */
  getContextOnDay(dayOffset: number, time?: string): AppContext;
  getContextHoursAgo(hourCount: number): AppContext;
}

export function createTimeline(context: AppContext): Timeline {
  const getDate = (dayOffset: number): string => addCalendarDays(getToday(context.clock), dayOffset);
  const getContextAt = (instant: Date): AppContext => ({ ...context, clock: { getNow: () => instant } });
  return {
    getDate,
    getContextOnDay: (dayOffset, time = '09:20') => getContextAt(getSeoulInstant(getDate(dayOffset), time)),
    getContextHoursAgo: (hourCount) => getContextAt(addHours(context.clock.getNow(), -hourCount)),
  };
}
