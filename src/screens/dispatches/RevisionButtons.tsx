import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { useAgreeToRevision, useDeclineRevision, useWithdrawRevision } from '@/hooks/useDispatches';
import type { Revision } from '@/services/dispatchService';

function AnswerButtons({ revisionId }: { revisionId: string }): ReactElement {
  const { t } = useTranslation();
  const [isDeclining, setIsDeclining] = useState(false);
  const agreeAction = useAgreeToRevision({
    successMessage: t('dispatches.revision.agreed'),
    confirmation: {
      icon: Signature,
      title: t('dispatches.revision.agreeTitle'),
      message: t('dispatches.revision.agreeMessage'),
      confirmLabel: t('dispatches.revision.agreeConfirm'),
    },
  });
  const { mutateAsync: declineRevision } = useDeclineRevision(revisionId);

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
          onPress: () => agreeAction.run(revisionId),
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
  const label = t('dispatches.revision.withdraw');
  const withdrawAction = useWithdrawRevision({
    successMessage: t('dispatches.revision.withdrawn'),
    confirmation: {
      title: t('dispatches.revision.withdrawTitle'),
      message: t('dispatches.revision.declineDescription'),
      confirmLabel: label,
      cancelLabel: t('common.back'),
      destructive: true,
    },
  });

  return (
    <ActionButton
      variant="secondary"
      label={label}
      loading={withdrawAction.isPending}
      onPress={() => withdrawAction.run(revisionId)}
    />
  );
}

export function RevisionButtons({ revision: { id, allowedActions } }: { revision: Revision }): ReactElement | null {
  if (allowedActions.includes('agree')) return <AnswerButtons revisionId={id} />;
  return allowedActions.includes('withdraw') ? <WithdrawButton revisionId={id} /> : null;
}
