import { tz } from '@date-fns/tz';
import {
  addDays,
  addHours,
  addYears,
  differenceInCalendarDays,
  eachDayOfInterval,
  format,
  formatISO,
  lastDayOfMonth,
  parseISO,
} from 'date-fns';

// Calendar dates are `YYYY-MM-DD` strings, which compare correctly with `<` and `>`. Ranges include both ends.

const SEOUL_TIME_ZONE = tz('Asia/Seoul');
const SEOUL_UTC_OFFSET_HOURS = 9;

export interface DateRange {
  startDate: string;
  endDate: string;
}

function toCalendarDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

export function formatInSeoul(instant: Date, pattern: string): string {
  return format(instant, pattern, { in: SEOUL_TIME_ZONE });
}

/** Most requests need today's date several times, so this avoids the time zone lookup of `formatInSeoul`. */
export function getSeoulDate(instant: Date): string {
  return addHours(instant, SEOUL_UTC_OFFSET_HOURS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** `time` is `HH:mm`. Korea has no daylight saving time. */
export function getSeoulInstant(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarYears(date: string, yearCount: number): string {
  return toCalendarDate(addYears(parseISO(date), yearCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Empty when `endDate` is before `startDate`. */
export function listDates({ startDate, endDate }: DateRange): string[] {
  if (endDate < startDate) return [];
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toCalendarDate);
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: toCalendarDate(lastDayOfMonth(parseISO(startDate))) };
}

export function getEarlierDate(firstDate: string, secondDate: string): string {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}
