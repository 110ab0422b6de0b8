import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EquipmentCard } from '@/components/equipment/EquipmentCard';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { ListedEquipment } from '@/services/catalogService';

/** Memoised, because a list renders all of its mounted rows again whenever it scrolls. */
export const ListedEquipmentCard = memo(function ListedEquipmentCard({
  unit,
}: {
  unit: ListedEquipment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEquipment, formatRegion, formatWon } = useFormatters();
  return (
    <EquipmentCard
      kind={unit.kind}
      title={formatEquipment(unit.kind, unit.tonnage)}
      subtitle={`${unit.model} · ${formatRegion(unit.region, unit.district)}`}
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: unit.id })}
    >
      <AppText variant="button" style={styles.rate}>
        {formatWon(unit.dailyRate)}
        <AppText variant="caption" color="textSecondary">
          {` ${t('common.perDay')}`}
        </AppText>
      </AppText>
      <VerificationBadge verification={unit.verification} />
    </EquipmentCard>
  );
});

const styles = StyleSheet.create({ rate: { flexGrow: 1 } });
