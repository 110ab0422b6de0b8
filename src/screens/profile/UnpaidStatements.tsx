import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';

export function UnpaidStatements({ statements }: { statements: Schema<'StatementSummary'>[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWon } = useFormatters();
  const { id: userId } = useCurrentUser();
  return (
    <>
      <NoticeRow
        tone="warning"
        icon={ReceiptText}
        text={t('account.deletion.unpaid')}
        detail={t('account.deletion.unpaidDetail')}
      />
      <RowGroup>
        {statements.map(({ siteId, supplierId, month, ...statement }) => (
          <ListRow
            key={`${siteId} ${supplierId} ${month}`}
            title={supplierId === userId ? statement.customerName : statement.supplierName}
            subtitle={`${statement.siteName} · ${formatDate(month, 'month')}`}
            value={formatWon(statement.outstandingAmount)}
            onPress={() => navigation.navigate('StatementDetail', { siteId, supplierId, month })}
          />
        ))}
      </RowGroup>
    </>
  );
}
