import type { AppContext } from '../../context.js';
import { computeSha256 } from '../../domain/hash.js';
import { ApiError } from '../../http/api-error.js';
import { createRateCounter } from '../../http/rate-limit.js';
import type { RawResponse } from '../../http/raw-response.js';
import { requireNotCancelled } from '../dispatches/access.js';
import { getSharedDispatch, type Viewer } from './access.js';
import { createBundle } from './create-bundle.js';
import { renderLinkPage, renderRefusalPage } from './link-pages.js';
import { getLink } from './link-status.js';
import { selectDocuments } from './select-documents.js';

/** Per link, in 15 minutes. Each download merges and watermarks the files again. */
export const LINK_DOWNLOAD_RATE_LIMIT = 20;

interface ActiveLink {
  shareLogId: string;
  dispatchId: string;
  docIds: string[];
  sender: Viewer;
  senderName: string;
  expiresAt: Date;
}

/** Turns every refusal into a page, because the visitor is a browser. Opening a link never consumes it. */
async function serveActiveLink(
  context: AppContext,
  token: string,
  createResponse: (link: ActiveLink) => Promise<RawResponse>,
): Promise<RawResponse> {
  const row = await context.db
    .selectFrom('shareLogs')
    .innerJoin('users', 'users.id', 'shareLogs.senderId')
    .select(['shareLogs.id as shareLogId', 'dispatchId', 'docIds', 'linkExpiresAt', 'linkRevokedAt'])
    .select(['senderId', 'users.companyId', 'users.displayName as senderName'])
    .where('linkTokenHash', '=', computeSha256(token))
    .executeTakeFirst();
  const link = row && getLink(context, row);
  if (!link) return renderRefusalPage('unknown');
  if (link.status !== 'active') return renderRefusalPage(link.status);

  try {
    const sender = { id: row.senderId, companyId: row.companyId };
    // A contract or a real-name card does not show that its dispatch was cancelled.
    requireNotCancelled(await getSharedDispatch(context, sender, row.dispatchId));
    return await createResponse({ ...row, sender, expiresAt: link.expiresAt });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'tooManyRequests') return renderRefusalPage('rateLimited');
    return renderRefusalPage(error.code === 'documentNotRendered' ? 'pending' : 'forbidden');
  }
}

export function openLink(context: AppContext, token: string): Promise<RawResponse> {
  return serveActiveLink(context, token, async (link) =>
    renderLinkPage(await selectDocuments(context, link.sender, link), { ...link, token }),
  );
}

export function downloadLinkBundle(context: AppContext, token: string): Promise<RawResponse> {
  return serveActiveLink(context, token, async (link) => {
    await createRateCounter(context, `link:${link.shareLogId}`, LINK_DOWNLOAD_RATE_LIMIT).increment();
    return createBundle(context, link.sender, link);
  });
}
