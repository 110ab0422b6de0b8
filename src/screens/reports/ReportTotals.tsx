import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountCard } from '@/components/common/CountCard';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getMonth } from '@/utils/dates';
import type { ReportDay } from './reportDays';

interface ReportTotalsProps {
  days: ReportDay[];
  siteId: string;
  supplierId: string;
}

/** The day counts of a dispatch, and a link to the statement of each month that has a report. */
export function ReportTotals({ days, siteId, supplierId }: ReportTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const months = [...new Set(days.filter((day) => day.report).map((day) => getMonth(day.date)))];
  const formatDayCount = (...statuses: ReportDay['status'][]): string =>
    t('common.dayCount', { count: days.filter((day) => statuses.includes(day.status)).length });

  return (
    <View style={styles.stack}>
      <View style={styles.counts}>
        <CountCard tone="success" label={t('reports.counts.confirmed')} value={formatDayCount('confirmed')} />
        <CountCard tone="info" label={t('reports.counts.submitted')} value={formatDayCount('submitted', 'waiting')} />
        <CountCard
          tone="warning"
          label={t('reports.counts.missing')}
          value={formatDayCount('missing', 'returned', 'refused')}
        />
      </View>
      {months.length > 0 && (
        <RowGroup>
          {months.map((month) => (
            <ListRow
              key={month}
              icon={ReceiptText}
              title={t('reports.statement', { month: formatDate(month, 'month') })}
              onPress={() => navigation.navigate('StatementDetail', { siteId, supplierId, month })}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  counts: { flexDirection: 'row', gap: spacing.sm },
});
