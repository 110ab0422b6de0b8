import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { useApproveDocument, useRejectDocument } from '@/hooks/useDocuments';
import type { GeneratedDoc } from '@/services/documentService';

interface DecisionButtonsProps {
  document: GeneratedDoc;
  /** An approval records `sha256` as the file that the approver saw, so Approve is disabled until this is true. */
  isFileDisplayed: boolean;
  sha256: string;
}

export function DecisionButtons({ document, isFileDisplayed, sha256 }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const approveAction = useApproveDocument();
  const { mutateAsync: rejectDocument } = useRejectDocument(document);

  return (
    <>
      <ButtonRow
        secondary={{
          label: t('dispatches.viewer.reject'),
          disabled: approveAction.isPending,
          onPress: () => setIsRejecting(true),
        }}
        primary={{
          label: t('dispatches.viewer.approve'),
          icon: Stamp,
          disabled: !isFileDisplayed,
          loading: approveAction.isPending,
          onPress: () => approveAction.run({ id: document.id, version: document.version, sha256 }),
        }}
      />
      <ReasonSheet
        visible={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('dispatches.viewer.rejectTitle')}
        description={t('dispatches.viewer.rejectDescription', { name: document.requestedByName })}
        confirmLabel={t('dispatches.viewer.reject')}
        onSubmit={rejectDocument}
      />
    </>
  );
}
