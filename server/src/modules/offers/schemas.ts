import { z } from 'zod';
import { guaranteeTypeSchema, hireTermsSchema } from '../../domain/terms.js';
import { allowBlank, dailyRateSchema } from '../../http/input-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { candidateLabelSchema, capacityShape, offerShape } from '../requests/schemas.js';

export const offerInputSchema = z.object({
  equipmentId: z.uuid(),
  dailyRate: allowBlank(dailyRateSchema).meta({ description: "Defaults to the request's offered rate." }),
  confirmedLabels: z.array(candidateLabelSchema).default([]).meta({ description: 'Must cover every current label.' }),
});
export type OfferInput = z.infer<typeof offerInputSchema>;

export const acceptanceInputSchema = z.object({
  operatorId: z.uuid().optional().meta({ description: 'Defaults to the operator that the offer names.' }),
});
export type AcceptanceInput = z.infer<typeof acceptanceInputSchema>;

export const acceptanceSchema = z.object({ dispatchId: z.uuid() }).meta({ id: 'Acceptance' });
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const offerQuerySchema = pageQuerySchema.extend({ state: z.enum(['open', 'closed']).default('open') });
export type OfferQuery = z.infer<typeof offerQuerySchema>;

export const supplierActionSchema = z.enum(['accept', 'decline']);

const offerSummarySchema = z
  .object({
    ...offerShape,
    site: z.object({ name: z.string(), region: z.string(), district: z.string() }),
    equipment: z.object({ ...capacityShape, model: z.string(), plateNo: z.string() }),
    distanceKm: z.number(),
    terms: hireTermsSchema,
    dayCount: z.int(),
    estimatedTotal: z.int().meta({ description: 'Calendar days × daily rate, excluding VAT.' }),
    allowedActions: z.array(supplierActionSchema),
  })
  .meta({ id: 'OfferSummary' });
export type OfferSummary = z.infer<typeof offerSummarySchema>;
export const offerPageSchema = createPageSchema(offerSummarySchema);

export const eligibleOperatorSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  documentsValidUntil: z.iso.date().nullable(),
});

export const offerSchema = z
  .object({
    ...offerSummarySchema.shape,
    siteAddress: z.string(),
    guaranteeType: guaranteeTypeSchema,
    requestedTonnage: z.number(),
    requester: z.object({ companyName: z.string(), bizRegNo: z.string(), completedDispatchCount: z.int() }),
    eligibleOperators: z.array(eligibleOperatorSchema).meta({ description: 'Empty once the offer is closed.' }),
  })
  .meta({ id: 'Offer' });
export type OfferDetail = z.infer<typeof offerSchema>;
