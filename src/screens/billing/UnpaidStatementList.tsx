import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { useFormatters } from '@/hooks/useFormatters';
import { useUnpaidStatements } from '@/hooks/useStatements';
import type { StatementSide } from '@/services/statementService';
import { StatementCard } from './StatementCard';
import { COUNTERPARTY_FIELDS } from './counterpartyFields';

export function UnpaidStatementList({ side }: { side: StatementSide }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <PagedList
      query={useUnpaidStatements(side)}
      getKey={({ siteId, supplierId, month }) => `${siteId}/${supplierId}/${month}`}
      renderItem={(statement) => (
        <StatementCard
          statement={statement}
          title={statement[COUNTERPARTY_FIELDS[side]]}
          subtitle={`${formatDate(statement.month, 'month')} · ${statement.siteName}`}
          amount={statement.outstandingAmount}
        />
      )}
      empty={
        <EmptyView
          illustration="documents"
          title={t('billing.emptyUnpaidTitle')}
          message={t('billing.emptyUnpaidMessage')}
        />
      }
    />
  );
}
