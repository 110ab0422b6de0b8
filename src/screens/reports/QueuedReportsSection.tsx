import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useQueuedReports } from '@/hooks/useReportQueue';
import { ReportBadge } from './ReportBadge';
import { getQueueStatus } from './reportDays';

/** Shows every unsent report on Home, including one whose dispatch no longer lists its date. */
export function QueuedReportsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const queuedReports = useQueuedReports();
  if (queuedReports.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('reports.queueTitle')} />
      <RowGroup>
        {queuedReports.map((report) => (
          <ListRow
            key={report.id}
            title={formatDate(report.input.date, 'weekday')}
            subtitle={report.siteName}
            trailing={<ReportBadge status={getQueueStatus(report)} />}
            onPress={() =>
              navigation.navigate('WorkReportForm', { dispatchId: report.dispatchId, date: report.input.date })
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
