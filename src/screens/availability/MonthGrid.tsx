import Ban from 'lucide-react-native/icons/ban';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarEntry } from '@/services/availabilityService';
import { containsDate, listWeeks, type DateRange } from './calendarDates';

export const ENTRY_APPEARANCES = {
  dispatch: { tone: 'info', icon: Truck },
  unavailable: { tone: 'neutral', icon: Ban },
} as const;

interface MonthGridProps {
  month: string;
  today: string;
  /** Undefined while they load. */
  entries: CalendarEntry[] | undefined;
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
  onPressEntry: (entry: CalendarEntry) => void;
}

function DayCell({ date, today, entries, selection, ...handlers }: MonthGridProps & { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entry = entries?.find((candidate) => containsDate(candidate, date));
  const entryType = entry && (entry.dispatchId ? 'dispatch' : 'unavailable');
  const appearance = entryType && ENTRY_APPEARANCES[entryType];
  const isSelected = selection !== null && containsDate(selection, date);
  const range = isSelected ? selection : entry;
  const freeDayColor = date < today ? 'textTertiary' : 'text';
  const dateLabel = formatDate(date, 'weekday');

  return (
    <AppPressable
      aria-label={entryType ? `${dateLabel}, ${t(`fleet.calendar.${entryType}`)}` : dateLabel}
      aria-selected={isSelected}
      disabled={!entries || (!entry && date < today)}
      onPress={() => (entry ? handlers.onPressEntry(entry) : handlers.onSelectDate(date))}
      style={[
        styles.day,
        appearance && { backgroundColor: tones[appearance.tone].background },
        isSelected && styles.selectedDay,
        date === range?.startDate && styles.rangeStart,
        date === range?.endDate && styles.rangeEnd,
      ]}
    >
      <AppText
        variant={date < today ? 'body' : 'strong'}
        color={isSelected ? 'onInverse' : freeDayColor}
        tone={isSelected ? undefined : appearance?.tone}
      >
        {Number(date.slice('YYYY-MM-'.length))}
      </AppText>
      <View style={styles.mark}>
        {appearance && <appearance.icon size={14} color={tones[appearance.tone].foreground} />}
        {date === today && <View style={[styles.todayDot, isSelected && styles.selectedTodayDot]} />}
      </View>
    </AppPressable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {t('fleet.calendar.weekdays')
          .split(' ')
          .map((weekday) => (
            <AppText key={weekday} variant="caption" color="textSecondary" align="center" style={styles.column}>
              {weekday}
            </AppText>
          ))}
      </View>
      {listWeeks(props.month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date && <DayCell {...props} date={date} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  day: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xs },
  selectedDay: { backgroundColor: colors.inverse },
  rangeStart: { borderTopLeftRadius: radii.field, borderBottomLeftRadius: radii.field },
  rangeEnd: { borderTopRightRadius: radii.field, borderBottomRightRadius: radii.field },
  mark: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 2 },
  todayDot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.brand },
  selectedTodayDot: { backgroundColor: colors.accent },
});
