import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconText } from '@/components/common/IconText';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import type { OfferSummary } from '@/services/offerService';

/** Where, when and which unit. */
export function OfferOverview({ offer }: { offer: OfferSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDistrict, formatEquipment, formatTimeRange } = useFormatters();
  const isTextEnlarged = useIsTextEnlarged();
  const { site, equipment, terms } = offer;
  const distance = t('requests.kilometers', { distance: offer.distanceKm });
  const unitParts = [formatEquipment(equipment.kind, equipment.tonnage)];
  if (terms.signalman) unitParts.push(t('requests.offers.withSignalman'));

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="heading">{site.name}</AppText>
        <IconText icon={MapPin} text={`${formatDistrict(site.district)} · ${distance}`} />
        <IconText
          icon={Calendar}
          text={`${formatDateRange(terms.startDate, terms.endDate)} · ${formatTimeRange(terms.hours)}`}
        />
        <IconText icon={Truck} text={unitParts.join(' · ')} />
      </View>
      {!isTextEnlarged && <EquipmentThumbnail kind={equipment.kind} size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
