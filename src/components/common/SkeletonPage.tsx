import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { Skeleton } from './Skeleton';

/** The loading state of a screen that is not a list: one block for each of `blockHeights`. */
export function SkeletonPage({ blockHeights }: { blockHeights: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      {blockHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.field} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.md } });
