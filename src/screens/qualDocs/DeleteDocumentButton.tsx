import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useDeleteQualDoc } from '@/hooks/useQualDocs';

interface DeleteDocumentButtonProps {
  qualDocId: string;
  onDeleted: () => void;
}

export function DeleteDocumentButton({ qualDocId, onDeleted }: DeleteDocumentButtonProps): ReactElement {
  const { t } = useTranslation();

  const deleteAction = useDeleteQualDoc({
    successMessage: t('fleet.deleted'),
    onSuccess: onDeleted,
    confirmation: {
      title: t('fleet.document.deleteTitle'),
      message: t('fleet.document.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
  });

  return (
    <IconButton
      icon={Trash}
      label={t('fleet.document.delete')}
      loading={deleteAction.isPending}
      onPress={() => deleteAction.run(qualDocId)}
    />
  );
}
