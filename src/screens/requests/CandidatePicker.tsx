import Radar from 'lucide-react-native/icons/radar';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/common/ActionFooter';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { spacing } from '@/constants/theme';
import { useCandidates, useWidenRadius } from '@/hooks/useRequests';
import type { Candidate, DispatchRequest } from '@/services/requestService';
import { CandidateCard } from './CandidateCard';
import { CandidateToolbar } from './CandidateToolbar';
import { NoMatchesView } from './NoMatchesView';
import { RequestNotices } from './RequestNotices';
import { RequestOverview } from './RequestOverview';
import { SendOfferSheet } from './SendOfferSheet';

interface CandidatePickerProps {
  request: DispatchRequest;
  onRefresh: () => Promise<unknown>;
}

/** The unit that the user asked for comes first, because its position by distance may be on a later page. */
function movePreferredFirst(candidates: Candidate[], preferredCandidate: Candidate | null | undefined): Candidate[] {
  if (!preferredCandidate) return candidates;
  return [
    preferredCandidate,
    ...candidates.filter((candidate) => candidate.equipmentId !== preferredCandidate.equipmentId),
  ];
}

/** The content of an open request: its candidates, and the footer that sends one an offer. */
export function CandidatePicker({ request, onRefresh }: CandidatePickerProps): ReactElement {
  const { t } = useTranslation();
  const preferredCandidate = request.preferredUnit?.candidate;
  const [hideLabelled, setHideLabelled] = useState(false);
  const [pickedCandidate, setPickedCandidate] = useState(preferredCandidate);
  const [pickedRadiusKm, setPickedRadiusKm] = useState<number>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useCandidates(request, hideLabelled);
  const widenAction = useWidenRadius(request.id);

  const candidates = query.data && movePreferredFirst(query.data, preferredCandidate);
  const selectedCandidate = candidates?.find(
    ({ equipmentId, allowedActions }) =>
      equipmentId === pickedCandidate?.equipmentId && allowedActions.includes('sendOffer'),
  );
  const hasNoMatches = candidates?.length === 0 && !hideLabelled;
  // The filter must stay reachable when the filtered list fails to load.
  const isToolbarVisible = hideLabelled || Boolean(candidates?.length);
  const radiusKm = request.widerRadiiKm.find((value) => value === pickedRadiusKm) ?? request.widerRadiiKm[0];

  function renderFooter(): ReactElement | null {
    if (hasNoMatches && radiusKm) {
      const label = t('requests.candidates.searchWithin', { radius: radiusKm });
      const onPress = (): void => widenAction.run(radiusKm);
      return <ActionFooter primary={{ label, icon: Radar, onPress, loading: widenAction.isPending }} />;
    }
    if (!candidates?.length) return null;
    const label = selectedCandidate
      ? t('requests.candidates.sendTo', { name: selectedCandidate.supplierName })
      : t('requests.candidates.pickUnit');
    return (
      <ActionFooter
        hint={{ icon: Timer, text: t('requests.candidates.replyHint') }}
        primary={{ label, icon: Send, disabled: !selectedCandidate, onPress: () => setIsSheetOpen(true) }}
      />
    );
  }

  return (
    <>
      <PagedList
        query={{ ...query, data: candidates, refetch: () => Promise.all([onRefresh(), query.refetch()]) }}
        getKey={(candidate) => candidate.equipmentId}
        extraData={selectedCandidate}
        header={
          <View style={styles.header}>
            <RequestOverview request={request} />
            <RequestNotices request={request} />
            {isToolbarVisible && (
              <CandidateToolbar
                request={request}
                candidateCount={candidates?.length}
                hasMore={query.hasNextPage}
                hideLabelled={hideLabelled}
                onToggleLabelled={() => setHideLabelled(!hideLabelled)}
                onWiden={widenAction.run}
              />
            )}
          </View>
        }
        renderItem={(candidate) => (
          <CandidateCard
            candidate={candidate}
            offeredRate={request.offeredRate}
            lastOffer={request.offers.find((offer) => offer.equipmentId === candidate.equipmentId)}
            isPreferred={candidate === preferredCandidate}
            isSelected={candidate === selectedCandidate}
            onSelect={() => setPickedCandidate(candidate)}
          />
        )}
        empty={
          hideLabelled ? (
            <EmptyView
              illustration="matches"
              title={t('requests.candidates.allHiddenTitle')}
              action={{ label: t('requests.candidates.showAll'), onPress: () => setHideLabelled(false) }}
            />
          ) : (
            <NoMatchesView request={request} selectedRadiusKm={radiusKm} onSelectRadius={setPickedRadiusKm} />
          )
        }
      />
      {renderFooter()}
      {/* If a refusal removes the unit from the list, the sheet stays open on `pickedCandidate` to show the reason. */}
      {pickedCandidate && (
        <SendOfferSheet
          key={pickedCandidate.equipmentId}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          request={request}
          candidate={selectedCandidate ?? pickedCandidate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
