import type { Database } from '../../db/database.js';
import type { ApprovalStatus } from '../../db/generated/schema.js';
import type { StatusMachine } from '../../domain/status-machine.js';
import type { DispatchActor } from '../dispatches/access.js';

export const APPROVAL_MACHINE: StatusMachine<
  'requestApproval' | 'approve' | 'reject' | 'recall',
  ApprovalStatus,
  DispatchActor | 'system'
> = {
  requestApproval: { from: ['draft'], to: 'pending', by: ['requester'] },
  approve: { from: ['pending'], to: 'approved', by: ['approver'] },
  reject: { from: ['pending'], to: 'rejected', by: ['approver'] },
  recall: { from: ['pending'], to: 'draft', by: ['system'] },
};

/** Takes documents out of the Approvals inbox when they are superseded or their dispatch is cancelled. */
export async function recallApprovalRequests(
  transaction: Database,
  filter: { id: string } | { dispatchId: string },
): Promise<void> {
  const { from, to } = APPROVAL_MACHINE.recall;
  await transaction
    .updateTable('generatedDocs')
    .set({ approval: to, approvalCompanyId: null, requestedBy: null, requestedAt: null })
    .where((builder) => builder.and(filter))
    .where('approval', 'in', from)
    .execute();
}
