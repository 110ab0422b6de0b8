import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { OfferStatusStrip } from '@/components/offers/OfferStatus';
import { fonts, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { OfferSummary } from '@/services/offerService';
import { OfferOverview } from './OfferOverview';

interface OfferCardProps {
  offer: OfferSummary;
  isDeclining: boolean;
  /** Accept opens the offer too: the supplier reads the full terms before signing. */
  onOpen: () => void;
  onDecline: () => void;
}

export function OfferCard({ offer, isDeclining, onOpen, onDecline }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <Card padded={false}>
      <OfferStatusStrip offer={offer} />
      <AppPressable onPress={() => onOpen()} style={styles.body}>
        <OfferOverview offer={offer} />
        <Divider />
        <View style={styles.amounts}>
          <AppText variant="note" color="textSecondary">
            {`${formatWon(offer.dailyRate)} × ${t('common.dayCount', { count: offer.dayCount })}`}
          </AppText>
          <AppText variant="title" style={styles.total}>
            <AppText variant="caption" color="textSecondary">{`${t('requests.offers.total')}  `}</AppText>
            {formatWon(offer.estimatedTotal)}
          </AppText>
        </View>
      </AppPressable>
      {offer.allowedActions.includes('accept') && (
        <View style={styles.actions}>
          <ButtonRow
            primary={{ label: t('requests.offers.accept'), icon: Check, onPress: onOpen }}
            secondary={{ label: t('requests.offers.decline'), onPress: onDecline, loading: isDeclining }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { fontFamily: fonts.extraBold },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
