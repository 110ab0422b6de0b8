import { useTranslation } from 'react-i18next';
import { formatTime, getSeoulDate } from '@/utils/dates';
import { useFormatters } from './useFormatters';
import { useServerToday } from './useServerTime';

/** Returns a formatter that gives "Today 09:38" for an instant of the current day, and "14 Jun 09:38" for any other. */
export function useEventTimeFormatter(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const today = useServerToday();
  return (instant) =>
    getSeoulDate(instant) === today ? `${t('common.today')} ${formatTime(instant)}` : formatDateTime(instant);
}
