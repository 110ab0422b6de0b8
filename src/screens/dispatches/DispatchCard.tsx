import FileClock from 'lucide-react-native/icons/file-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { NoticeRow } from '@/components/common/NoticeRow';
import { DispatchStatusBadge } from '@/components/dispatch/DispatchStatusBadge';
import { EquipmentCard } from '@/components/equipment/EquipmentCard';
import { useFormatters } from '@/hooks/useFormatters';
import type { DispatchSummary } from '@/services/dispatchService';

function DispatchNotice({ dispatch }: { dispatch: DispatchSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { proposedBy, sides, documentsPending } = dispatch;
  if (proposedBy && sides.some((side) => side !== proposedBy)) {
    return <NoticeRow flush tone="warning" icon={FilePen} text={t('dispatches.list.revisionToAnswer')} />;
  }
  if (proposedBy) return <NoticeRow flush tone="info" icon={Hourglass} text={t('dispatches.list.revisionSent')} />;
  if (!documentsPending) return null;
  return <NoticeRow flush tone="neutral" icon={FileClock} text={t('dispatches.documents.pendingTitle')} />;
}

export function DispatchCard({ dispatch, onPress }: { dispatch: DispatchSummary; onPress: () => void }): ReactElement {
  const { formatEquipment, formatDateRange } = useFormatters();
  const counterparty = dispatch.sides.includes('requester')
    ? dispatch.supplierCompanyName
    : dispatch.requesterCompanyName;
  return (
    <EquipmentCard
      kind={dispatch.kind}
      title={formatEquipment(dispatch.kind, dispatch.tonnage)}
      subtitle={`${dispatch.siteName} · ${counterparty}`}
      footer={<DispatchNotice dispatch={dispatch} />}
      onPress={onPress}
      showChevron
    >
      <DispatchStatusBadge status={dispatch.status} />
      <AppText variant="label">{formatDateRange(dispatch.startDate, dispatch.endDate)}</AppText>
    </EquipmentCard>
  );
}
