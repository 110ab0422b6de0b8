import { runInTransaction, type Database } from '../db/database.js';

/** Takes and handles batches until one is empty. Each has its own transaction, so locks are short and a failure loses none. */
export async function runInBatches(
  db: Database,
  takeBatch: (transaction: Database) => Promise<string[]>,
  handleBatch?: (transaction: Database, rowIds: string[]) => Promise<void>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runInTransaction(db, async (transaction) => {
      const rowIds = await takeBatch(transaction);
      if (rowIds.length > 0) await handleBatch?.(transaction, rowIds);
      return rowIds.length;
    });
  } while (rowCount > 0);
}
