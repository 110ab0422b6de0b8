import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { OfferStatusStrip } from '@/components/offers/OfferStatus';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { SentOffer } from '@/services/offerService';

export function SentOfferCard({ offer }: { offer: SentOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatTonnage, formatWon } = useFormatters();
  const rate = t('requests.ratePerDay', { rate: formatWon(offer.dailyRate) });
  return (
    <Card padded={false}>
      <OfferStatusStrip offer={offer} />
      <View style={styles.body}>
        <ListRow
          leading={<EquipmentThumbnail kind={offer.kind} size="small" />}
          title={offer.supplierName}
          subtitle={`${offer.model} · ${formatTonnage(offer.tonnage)}\n${rate}`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
