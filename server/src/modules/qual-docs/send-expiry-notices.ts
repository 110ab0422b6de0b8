import { sql } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { addCalendarDays } from '../../domain/calendar.js';
import { createAppLink } from '../../mail/app-link.js';
import { notifyUsers } from '../accounts/notify-users.js';
import { getCompanyContactId } from '../companies/read-members.js';
import { hasActiveStatus } from '../dispatches/status.js';
import { createExpiryMail, type ExpiryNotice } from './expiry-mail.js';
import { EXPIRY_WARNING_DAYS } from './verification.js';

const BATCH_SIZE = 500;

interface DueNotice extends ExpiryNotice {
  dispatchId: string;
  qualDocId: string;
  supplierId: string;
  requesterId: string;
  requesterCompanyId: string;
}

function listDueNotices(db: Database, today: string): Promise<DueNotice[]> {
  const hasExpired = sql<boolean>`(qual_docs.expires_on < ${today})`;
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
      hasExpired.as('hasExpired'),
    ])
    .where(hasActiveStatus)
    .where('qualDocs.retiredAt', 'is', null)
    .where('qualDocs.expiresOn', '<=', addCalendarDays(today, EXPIRY_WARNING_DAYS))
    .whereRef('qualDocs.expiresOn', '<', 'dispatches.endDate')
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('expiryNotices')
            .select('expiryNotices.qualDocId')
            .whereRef('expiryNotices.qualDocId', '=', 'qualDocs.id')
            .whereRef('expiryNotices.dispatchId', '=', 'dispatches.id')
            .where('expiryNotices.hasExpired', '=', hasExpired),
        ),
      ),
    )
    .limit(BATCH_SIZE)
    .$narrowType<{ expiresOn: string }>()
    .execute();
}

async function sendNotice(context: AppContext, transaction: Database, notice: DueNotice): Promise<void> {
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
      link: createAppLink(language, `dispatches/${dispatchId}`),
    }),
  });
}

/** E-mails both sides of a dispatch about a document that expires before its last day: once ahead, and once after. */
export async function sendExpiryNotices(context: AppContext): Promise<void> {
  let batch: DueNotice[];
  do {
    batch = await listDueNotices(context.db, getToday(context.clock));
    for (const notice of batch) {
      await runInTransaction(context.db, (transaction) => sendNotice(context, transaction, notice));
    }
  } while (batch.length === BATCH_SIZE);
}
