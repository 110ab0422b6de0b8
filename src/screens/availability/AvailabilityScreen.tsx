import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/common/ActionFooter';
import { MonthStepper } from '@/components/common/MonthStepper';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { getQueryFailure } from '@/components/common/queryState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonList } from '@/components/common/SkeletonList';
import { StaleDataBanner } from '@/components/common/StaleDataBanner';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { colors, radii, spacing } from '@/constants/theme';
import { useAddUnavailableDates, useCalendarEntries, useDeleteUnavailableDates } from '@/hooks/useAvailability';
import { useSubject } from '@/hooks/useFleet';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerToday } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarEntry } from '@/services/availabilityService';
import { getMonth } from '@/utils/dates';
import { getSubjectName } from '@/utils/fleet';
import { selectDate, type DateRange } from './calendarDates';
import { CalendarEntryList } from './CalendarEntryList';
import { MonthGrid } from './MonthGrid';

export function AvailabilityScreen({ navigation, route }: ScreenProps<'Availability'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { confirm } = useFeedback();
  const today = useServerToday();
  const [month, setMonth] = useState(getMonth(today));
  const [selection, setSelection] = useState<DateRange | null>(null);
  const subject = useSubject(route.params).data;
  const query = useCalendarEntries(route.params, month);
  const hasFailed = !query.data && Boolean(getQueryFailure(query));
  const deleteAction = useDeleteUnavailableDates();
  const addAction = useAddUnavailableDates({
    successMessage: t('fleet.calendar.marked'),
    onSuccess: () => setSelection(null),
  });

  async function confirmRemoval({ id, startDate, endDate }: CalendarEntry): Promise<void> {
    const isConfirmed = await confirm({
      title: t('fleet.calendar.removeTitle', { dates: formatDateRange(startDate, endDate) }),
      message: t('fleet.calendar.removeMessage'),
      confirmLabel: t('fleet.calendar.removeConfirm'),
    });
    if (isConfirmed) deleteAction.run(id);
  }

  function handleEntryPress(entry: CalendarEntry): void {
    if (entry.dispatchId) navigation.navigate('DispatchDetail', { dispatchId: entry.dispatchId });
    else void confirmRemoval(entry);
  }

  function describeSelection(): string {
    if (!selection) return t('fleet.calendar.selectFirst');
    const { startDate, endDate } = selection;
    return startDate === endDate ? t('fleet.calendar.selectLast') : formatDateRange(startDate, endDate);
  }

  return (
    <Screen>
      <NavigationHeader title={t('fleet.calendar.title')} subtitle={subject && getSubjectName(subject)} />
      <StaleDataBanner query={query} />
      <ScrollContent onRefresh={query.refetch} contentStyle={styles.content}>
        <View style={styles.calendar}>
          <MonthStepper month={month} onChange={setMonth} />
          {!hasFailed && (
            <MonthGrid
              month={month}
              today={today}
              entries={query.data}
              selection={selection}
              onSelectDate={(date) => setSelection(selectDate(selection, date))}
              onPressEntry={handleEntryPress}
            />
          )}
        </View>
        {query.data ? (
          <CalendarEntryList entries={query.data} onPressEntry={handleEntryPress} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<SkeletonList rowCount={1} />} />
        )}
      </ScrollContent>
      {!hasFailed && (
        <ActionFooter
          hint={{ icon: Pointer, text: describeSelection() }}
          primary={{
            label: t('fleet.calendar.mark'),
            disabled: !selection,
            loading: addAction.isPending,
            onPress: () => selection && addAction.run({ ...route.params, ...selection }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  // Reaches the screen's edges, which makes each day 48 points wide on a 360-point phone.
  calendar: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
