import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { StatisticsRow } from '@/components/common/StatisticsRow';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';

interface TotalsCardProps {
  totals: Schema<'Statement'>['totals'];
  badge?: ReactNode;
  children?: ReactNode;
}

export function TotalsCard({ totals, badge, children }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {t('billing.total')}
        </AppText>
        {badge}
      </View>
      <AppText variant="hero" numberOfLines={1} adjustsFontSizeToFit>
        {formatWon(totals.total)}
      </AppText>
      <StatisticsRow
        variant="filled"
        items={[
          { label: t('billing.amount'), value: formatWon(totals.amount) },
          { label: t('billing.vat'), value: formatWon(totals.vat) },
        ]}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  label: { flex: 1 },
});
