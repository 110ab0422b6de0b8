import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { InlineError } from '@/components/common/InlineError';
import { Skeleton } from '@/components/common/Skeleton';
import { colors } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useWorkPhoto } from '@/hooks/useWorkReports';

const PHOTO_HEIGHT = 190;

export function PhotoImage({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  return <Image alt={t('reports.photo')} source={{ uri }} resizeMode="contain" style={styles.image} />;
}

export function StoredPhoto({ photoKey }: { photoKey: string }): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useWorkPhoto(photoKey);
  if (data) return <PhotoImage uri={data.uri} />;
  if (error) return <InlineError message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  return <Skeleton height={PHOTO_HEIGHT} radius={0} />;
}

const styles = StyleSheet.create({
  image: { width: '100%', height: PHOTO_HEIGHT, backgroundColor: colors.inverseRaised },
});
