import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { MaskedUpload } from '../../masking/masking-pool.js';
import { UploadRefusal } from '../../masking/upload-refusal.js';
import { createStoredName } from './file-name.js';
import { convertRefusal } from './multipart.js';
import { describeUpload, getOwnUpload } from './read-file.js';
import type { UploadFields, UploadResult } from './schemas.js';
import { storeFile } from './store-file.js';

export async function maskUpload(
  context: AppContext,
  { purpose }: UploadFields,
  contents: Uint8Array[],
): Promise<MaskedUpload> {
  const upload = await context.maskingPool
    .maskUpload({ contents, purpose, today: getToday(context.clock) })
    .catch((error: unknown) => {
      throw error instanceof UploadRefusal ? convertRefusal(error) : error;
    });
  for (const [pageIndex, { scanError }] of upload.pages.entries()) {
    if (scanError) context.logger.warn({ error: scanError, pageIndex }, 'Page scan did not finish');
  }
  return upload;
}

export async function storeUpload(
  context: AppContext,
  user: CurrentUser,
  { purpose, name = '' }: UploadFields,
  { document, pages, suggestedExpiresOn, ...review }: MaskedUpload,
): Promise<UploadResult> {
  const key = await storeFile(context, {
    ...document,
    ...review,
    ownerUserId: user.id,
    purpose: purpose === 'workPhoto' ? 'workPhoto' : 'qualDoc',
    fileName: createStoredName(name, purpose, document.contentType),
  });
  const file = await getOwnUpload(context, user, key);
  return {
    ...describeUpload(
      file,
      pages.map(({ image }) => image),
    ),
    suggestedExpiresOn,
  };
}
