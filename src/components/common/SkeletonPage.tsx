import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** A lower block stands for a field or a row, and a higher one for a picture. */
const CARD_HEIGHT_RANGE = { min: 100, max: 260 };
const LINE_PITCH = 36;

function SkeletonCard({ height }: { height: number }): ReactElement {
  const lineCount = Math.floor(height / LINE_PITCH) - 1;
  return (
    <Card style={[styles.card, { height }]}>
      <Skeleton width="46%" height={20} />
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={styles.line}>
          <Skeleton width="26%" height={14} />
          <Skeleton width={index % 2 === 0 ? '44%' : '32%'} height={14} />
        </View>
      ))}
    </Card>
  );
}

interface SkeletonPageProps {
  blockHeights: number[];
  /** A form has fields where another screen has cards. */
  isForm?: boolean;
}

/** The loading state of a screen that is not a list: one block for each of `blockHeights`. */
export function SkeletonPage({ blockHeights, isForm = false }: SkeletonPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      {blockHeights.map((height, index) =>
        !isForm && height >= CARD_HEIGHT_RANGE.min && height <= CARD_HEIGHT_RANGE.max ? (
          <SkeletonCard key={index} height={height} />
        ) : (
          <Skeleton key={index} height={height} radius={radii.field} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  card: { justifyContent: 'space-between' },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
