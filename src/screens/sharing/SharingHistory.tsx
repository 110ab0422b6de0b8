import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QuerySection } from '@/components/common/QuerySection';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useDispatchFiles, useQualDocDownloads, useShareLogs } from '@/hooks/useSharing';
import type { QualDocDownload } from '@/services/sharingService';
import { ShareLogRow } from './ShareLogRow';

interface HistorySectionProps<Item> {
  title: string;
  emptyText: string;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
}

function HistorySection<Item>({ title, emptyText, query, renderRow }: HistorySectionProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QuerySection title={title} query={query}>
      {(items) =>
        items.length === 0 ? (
          <Card>
            <AppText variant="bodySmall" color="textSecondary">
              {emptyText}
            </AppText>
          </Card>
        ) : (
          <RowGroup>
            {items.map(renderRow)}
            {query.hasNextPage && (
              <ActionButton
                variant="text"
                label={t('sharing.showMore')}
                loading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </RowGroup>
        )
      }
    </QuerySection>
  );
}

function DownloadRow({ download }: { download: QualDocDownload }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { userName, linkRecipient, docCount, downloadedAt } = download;
  const summary = `${t('sharing.fileCount', { count: docCount })} · ${formatDateTime(downloadedAt)}`;
  if (linkRecipient === null) {
    return <ListRow leading={<Avatar name={userName} size={44} />} title={userName} subtitle={summary} />;
  }
  return (
    <ListRow
      leading={<IconTile icon={Link} tone="info" />}
      title={linkRecipient}
      subtitle={`${summary}\n${t('sharing.downloads.throughLink', { userName })}`}
    />
  );
}

function DownloadsSection({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQualDocDownloads(dispatchId);
  return (
    <HistorySection
      title={t('sharing.downloads.title')}
      emptyText={t('sharing.downloads.empty')}
      query={query}
      renderRow={(download) => <DownloadRow key={download.id} download={download} />}
    />
  );
}

/** The share log and, for the supplier, who downloaded the qualification documents. */
export function SharingHistory({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: files } = useDispatchFiles(dispatchId);
  const query = useShareLogs(dispatchId);
  return (
    <>
      <HistorySection
        title={t('sharing.log.title')}
        emptyText={t(files?.qualDocAccess === 'cancelled' ? 'sharing.log.cancelled' : 'sharing.log.empty')}
        query={query}
        renderRow={(shareLog) => <ShareLogRow key={shareLog.id} shareLog={shareLog} />}
      />
      {files?.allowedActions.includes('listDownloads') && <DownloadsSection dispatchId={dispatchId} />}
    </>
  );
}
