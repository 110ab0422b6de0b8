import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { colors, radii, spacing } from '@/constants/theme';
import { useOwnEquipmentList, useOwnOperatorList } from '@/hooks/useFleet';
import type { Schema } from '@/services/apiTypes';

function hasSubmittedDocuments({ verification }: { verification: Schema<'Verification'> }): boolean {
  return verification !== 'pending';
}

/** Guides a new supplier until one unit and one operator have all their documents. */
export function SetupCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useOwnEquipmentList().data;
  const operators = useOwnOperatorList().data;
  if (!units || !operators) return null;

  const isUnitReady = units.some(hasSubmittedDocuments);
  if (isUnitReady && operators.some(hasSubmittedDocuments)) return null;
  const [unit] = units;
  const [operator] = operators;

  function openDocuments(): void {
    if (!unit) navigation.navigate('EquipmentForm');
    else if (!isUnitReady) navigation.navigate('OwnEquipment', { equipmentId: unit.id });
    else if (operator) navigation.navigate('OwnOperator', { operatorId: operator.id });
    else navigation.navigate('OperatorForm');
  }

  const steps = [
    { name: 'equipment', icon: Truck, isDone: Boolean(unit), onPress: () => navigation.navigate('EquipmentForm') },
    { name: 'operator', icon: HardHat, isDone: Boolean(operator), onPress: () => navigation.navigate('OperatorForm') },
    { name: 'documents', icon: FileUp, isDone: false, onPress: openDocuments },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card padded={false} style={styles.card}>
      <SectionHeader
        title={t('home.setup.title')}
        detail={t('home.setup.progress', { doneCount, stepCount: steps.length })}
      />
      <View style={styles.progress}>
        {steps.map(({ name }, index) => (
          <View key={name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </View>
      {steps.map(({ name, icon, isDone, onPress }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={isDone ? CircleCheck : icon} tone={isDone ? 'success' : 'info'} />}
          title={t(`home.setup.${name}`)}
          subtitle={t(isDone ? 'home.setup.done' : `home.setup.${name}Hint`)}
          onPress={isDone ? undefined : onPress}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  progress: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  doneSegment: { backgroundColor: colors.success },
});
