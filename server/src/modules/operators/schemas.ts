import { z } from 'zod';
import { equipmentKindSchema } from '../../domain/equipment.js';
import { allowBlank, createLineSchema, phoneSchema } from '../../http/input-schemas.js';
import { qualificationSchema } from '../qual-docs/schemas.js';

export const operatorInputSchema = z.object({
  name: createLineSchema(40).min(1),
  phone: allowBlank(phoneSchema),
  licenseKinds: z
    .array(equipmentKindSchema)
    .min(1)
    .overwrite((kinds) => equipmentKindSchema.options.filter((kind) => kinds.includes(kind))),
  hasConsent: z.boolean().default(false).meta({ description: 'Must be true when `name` changes.' }),
});
export type OperatorInput = z.infer<typeof operatorInputSchema>;

export const newOperatorSchema = operatorInputSchema.extend({
  hasConsent: z
    .boolean()
    .refine((hasConsent) => hasConsent, 'consentRequired')
    .meta({ description: 'The supplier confirms that the operator agreed to their documents going to sites.' }),
});

export const ownOperatorSchema = qualificationSchema
  .extend({
    id: z.uuid(),
    ownerUserId: z.uuid(),
    name: z.string(),
    phone: z.string().nullable(),
    licenseKinds: z.array(equipmentKindSchema),
    consentConfirmedAt: z.date(),
  })
  .meta({ id: 'OwnOperator' });
export type OwnOperator = z.infer<typeof ownOperatorSchema>;
