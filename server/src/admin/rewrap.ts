import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { rewrapDataKey } from '../storage/encryption.js';

const BATCH_SIZE = 100;
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/** The row locks stop a blob from being written back after masking or the clean-up has deleted it. */
function rewrapFileBatch(context: AppContext, afterKey: string): Promise<string[]> {
  return runInTransaction(context.db, async (transaction) => {
    const files = await transaction
      .selectFrom('files')
      .select(['key', 'blobId'])
      .where('key', '>', afterKey)
      .where('contentDeletedAt', 'is', null)
      .orderBy('key')
      .limit(BATCH_SIZE)
      .forShare()
      .execute();
    for (const { blobId } of files) await context.fileStore.rewrapBlob(blobId);
    return files.map((file) => file.key);
  });
}

/** Returns the number of files. */
export async function rewrapFiles(context: AppContext): Promise<number> {
  let fileCount = 0;
  let lastKey: string | undefined = LOWEST_UUID;
  while (lastKey) {
    const keys = await rewrapFileBatch(context, lastKey);
    fileCount += keys.length;
    lastKey = keys.at(-1);
  }
  return fileCount;
}

/** Returns the number of messages. Delivered messages have no content. */
export async function rewrapQueuedMail({ db, config }: AppContext): Promise<number> {
  const messages = await db
    .selectFrom('mailMessages')
    .select(['id', 'encryptedContent'])
    .where('status', '=', 'queued')
    .$narrowType<{ encryptedContent: Buffer }>()
    .execute();
  for (const { id, encryptedContent } of messages) {
    await db
      .updateTable('mailMessages')
      .set({ encryptedContent: rewrapDataKey(config.MASTER_KEYS, encryptedContent) })
      .where('id', '=', id)
      .where('status', '=', 'queued')
      .execute();
  }
  return messages.length;
}
