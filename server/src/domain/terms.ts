import { z } from 'zod';
import { equipmentKindSchema } from './equipment.js';

export const payerSchema = z.enum(['lessee', 'lessor']).meta({ id: 'Payer' });

export const guaranteeTypeSchema = z
  .enum(['perSite', 'perContract', 'directPayment', 'none', 'unknown'])
  .meta({ id: 'GuaranteeType' });
export type GuaranteeType = z.infer<typeof guaranteeTypeSchema>;

/** The negotiable part of a contract. Amounts are integer won, excluding VAT. */
export const hireTermsSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    hours: z.string().meta({ example: '08:00-17:00' }),
    dailyRate: z.int(),
    overtimeRate: z.int().meta({ description: 'Won per hour.' }),
    paymentDays: z.int(),
    transportFee: z.int(),
    transportPayer: payerSchema,
    fuelPayer: payerSchema,
    signalman: z.boolean(),
    notes: z.string(),
  })
  .meta({ id: 'HireTerms' });
export type HireTerms = z.infer<typeof hireTermsSchema>;

const contractPartySchema = z
  .object({
    companyName: z.string(),
    bizRegNo: z.string(),
    representativeName: z.string().nullable(),
    address: z.string().nullable(),
    contactName: z.string(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'ContractParty' });
export type ContractParty = z.infer<typeof contractPartySchema>;

/** Everything that a contract states, frozen when it is signed. Later edits to the source rows do not change it. */
export const termsSnapshotSchema = z
  .object({
    lessor: contractPartySchema,
    lessee: contractPartySchema,
    site: z.object({
      name: z.string(),
      address: z.string(),
      clientName: z.string().nullable(),
      managerName: z.string(),
      managerPhone: z.string(),
      guaranteeType: guaranteeTypeSchema,
      guarantor: z.string().nullable(),
      guaranteeNo: z.string().nullable(),
    }),
    equipment: z.object({
      kind: equipmentKindSchema,
      model: z.string(),
      tonnage: z.number(),
      plateNo: z.string(),
      inspectionExpiresOn: z.iso.date().nullable(),
      insuranceExpiresOn: z.iso.date().nullable(),
    }),
    operator: z.object({ id: z.uuid(), name: z.string(), phone: z.string().nullable() }),
    hire: hireTermsSchema,
  })
  .meta({ id: 'TermsSnapshot' });
export type TermsSnapshot = z.infer<typeof termsSnapshotSchema>;

export const signalMethodSchema = z.enum(['hand', 'radio', 'whistle']).meta({ id: 'SignalMethod' });

/** The facts that only the site knows, for the work plan and the signalman form. `null` means not yet supplied. */
export const workDetailsSchema = z
  .object({
    workDescription: z.string().nullable(),
    groundCondition: z.string().nullable(),
    travelRoute: z.string().nullable(),
    workMethod: z.string().nullable(),
    supervisorName: z.string().nullable(),
    signalmanName: z.string().nullable(),
    signalmanCompany: z.string().nullable(),
    signalmanPhone: z.string().nullable(),
    signalMethods: z.array(signalMethodSchema),
  })
  .meta({ id: 'WorkDetails' });
export type WorkDetails = z.infer<typeof workDetailsSchema>;
