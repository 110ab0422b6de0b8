import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import type { RawResponse } from '../../http/raw-response.js';
import type { MergePart } from '../../pdf/inputs.js';
import type { Viewer } from './access.js';
import { recordDownload } from './downloads.js';
import { isQualDoc, selectDocuments, type SelectedDocument } from './select-documents.js';

interface BundleRequest {
  dispatchId: string;
  /** Ids of the dispatch's generated and pinned qualification documents, in page order. */
  docIds: string[];
  title?: string;
  /** Appended after the documents. */
  extraParts?: MergePart[];
  isWatermarked?: boolean;
  /** Set when the bundle is downloaded through an e-mailed link. */
  shareLogId?: string;
}

function getFileKey({ id, fileKey }: SelectedDocument): string {
  if (fileKey === null) throw new ApiError('documentNotRendered', `The PDF of document ${id} is not rendered yet.`);
  return fileKey;
}

async function readParts({ db, fileStore }: AppContext, documents: SelectedDocument[]): Promise<MergePart[]> {
  // One upload can be both the registration and the inspection, and appears once.
  const fileKeys = [...new Set(documents.map(getFileKey))];
  const files = await db
    .selectFrom('files')
    .select(['key', 'blobId', 'contentType'])
    .where('key', 'in', fileKeys)
    .execute();
  files.sort((first, second) => fileKeys.indexOf(first.key) - fileKeys.indexOf(second.key));
  return Promise.all(
    files.map(async ({ blobId, contentType }) => ({
      contentType: contentType === 'application/pdf' ? contentType : 'image/jpeg',
      content: await fileStore.readBlob(blobId),
    })),
  );
}

/** Checks access, merges the current files into one PDF, and records the download of qualification documents. */
export async function createBundle(context: AppContext, viewer: Viewer, request: BundleRequest): Promise<RawResponse> {
  const { dispatch, documents } = await selectDocuments(context, viewer, request);
  const {
    title = `${dispatch.siteName} 장비 서류`,
    extraParts = [],
    isWatermarked = true,
    shareLogId = null,
  } = request;
  const watermark = {
    companyName: dispatch.requesterCompanyName,
    siteName: dispatch.siteName,
    date: getToday(context.clock),
  };
  const content = await context.pdfPool.mergeDocuments({
    title,
    parts: [...(await readParts(context, documents)), ...extraParts],
    watermark: isWatermarked ? watermark : null,
  });

  const qualDocIds = documents.filter(isQualDoc).map(({ id }) => id);
  const isOwnerCopy = viewer.id === dispatch.supplierId && shareLogId === null;
  if (qualDocIds.length > 0 && !isOwnerCopy) {
    await recordDownload(context, { dispatchId: dispatch.id, userId: viewer.id, shareLogId, qualDocIds });
  }
  return { content, contentType: 'application/pdf', fileName: `${title.replaceAll(/[/\\]/g, '-')}.pdf` };
}
