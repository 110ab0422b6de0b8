import { z } from 'zod';
import { equipmentKindSchema, qualDocTypeSchema } from '../../domain/equipment.js';
import { documentSummarySchema } from '../documents/schemas.js';
import { subjectSchema } from '../qual-docs/subjects.js';

const idSchema = z.string().meta({ description: 'Stays the same until the task is resolved.' });
const jobShape = { id: idSchema, siteName: z.string(), kind: equipmentKindSchema, tonnage: z.number() };
const qualDocShape = {
  id: idSchema,
  ...subjectSchema.shape,
  subjectName: z.string().meta({ description: "A unit's plate number or an operator's name." }),
  docType: qualDocTypeSchema,
};

const taskSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('answerOffer'), ...jobShape, offerId: z.uuid(), lapsesAt: z.date() }),
    z.object({
      type: z.literal('pickAnotherUnit'),
      ...jobShape,
      requestId: z.uuid(),
      reason: z.enum(['lapsed', 'declined', 'unavailable', 'cancelled']),
    }),
    z.object({ type: z.literal('answerRevision'), ...jobShape, dispatchId: z.uuid() }),
    z.object({
      type: z.enum(['approveDocument', 'reviseDocument']),
      ...jobShape,
      documentId: z.uuid(),
      docType: documentSummarySchema.shape.docType,
    }),
    z.object({
      type: z.enum(['writeReports', 'correctReports', 'confirmReports']),
      ...jobShape,
      dispatchId: z.uuid(),
      dates: z.array(z.iso.date()).meta({ description: 'Earliest first; never empty.' }),
    }),
    z.object({ type: z.literal('reviewWorkPhoto'), ...jobShape, fileKey: z.uuid(), date: z.iso.date() }),
    z.object({ type: z.literal('fileGuarantee'), ...jobShape, dispatchId: z.uuid(), daysLeft: z.int() }),
    z.object({ type: z.literal('reviewQualDoc'), ...qualDocShape }),
    z.object({
      type: z.literal('renewQualDoc'),
      ...qualDocShape,
      daysLeft: z.int().meta({ description: '0 on the last valid day, and negative after it.' }),
    }),
  ])
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

const expiryReminderSchema = z
  .object({ ...qualDocShape, daysLeft: z.int(), remindAt: z.date() })
  .meta({ id: 'ExpiryReminder' });
export type ExpiryReminder = z.infer<typeof expiryReminderSchema>;

export const taskListSchema = z
  .object({
    today: z.iso.date(),
    items: z.array(taskSchema).meta({ description: 'Most urgent first.' }),
    reminders: z.array(expiryReminderSchema).meta({ description: 'Alerts for the phone to schedule, earliest first.' }),
  })
  .meta({ id: 'TaskList' });
export type TaskList = z.infer<typeof taskListSchema>;
