import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import { countDays } from '@/utils/dates';

export function HireSummary({ dispatch, date }: { dispatch: Schema<'Dispatch'>; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment } = useFormatters();
  const { startDate, endDate, terms } = dispatch;
  const { kind, tonnage } = terms.equipment;
  const progress = { dayNumber: countDays(startDate, date), dayCount: countDays(startDate, endDate) };

  return (
    <View style={styles.row}>
      <EquipmentThumbnail kind={kind} size="small" />
      <View style={styles.texts}>
        <AppText variant="strong">{terms.site.name}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {`${formatEquipment(kind, tonnage)} · ${t('reports.dayOfHire', progress)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
