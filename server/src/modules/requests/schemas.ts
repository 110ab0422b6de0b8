import { z } from 'zod';
import { countDays } from '../../domain/calendar.js';
import { equipmentKindSchema, verificationSchema } from '../../domain/equipment.js';
import { payerSchema } from '../../domain/terms.js';
import {
  allowBlank,
  capacitySchema,
  createParagraphSchema,
  createWonSchema,
  dailyRateSchema,
  dateOrderCheck,
  dateSchema,
  workHoursSchema,
} from '../../http/input-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { DEFAULT_TERMS } from './default-terms.js';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from './radius.js';

export const MAX_HIRE_DAYS = 731;
const MAX_PAYMENT_DAYS = 60;

export const paymentDaysSchema = z.int().min(0).max(MAX_PAYMENT_DAYS);
export const notesSchema = createParagraphSchema(2000);
const radiusKmSchema = z.int().min(1).max(MAX_RADIUS_KM);

export const requestInputSchema = z
  .object({
    siteId: z.uuid(),
    kind: equipmentKindSchema,
    capacity: capacitySchema,
    startDate: dateSchema,
    endDate: dateSchema,
    hours: workHoursSchema,
    offeredRate: dailyRateSchema,
    signalman: z.boolean().optional().meta({ description: 'Defaults to true for a crane.' }),
    notes: notesSchema.default(''),
    radiusKm: radiusKmSchema.default(DEFAULT_RADIUS_KM),
    overtimeRate: allowBlank(createWonSchema(0)).meta({ description: 'Won per hour. Blank is the daily rate ÷ 8.' }),
    paymentDays: paymentDaysSchema.default(DEFAULT_TERMS.paymentDays),
    transportFee: allowBlank(createWonSchema(0)),
    transportPayer: payerSchema.default(DEFAULT_TERMS.transportPayer),
    fuelPayer: payerSchema.default(DEFAULT_TERMS.fuelPayer),
    preferredEquipmentId: z.uuid().optional().meta({ description: 'The radius is widened to reach this unit.' }),
  })
  .check(dateOrderCheck)
  .refine((dates) => !(countDays(dates) > MAX_HIRE_DAYS), { path: ['endDate'], error: 'hirePeriodTooLong' });
export type RequestInput = z.infer<typeof requestInputSchema>;

export const radiusInputSchema = z.object({ radiusKm: radiusKmSchema });

export const candidateQuerySchema = pageQuerySchema.extend({ hideLabelled: z.stringbool().default(false) });
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

export const draftQuerySchema = z.object({
  siteId: z.uuid().optional(),
  equipmentId: z.uuid().optional(),
  sourceRequestId: z.uuid().optional(),
});
export type DraftQuery = z.infer<typeof draftQuerySchema>;

export const unitMatchQuerySchema = z
  .object({ siteId: z.uuid(), startDate: dateSchema, endDate: dateSchema })
  .check(dateOrderCheck);
export type UnitMatchQuery = z.infer<typeof unitMatchQuerySchema>;

export const candidateLabelSchema = z
  .enum(['smallerThanRequested', 'documentExpires', 'ownCompany', 'noOperator'])
  .meta({ id: 'CandidateLabel' });
export type CandidateLabel = z.infer<typeof candidateLabelSchema>;

const unavailableReasonSchema = z
  .enum(['unitNotListed', 'unitKindDiffers', 'unitBooked', 'unitOutsideRadius', 'noEligibleOperator'])
  .meta({ id: 'UnitUnavailableReason' });
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

export const capacityShape = { kind: equipmentKindSchema, capacity: z.string(), tonnage: z.number() };

const candidateSchema = z
  .object({
    equipmentId: z.uuid(),
    ...capacityShape,
    model: z.string(),
    region: z.string(),
    district: z.string(),
    dailyRate: z.int(),
    verification: verificationSchema,
    distanceKm: z.number().meta({ description: 'Rounded to 0.1 km.' }),
    supplierName: z.string(),
    operatorSurname: z.string().nullable(),
    labels: z.array(candidateLabelSchema),
    allowedActions: z.array(z.enum(['sendOffer'])),
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;
export const candidatePageSchema = createPageSchema(candidateSchema);

export const unitMatchSchema = z
  .object({
    radiusKm: z.int().meta({ description: 'The search radius that reaches the unit.' }),
    unavailableReason: unavailableReasonSchema.nullable(),
  })
  .meta({ id: 'UnitMatch' });
export type UnitMatch = z.infer<typeof unitMatchSchema>;

const offerStatusSchema = z.enum(['sent', 'accepted', 'declined', 'withdrawn', 'lapsed']).meta({ id: 'OfferStatus' });

const withdrawalReasonSchema = z
  .enum(['byRequester', 'requestCancelled', 'unitBooked', 'operatorBooked', 'supplyChanged'])
  .meta({ id: 'WithdrawalReason' });

export const offerShape = {
  id: z.uuid(),
  requestId: z.uuid(),
  equipmentId: z.uuid(),
  operatorId: z.uuid(),
  status: offerStatusSchema,
  withdrawalReason: withdrawalReasonSchema.nullable(),
  dailyRate: z.int(),
  sentAt: z.date(),
  lapsesAt: z.date(),
  respondedAt: z.date().nullable(),
  dispatchId: z.uuid().nullable(),
};

const sentOfferSchema = z
  .object({ ...offerShape, ...capacityShape, model: z.string(), supplierName: z.string() })
  .meta({ id: 'SentOffer' });
export type SentOffer = z.infer<typeof sentOfferSchema>;

const timelineEventSchema = z
  .object({
    type: z.enum([
      'requested',
      'offerSent',
      'offerAccepted',
      'offerDeclined',
      'offerWithdrawn',
      'offerLapsed',
      'reopened',
      'cancelled',
      'expired',
    ]),
    occurredAt: z.date(),
  })
  .meta({ id: 'RequestEvent' });
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const requestSummarySchema = z
  .object({
    id: z.uuid(),
    siteId: z.uuid(),
    siteName: z.string(),
    requesterId: z.uuid(),
    ...capacityShape,
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    offeredRate: z.int(),
    status: z.enum(['open', 'offered', 'matched', 'cancelled', 'expired']).meta({ id: 'RequestStatus' }),
    createdAt: z.date(),
  })
  .meta({ id: 'RequestSummary' });
export type RequestSummary = z.infer<typeof requestSummarySchema>;
export const requestPageSchema = createPageSchema(requestSummarySchema);

const optionalTermsShape = {
  hours: z.string(),
  notes: z.string(),
  overtimeRate: z.int().nullable(),
  paymentDays: z.int(),
  transportFee: z.int(),
  transportPayer: payerSchema,
  fuelPayer: payerSchema,
};

export const requesterActionSchema = z.enum(['sendOffer', 'widenRadius', 'withdrawOffer', 'cancel', 'requestAgain']);

export const requestSchema = z
  .object({
    ...requestSummarySchema.shape,
    ...optionalTermsShape,
    signalman: z.boolean(),
    radiusKm: z.int(),
    widerRadiiKm: z.array(z.int()).meta({ description: 'The radii to propose for widening, narrowest first.' }),
    preferredUnit: z
      .object({
        candidate: z.union([candidateSchema, z.null()]),
        unavailableReason: unavailableReasonSchema.nullable(),
      })
      .nullable()
      .meta({ description: 'Present while the request is open and that unit has had no offer.' }),
    offers: z.array(sentOfferSchema).meta({ description: 'Newest first.' }),
    timeline: z.array(timelineEventSchema).meta({ description: 'Oldest first.' }),
    allowedActions: z.array(requesterActionSchema),
  })
  .meta({ id: 'DispatchRequest' });
export type RequestDetail = z.infer<typeof requestSchema>;

export const createdRequestSchema = z.object({ ...requestSchema.shape, candidates: candidatePageSchema });
export type CreatedRequest = z.infer<typeof createdRequestSchema>;

export const requestDraftSchema = z
  .object({
    siteId: z.uuid().nullable(),
    startDate: z.iso.date(),
    kind: equipmentKindSchema,
    tonnage: z.number().nullable(),
    offeredRate: z.int().nullable(),
    signalman: z.boolean(),
    ...optionalTermsShape,
    preferredUnit: z.object({ id: z.uuid(), model: z.string(), supplierName: z.string() }).nullable(),
    isPreferredUnitUnlisted: z.boolean().meta({ description: 'The unit that was asked for is no longer listed.' }),
  })
  .meta({ id: 'RequestDraft' });
export type RequestDraft = z.infer<typeof requestDraftSchema>;
