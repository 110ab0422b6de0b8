import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import { readPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getSharedDispatch, type Viewer } from './access.js';
import type { QualDocDownload } from './schemas.js';

export async function recordDownload(
  { db, clock }: AppContext,
  download: { dispatchId: string; userId: string; shareLogId: string | null; qualDocIds: string[] },
): Promise<void> {
  const userName = db.selectFrom('users').select('displayName').where('id', '=', download.userId);
  await db
    .insertInto('qualDocDownloads')
    .values({ ...download, userName, downloadedAt: clock.getNow() })
    .execute();
}

export async function listDownloads(
  context: AppContext,
  viewer: Viewer,
  dispatchId: string,
  pageQuery: PageQuery,
): Promise<Page<QualDocDownload>> {
  const { supplierId } = await getSharedDispatch(context, viewer, dispatchId);
  if (supplierId !== viewer.id) throw new ApiError('forbidden', 'Only the supplier can list the downloads.');

  const query = context.db
    .selectFrom('qualDocDownloads as downloads')
    .leftJoin('shareLogs', 'shareLogs.id', 'downloads.shareLogId')
    .select(['downloads.id', 'userName', 'shareLogs.recipient as linkRecipient', 'downloadedAt'])
    .select(({ fn }) => fn<number>('cardinality', ['qualDocIds']).as('docCount'))
    .where('downloads.dispatchId', '=', dispatchId);
  return readPage(query, pageQuery, { table: 'downloads', timestampColumn: 'downloadedAt', direction: 'desc' });
}
