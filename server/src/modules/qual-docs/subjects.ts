import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import { hasActiveStatus } from '../dispatches/status.js';

// A subject is the unit or the operator that qualification documents and bookings belong to.

export const subjectSchema = z.object({
  subjectType: z.enum(['equipment', 'operator']).meta({ id: 'SubjectType' }),
  subjectId: z.uuid(),
});
export type Subject = z.infer<typeof subjectSchema>;

export const SUBJECT_TABLES = { equipment: 'equipment', operator: 'operators' } as const;
export const BOOKING_COLUMNS = { equipment: 'equipmentId', operator: 'operatorId' } as const;

/** Selects the subject's rows in a table that has both an `equipmentId` and an `operatorId` column. */
export function getSubjectFilter(subject: Subject): { equipmentId: string } | { operatorId: string } {
  return subject.subjectType === 'equipment' ? { equipmentId: subject.subjectId } : { operatorId: subject.subjectId };
}

/** Throws 404 unless `subject` exists and belongs to `ownerUserId`. In a transaction the row stays locked. */
export async function requireOwnSubject(db: Database, ownerUserId: string, subject: Subject): Promise<void> {
  const row = await db
    .selectFrom(SUBJECT_TABLES[subject.subjectType])
    .select('id')
    .where('id', '=', subject.subjectId)
    .where('ownerUserId', '=', ownerUserId)
    .where('deletedAt', 'is', null)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!row) throw createNotFoundError(subject.subjectType, subject.subjectId);
}

/** For a query on the subject's own table. Bookings also cover an operator who was replaced during the job. */
export function hasActiveDispatch(subjectType: Subject['subjectType']): RawBuilder<boolean> {
  return sql`exists (
    select from bookings join dispatches on dispatches.id = bookings.dispatch_id
    where ${sql.ref(`bookings.${BOOKING_COLUMNS[subjectType]}`)} = ${sql.ref(`${SUBJECT_TABLES[subjectType]}.id`)}
      and ${hasActiveStatus}
  )`;
}

export async function requireNoActiveDispatch(transaction: Database, subject: Subject): Promise<void> {
  const dispatchedRow = await transaction
    .selectFrom(SUBJECT_TABLES[subject.subjectType])
    .select('id')
    .where('id', '=', subject.subjectId)
    .where(hasActiveDispatch(subject.subjectType))
    .executeTakeFirst();
  if (!dispatchedRow) return;
  throw new ApiError(
    'usedByActiveDispatch',
    `The ${subject.subjectType} ${subject.subjectId} has a dispatch that is scheduled or in progress.`,
  );
}
