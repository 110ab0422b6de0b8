import Funnel from 'lucide-react-native/icons/funnel';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import type { DispatchRequest } from '@/services/requestService';

interface CandidateToolbarProps {
  request: DispatchRequest;
  /** Undefined until the candidates have loaded. */
  candidateCount: number | undefined;
  hasMore: boolean;
  hideLabelled: boolean;
  onToggleLabelled: () => void;
  onWiden: (radiusKm: number) => void;
}

export function CandidateToolbar({
  request,
  candidateCount,
  hasMore,
  hideLabelled,
  onToggleLabelled,
  onWiden,
}: CandidateToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  const radius = request.radiusKm;

  function formatTitle(count: number): string {
    return hasMore
      ? t('requests.candidates.countMore', { shownCount: count, radius })
      : t('requests.candidates.count', { count, radius });
  }

  return (
    <>
      {candidateCount !== undefined && (
        <SectionHeader title={formatTitle(candidateCount)} detail={t('requests.candidates.order')} />
      )}
      <ChipRow wrap>
        <Chip
          variant="outline"
          icon={Funnel}
          label={t('requests.candidates.hideLabelled')}
          selected={hideLabelled}
          onPress={onToggleLabelled}
        />
        {request.widerRadiiKm.length > 0 && (
          <Chip
            variant="outline"
            icon={Radar}
            label={t('requests.candidates.widen')}
            onPress={() => setIsRadiusSheetOpen(true)}
          />
        )}
      </ChipRow>
      <OptionSheet
        visible={isRadiusSheetOpen}
        onClose={() => setIsRadiusSheetOpen(false)}
        title={t('requests.candidates.widen')}
        options={request.widerRadiiKm.map((value) => ({ value, label: t('requests.kilometers', { distance: value }) }))}
        value={undefined}
        onSelect={onWiden}
      />
    </>
  );
}
