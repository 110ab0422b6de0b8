import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import type { Statement } from '@/services/statementService';
import { formatPlateNo } from '@/utils/fleet';

type StatementRow = Statement['rows'][number];

export function StatementRows({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const navigation = useNavigation();
  const { rows, unconfirmedReports } = statement;

  function describeRow({ date, item, kind, plateNo, hours }: Omit<StatementRow, 'unitPrice' | 'amount' | 'vat'>): {
    title: string;
    subtitle: string;
  } {
    const itemName =
      item === 'overtime' || item === 'transport' ? t(`billing.items.${item}`) : t(`reports.dayTypes.${item}`);
    const duration = item === 'overtime' ? ` ${t('reports.hourCount', { hours })}` : '';
    return {
      title: `${formatDate(date, 'weekday')} · ${itemName}${duration}`,
      subtitle: `${t(`common.kinds.${kind}`)} ${formatPlateNo(plateNo)}`,
    };
  }

  return (
    <>
      {rows.length > 0 && (
        <>
          <SectionHeader title={t('billing.rowsTitle')} detail={t('billing.amount')} />
          <RowGroup>
            {rows.map((row, index) => (
              <ListRow
                key={index}
                {...describeRow(row)}
                trailing={<AppText variant="value">{formatWon(row.amount)}</AppText>}
              />
            ))}
          </RowGroup>
        </>
      )}
      {unconfirmedReports.length > 0 && (
        <>
          <SectionHeader title={t('billing.unconfirmedTitle')} detail={t('billing.unconfirmedDetail')} />
          <RowGroup>
            {unconfirmedReports.map(({ dispatchId, dayType, ...report }) => (
              <ListRow
                key={`${dispatchId}/${report.date}`}
                {...describeRow({ ...report, item: dayType })}
                onPress={() => navigation.navigate('DispatchDetail', { dispatchId, tab: 'reports' })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
