import { z } from 'zod';
import { dateOrderCheck, dateSchema, monthSchema } from '../../http/input-schemas.js';
import { subjectSchema } from '../qual-docs/subjects.js';

export const calendarQuerySchema = subjectSchema.extend({ month: monthSchema });
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

export const unavailableDatesInputSchema = subjectSchema
  .extend({ startDate: dateSchema, endDate: dateSchema })
  .check(dateOrderCheck);
export type UnavailableDatesInput = z.infer<typeof unavailableDatesInputSchema>;

export const calendarEntrySchema = z
  .object({
    id: z.uuid(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    dispatchId: z.uuid().nullable().meta({ description: 'Null for dates that the owner marked unavailable.' }),
    siteName: z.string().nullable(),
  })
  .meta({ id: 'CalendarEntry' });
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
