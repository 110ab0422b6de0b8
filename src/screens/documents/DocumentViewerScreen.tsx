import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { useDocumentRetry } from '@/hooks/useDispatches';
import { useDocument } from '@/hooks/useDocuments';
import type { RemoteFile } from '@/hooks/useFiles';
import type { ScreenProps } from '@/navigation/types';
import { PdfPane } from '@/screens/sharing/PdfPane';
import { ApprovalBar } from './ApprovalBar';
import { FileButtons } from './FileButtons';

function RenderingView({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const retryAction = useDocumentRetry(dispatchId);
  return (
    <ScrollContent>
      <EmptyView
        illustration="documents"
        title={t('dispatches.viewer.renderingTitle')}
        message={t('dispatches.viewer.renderingMessage')}
        action={{
          label: t('common.retry'),
          variant: 'outline',
          loading: retryAction.isPending,
          onPress: () => retryAction.run(),
        }}
      />
    </ScrollContent>
  );
}

export function DocumentViewerScreen({ route, navigation }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const getLabels = useDocumentLabels();
  const query = useDocument(route.params.documentId);
  const [displayedPath, setDisplayedPath] = useState<string>();
  const loadedDocument = query.data;
  const labels = loadedDocument && getLabels(loadedDocument);
  const file: RemoteFile | undefined =
    labels && loadedDocument.fileKey
      ? {
          // Masking a report's photo changes the file and keeps its key, and an approval must name the file on screen.
          path: `/files/${loadedDocument.fileKey}?sha256=${loadedDocument.sha256}`,
          title: `${labels.title} ${labels.versionLabel} ${loadedDocument.siteName}`,
        }
      : undefined;

  return (
    <Screen>
      <NavigationHeader
        title={labels?.title ?? t('dispatches.viewer.title')}
        subtitle={labels && `${labels.versionLabel} · ${loadedDocument.siteName}`}
        trailing={loadedDocument && file && <FileButtons document={loadedDocument} file={file} />}
      />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[260, 188, 56]} />}>
        {(document) =>
          file ? (
            <>
              <PdfPane {...file} onLoad={() => setDisplayedPath(file.path)} />
              <ApprovalBar
                key={document.id}
                document={document}
                isFileDisplayed={displayedPath === file.path}
                onOpenVersion={(documentId) => navigation.setParams({ documentId })}
              />
            </>
          ) : (
            <RenderingView dispatchId={document.dispatchId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
