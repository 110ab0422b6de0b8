import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyView } from '@/components/common/EmptyView';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { PagedList } from '@/components/common/PagedList';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { flattenPages } from '@/hooks/usePagedQuery';
import { useMonthlyStatements } from '@/hooks/useStatements';
import { DAY_TYPES } from '@/constants/workReports';
import type { Schema } from '@/services/apiTypes';
import type { StatementGrouping, StatementSide, StatementSummary } from '@/services/statementService';
import { StatementCard } from './StatementCard';
import { COUNTERPARTY_FIELDS } from './counterpartyFields';
import { TotalsCard } from './TotalsCard';

export function MonthlyStatementList({ side, month }: { side: StatementSide; month: string }): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const [groupBy, setGroupBy] = useState<StatementGrouping>('site');
  const query = useMonthlyStatements(side, month, groupBy);
  const firstPage = query.data?.pages[0];
  const statements = query.data && flattenPages(query.data);
  const isGroupedBySite = firstPage?.groupBy === 'site';
  const groupField = isGroupedBySite ? 'siteName' : COUNTERPARTY_FIELDS[side];
  const titleField = isGroupedBySite ? COUNTERPARTY_FIELDS[side] : 'siteName';

  function describeWork({ dayCounts, overtimeHours }: StatementSummary): string {
    const parts = DAY_TYPES.filter((dayType) => dayCounts[dayType] > 0).map(
      (dayType) => `${t(`reports.dayTypes.${dayType}`)} ${dayCounts[dayType]}`,
    );
    if (overtimeHours > 0) parts.push(t('reports.overtimeCount', { hours: overtimeHours }));
    return parts.join(' · ');
  }

  function renderStatement(statement: Schema<'GroupedStatement'>, index: number): ReactElement {
    const isFirstOfGroup = statement.groupId !== statements?.[index - 1]?.groupId;
    return (
      <View style={styles.stack}>
        {isFirstOfGroup && <SectionHeader title={statement[groupField]} detail={formatWon(statement.groupTotal)} />}
        <StatementCard
          statement={statement}
          title={statement[titleField]}
          subtitle={describeWork(statement)}
          amount={statement.totals.total}
        />
      </View>
    );
  }

  const header = firstPage?.items.length ? (
    <View style={styles.stack}>
      <TotalsCard totals={firstPage.totals}>
        <LabelValueRow label={t('billing.outstanding')} value={formatWon(firstPage.outstandingAmount)} />
      </TotalsCard>
      <ChipRow wrap>
        <Chip
          variant="outline"
          label={t('billing.groupBySite')}
          selected={groupBy === 'site'}
          onPress={() => setGroupBy('site')}
        />
        <Chip
          variant="outline"
          label={t(`billing.groupByCompany.${side}`)}
          selected={groupBy === 'counterparty'}
          onPress={() => setGroupBy('counterparty')}
        />
      </ChipRow>
    </View>
  ) : undefined;

  return (
    <PagedList
      query={{ ...query, data: statements }}
      getKey={(statement) => `${statement.siteId}/${statement.supplierId}`}
      renderItem={renderStatement}
      header={header}
      empty={
        <EmptyView
          illustration="documents"
          title={t('billing.emptyMonthTitle', { month: formatDate(month, 'month') })}
          message={t('billing.emptyMonthMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
