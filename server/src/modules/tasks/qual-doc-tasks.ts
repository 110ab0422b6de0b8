import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB, SubjectType } from '../../db/generated/schema.js';
import { addCalendarDays, countDaysBetween, getSeoulInstant } from '../../domain/calendar.js';
import type { QualDocType } from '../../domain/equipment.js';
import { EXPIRY_WARNING_DAYS } from '../qual-docs/verification.js';
import type { ExpiryReminder, Task } from './schemas.js';
import { MAX_TASKS_PER_SOURCE, type TaskQuery } from './task-source.js';

/** Days left at each reminder. -1 is the first day on which the document is expired. */
const REMINDER_DAYS = [EXPIRY_WARNING_DAYS, 7, 1, -1];
const REMINDER_TIME = '09:00';
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

interface OwnedDocument {
  id: string;
  subjectType: SubjectType;
  subjectId: string;
  subjectName: string;
  docType: QualDocType;
  expiresOn: string | null;
}

type SubjectTables = DB & { subjects: { id: string; name: string; documentsValidUntil: string | null } };

/** The current documents of the user's units and operators, earliest expiry first. */
function selectOwnedDocuments({
  db,
  user,
}: TaskQuery): SelectQueryBuilder<SubjectTables, 'qualDocs' | 'subjects', OwnedDocument> {
  const subjects = sql<SubjectTables['subjects']>`(
    select id, plate_no as name, documents_valid_until from equipment
    where owner_user_id = ${user.id} and deleted_at is null
    union all
    select id, name, documents_valid_until from operators
    where owner_user_id = ${user.id} and deleted_at is null
  )`;
  return db
    .selectFrom('qualDocs')
    .innerJoin(subjects.as('subjects'), 'subjects.id', 'qualDocs.subjectId')
    .select(['qualDocs.id', 'subjectType', 'subjectId', 'subjects.name as subjectName', 'docType', 'expiresOn'])
    .where('retiredAt', 'is', null)
    .orderBy('expiresOn')
    .orderBy('qualDocs.id');
}

/** A document that is both due for renewal and unmasked gives one task: the renewal replaces it. */
export async function listQualDocTasks(query: TaskQuery): Promise<Task[]> {
  const lastWarnedDate = addCalendarDays(query.today, EXPIRY_WARNING_DAYS);
  const subjectsAwaitingReview = query.db
    .selectFrom('files')
    .innerJoin('qualDocs', 'qualDocs.fileKey', 'files.key')
    .select('subjectId')
    .where((builder) => builder.and({ ownerUserId: query.user.id, maskStatus: 'needsReview' }));
  const rows = await selectOwnedDocuments(query)
    .innerJoin('files', 'files.key', 'qualDocs.fileKey')
    // Implied by the next condition, but spares a large fleet's other subjects the lookups of documents and files.
    .where((builder) =>
      builder('documentsValidUntil', '<=', lastWarnedDate).or('subjects.id', 'in', subjectsAwaitingReview),
    )
    .where((builder) => builder('expiresOn', '<=', lastWarnedDate).or('maskStatus', '=', 'needsReview'))
    .limit(MAX_TASKS_PER_SOURCE)
    .execute();
  return rows.map(({ id, expiresOn, ...row }) =>
    expiresOn !== null && expiresOn <= lastWarnedDate
      ? { ...row, type: 'renewQualDoc', id: `renewQualDoc:${id}`, daysLeft: countDaysBetween(query.today, expiresOn) }
      : { ...row, type: 'reviewQualDoc', id: `reviewQualDoc:${id}` },
  );
}

export async function listExpiryReminders(query: TaskQuery): Promise<ExpiryReminder[]> {
  const rows = await selectOwnedDocuments(query)
    .where('documentsValidUntil', 'is not', null)
    .where('expiresOn', '>=', addCalendarDays(query.today, -1))
    .$narrowType<{ expiresOn: string }>()
    .limit(MAX_REMINDER_COUNT)
    .execute();
  return rows
    .flatMap(({ id, expiresOn, ...row }) =>
      REMINDER_DAYS.map((daysLeft) => ({
        ...row,
        id: `expiry:${id}:${expiresOn}:${daysLeft}`,
        daysLeft,
        remindAt: getSeoulInstant(addCalendarDays(expiresOn, -daysLeft), REMINDER_TIME),
      })),
    )
    .filter(({ remindAt }) => remindAt > query.now)
    .sort((first, second) => first.remindAt.getTime() - second.remindAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
