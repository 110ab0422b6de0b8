import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { useFormatters } from '@/hooks/useFormatters';
import { useMarkStatementPaid, useMarkStatementUnpaid } from '@/hooks/useStatements';
import type { Statement } from '@/services/statementService';

export function PaymentFooter({ statement }: { statement: Statement }): ReactElement | null {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { siteId, supplierId, month, allowedActions, customerName } = statement;
  const key = { siteId, supplierId, month };
  const outstandingAmount = formatWon(statement.outstandingAmount);
  const markPaidAction = useMarkStatementPaid(key, {
    successMessage: t('billing.markedPaid'),
    confirmation: {
      title: t('billing.markPaidTitle', { amount: outstandingAmount }),
      message: t('billing.markPaidMessage', { customerName }),
      confirmLabel: t('billing.markPaid'),
    },
  });
  const markUnpaidAction = useMarkStatementUnpaid(key, {
    confirmation: { title: t('billing.markUnpaidTitle'), confirmLabel: t('billing.markUnpaid'), destructive: true },
  });

  if (allowedActions.includes('markPaid')) {
    return (
      <ActionFooter
        summary={{ label: t('billing.outstanding'), value: outstandingAmount }}
        primary={{
          label: t('billing.markPaid'),
          icon: CircleCheck,
          loading: markPaidAction.isPending,
          onPress: () => markPaidAction.run(statement.totals.total),
        }}
      />
    );
  }
  if (!allowedActions.includes('markUnpaid')) return null;
  return (
    <ActionFooter
      primary={{
        label: t('billing.markUnpaid'),
        icon: Undo2,
        variant: 'secondary',
        loading: markUnpaidAction.isPending,
        onPress: () => markUnpaidAction.run(),
      }}
    />
  );
}
