import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { SelectionMark } from '@/components/form/SelectionMark';
import { OfferStatusBadge } from '@/components/offers/OfferStatus';
import { colors, fonts, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { SentOffer } from '@/services/offerService';
import type { Candidate } from '@/services/requestService';

interface CandidateCardProps {
  candidate: Candidate;
  offeredRate: number;
  /** The latest offer that this request sent to the unit. */
  lastOffer: SentOffer | undefined;
  isPreferred: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function RateComparison({ dailyRate, offeredRate }: { dailyRate: number; offeredRate: number }): ReactElement {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const amount = formatWon(Math.abs(dailyRate - offeredRate));
  const differenceKey = dailyRate > offeredRate ? 'requests.candidates.higherRate' : 'requests.candidates.lowerRate';
  return (
    <View style={styles.line}>
      <AppText variant="strong">{formatWon(dailyRate)}</AppText>
      <AppText variant="label" color="textSecondary">
        {dailyRate === offeredRate ? t('requests.candidates.sameRate') : t(differenceKey, { amount })}
      </AppText>
    </View>
  );
}

export function CandidateCard({
  candidate,
  offeredRate,
  lastOffer,
  isPreferred,
  isSelected,
  onSelect,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTonnage } = useFormatters();
  const { labels, operatorSurname } = candidate;
  const canSelect = candidate.allowedActions.includes('sendOffer');
  const unsuccessfulOffer = lastOffer?.status === 'accepted' ? undefined : lastOffer;
  const isMuted = !canSelect || (unsuccessfulOffer !== undefined && !isSelected);
  const descriptionParts = [candidate.model, formatTonnage(candidate.tonnage)];
  if (operatorSurname) descriptionParts.push(t('requests.candidates.operator', { surname: operatorSurname }));

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={!canSelect}
      onPress={() => onSelect()}
      style={[styles.card, isMuted && styles.mutedCard, isSelected && styles.selectedCard]}
    >
      <View style={styles.row}>
        <View style={[styles.distance, isMuted && styles.mutedDistance, isSelected && styles.selectedDistance]}>
          <AppText variant="heading" color={isSelected ? 'onInverse' : 'text'} style={styles.distanceValue}>
            {candidate.distanceKm.toFixed(1)}
          </AppText>
          <AppText variant="caption" color={isSelected ? 'onInverseSecondary' : 'textSecondary'}>
            {t('requests.kilometerUnit')}
          </AppText>
        </View>
        <View style={styles.texts}>
          <View style={styles.line}>
            <AppText variant="strong" style={styles.name}>
              {candidate.supplierName}
            </AppText>
            <VerificationBadge verification={candidate.verification} />
          </View>
          <AppText variant="note" color="textSecondary">
            {descriptionParts.join(' · ')}
          </AppText>
          <RateComparison dailyRate={candidate.dailyRate} offeredRate={offeredRate} />
        </View>
        {canSelect && <SelectionMark checked={isSelected} />}
      </View>
      {(isPreferred || unsuccessfulOffer || labels.length > 0) && (
        <View style={styles.badges}>
          {isPreferred && <StatusBadge tone="info" icon={Star} label={t('requests.candidates.preferred')} />}
          {unsuccessfulOffer && <OfferStatusBadge status={unsuccessfulOffer.status} />}
          {labels.map((label) => (
            <StatusBadge
              key={label}
              tone="warning"
              icon={label === 'noOperator' ? UserX : TriangleAlert}
              label={t(`requests.labels.${label}`)}
            />
          ))}
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  mutedCard: { borderStyle: 'dashed', borderColor: colors.outlineSubtle, backgroundColor: colors.background },
  selectedCard: { borderColor: colors.inverse },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  distance: {
    alignSelf: 'stretch',
    minWidth: 56,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  mutedDistance: { backgroundColor: colors.skeleton },
  selectedDistance: { backgroundColor: colors.inverse },
  distanceValue: { fontFamily: fonts.extraBold },
  texts: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  name: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
