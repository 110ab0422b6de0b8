import { sql } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { SubjectType } from '../../db/generated/schema.js';
import { refreshVerification } from './refresh-verification.js';
import { SUBJECT_TABLES } from './subjects.js';

const BATCH_SIZE = 500;

function listExpiredSubjects(context: AppContext, subjectType: SubjectType): Promise<{ id: string }[]> {
  return context.db
    .selectFrom(SUBJECT_TABLES[subjectType])
    .select('id')
    .where(sql<boolean>`verification in ('verified', 'pending')`)
    .where('deletedAt', 'is', null)
    .where('documentsValidUntil', '<', getToday(context.clock))
    .orderBy('documentsValidUntil')
    .limit(BATCH_SIZE)
    .execute();
}

/** A refreshed subject no longer matches the query, so each batch starts from the front of the index. */
async function expireSubjects(context: AppContext, subjectType: SubjectType): Promise<void> {
  let batch: { id: string }[];
  do {
    batch = await listExpiredSubjects(context, subjectType);
    for (const { id: subjectId } of batch) {
      await runInTransaction(context.db, (transaction) =>
        refreshVerification(context, transaction, { subjectType, subjectId }),
      );
    }
  } while (batch.length === BATCH_SIZE);
}

export async function expireVerifications(context: AppContext): Promise<void> {
  await expireSubjects(context, 'equipment');
  await expireSubjects(context, 'operator');
}
