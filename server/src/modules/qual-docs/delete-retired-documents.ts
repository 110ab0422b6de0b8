import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInBatches } from '../../jobs/batches.js';
import { UPLOAD_RETENTION_DAYS } from '../files/read-file.js';
import { getEarliestAccessibleEndDate } from '../sharing/access.js';

const BATCH_SIZE = 500;

async function listInaccessibleDocumentIds({ db, clock }: AppContext): Promise<string[]> {
  const accessiblePins = db
    .selectFrom('pinnedQualDocs')
    .innerJoin('dispatches', 'dispatches.id', 'pinnedQualDocs.dispatchId')
    .select('dispatchId')
    .where('qualDocId', '=', sql.ref<string>('qualDocs.id'))
    .where('dispatches.status', '<>', 'cancelled')
    .where('dispatches.endDate', '>=', getEarliestAccessibleEndDate(getToday(clock)));
  const rows = await db
    .selectFrom('qualDocs')
    .select('id')

    // Until its file can be cleaned up, the row stops that file from being attached again.
    .where('retiredAt', '<=', subDays(clock.getNow(), UPLOAD_RETENTION_DAYS))
    .where((builder) => builder.not(builder.exists(accessiblePins)))
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Deletes the renewed and deleted documents that no counterparty may still download. The clean-up of unattached uploads
 * then deletes their files.
 */
export function deleteRetiredDocuments(context: AppContext): Promise<void> {
  return runInBatches(
    context.db,
    (transaction) => listInaccessibleDocumentIds({ ...context, db: transaction }),
    async (transaction, documentIds) => {
      await transaction.deleteFrom('pinnedQualDocs').where('qualDocId', 'in', documentIds).execute();
      await transaction.deleteFrom('qualDocs').where('id', 'in', documentIds).execute();
    },
  );
}
