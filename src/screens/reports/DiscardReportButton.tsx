import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useOverlay } from '@/components/overlay/overlayContext';
import { useDiscardQueuedReport } from '@/hooks/useReportQueue';

interface DiscardReportButtonProps {
  reportId: string;
  onDiscard: () => void;
}

export function DiscardReportButton({ reportId, onDiscard }: DiscardReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const discardReport = useDiscardQueuedReport({ onSuccess: onDiscard });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reports.discardTitle'),
      message: t('reports.discardMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) discardReport.run(reportId);
  }

  return (
    <ActionButton variant="text" icon={Trash2} label={t('reports.discard')} onPress={() => void confirmDiscard()} />
  );
}
