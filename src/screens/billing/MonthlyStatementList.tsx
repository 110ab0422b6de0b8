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
import { useMonthlyStatements } from '@/hooks/useStatements';
import { DAY_TYPES } from '@/constants/workReports';
import type { StatementSide, StatementSummary } from '@/services/statementService';
import { StatementCard } from './StatementCard';
import { COUNTERPARTY_FIELDS, groupStatements, type StatementGroup } from './statementGroups';
import { TotalsCard } from './TotalsCard';

export function MonthlyStatementList({ side, month }: { side: StatementSide; month: string }): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const query = useMonthlyStatements(side, month);
  const [isGroupedBySite, setIsGroupedBySite] = useState(true);
  const groupField = isGroupedBySite ? 'siteName' : COUNTERPARTY_FIELDS[side];
  const titleField = isGroupedBySite ? COUNTERPARTY_FIELDS[side] : 'siteName';
  const { data } = query;

  function describeWork({ dayCounts, overtimeHours }: StatementSummary): string {
    const parts = DAY_TYPES.filter((dayType) => dayCounts[dayType] > 0).map(
      (dayType) => `${t(`reports.dayTypes.${dayType}`)} ${dayCounts[dayType]}`,
    );
    if (overtimeHours > 0) parts.push(t('reports.overtimeCount', { hours: overtimeHours }));
    return parts.join(' · ');
  }

  function renderGroup({ name, total, statements }: StatementGroup): ReactElement {
    return (
      <View style={styles.stack}>
        <SectionHeader title={name} detail={formatWon(total)} />
        {statements.map((statement) => (
          <StatementCard
            key={`${statement.siteId}/${statement.supplierId}`}
            statement={statement}
            title={statement[titleField]}
            subtitle={describeWork(statement)}
            amount={statement.totals.total}
          />
        ))}
      </View>
    );
  }

  const header = data?.items.length ? (
    <View style={styles.stack}>
      <TotalsCard totals={data.totals}>
        <LabelValueRow label={t('billing.outstanding')} value={formatWon(data.outstandingAmount)} />
      </TotalsCard>
      <ChipRow wrap>
        <Chip
          variant="outline"
          label={t('billing.groupBySite')}
          selected={isGroupedBySite}
          onPress={() => setIsGroupedBySite(true)}
        />
        <Chip
          variant="outline"
          label={t(`billing.groupByCompany.${side}`)}
          selected={!isGroupedBySite}
          onPress={() => setIsGroupedBySite(false)}
        />
      </ChipRow>
    </View>
  ) : undefined;

  return (
    <PagedList
      query={{ ...query, data: data && groupStatements(data.items, groupField) }}
      getKey={(group) => group.name}
      renderItem={renderGroup}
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
