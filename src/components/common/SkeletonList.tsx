import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padded={false} style={styles.card}>
          <Skeleton width={96} height={84} radius={radii.field} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="80%" height={14} />
            <View style={styles.lastLine}>
              <Skeleton width="40%" height={22} />
              <Skeleton width="32%" height={22} />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: 10 },
  lastLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
