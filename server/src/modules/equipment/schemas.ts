import { z } from 'zod';
import { equipmentKindSchema } from '../../domain/equipment.js';
import {
  capacitySchema,
  createLineSchema,
  dailyRateSchema,
  districtCodeSchema,
  latitudeSchema,
  longitudeSchema,
  removeSeparators,
} from '../../http/input-schemas.js';
import { qualificationSchema } from '../qual-docs/schemas.js';

/** `경기 02 가 6817` and `002가6817` are stored without spaces or dashes. */
const plateNoSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(/^[가-힣]{0,4}\d{2,3}[가-힣]\d{4}$/, 'invalidPlateNo');

export const equipmentInputSchema = z.object({
  kind: equipmentKindSchema,
  model: createLineSchema(60).min(1),
  capacity: capacitySchema,
  plateNo: plateNoSchema,
  district: districtCodeSchema,
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  dailyRate: dailyRateSchema,
});
export type EquipmentInput = z.infer<typeof equipmentInputSchema>;

export const ownEquipmentSchema = qualificationSchema
  .extend({
    id: z.uuid(),
    ownerUserId: z.uuid(),
    kind: equipmentKindSchema,
    model: z.string(),
    capacity: z.string(),
    tonnage: z.number(),
    plateNo: z.string(),
    region: z.string(),
    district: z.string(),
    baseLat: z.number(),
    baseLng: z.number(),
    dailyRate: z.int(),
    active: z.boolean(),
    hasOperator: z.boolean().meta({ description: 'Whether the owner has a verified operator for this kind.' }),
  })
  .meta({ id: 'OwnEquipment' });
export type OwnEquipment = z.infer<typeof ownEquipmentSchema>;

export const fleetSummarySchema = z
  .object({ equipmentCount: z.int(), operatorCount: z.int() })
  .meta({ id: 'FleetSummary' });
export type FleetSummary = z.infer<typeof fleetSummarySchema>;
