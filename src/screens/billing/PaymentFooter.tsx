import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { useOverlay } from '@/components/overlay/overlayContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useMarkStatementPaid, useMarkStatementUnpaid } from '@/hooks/useStatements';
import type { Statement } from '@/services/statementService';

export function PaymentFooter({ statement }: { statement: Statement }): ReactElement | null {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { confirm } = useOverlay();
  const { siteId, supplierId, month, allowedActions, customerName } = statement;
  const markPaid = useMarkStatementPaid({ siteId, supplierId, month }, { successMessage: t('billing.markedPaid') });
  const markUnpaid = useMarkStatementUnpaid({ siteId, supplierId, month });
  const outstandingAmount = formatWon(statement.outstandingAmount);

  async function confirmPayment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('billing.markPaidTitle', { amount: outstandingAmount }),
      message: t('billing.markPaidMessage', { customerName }),
      confirmLabel: t('billing.markPaid'),
    });
    if (isConfirmed) markPaid.run(statement.totals.total);
  }

  async function confirmRemoval(): Promise<void> {
    const title = t('billing.markUnpaidTitle');
    if (await confirm({ title, confirmLabel: t('billing.markUnpaid'), destructive: true })) markUnpaid.run();
  }

  if (allowedActions.includes('markPaid')) {
    return (
      <ActionFooter
        summary={{ label: t('billing.outstanding'), value: outstandingAmount }}
        primary={{
          label: t('billing.markPaid'),
          icon: CircleCheck,
          loading: markPaid.isPending,
          onPress: () => void confirmPayment(),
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
        loading: markUnpaid.isPending,
        onPress: () => void confirmRemoval(),
      }}
    />
  );
}
