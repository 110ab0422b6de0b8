import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Subject } from '@/services/fleetService';
import { formatPlateNo } from '@/utils/fleet';
import { StatusLine } from './StatusLine';

/** The picture, name and status of a unit or an operator. */
export function SubjectSummary({ subject, showChevron }: { subject: Subject; showChevron?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment } = useFormatters();
  const isEquipment = 'plateNo' in subject;
  return (
    <View style={[styles.row, !isEquipment && styles.operatorRow]}>
      {isEquipment ? <EquipmentThumbnail kind={subject.kind} /> : <Avatar name={subject.name} size={56} />}
      <View style={styles.texts}>
        <AppText variant="button">
          {isEquipment ? formatEquipment(subject.kind, subject.tonnage) : subject.name}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" style={styles.subtitle}>
          {isEquipment
            ? formatPlateNo(subject.plateNo)
            : subject.licenseKinds.map((kind) => t(`common.kinds.${kind}`)).join(' · ')}
        </AppText>
        <StatusLine subject={subject} />
      </View>
      {showChevron && <ChevronRight size={20} color={colors.textTertiary} style={styles.chevron} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  operatorRow: { paddingLeft: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  chevron: { marginLeft: -spacing.sm },
  subtitle: { paddingBottom: 2 },
});
