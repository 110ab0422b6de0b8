import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '@/i18n/i18n';

// Calendar dates are `YYYY-MM-DD` strings, and ranges include both ends. Instants are shown in Asia/Seoul.

export type Instant = string | number | Date;

/** Korea has no daylight saving time, so a fixed offset avoids the time zone support that Hermes lacks. */
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const LOCALES = { en: enUS, ko };
const DATE_PATTERNS = {
  short: { en: 'd MMM', ko: 'M월 d일' },
  weekday: { en: 'EEE d MMM', ko: 'M월 d일 (EEE)' },
  long: { en: 'd MMM yyyy', ko: 'yyyy년 M월 d일' },
  full: { en: 'EEE d MMM yyyy', ko: 'yyyy년 M월 d일 (EEE)' },
  month: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
};
export type DateStyle = keyof typeof DATE_PATTERNS;

function formatSeoulTimestamp(instant: Instant): string {
  return new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString();
}

export function getSeoulDate(instant: Instant): string {
  return formatSeoulTimestamp(instant).slice(0, 'YYYY-MM-DD'.length);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns `HH:mm`. */
export function formatTime(instant: Instant): string {
  return formatSeoulTimestamp(instant).slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

/** With the `month` style, `date` may be `YYYY-MM`. */
export function formatDate(date: string, language: Language, style: DateStyle = 'short'): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}

export function formatDateTime(instant: Instant, language: Language, style: DateStyle = 'short'): string {
  return `${formatDate(getSeoulDate(instant), language, style)} ${formatTime(instant)}`;
}

/** The `long` style adds the year, which a range that spans two years always has. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  language: Language,
  style: 'short' | 'long' = 'short',
): string {
  if (startDate === endDate) return formatDate(startDate, language, style);
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  const isSameYear = start.getFullYear() === end.getFullYear();
  if (isSameYear && start.getMonth() === end.getMonth()) {
    return language === 'ko'
      ? `${formatDate(startDate, language, style)}~${end.getDate()}일`
      : `${start.getDate()}–${formatDate(endDate, language, style)}`;
  }
  return [startDate, endDate]
    .map((date) => formatDate(date, language, isSameYear ? style : 'long'))
    .join(language === 'ko' ? '~' : ' – ');
}

/** `hours` is `HH:mm-HH:mm`. */
export function formatTimeRange(hours: string, language: Language): string {
  return hours.replace('-', language === 'ko' ? '~' : '–');
}

export function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}
