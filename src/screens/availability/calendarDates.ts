import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from '@/utils/dates';

const DAYS_PER_WEEK = 7;

export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the weeks of `month` from Sunday, with null for a day of another month. */
export function listWeeks(month: string): (string | null)[][] {
  const firstDay = parseISO(month);
  const leadingDayCount = firstDay.getDay();
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDay)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const date = addCalendarDays(`${month}-01`, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount);
      return date.startsWith(month) ? date : null;
    }),
  );
}

export function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** A first tap selects one day, a second extends it to a range or clears it, and a third starts again. */
export function selectDate(selection: DateRange | null, date: string): DateRange | null {
  if (!selection || selection.startDate !== selection.endDate) return { startDate: date, endDate: date };
  if (date === selection.startDate) return null;
  return date < selection.startDate ? { ...selection, startDate: date } : { ...selection, endDate: date };
}
