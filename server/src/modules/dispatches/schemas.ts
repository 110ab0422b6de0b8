import { z } from 'zod';
import { equipmentKindSchema, qualDocTypeSchema } from '../../domain/equipment.js';
import { dispatchSideSchema } from '../../domain/roles.js';
import {
  hireTermsSchema,
  payerSchema,
  signalMethodSchema,
  termsSnapshotSchema,
  workDetailsSchema,
} from '../../domain/terms.js';
import {
  allowBlank,
  createLineSchema,
  createParagraphSchema,
  createWonSchema,
  dailyRateSchema,
  dateSchema,
  phoneSchema,
  reasonSchema,
  workHoursSchema,
} from '../../http/input-schemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { documentSummarySchema } from '../documents/schemas.js';
import { eligibleOperatorSchema } from '../offers/schemas.js';
import { notesSchema, paymentDaysSchema } from '../requests/schemas.js';

const dispatchStatusSchema = z
  .enum(['scheduled', 'inProgress', 'completed', 'cancelled'])
  .meta({ id: 'DispatchStatus' });

export const dispatchListQuerySchema = pageQuerySchema.extend({ status: dispatchStatusSchema.optional() });
export type DispatchListQuery = z.infer<typeof dispatchListQuerySchema>;

const dispatchBaseSchema = z.object({
  id: z.uuid(),
  status: dispatchStatusSchema,
  startDate: z.iso.date(),
  endDate: z.iso.date().meta({ description: 'Earlier than the end date of the terms after an early finish.' }),
  sides: z.array(dispatchSideSchema).meta({ description: "The caller's sides. One account can have both." }),
  documentsPending: z.boolean(),
  createdAt: z.date(),
});

export const dispatchSummarySchema = dispatchBaseSchema
  .extend({
    kind: equipmentKindSchema,
    capacity: z.string(),
    tonnage: z.number(),
    siteName: z.string(),
    supplierCompanyName: z.string(),
    requesterCompanyName: z.string(),
    proposedBy: dispatchSideSchema.nullable().meta({ description: 'The side whose revision awaits agreement.' }),
  })
  .meta({ id: 'DispatchSummary' });
export type DispatchSummary = z.infer<typeof dispatchSummarySchema>;

export const termsFieldSchema = z
  .enum([...hireTermsSchema.keyof().options, ...termsSnapshotSchema.omit({ hire: true }).keyof().options])
  .meta({ id: 'TermsField' });
export type TermsField = z.infer<typeof termsFieldSchema>;

const revisionSchema = z.object({
  id: z.uuid(),
  status: z.enum(['proposed', 'agreed', 'declined', 'withdrawn', 'lapsed']),
  proposedBy: dispatchSideSchema,
  proposalReason: z.string().nullable(),
  declineReason: z.string().nullable(),
  effectiveFrom: z.iso.date(),
  terms: termsSnapshotSchema,
  changedFields: z.array(termsFieldSchema),
  createdAt: z.date(),
  allowedActions: z.array(z.enum(['agree', 'decline', 'withdraw', 'lapse'])),
});
export type Revision = z.infer<typeof revisionSchema>;

const dispatchActionSchema = z
  .enum(['cancel', 'finishEarly', 'revise', 'changeStartDate', 'changeOperator', 'editWorkDetails', 'requestAgain'])
  .meta({ id: 'DispatchAction' });
export type DispatchAction = z.infer<typeof dispatchActionSchema>;

export const dispatchSchema = dispatchBaseSchema
  .extend({
    requestId: z.uuid(),
    siteId: z.uuid(),
    equipmentId: z.uuid(),
    operatorId: z.uuid(),
    supplierId: z.uuid(),
    requesterId: z.uuid(),
    contractDocId: z.uuid(),
    terms: termsSnapshotSchema,
    hasDefaultOvertimeRate: z.boolean().meta({ description: 'True when it follows the daily rate.' }),
    revision: z.int().meta({ description: '1 for the terms of the accepted offer.' }),
    effectiveFrom: z.iso.date(),
    latestProposal: revisionSchema.nullable().meta({ description: 'The newest revision, unless it was agreed.' }),
    workDetails: workDetailsSchema,
    requiredDetails: z.array(workDetailsSchema.keyof()).meta({ description: 'Needed before approval is requested.' }),
    documents: z.array(documentSummarySchema),
    expiringQualDocs: z.array(
      z.object({ docType: qualDocTypeSchema, expiresOn: z.iso.date(), isExpired: z.boolean() }),
    ),
    // `.nullable()` on a named schema generates an `allOf` that excludes null.
    endedBy: z.union([dispatchSideSchema, z.null()]),
    endedAt: z.date().nullable(),
    endReason: z.string().nullable(),
    allowedActions: z.array(dispatchActionSchema),
  })
  .meta({ id: 'Dispatch' });
export type Dispatch = z.infer<typeof dispatchSchema>;

export const requiredReasonSchema = z.object({ reason: reasonSchema });
export const optionalReasonSchema = z.object({ reason: allowBlank(reasonSchema) });

const detailSchema = allowBlank(createParagraphSchema(500));
const nameSchema = allowBlank(createLineSchema(50));

export const workDetailsInputSchema = z.object({
  workDescription: detailSchema,
  groundCondition: detailSchema,
  travelRoute: detailSchema,
  workMethod: detailSchema,
  supervisorName: nameSchema,
  signalmanName: nameSchema,
  signalmanCompany: nameSchema,
  signalmanPhone: allowBlank(phoneSchema),
  signalMethods: z
    .array(signalMethodSchema)
    .overwrite((methods) => signalMethodSchema.options.filter((method) => methods.includes(method)))
    .default([]),
});

/** An absent field keeps its current value, except that a default overtime rate follows the daily rate. */
export const revisionInputSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    hours: workHoursSchema,
    dailyRate: dailyRateSchema,
    overtimeRate: createWonSchema(0).nullable().meta({ description: 'Null means the daily rate divided by 8.' }),
    paymentDays: paymentDaysSchema,
    transportFee: createWonSchema(0),
    transportPayer: payerSchema,
    fuelPayer: payerSchema,
    signalman: z.boolean(),
    notes: notesSchema,
    operatorId: z.uuid(),
  })
  .partial()
  .extend(optionalReasonSchema.shape);
export type RevisionInput = z.infer<typeof revisionInputSchema>;

export const replacementOperatorsSchema = z.object({
  items: z.array(eligibleOperatorSchema),
});
