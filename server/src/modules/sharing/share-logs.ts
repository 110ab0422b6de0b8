import type { SelectQueryBuilder } from 'kysely';
import type { AppContext } from '../../context.js';
import type { DB, MailStatus } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import { mapPage, readPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getSharedDispatch, type SharedDispatch, type Viewer } from './access.js';
import { getLink, type LinkColumns } from './link-status.js';
import type { ShareLog } from './schemas.js';

interface ShareLogRow extends LinkColumns, Omit<ShareLog, 'deliveryStatus' | 'link' | 'allowedActions'> {
  dispatchId: string;
  senderId: string;
  mailStatus: MailStatus | null;
}

function selectShareLogs({ db }: AppContext): SelectQueryBuilder<DB, 'shareLogs', ShareLogRow> {
  return db
    .selectFrom('shareLogs')
    .innerJoin('users', 'users.id', 'shareLogs.senderId')
    .leftJoin('mailMessages', 'mailMessages.id', 'shareLogs.mailId')
    .selectAll('shareLogs')
    .select(['users.displayName as senderName', 'mailMessages.status as mailStatus']);
}

/** Both parties see every share. A link can be revoked by the side that sent it. */
function convertToShareLog(context: AppContext, viewer: Viewer, dispatch: SharedDispatch, row: ShareLogRow): ShareLog {
  const link = getLink(context, row);
  const isSenderSide = (row.senderId === dispatch.supplierId) === (viewer.id === dispatch.supplierId);
  return {
    ...row,
    deliveryStatus: row.mailStatus ?? 'sent',
    link,
    allowedActions: link?.status === 'active' && isSenderSide ? ['revoke'] : [],
  };
}

export async function getShareLog(context: AppContext, viewer: Viewer, shareLogId: string): Promise<ShareLog> {
  const row = await selectShareLogs(context)
    .where('shareLogs.id', '=', shareLogId)
    .executeTakeFirstOrThrow(() => createNotFoundError('ShareLog', shareLogId));
  return convertToShareLog(context, viewer, await getSharedDispatch(context, viewer, row.dispatchId), row);
}

export async function listShareLogs(
  context: AppContext,
  viewer: Viewer,
  dispatchId: string,
  pageQuery: PageQuery,
): Promise<Page<ShareLog>> {
  const dispatch = await getSharedDispatch(context, viewer, dispatchId);
  const query = selectShareLogs(context).where('dispatchId', '=', dispatchId);
  const page = await readPage(query, pageQuery, { table: 'shareLogs', timestampColumn: 'sentAt', direction: 'desc' });
  return mapPage(page, (row) => convertToShareLog(context, viewer, dispatch, row));
}
