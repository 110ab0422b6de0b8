import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';

export interface Statistic {
  label: string;
  value: string;
  highlighted?: boolean;
}

interface StatisticsRowProps {
  items: Statistic[];
  /** `plain` has large figures and no background; `filled` has smaller text on a grey panel. */
  variant?: 'plain' | 'filled';
}

export function StatisticsRow({ items, variant = 'plain' }: StatisticsRowProps): ReactElement {
  return (
    <View style={[styles.row, variant === 'filled' && styles.filled]}>
      {items.map(({ label, value, highlighted }, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          <View accessible style={styles.item}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {label}
            </AppText>
            <AppText
              variant={variant === 'filled' ? 'strong' : 'title'}
              color={highlighted ? 'brand' : 'text'}
              align="center"
            >
              {value}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  filled: { backgroundColor: colors.fill, borderRadius: radii.card, paddingVertical: spacing.md },
  divider: { width: 1, height: 28, backgroundColor: colors.divider },
  item: { flexGrow: 1, flexShrink: 1, minWidth: '22%', alignItems: 'center', paddingHorizontal: spacing.xs },
});
