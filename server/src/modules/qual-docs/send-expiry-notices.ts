import { sql } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { hasIdIn } from '../../db/id-lookup.js';
import { addCalendarDays } from '../../domain/calendar.js';
import { runInBatches } from '../../jobs/batches.js';
import { createAppLink } from '../../mail/app-link.js';
import { notifyUsers } from '../accounts/notify-users.js';
import { getCompanyContactId } from '../companies/read-members.js';
import { hasActiveStatus } from '../dispatches/status.js';
import { createExpiryMail, type ExpiryNotice } from './expiry-mail.js';
import { EXPIRY_WARNING_DAYS } from './verification.js';

/** In dispatches, each of which has at most six documents. */
const BATCH_SIZE = 100;

interface ExpiringDocument extends ExpiryNotice {
  dispatchId: string;
  qualDocId: string;
  supplierId: string;
  requesterId: string;
  requesterCompanyId: string;
}

/** Removes one batch from `expiry_checks`, to which triggers add each changed dispatch. */
async function takeDueDispatchIds(transaction: Database, today: string): Promise<string[]> {
  const dueChecks = transaction
    .selectFrom('expiryChecks')
    .select('id')
    .where('dueOn', '<=', today)
    .orderBy('dueOn')
    .limit(BATCH_SIZE);
  const checks = await transaction
    .deleteFrom('expiryChecks')
    .where(hasIdIn(dueChecks))
    .returning('dispatchId')
    .execute();
  return checks.map(({ dispatchId }) => dispatchId);
}

function listExpiringDocuments(db: Database, dispatchIds: string[], today: string): Promise<ExpiringDocument[]> {
  return db
    .selectFrom('dispatches')
    .innerJoin('qualDocs', (join) =>
      join.on(sql<boolean>`qual_docs.subject_id = any(array[dispatches.equipment_id, dispatches.operator_id])`),
    )
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .leftJoin('equipment', 'equipment.id', 'qualDocs.subjectId')
    .leftJoin('operators', 'operators.id', 'qualDocs.subjectId')
    .select([
      'dispatches.id as dispatchId',
      'dispatches.supplierId',
      'dispatches.requesterId',
      'dispatches.requesterCompanyId',
      'qualDocs.id as qualDocId',
      'qualDocs.docType',
      'qualDocs.expiresOn',
      'sites.name as siteName',
      sql<string>`coalesce(equipment.plate_no, operators.name)`.as('subjectName'),
      sql<boolean>`qual_docs.expires_on < ${today}`.as('hasExpired'),
    ])
    .where('dispatches.id', 'in', dispatchIds)
    .where(hasActiveStatus)
    .where('qualDocs.retiredAt', 'is', null)
    .whereRef('qualDocs.expiresOn', '<', 'dispatches.endDate')
    .$narrowType<{ expiresOn: string }>()
    .execute();
}

/** Does nothing when this notice was sent before. */
async function sendNotice(context: AppContext, transaction: Database, notice: ExpiringDocument): Promise<void> {
  const { dispatchId, qualDocId, hasExpired } = notice;
  const insertedRow = await transaction
    .insertInto('expiryNotices')
    .values({ dispatchId, qualDocId, hasExpired })
    .onConflict((conflict) => conflict.doNothing())
    .returning('qualDocId')
    .executeTakeFirst();
  if (!insertedRow) return;

  const contactId = await getCompanyContactId(transaction, notice.requesterCompanyId, notice.requesterId);
  await notifyUsers(context, transaction, [notice.supplierId, contactId], {
    template: 'documentExpiry',
    createContent: (language) => ({
      ...createExpiryMail(notice, language),
      link: createAppLink(context.config, language, { resource: 'dispatches', id: dispatchId }),
    }),
  });
}

/** Sends the notice that is due, if any, and queues a check for the date of the next one. */
async function checkDocument(context: AppContext, transaction: Database, document: ExpiringDocument): Promise<void> {
  const { dispatchId, expiresOn, hasExpired } = document;
  const warningDate = addCalendarDays(expiresOn, -EXPIRY_WARNING_DAYS);
  const isNoticeDue = warningDate <= getToday(context.clock);
  if (isNoticeDue) await sendNotice(context, transaction, document);
  if (hasExpired) return;
  const dueOn = isNoticeDue ? addCalendarDays(expiresOn, 1) : warningDate;
  await transaction.insertInto('expiryChecks').values({ dispatchId, dueOn }).execute();
}

/** E-mails both sides of a dispatch about a document that expires before its last day: once ahead, and once after. */
export function sendExpiryNotices(context: AppContext): Promise<void> {
  const today = getToday(context.clock);
  return runInBatches(
    context.db,
    (transaction) => takeDueDispatchIds(transaction, today),
    async (transaction, dispatchIds) => {
      for (const document of await listExpiringDocuments(transaction, dispatchIds, today)) {
        await checkDocument(context, transaction, document);
      }
    },
  );
}
