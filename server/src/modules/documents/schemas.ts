import { z } from 'zod';
import { equipmentKindSchema } from '../../domain/equipment.js';
import { dispatchSideSchema } from '../../domain/roles.js';
import { workDetailsSchema } from '../../domain/terms.js';
import { reasonSchema } from '../../http/input-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';

const approvalStatusSchema = z.enum(['draft', 'pending', 'approved', 'rejected']).meta({ id: 'ApprovalStatus' });

export const documentSummarySchema = z
  .object({
    id: z.uuid(),
    dispatchId: z.uuid(),
    docType: z
      .enum(['rentalContract', 'workPlan', 'workReport', 'realNameCard', 'signalmanForm'])
      .meta({ id: 'GeneratedDocType' }),
    version: z.int(),
    standing: z
      .enum(['current', 'proposed', 'superseded', 'void'])
      .meta({ description: 'A proposed contract awaits agreement, and then becomes current or void.' }),
    fileKey: z.uuid().nullable().meta({ description: 'Null while the PDF is pending.' }),
    approval: approvalStatusSchema,
    reportDate: z.iso.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'GeneratedDocSummary' });

const documentActionSchema = z
  .enum(['requestApproval', 'approve', 'reject', 'edit', 'reissue', 'share'])
  .meta({ id: 'GeneratedDocAction' });
export type DocumentAction = z.infer<typeof documentActionSchema>;

export const documentSchema = documentSummarySchema
  .extend({
    siteName: z.string(),
    sha256: z.string().nullable().meta({ description: 'Of the file at fileKey.' }),
    requestedByName: z.string().nullable(),
    requestedAt: z.date().nullable(),
    approverId: z.uuid().nullable(),
    approverName: z.string().nullable(),
    approvedAt: z.date().nullable(),
    rejectedAt: z.date().nullable(),
    rejectReason: z.string().nullable(),
    isSelfApproval: z.boolean(),
    isDispatchCancelled: z.boolean(),
    hasApprover: z.boolean().meta({ description: "False while the requester's company has nobody to ask." }),
    awaitedSide: dispatchSideSchema.nullable().meta({ description: 'Whose signature a proposed contract lacks.' }),
    missingDetails: z.array(workDetailsSchema.keyof()).meta({ description: 'Needed before approval is requested.' }),
    versions: z.array(documentSummarySchema).meta({ description: 'Every version of this document, newest first.' }),
    allowedActions: z.array(documentActionSchema),
  })
  .meta({ id: 'GeneratedDoc' });
export type GeneratedDoc = z.infer<typeof documentSchema>;

/** Names the file that the approver saw. */
export const approvalInputSchema = z.object({ version: z.int(), sha256: z.hash('sha256') });
export type ApprovalInput = z.infer<typeof approvalInputSchema>;

export const rejectionInputSchema = z.object({ version: z.int(), reason: reasonSchema });
export type RejectionInput = z.infer<typeof rejectionInputSchema>;

export const approvalListQuerySchema = pageQuerySchema.extend({
  approval: approvalStatusSchema.exclude(['draft']).default('pending'),
});
export type ApprovalListQuery = z.infer<typeof approvalListQuerySchema>;

const approvalRequestSchema = documentSummarySchema
  .extend({
    siteName: z.string(),
    kind: equipmentKindSchema,
    tonnage: z.number(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    requestedByName: z.string(),
    requestedAt: z.date(),
  })
  .meta({ id: 'ApprovalRequest' });
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const approvalPageSchema = createPageSchema(approvalRequestSchema);
