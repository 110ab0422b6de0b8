import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IncompleteCompanyNotice } from '@/components/account/IncompleteCompanyNotice';
import { ActionFooter } from '@/components/common/ActionFooter';
import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { OfferTerms } from '@/components/offers/OfferTerms';
import { useNavigateIfFocused } from '@/hooks/useNavigateIfFocused';
import { useAcceptOffer, useOffer } from '@/hooks/useOffers';
import type { ScreenProps } from '@/navigation/types';
import type { Offer } from '@/services/offerService';
import { OfferJobCard } from './OfferJobCard';
import { OperatorChoice } from './OperatorChoice';
import { RequesterCard } from './RequesterCard';
import { useDeclineConfirmation } from './useDeclineConfirmation';

/** The supplier's choice, else the operator that the offer names, else the first who is eligible. */
function chooseOperatorId(offer: Offer, pickedId: string | undefined): string | undefined {
  const eligibleIds = offer.eligibleOperators.map((operator) => operator.id);
  return [pickedId, offer.operatorId].find((id) => id && eligibleIds.includes(id)) ?? eligibleIds[0];
}

export function OfferDetailScreen({ navigation, route }: ScreenProps<'OfferDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigateIfFocused = useNavigateIfFocused();
  const { offerId } = route.params;
  const query = useOffer(offerId);
  const [pickedOperatorId, setPickedOperatorId] = useState<string>();
  const operatorId = query.data && chooseOperatorId(query.data, pickedOperatorId);
  const declineAction = useDeclineConfirmation();
  const acceptAction = useAcceptOffer(offerId, {
    successMessage: t('requests.offer.accepted'),
    onSuccess: ({ dispatchId }) => navigateIfFocused(() => navigation.replace('DispatchDetail', { dispatchId })),
  });

  function renderFooter({ allowedActions, dispatchId }: Offer): ReactElement | null {
    if (dispatchId) {
      const openDispatch = (): void => navigation.navigate('DispatchDetail', { dispatchId });
      return <ActionFooter primary={{ label: t('requests.openDispatch'), onPress: openDispatch }} />;
    }
    if (!allowedActions.includes('accept')) return null;
    return (
      <ActionFooter
        primary={{
          label: t('requests.offer.acceptAndSign'),
          icon: Check,
          onPress: () => operatorId && acceptAction.run(operatorId),
          loading: acceptAction.isPending,
          disabled: !operatorId || declineAction.isPending,
        }}
        secondary={{
          label: t('requests.offers.decline'),
          onPress: () => declineAction.run(offerId),
          loading: declineAction.isPending,
          disabled: acceptAction.isPending,
        }}
      >
        <IconText icon={PenLine} text={t('requests.offer.signature')} variant="caption" color="textSecondary" />
      </ActionFooter>
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('requests.offer.title')} />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[232, 80, 240]} />}>
        {(offer) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <OfferJobCard offer={offer} />
              {offer.allowedActions.includes('accept') && (
                <>
                  <IncompleteCompanyNotice onEdit={() => navigation.navigate('Company')} />
                  <SectionHeader title={t('requests.offer.operator')} />
                  <OperatorChoice
                    operators={offer.eligibleOperators}
                    selectedId={operatorId}
                    onSelect={setPickedOperatorId}
                  />
                </>
              )}
              <SectionHeader title={t('requests.terms.title')} />
              <Card>
                <OfferTerms terms={offer.terms} />
              </Card>
              <SectionHeader title={t('requests.offer.requester')} />
              <RequesterCard offer={offer} />
            </ScrollContent>
            {renderFooter(offer)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
