import { selectColleagueIds } from '../companies/read-members.js';
import { getDispatchAccess, getOppositeSide, isDispatchParty } from '../dispatches/access.js';
import { ACTIVE_STATUSES } from '../dispatches/status.js';
import { listOpenFilingDeadlines } from '../guarantees/filing-deadline.js';
import { selectDispatches } from './dispatch-query.js';
import type { Task } from './schemas.js';
import { MAX_TASKS_PER_SOURCE, type TaskQuery } from './task-source.js';

export async function listRevisionTasks({ db, user }: TaskQuery): Promise<Task[]> {
  const rows = await selectDispatches(db)
    .innerJoin('dispatchTerms', 'dispatchTerms.dispatchId', 'dispatches.id')
    .select(['dispatchTerms.id as termsId', 'proposedBy', 'supplierId', 'requesterCompanyId'])
    .where(isDispatchParty(user))
    .where('dispatchTerms.status', '=', 'proposed')
    .orderBy('effectiveFrom')
    .execute();
  return rows
    .filter((row) => getDispatchAccess(user, row).actors.includes(getOppositeSide(row.proposedBy)))
    .map((row) => ({ ...row, type: 'answerRevision', id: `answerRevision:${row.termsId}` }));
}

export async function listApprovalTasks({ db, user }: TaskQuery): Promise<Task[]> {
  const rows = await selectDispatches(db)
    .innerJoin('generatedDocs', 'generatedDocs.dispatchId', 'dispatches.id')
    .select(['generatedDocs.id as documentId', 'docType'])
    .where('approvalCompanyId', '=', user.companyId)
    .where('approval', '=', 'pending')
    .orderBy('requestedAt')
    .execute();
  return rows.map((row) => ({ ...row, type: 'approveDocument', id: `approveDocument:${row.documentId}` }));
}

/**
 * A rejected document goes back to whoever asked for its approval, until a new version exists or the job ends. Once they
 * have left the company, it goes to every requester.
 */
export async function listRejectionTasks({ db, user }: TaskQuery): Promise<Task[]> {
  const colleagueIds = selectColleagueIds(db, user);
  const rows = await selectDispatches(db)
    .innerJoin('generatedDocs', 'generatedDocs.dispatchId', 'dispatches.id')
    .select(['generatedDocs.id as documentId', 'docType'])
    .where('approvalCompanyId', '=', user.companyId)
    .where('dispatches.status', 'in', ACTIVE_STATUSES)
    .where('requestedBy', 'not in', colleagueIds)
    .where('approval', '=', 'rejected')
    .where('standing', '=', 'current')
    // A confirmed work report is locked, so there is nothing to revise.
    .where('docType', '<>', 'workReport')
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('generatedDocs as proposal')
            .whereRef('proposal.dispatchId', '=', 'generatedDocs.dispatchId')
            .whereRef('proposal.docType', '=', 'generatedDocs.docType')
            .where('proposal.standing', '=', 'proposed'),
        ),
      ),
    )
    .orderBy('rejectedAt')
    .execute();
  return rows.map((row) => ({ ...row, type: 'reviseDocument', id: `reviseDocument:${row.documentId}` }));
}

export async function listGuaranteeTasks({ db, user, today }: TaskQuery): Promise<Task[]> {
  const filings = await listOpenFilingDeadlines(db, user.id, today);
  return filings
    .slice(0, MAX_TASKS_PER_SOURCE)
    .map((filing) => ({ ...filing, type: 'fileGuarantee', id: `fileGuarantee:${filing.dispatchId}` }));
}
