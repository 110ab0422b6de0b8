import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { Viewer } from './access.js';
import type { ShareLog } from './schemas.js';
import { getShareLog } from './share-logs.js';

async function revokeActiveLinks(
  { clock }: AppContext,
  db: Database,
  filter: { id: string } | { senderId: string },
): Promise<void> {
  await db
    .updateTable('shareLogs')
    .set({ linkRevokedAt: clock.getNow() })
    .where((builder) => builder.and(filter))
    .where('linkExpiresAt', '>', clock.getNow())
    .where('linkRevokedAt', 'is', null)
    .execute();
}

/** Succeeds without a change when the link has already been revoked or has expired. */
export async function revokeLink(context: AppContext, viewer: Viewer, shareLogId: string): Promise<ShareLog> {
  const shareLog = await getShareLog(context, viewer, shareLogId);
  if (!shareLog.link) throw new ApiError('invalidTransition', `ShareLog ${shareLogId} has no link.`);
  if (shareLog.link.status !== 'active') return shareLog;
  if (!shareLog.allowedActions.includes('revoke')) {
    throw new ApiError('forbidden', 'Only the party that sent a link can revoke it.');
  }
  await revokeActiveLinks(context, context.db, { id: shareLogId });
  return getShareLog(context, viewer, shareLogId);
}

/** For a user who leaves their company or deletes their account. */
export function revokeUserLinks(context: AppContext, transaction: Database, userId: string): Promise<void> {
  return revokeActiveLinks(context, transaction, { senderId: userId });
}
