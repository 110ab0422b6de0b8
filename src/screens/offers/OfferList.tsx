import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { useOffers } from '@/hooks/useOffers';
import type { OfferState } from '@/services/offerService';
import { OfferCard } from './OfferCard';
import { useDeclineConfirmation } from './useDeclineConfirmation';

const OFFER_STATES: OfferState[] = ['open', 'closed'];

export function OfferList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<OfferState>('open');
  const query = useOffers(state);
  const declineAction = useDeclineConfirmation();
  const decliningOfferId = declineAction.isPending ? declineAction.variables : undefined;

  return (
    <PagedList
      query={query}
      getKey={(offer) => offer.id}
      extraData={decliningOfferId}
      header={
        <ChipRow wrap>
          {OFFER_STATES.map((offerState) => (
            <Chip
              key={offerState}
              variant="outline"
              label={t(`requests.offers.${offerState}`)}
              selected={offerState === state}
              onPress={() => setState(offerState)}
            />
          ))}
        </ChipRow>
      }
      renderItem={(offer) => (
        <OfferCard
          offer={offer}
          isDeclining={offer.id === decliningOfferId}
          onOpen={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
          onDecline={() => declineAction.run(offer.id)}
        />
      )}
      empty={
        <EmptyView
          illustration="documents"
          title={t(state === 'open' ? 'requests.offers.emptyOpenTitle' : 'requests.offers.emptyClosedTitle')}
          message={t(state === 'open' ? 'requests.offers.emptyOpenMessage' : 'requests.offers.emptyClosedMessage')}
        />
      }
    />
  );
}
