import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileX from 'lucide-react-native/icons/file-x';
import Flag from 'lucide-react-native/icons/flag';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { OPERATOR_DOC_TYPES } from '@/constants/qualDocs';
import { useFormatters } from '@/hooks/useFormatters';
import type { Dispatch } from '@/services/dispatchService';
import type { QualDocType } from '@/services/qualDocService';

function EndingNotice({ dispatch: { status, endedBy, endReason } }: { dispatch: Dispatch }): ReactElement | null {
  const { t } = useTranslation();
  if (!endedBy) return null;

  const detail = endReason ?? undefined;
  return status === 'cancelled' ? (
    <NoticeRow tone="warning" icon={Ban} text={t(`dispatches.overview.cancelledBy.${endedBy}`)} detail={detail} />
  ) : (
    <NoticeRow tone="neutral" icon={Flag} text={t(`dispatches.overview.finishedBy.${endedBy}`)} detail={detail} />
  );
}

export function DispatchNotices({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { latestProposal, expiringQualDocs, equipmentId, operatorId } = dispatch;
  const isSupplier = dispatch.sides.includes('supplier');
  const expiryDetail = t(isSupplier ? 'dispatches.overview.ownQualDocDetail' : 'dispatches.overview.qualDocDetail');

  function openSubject(docType: QualDocType): void {
    if (OPERATOR_DOC_TYPES.some((type) => type === docType)) navigation.navigate('OwnOperator', { operatorId });
    else navigation.navigate('OwnEquipment', { equipmentId });
  }
  return (
    <>
      <EndingNotice dispatch={dispatch} />
      {expiringQualDocs.map(({ docType, expiresOn, isExpired }, index) => (
        <NoticeRow
          key={docType}
          tone={isExpired ? 'error' : 'warning'}
          icon={isExpired ? OctagonAlert : TriangleAlert}
          text={t(`dispatches.overview.${isExpired ? 'qualDocExpired' : 'qualDocExpires'}`, {
            name: t(`common.qualDocTypes.${docType}`),
            date: formatDate(expiresOn),
          })}
          detail={index === expiringQualDocs.length - 1 ? expiryDetail : undefined}
          action={
            isSupplier ? { label: t('dispatches.overview.renew'), onPress: () => openSubject(docType) } : undefined
          }
        />
      ))}
      {(latestProposal?.status === 'declined' || latestProposal?.status === 'lapsed') && (
        <NoticeRow
          tone="neutral"
          icon={FileX}
          text={t(`dispatches.revision.${latestProposal.status}`)}
          detail={latestProposal.declineReason ?? undefined}
        />
      )}
    </>
  );
}
