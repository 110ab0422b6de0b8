import { z } from 'zod';
import { guaranteeTypeSchema } from '../../domain/terms.js';
import {
  allowBlank,
  createLineSchema,
  districtCodeSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
} from '../../http/input-schemas.js';

export const siteInputSchema = z
  .object({
    name: createLineSchema(80).min(1),
    address: createLineSchema(200).min(1),
    district: districtCodeSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    managerName: createLineSchema(40).min(1),
    managerPhone: phoneSchema,
    clientName: allowBlank(createLineSchema(80)),
    guaranteeType: guaranteeTypeSchema.default('unknown'),
    guarantor: allowBlank(createLineSchema(80)),
    guaranteeNo: allowBlank(createLineSchema(60)),
  })
  .meta({ id: 'SiteInput' });
export type SiteInput = z.output<typeof siteInputSchema>;

export const siteSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    region: z.string(),
    district: z.string(),
    managerName: z.string(),
    managerPhone: z.string(),
    clientName: z.string().nullable(),
    guaranteeType: guaranteeTypeSchema,
    guarantor: z.string().nullable(),
    guaranteeNo: z.string().nullable(),
    createdBy: z.uuid(),
    createdAt: z.date(),
    activeDispatchCount: z.int().meta({ description: 'Dispatches that are scheduled or in progress.' }),
    openRequestCount: z.int().meta({ description: 'Unmatched requests, which deleting the site cancels.' }),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .meta({ id: 'Site' });
export type Site = z.infer<typeof siteSchema>;
