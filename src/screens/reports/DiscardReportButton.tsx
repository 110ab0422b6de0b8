import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useDiscardQueuedReport } from '@/hooks/useReportQueue';

interface DiscardReportButtonProps {
  reportId: string;
  onDiscard: () => void;
}

export function DiscardReportButton({ reportId, onDiscard }: DiscardReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const discardAction = useDiscardQueuedReport({
    onSuccess: onDiscard,
    confirmation: {
      title: t('reports.discardTitle'),
      message: t('reports.discardMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
  });

  return (
    <ActionButton
      variant="text"
      icon={Trash2}
      label={t('reports.discard')}
      onPress={() => discardAction.run(reportId)}
    />
  );
}
