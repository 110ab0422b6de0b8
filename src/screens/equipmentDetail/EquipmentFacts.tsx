import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { IconText } from '@/components/common/IconText';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StatisticsRow } from '@/components/common/StatisticsRow';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ListedEquipmentDetail } from '@/services/catalogService';
import { OperatorSummary } from './OperatorSummary';

interface EquipmentFactsProps {
  unit: ListedEquipmentDetail;
  /** False when the footer shows the rate. */
  showRate: boolean;
}

export function EquipmentFacts({ unit, showRate }: EquipmentFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatEquipment, formatRegion, formatTonnage, formatWon } = useFormatters();
  return (
    <View style={styles.sheet}>
      <View style={styles.identity}>
        <View style={[styles.row, styles.titleRow]}>
          <AppText role="heading" variant="display">
            {formatEquipment(unit.kind, unit.tonnage)}
          </AppText>
          <VerificationBadge verification={unit.verification} />
        </View>
        <AppText color="textSecondary">{`${unit.companyName} · ${formatRegion(unit.region, unit.district)}`}</AppText>
      </View>
      <StatisticsRow
        variant="filled"
        items={[
          { label: t('home.filters.kind'), value: t(`common.kinds.${unit.kind}`) },
          { label: t('home.detail.model'), value: unit.model },
          { label: t('common.capacity'), value: formatTonnage(unit.tonnage) },
        ]}
      />
      {showRate && <LabelValueRow emphasized label={t('common.dailyRate')} value={formatWon(unit.dailyRate)} />}

      <SectionHeader
        title={t('home.detail.documents')}
        detail={t('home.detail.documentCount', { documentCount: unit.documents.length })}
      />
      {unit.documents.map(({ docType, expiresOn }) => (
        <View key={docType} style={styles.row}>
          <IconText icon={CircleCheck} iconColor="success" variant="value" text={t(`common.qualDocTypes.${docType}`)} />
          <AppText variant="bodySmall" color="textSecondary" align="right" style={styles.grow}>
            {expiresOn ? t('common.until', { date: formatDate(expiresOn, 'long') }) : t('common.noExpiry')}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="textTertiary">
        {t('home.detail.checkScope')}
      </AppText>

      <Divider />
      <OperatorSummary kind={unit.kind} operators={unit.operators} />

      <Divider />
      <SectionHeader title={t('home.detail.bookedDates')} />
      {unit.bookedRanges.length === 0 && (
        <IconText icon={CalendarCheck} iconColor="success" text={t('home.detail.noBookedDates')} />
      )}
      {unit.bookedRanges.map(({ startDate, endDate }) => (
        <IconText key={startDate} icon={CalendarX} text={formatDateRange(startDate, endDate)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -radii.sheet,
    padding: spacing.xl,
    gap: 10,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  identity: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  grow: { flex: 1 },
});
