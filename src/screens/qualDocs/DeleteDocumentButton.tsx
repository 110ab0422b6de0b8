import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/overlayContext';
import { useDeleteQualDoc } from '@/hooks/useQualDocs';

interface DeleteDocumentButtonProps {
  qualDocId: string;
  onDeleted: () => void;
}

export function DeleteDocumentButton({ qualDocId, onDeleted }: DeleteDocumentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const deleteQualDoc = useDeleteQualDoc({ successMessage: t('fleet.deleted'), onSuccess: onDeleted });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('fleet.document.deleteTitle'),
      message: t('fleet.document.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteQualDoc.run(qualDocId);
  }

  return (
    <IconButton
      icon={Trash}
      label={t('fleet.document.delete')}
      loading={deleteQualDoc.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
