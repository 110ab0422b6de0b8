import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { closeCompany, renameUnregisteredCompany } from '../companies/close-company.js';
import { lockCompany } from '../companies/company.js';
import { releaseMembership } from '../companies/membership.js';
import { hasColleagues } from '../companies/read-members.js';
import { ACTIVE_STATUSES } from '../dispatches/status.js';
import { deleteFleetOfUser } from '../equipment/delete-fleet.js';
import { closeOpenWorkOfUser } from '../requests/cancel-requests.js';
import { listUnpaidStatements } from '../statements/list-unpaid-statements.js';
import { requirePassword } from './credentials.js';
import type { DeletionPreview } from './schemas.js';
import { revokeUserAccess } from './sessions.js';

const ANONYMOUS_NAME = '탈퇴한 사용자';
const PREVIEWED_STATEMENT_LIMIT = 20;

/** For the last member, every dispatch of the company counts. Those of a former company never do. */
async function countActiveDispatches(db: Database, user: CurrentUser): Promise<number> {
  const requesterId = (await hasColleagues(db, user)) ? user.id : undefined;
  const { dispatchCount } = await db
    .selectFrom('dispatches')
    .select(({ fn }) => fn.countAll<number>().as('dispatchCount'))
    .where((builder) =>
      builder('supplierId', '=', user.id).or(builder.and({ requesterCompanyId: user.companyId, requesterId })),
    )
    .where('status', 'in', ACTIVE_STATUSES)
    .executeTakeFirstOrThrow();
  return dispatchCount;
}

/** Nobody could confirm these reports after the company's last member is deleted, so they would never be billed. */
async function countReportsToConfirm(db: Database, user: CurrentUser): Promise<number> {
  if (await hasColleagues(db, user)) return 0;
  const { reportCount } = await db
    .selectFrom('workReports')
    .select(({ fn }) => fn.countAll<number>().as('reportCount'))
    .where((builder) => builder.and({ requesterCompanyId: user.companyId, status: 'submitted' }))
    .where('submittedBy', '<>', user.id)
    .executeTakeFirstOrThrow();
  return reportCount;
}

async function requireNoUnfinishedWork(transaction: Database, user: CurrentUser): Promise<void> {
  const dispatchCount = await countActiveDispatches(transaction, user);
  if (dispatchCount > 0) {
    throw new ApiError('accountHasActiveDispatch', `${dispatchCount} dispatches are scheduled or in progress.`);
  }
  const reportCount = await countReportsToConfirm(transaction, user);
  if (reportCount > 0) {
    throw new ApiError('accountHasReportsToConfirm', `${reportCount} work reports await the company's confirmation.`);
  }
}

export async function previewDeletion(context: AppContext, user: CurrentUser): Promise<DeletionPreview> {
  const [activeDispatchCount, unconfirmedReportCount, receivables, payables] = await Promise.all([
    countActiveDispatches(context.db, user),
    countReportsToConfirm(context.db, user),
    listUnpaidStatements(context, user, { side: 'supplier', limit: PREVIEWED_STATEMENT_LIMIT }),
    listUnpaidStatements(context, user, { side: 'requester', limit: PREVIEWED_STATEMENT_LIMIT }),
  ]);
  // A dispatch of the user's own unit to their own site is on both sides.
  const payablesToOthers = payables.items.filter((statement) => statement.supplierId !== user.id);
  return { activeDispatchCount, unconfirmedReportCount, unpaidStatements: [...receivables.items, ...payablesToOthers] };
}

/** The row remains, because contracts, signatures and download records refer to it. */
async function anonymizeUser({ clock }: AppContext, transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({
      authId: userId,
      displayName: ANONYMOUS_NAME,
      phone: null,
      email: null,
      passwordHash: null,
      roles: [],
      deletedAt: clock.getNow(),
    })
    .where('id', '=', userId)
    .execute();
  await renameUnregisteredCompany(transaction, userId, ANONYMOUS_NAME);
  // Stored responses repeat names and phone numbers.
  await transaction.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
}

export async function deleteAccount(context: AppContext, user: CurrentUser, password: string): Promise<void> {
  await requirePassword(context, user.id, password);
  await runInTransaction(context.db, async (transaction) => {
    await lockCompany(transaction, user);
    await requireNoUnfinishedWork(transaction, user);
    await anonymizeUser(context, transaction, user.id);
    await revokeUserAccess(transaction, user.id);
    await deleteFleetOfUser(context, transaction, user.id);
    await closeOpenWorkOfUser(context, transaction, user);
    await releaseMembership(context, transaction, user.id);
    if (!(await hasColleagues(transaction, user))) await closeCompany(context, transaction, user.companyId);
    // An offer may have been accepted before its request was locked above.
    await requireNoUnfinishedWork(transaction, user);
  });
}
