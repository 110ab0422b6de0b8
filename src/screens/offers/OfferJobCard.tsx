import Building2 from 'lucide-react-native/icons/building-2';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconText } from '@/components/common/IconText';
import { OfferStatusStrip } from '@/components/offers/OfferStatus';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Offer } from '@/services/offerService';
import { formatPlateNo } from '@/utils/fleet';
import { OfferOverview } from './OfferOverview';

export function OfferJobCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatTonnage } = useFormatters();
  const { model, plateNo, tonnage } = offer.equipment;
  return (
    <Card padded={false}>
      <OfferStatusStrip offer={offer} />
      <View style={styles.body}>
        <OfferOverview offer={offer} />
        <Divider />
        <IconText icon={Building2} text={offer.siteAddress} />
        <IconText icon={IdCard} text={`${model} · ${formatPlateNo(plateNo)}`} />
        {offer.requestedTonnage !== tonnage && (
          <IconText
            icon={Info}
            text={t('requests.offer.requestedCapacity', { capacity: formatTonnage(offer.requestedTonnage) })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.sm },
});
