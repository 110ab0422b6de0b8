import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { Card } from '@/components/common/Card';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { OfferTerms } from '@/components/offers/OfferTerms';
import { useDispatchRefresh } from '@/hooks/useDispatches';
import { useFormatters } from '@/hooks/useFormatters';
import { useNewRequest } from '@/hooks/useNewRequest';
import { GuaranteeCard } from '@/screens/billing/GuaranteeCard';
import type { Dispatch } from '@/services/dispatchService';
import { formatPlateNo } from '@/utils/fleet';
import { ContactList } from './ContactList';
import { DispatchActions } from './DispatchActions';
import { DispatchNotices } from './DispatchNotices';
import { RevisionCard } from './RevisionCard';

interface OverviewTabProps {
  dispatch: Dispatch;
  isGuaranteeFirst?: boolean;
}

export function OverviewTab({ dispatch, isGuaranteeFirst }: OverviewTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const refreshDispatch = useDispatchRefresh(dispatch.id);
  const openNewRequest = useNewRequest();
  const { terms, latestProposal } = dispatch;
  const guaranteeCard = dispatch.status !== 'cancelled' && <GuaranteeCard dispatchId={dispatch.id} />;
  const revisionNote = t('dispatches.overview.revisedFrom', { date: formatDate(dispatch.effectiveFrom) });

  return (
    <>
      <ScrollContent onRefresh={refreshDispatch}>
        {isGuaranteeFirst && guaranteeCard}
        <DispatchNotices dispatch={dispatch} />
        {latestProposal?.status === 'proposed' && <RevisionCard dispatch={dispatch} revision={latestProposal} />}
        <SectionHeader title={t('dispatches.overview.contacts')} />
        <ContactList terms={terms} sides={dispatch.sides} />
        <SectionHeader title={t('dispatches.overview.job')} />
        <Card>
          <LabelValueRow label={t('dispatches.overview.site')} value={terms.site.name} />
          <LabelValueRow label={t('dispatches.overview.address')} value={terms.site.address} />
          <LabelValueRow label={t('dispatches.overview.model')} value={terms.equipment.model} />
          <LabelValueRow label={t('dispatches.overview.plateNo')} value={formatPlateNo(terms.equipment.plateNo)} />
        </Card>
        <SectionHeader
          title={t('dispatches.overview.terms')}
          detail={dispatch.revision > 1 ? revisionNote : undefined}
        />
        <Card>
          <OfferTerms terms={{ ...terms.hire, endDate: dispatch.endDate }} />
        </Card>
        {!isGuaranteeFirst && guaranteeCard}
        <DispatchActions dispatch={dispatch} />
      </ScrollContent>
      {dispatch.allowedActions.includes('requestAgain') && (
        <ActionFooter
          primary={{
            label: t('requests.requestAgain'),
            icon: RotateCcw,
            onPress: () => openNewRequest({ sourceRequestId: dispatch.requestId }),
          }}
        />
      )}
    </>
  );
}
