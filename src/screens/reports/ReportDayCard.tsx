import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SelectionMark } from '@/components/form/SelectionMark';
import { colors, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { ReportBadge } from './ReportBadge';
import type { ReportDay } from './reportDays';
import { ReportProblem } from './ReportProblem';
import { useReportSummary } from './useReportSummary';
import { WithheldPhotoNotice } from './WithheldPhotoNotice';

interface ReportDayCardProps {
  day: ReportDay;
  onPress?: () => void;
  /** Present when the report can be confirmed together with others. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

export function ReportDayCard({ day, onPress, selection }: ReportDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatSummary = useReportSummary();
  const date = formatDate(day.date, 'weekday');
  const content = day.queuedReport?.input ?? day.report;

  const details = (
    <>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="strong">{date}</AppText>
          <ReportBadge status={day.status} />
        </View>
        {content && (
          <>
            <AppText variant="chip">{formatSummary(content)}</AppText>
            <AppText variant="note" color="textSecondary" numberOfLines={1}>
              {content.description}
            </AppText>
          </>
        )}
      </View>
      {onPress && <ChevronRight size={20} color={colors.textTertiary} />}
    </>
  );

  return (
    <Card padded={false}>
      <View style={styles.row}>
        {selection && (
          <AppPressable
            role="checkbox"
            aria-label={t('reports.selectReport', { date })}
            aria-checked={selection.isSelected}
            onPress={selection.onToggle}
            style={styles.checkbox}
          >
            <SelectionMark shape="checkbox" checked={selection.isSelected} />
          </AppPressable>
        )}
        {onPress ? (
          <AppPressable onPress={onPress} style={[styles.details, selection && styles.besideCheckbox]}>
            {details}
          </AppPressable>
        ) : (
          <View style={styles.details}>{details}</View>
        )}
      </View>
      <ReportProblem day={day} flush />
      {day.report && <WithheldPhotoNotice report={day.report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: sizes.button, alignItems: 'center', justifyContent: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  besideCheckbox: { paddingLeft: 0 },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
