import { z } from 'zod';
import { guaranteeTypeSchema } from '../../domain/terms.js';

export const guaranteeSchema = z
  .object({
    siteId: z.uuid(),
    guaranteeType: guaranteeTypeSchema,
    guarantor: z.string().nullable(),
    guaranteeNo: z.string().nullable(),
    filing: z
      .object({
        deadline: z.iso.date(),
        daysLeft: z.int().meta({ description: 'Zero on the deadline, negative after it.' }),
        filedOn: z.iso.date().nullable(),
      })
      .nullable()
      .meta({ description: 'Null when there is no guarantor to send the contract to.' }),
    isEligible: z.boolean().meta({ description: 'False for an aerial lift truck or a cancelled dispatch.' }),
    allowedActions: z.array(z.enum(['markFiled', 'markUnfiled', 'exportEvidence', 'editSite'])),
  })
  .meta({ id: 'Guarantee' });
export type Guarantee = z.infer<typeof guaranteeSchema>;
