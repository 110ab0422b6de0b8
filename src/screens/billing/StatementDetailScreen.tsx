import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CountCard } from '@/components/common/CountCard';
import { IconText } from '@/components/common/IconText';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { spacing, type Tone } from '@/constants/theme';
import { DAY_TYPES, type DayType } from '@/constants/workReports';
import { useFormatters } from '@/hooks/useFormatters';
import { useStatement } from '@/hooks/useStatements';
import type { ScreenProps } from '@/navigation/types';
import type { Statement } from '@/services/statementService';
import { PaymentFooter } from './PaymentFooter';
import { StatementBadge } from './StatementBadge';
import { StatementFiles } from './StatementFiles';
import { StatementRows } from './StatementRows';
import { TotalsCard } from './TotalsCard';

const DAY_TYPE_TONES: Record<DayType, Tone> = { full: 'success', half: 'info', notWorked: 'neutral' };

function StatementOverview({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const { totals, status, dueDate, paidAmount, outstandingAmount } = statement;
  return (
    <>
      <TotalsCard totals={totals} badge={<StatementBadge status={status} />}>
        <IconText icon={ArrowLeftRight} text={`${statement.supplierName} · ${statement.customerName}`} />
        {dueDate && (
          <IconText icon={CalendarClock} text={t('billing.dueDate', { date: formatDate(dueDate, 'long') })} />
        )}
        {paidAmount > 0 && outstandingAmount > 0 && (
          <>
            <LabelValueRow label={t('billing.paidAmount')} value={formatWon(paidAmount)} />
            <LabelValueRow label={t('billing.outstanding')} value={formatWon(outstandingAmount)} />
          </>
        )}
      </TotalsCard>
      <View style={styles.counts}>
        {DAY_TYPES.map((dayType) => (
          <CountCard
            key={dayType}
            tone={DAY_TYPE_TONES[dayType]}
            label={t(`reports.dayTypes.${dayType}`)}
            value={t('common.dayCount', { count: statement.dayCounts[dayType] })}
          />
        ))}
      </View>
    </>
  );
}

export function StatementDetailScreen({ route }: ScreenProps<'StatementDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useStatement(route.params);

  return (
    <Screen>
      <NavigationHeader
        title={t('reports.statement', { month: formatDate(route.params.month, 'month') })}
        subtitle={query.data?.siteName}
      />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[236, 72, 120, 180]} />}>
        {(statement) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <StatementOverview statement={statement} />
              <StatementFiles statement={statement} />
              <StatementRows statement={statement} />
              <AppText variant="caption" color="textTertiary" align="center">
                {t('billing.disclaimer')}
              </AppText>
            </ScrollContent>
            <PaymentFooter statement={statement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row', gap: spacing.sm } });
