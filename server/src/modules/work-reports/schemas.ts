import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createParagraphSchema, dateSchema, reasonSchema } from '../../http/input-schemas.js';

const MAX_CONFIRMATION_COUNT = 400;

export const dayTypeSchema = z.enum(['full', 'half', 'notWorked']).meta({ id: 'DayType' });
const versionSchema = z.int32().min(1);

function createHoursSchema(maximum: number): z.ZodNumber {
  return z.number().min(0).max(maximum).multipleOf(0.5);
}

export const workReportInputSchema = z
  .object({
    date: dateSchema.meta({ description: 'A night shift belongs to the day on which it starts.' }),
    dayType: dayTypeSchema,
    hours: createHoursSchema(LIMITS.maxReportHours).meta({ description: 'Excludes overtime.' }),
    overtime: createHoursSchema(LIMITS.maxReportOvertime),
    description: createParagraphSchema(LIMITS.maxReportDescriptionLength).min(1),
    photoKey: z.uuid().nullable().default(null),
    replacesVersion: versionSchema
      .optional()
      .meta({ description: "Required to correct the date's existing report: the version that the supplier saw." }),
  })
  .refine((report) => report.dayType === 'notWorked' || report.hours > 0, { path: ['hours'], error: 'required' })
  .refine((report) => report.dayType !== 'notWorked' || report.hours + report.overtime === 0, {
    path: ['hours'],
    error: 'hoursOnUnworkedDay',
  })
  .meta({ id: 'WorkReportInput' });
export type WorkReportInput = z.infer<typeof workReportInputSchema>;

export const confirmationInputSchema = z.object({
  reports: z
    .array(z.object({ id: z.uuid(), version: versionSchema }))
    .min(1)
    .max(MAX_CONFIRMATION_COUNT),
});
export type ConfirmationInput = z.infer<typeof confirmationInputSchema>;

export const returnInputSchema = z.object({ version: versionSchema, reason: reasonSchema });
export type ReturnInput = z.infer<typeof returnInputSchema>;

export const workReportSchema = z
  .object({
    id: z.uuid(),
    dispatchId: z.uuid(),
    date: z.iso.date(),
    dayType: dayTypeSchema,
    hours: z.number(),
    overtime: z.number(),
    description: z.string(),
    photoKey: z.uuid().nullable(),
    isPhotoWithheld: z.boolean().meta({ description: 'The photo may show a resident number, so it is not shown.' }),
    status: z.enum(['submitted', 'confirmed', 'returned']),
    confirmedByRequester: z.boolean(),
    version: z.int(),
    returnReason: z.string().nullable(),
    submittedAt: z.date(),
    confirmedAt: z.date().nullable(),
    documentId: z.uuid().nullable(),
    allowedActions: z.array(z.enum(['correct', 'confirm', 'return', 'reviewPhoto', 'maskPhoto'])),
  })
  .meta({ id: 'WorkReport' });
export type WorkReport = z.infer<typeof workReportSchema>;

export const workReportListSchema = z
  .object({
    items: z.array(workReportSchema).meta({ description: 'Latest date first; at most one per hire date.' }),
  })
  .meta({ id: 'WorkReportList' });
export type WorkReportList = z.infer<typeof workReportListSchema>;
