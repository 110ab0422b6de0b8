import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useOverlay } from '@/components/overlay/overlayContext';
import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { useAgreeToRevision, useDeclineRevision, useWithdrawRevision } from '@/hooks/useDispatches';
import type { Revision } from '@/services/dispatchService';

function AnswerButtons({ revisionId }: { revisionId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const [isDeclining, setIsDeclining] = useState(false);
  const agreeAction = useAgreeToRevision({ successMessage: t('dispatches.revision.agreed') });
  const { mutateAsync: declineRevision } = useDeclineRevision(revisionId);

  async function confirmAgreement(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Signature,
      title: t('dispatches.revision.agreeTitle'),
      message: t('dispatches.revision.agreeMessage'),
      confirmLabel: t('dispatches.revision.agreeConfirm'),
    });
    if (isConfirmed) agreeAction.run(revisionId);
  }

  return (
    <>
      <ButtonRow
        secondary={{
          label: t('dispatches.revision.decline'),
          disabled: agreeAction.isPending,
          onPress: () => setIsDeclining(true),
        }}
        primary={{
          label: t('dispatches.revision.agree'),
          icon: Signature,
          loading: agreeAction.isPending,
          onPress: () => void confirmAgreement(),
        }}
      />
      <ReasonSheet
        visible={isDeclining}
        onClose={() => setIsDeclining(false)}
        title={t('dispatches.revision.declineTitle')}
        description={t('dispatches.revision.declineDescription')}
        confirmLabel={t('dispatches.revision.decline')}
        required={false}
        onSubmit={declineRevision}
      />
    </>
  );
}

function WithdrawButton({ revisionId }: { revisionId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const withdrawAction = useWithdrawRevision({ successMessage: t('dispatches.revision.withdrawn') });
  const label = t('dispatches.revision.withdraw');

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dispatches.revision.withdrawTitle'),
      message: t('dispatches.revision.declineDescription'),
      confirmLabel: label,
      cancelLabel: t('common.back'),
      destructive: true,
    });
    if (isConfirmed) withdrawAction.run(revisionId);
  }

  return (
    <ActionButton
      variant="secondary"
      label={label}
      loading={withdrawAction.isPending}
      onPress={() => void confirmWithdrawal()}
    />
  );
}

export function RevisionButtons({ revision: { id, allowedActions } }: { revision: Revision }): ReactElement | null {
  if (allowedActions.includes('agree')) return <AnswerButtons revisionId={id} />;
  return allowedActions.includes('withdraw') ? <WithdrawButton revisionId={id} /> : null;
}
