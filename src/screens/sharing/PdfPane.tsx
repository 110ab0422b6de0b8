import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/registry';
import { AppText } from '@/components/common/AppText';
import { FailureView } from '@/components/common/FailureView';
import { ScrollContent } from '@/components/common/ScrollContent';
import { colors, radii, spacing } from '@/constants/theme';
import { useFile, type RemoteFile } from '@/hooks/useFiles';

function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('sharing.viewer.loading')} style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />
      <AppText variant="label" color="textSecondary">
        {t('sharing.viewer.loading')}
      </AppText>
    </View>
  );
}

interface PdfPaneProps extends Pick<RemoteFile, 'path' | 'title'> {
  /** Called once the pages are on screen. */
  onLoad?: () => void;
}

interface PdfPagesProps extends Omit<PdfPaneProps, 'path'> {
  uri: string;
  onRetry: () => void;
}

function PdfPages({ uri, title, onLoad, onRetry }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useAdapters().pdf;
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState<number>();
  const [error, setError] = useState<Error>();

  if (error) {
    return (
      <ScrollContent>
        <FailureView error={error} onRetry={onRetry} />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.pane}>
      <PdfView
        uri={uri}
        accessibilityLabel={title}
        style={styles.pages}
        onLoad={(loadedPageCount) => {
          setPageCount(loadedPageCount);
          onLoad?.();
        }}
        onPageChange={setPageNumber}
        onError={setError}
      />
      {pageCount === undefined ? (
        <LoadingIndicator />
      ) : (
        <View style={styles.counter}>
          <AppText variant="label" color="onInverse" aria-label={t('sharing.viewer.page', { pageNumber, pageCount })}>
            {`${pageNumber} / ${pageCount}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Downloads and shows the PDF at an API path. It fills its parent. */
export function PdfPane({ path, title, onLoad }: PdfPaneProps): ReactElement {
  const { data: file, error, isFetching, refetch } = useFile({ path, title });
  const retryDownload = (): void => void refetch();

  if (error && !isFetching) {
    return (
      <ScrollContent>
        <FailureView error={error} onRetry={retryDownload} />
      </ScrollContent>
    );
  }
  if (file && !isFetching) {
    return <PdfPages key={file.uri} uri={file.uri} title={title} onLoad={onLoad} onRetry={retryDownload} />;
  }
  return (
    <View style={styles.pane}>
      <LoadingIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.viewerBackground },
  pages: { flex: 1, marginTop: spacing.md, marginHorizontal: spacing.md, backgroundColor: colors.viewerBackground },
  loading: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  counter: {
    position: 'absolute',
    bottom: spacing.xxxl + spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
});
