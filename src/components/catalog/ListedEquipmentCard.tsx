import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EquipmentCard } from '@/components/equipment/EquipmentCard';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { ListedEquipment } from '@/services/catalogService';

interface ListedEquipmentCardProps {
  unit: ListedEquipment;
  /** Keep it stable: a list renders all of its mounted rows again whenever it scrolls. */
  onPress: (equipmentId: string) => void;
}

export const ListedEquipmentCard = memo(function ListedEquipmentCard({
  unit,
  onPress,
}: ListedEquipmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment, formatRegion, formatWon } = useFormatters();
  return (
    <EquipmentCard
      kind={unit.kind}
      title={formatEquipment(unit.kind, unit.tonnage)}
      subtitle={`${unit.model} · ${formatRegion(unit.region, unit.district)}`}
      onPress={() => onPress(unit.id)}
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
