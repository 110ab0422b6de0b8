import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { RawResponse } from '../../http/raw-response.js';
import { requireContentExists } from '../files/read-file.js';
import { getQualDocAccess, requireMaskingComplete, selectViewerDispatches, type Viewer } from './access.js';
import { createBundle } from './create-bundle.js';

/** A counterparty gets a watermarked PDF through the newest dispatch that still grants access. */
async function downloadPinnedQualDoc(context: AppContext, viewer: Viewer, fileKey: string): Promise<RawResponse> {
  const pins = await selectViewerDispatches(context, viewer)
    .innerJoin('pinnedQualDocs', 'pinnedQualDocs.dispatchId', 'dispatches.id')
    .innerJoin('qualDocs', 'qualDocs.id', 'pinnedQualDocs.qualDocId')
    .select('qualDocId')
    .where('qualDocs.fileKey', '=', fileKey)
    .orderBy('dispatches.endDate', 'desc')
    .execute();
  const pin = pins.find((dispatch) => getQualDocAccess(context, dispatch) === 'open') ?? pins[0];
  if (!pin) throw createNotFoundError('File', fileKey);
  return createBundle(context, viewer, { dispatchId: pin.id, docIds: [pin.qualDocId] });
}

async function isDispatchFileOfViewer(context: AppContext, viewer: Viewer, fileKey: string): Promise<boolean> {
  const dispatchIds = context.db
    .selectFrom('generatedDocs')
    .select('dispatchId')
    .where((builder) => builder.or({ fileKey, reviewedFileKey: fileKey }))
    .unionAll(context.db.selectFrom('workReports').select('dispatchId').where('photoKey', '=', fileKey));
  const dispatch = await selectViewerDispatches(context, viewer)
    .where('dispatches.id', 'in', dispatchIds)
    .executeTakeFirst();
  return dispatch !== undefined;
}

export async function downloadFile(context: AppContext, viewer: Viewer, fileKey: string): Promise<RawResponse> {
  const file = await context.db
    .selectFrom('files')
    .selectAll()
    .where('key', '=', fileKey)
    .executeTakeFirstOrThrow(() => createNotFoundError('File', fileKey));

  if (file.ownerUserId !== viewer.id) {
    requireMaskingComplete(file);
    if (file.purpose === 'qualDoc') return downloadPinnedQualDoc(context, viewer, fileKey);
    if (!(await isDispatchFileOfViewer(context, viewer, fileKey))) throw createNotFoundError('File', fileKey);
  }
  requireContentExists(file);
  return {
    content: await context.fileStore.readBlob(file.blobId),
    contentType: file.contentType,
    fileName: file.fileName,
  };
}
