import { addDays } from 'date-fns';
import type { Selectable } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Files } from '../../db/generated/schema.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { RawResponse } from '../../http/raw-response.js';
import type { PageImage } from '../../masking/output/paint-masks.js';
import { extractPages } from '../../masking/output/stored-document.js';
import type { UploadedFile } from './schemas.js';

export type FileRow = Selectable<Files>;

/** How long an upload may stay unreviewed or unattached. */
export const UPLOAD_RETENTION_DAYS = 7;

export function getReviewDeadline(file: Pick<FileRow, 'maskStatus' | 'createdAt'>): Date | null {
  return file.maskStatus === 'needsReview' ? addDays(file.createdAt, UPLOAD_RETENTION_DAYS) : null;
}

/** Returns an upload of `user` whose content still exists. */
export async function getOwnUpload({ db }: AppContext, user: CurrentUser, key: string): Promise<FileRow> {
  const file = await db
    .selectFrom('files')
    .selectAll()
    .where('key', '=', key)
    .where('ownerUserId', '=', user.id)
    .executeTakeFirst();
  if (!file) throw createNotFoundError('File', key);
  requireContentExists(file);
  return file;
}

export function requireContentExists({ key, contentDeletedAt }: Pick<FileRow, 'key' | 'contentDeletedAt'>): void {
  if (contentDeletedAt) throw new ApiError('fileContentDeleted', `The content of file ${key} was deleted.`);
}

export async function readPages({ fileStore }: AppContext, file: FileRow): Promise<PageImage[]> {
  return extractPages({ content: await fileStore.readBlob(file.blobId), contentType: file.contentType });
}

export function describeUpload(file: FileRow, pages: PageImage[]): UploadedFile {
  return {
    fileKey: file.key,
    name: file.fileName,
    contentType: file.contentType,
    maskStatus: file.maskStatus,
    pages: pages.map(({ width, height }, pageIndex) => ({
      width,
      height,
      path: `/files/${file.key}/pages/${pageIndex}?version=${file.sha256.slice(0, 12)}`,
      needsReview: file.reviewPageIndexes.includes(pageIndex),
    })),
    reviewDeadline: getReviewDeadline(file),
    allowedActions: file.canConfirmNoNumber ? ['addMasks', 'confirmNoNumber'] : ['addMasks'],
  };
}

export async function getFileMetadata(context: AppContext, user: CurrentUser, key: string): Promise<UploadedFile> {
  const file = await getOwnUpload(context, user, key);
  return describeUpload(file, await readPages(context, file));
}

export async function getPageImage(
  context: AppContext,
  user: CurrentUser,
  key: string,
  pageIndex: number,
): Promise<RawResponse> {
  const pages = await readPages(context, await getOwnUpload(context, user, key));
  const page = pages[pageIndex];
  if (!page) throw createNotFoundError('Page', String(pageIndex));
  return { content: Buffer.from(page.jpeg), contentType: 'image/jpeg' };
}
