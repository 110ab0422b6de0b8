import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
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

/** A supplier's cancellation reopens the request, so a new one would duplicate it. */
function RequestFooter({ dispatch: { requestId, status, endedBy } }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewRequest = useNewRequest();
  if (status === 'cancelled' && endedBy === 'supplier') {
    const openRequest = (): void => navigation.navigate('RequestDetail', { requestId });
    return <ActionFooter primary={{ label: t('dispatches.overview.viewRequest'), onPress: openRequest }} />;
  }
  const requestAgain = (): void => openNewRequest({ sourceRequestId: requestId });
  return <ActionFooter primary={{ label: t('requests.requestAgain'), icon: RotateCcw, onPress: requestAgain }} />;
}

export function OverviewTab({ dispatch, isGuaranteeFirst }: OverviewTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const refreshDispatch = useDispatchRefresh(dispatch.id);
  const scrollRef = useRef<ScrollView>(null);
  const { terms, latestProposal } = dispatch;
  const guaranteeCard = dispatch.status !== 'cancelled' && <GuaranteeCard dispatchId={dispatch.id} />;
  const revisionNote = t('dispatches.overview.revisedFrom', { date: formatDate(dispatch.effectiveFrom) });

  // The actions are at the end of the page, and their results at its start.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [dispatch.endedBy, latestProposal?.id]);

  return (
    <>
      <ScrollContent ref={scrollRef} onRefresh={refreshDispatch}>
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
      {dispatch.allowedActions.includes('requestAgain') && <RequestFooter dispatch={dispatch} />}
    </>
  );
}
