import type { AppContext } from '../../context.js';
import type { FilePurpose, MaskStatus } from '../../db/generated/schema.js';
import { computeSha256 } from '../../domain/hash.js';
import { enqueueJob } from '../../jobs/job.js';
import { deleteBlobJob } from './delete-files.js';

export interface NewFile {
  ownerUserId: string | null;
  purpose: FilePurpose;
  fileName: string;
  contentType: string;
  maskStatus: MaskStatus;
  content: Uint8Array;
  reviewPageIndexes?: number[];
  canConfirmNoNumber?: boolean;
}

/** Encrypts and stores `content`, and returns the file's key. */
export async function storeFile(context: AppContext, { content, ...metadata }: NewFile): Promise<string> {
  const blobId = await context.fileStore.writeBlob(content);
  const { key } = await context.db
    .insertInto('files')
    .values({ ...metadata, blobId, sha256: computeSha256(content), createdAt: context.clock.getNow() })
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

/** Keeps the file's key and deletes its previous content. `context.db` is a transaction. */
export async function replaceFileContent(
  { db, fileStore }: AppContext,
  key: string,
  content: Uint8Array,
): Promise<void> {
  const previousFile = await db.selectFrom('files').select('blobId').where('key', '=', key).executeTakeFirstOrThrow();
  await db
    .updateTable('files')
    .set({ blobId: await fileStore.writeBlob(content), sha256: computeSha256(content) })
    .where('key', '=', key)
    .execute();
  await enqueueJob(db, deleteBlobJob, previousFile.blobId);
}
