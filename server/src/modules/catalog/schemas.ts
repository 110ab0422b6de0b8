import { z } from 'zod';
import { equipmentKindSchema, qualDocTypeSchema, verificationSchema } from '../../domain/equipment.js';
import { dateOrderCheck, dateSchema, districtCodeSchema, provinceCodeSchema } from '../../http/input-schemas.js';
import { pageQuerySchema } from '../../http/pagination.js';

const tonnageSchema = z.coerce.number().min(0).max(10_000);

const filterShape = {
  kind: equipmentKindSchema.optional(),
  minTonnage: tonnageSchema.optional().meta({ description: 'Inclusive.' }),
  maxTonnage: tonnageSchema.optional().meta({ description: 'Inclusive.' }),
  startDate: dateSchema.optional().meta({ description: 'Keeps the units that are free on every day of the range.' }),
  endDate: dateSchema.optional().meta({ description: 'If only one date is given, the range is that day.' }),
};

export const catalogFilterSchema = z.object(filterShape).check(dateOrderCheck);
export type CatalogFilter = z.infer<typeof catalogFilterSchema>;

export const catalogListQuerySchema = z
  .object({
    ...filterShape,
    ...pageQuerySchema.shape,
    region: provinceCodeSchema.optional(),
    district: districtCodeSchema.optional(),
  })
  .check(dateOrderCheck);
export type CatalogListQuery = z.infer<typeof catalogListQuerySchema>;

const countsByCodeSchema = z.record(z.string(), z.int());

export const equipmentCountsSchema = z
  .object({
    total: z.int(),
    byKind: countsByCodeSchema,
    byRegion: countsByCodeSchema,
    byDistrict: countsByCodeSchema,
  })
  .meta({ id: 'EquipmentCounts', description: 'A kind, province code or district code without units is absent.' });
export type EquipmentCounts = z.infer<typeof equipmentCountsSchema>;

export const listedEquipmentSchema = z
  .object({
    id: z.uuid(),
    kind: equipmentKindSchema,
    model: z.string(),
    capacity: z.string(),
    tonnage: z.number(),
    region: z.string(),
    district: z.string(),
    dailyRate: z.int(),
    verification: verificationSchema,
  })
  .meta({ id: 'ListedEquipment' });
export type ListedEquipment = z.infer<typeof listedEquipmentSchema>;

export const listedEquipmentDetailSchema = z
  .object({
    ...listedEquipmentSchema.shape,
    companyName: z.string(),
    documents: z.array(z.object({ docType: qualDocTypeSchema, expiresOn: z.iso.date().nullable() })),
    operators: z
      .array(z.object({ surname: z.string(), licenseKinds: z.array(equipmentKindSchema) }))
      .meta({ description: "Up to three of the owner's verified operators who may operate this kind." }),
    bookedRanges: z
      .array(z.object({ startDate: z.iso.date(), endDate: z.iso.date() }))
      .meta({ description: 'The next five ranges on which the unit is not available.' }),
    allowedActions: z.array(z.enum(['request'])),
  })
  .meta({ id: 'ListedEquipmentDetail' });
export type ListedEquipmentDetail = z.infer<typeof listedEquipmentDetailSchema>;
