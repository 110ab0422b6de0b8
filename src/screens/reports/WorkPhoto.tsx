import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { LocalFile } from '@/adapters/types';
import { InlineError } from '@/components/common/InlineError';
import { Skeleton } from '@/components/common/Skeleton';
import { colors } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useWorkPhoto } from '@/hooks/useWorkReports';

const PHOTO_HEIGHT = 176;

/** A photo on this phone, or the key of one that the server already has. */
export type PhotoSource = { file: LocalFile } | { key: string };

interface WorkPhotoProps {
  source: PhotoSource;
  /** `contain` shows the whole photo, for a reader who confirms it. */
  resizeMode: 'cover' | 'contain';
}

function StoredPhoto({
  photoKey,
  resizeMode,
}: { photoKey: string } & Pick<WorkPhotoProps, 'resizeMode'>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { data: file, error, refetch } = useWorkPhoto(photoKey);
  if (file) return <WorkPhoto source={{ file }} resizeMode={resizeMode} />;
  if (error) return <InlineError message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  return <Skeleton height={PHOTO_HEIGHT} radius={0} />;
}

export function WorkPhoto({ source, resizeMode }: WorkPhotoProps): ReactElement {
  const { t } = useTranslation();
  if ('key' in source) return <StoredPhoto photoKey={source.key} resizeMode={resizeMode} />;
  return (
    <Image alt={t('reports.photo')} source={{ uri: source.file.uri }} resizeMode={resizeMode} style={styles.image} />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: PHOTO_HEIGHT, backgroundColor: colors.inverseRaised },
});
