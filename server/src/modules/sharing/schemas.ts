import { z } from 'zod';
import { qualDocTypeSchema } from '../../domain/equipment.js';
import { emailSchema } from '../../http/input-schemas.js';
import { subjectSchema } from '../qual-docs/subjects.js';

const MAX_SELECTED_DOC_COUNT = 50;

const docIdsSchema = z
  .array(z.uuid().toLowerCase())
  .min(1)
  .max(MAX_SELECTED_DOC_COUNT)
  .overwrite((docIds) => [...new Set(docIds)]);

export const bundleQuerySchema = z.object({
  docIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(docIdsSchema)
    .meta({ description: 'Comma-separated ids of qualification and generated documents, in page order.' }),
});

export const dispatchFilesSchema = z
  .object({
    qualDocAccess: z.enum(['open', 'cancelled', 'expired']),
    qualDocs: z.array(
      z.object({
        id: z.uuid(),
        subjectType: subjectSchema.shape.subjectType,
        docType: qualDocTypeSchema,
        fileKey: z.uuid(),
        expiresOn: z.iso.date().nullable(),
        needsReview: z.boolean(),
        isFormerOperator: z.boolean().meta({ description: 'It belongs to an operator whom a revision replaced.' }),
      }),
    ),
    jobDocIds: z.array(z.uuid()).meta({ description: 'The current version of each document but the work reports.' }),
    allowedActions: z.array(z.enum(['share', 'listDownloads'])),
  })
  .meta({ id: 'DispatchFiles' });
export type DispatchFiles = z.infer<typeof dispatchFilesSchema>;

export const shareInputSchema = z
  .discriminatedUnion('channel', [
    z.object({ channel: z.literal('email'), docIds: docIdsSchema, recipient: emailSchema }),
    z.object({ channel: z.enum(['kakao', 'other']), docIds: docIdsSchema }),
  ])
  .meta({ id: 'ShareInput' });
export type ShareInput = z.infer<typeof shareInputSchema>;

export const shareLogSchema = z
  .object({
    id: z.uuid(),
    docIds: z.array(z.uuid()),
    channel: z.enum(['kakao', 'email', 'other']),
    recipient: z.string(),
    senderName: z.string(),
    sentAt: z.date(),
    deliveryStatus: z.enum(['queued', 'sent', 'failed']),
    link: z.object({ status: z.enum(['active', 'expired', 'revoked']), expiresAt: z.date() }).nullable(),
    allowedActions: z.array(z.enum(['revoke'])),
  })
  .meta({ id: 'ShareLog' });
export type ShareLog = z.infer<typeof shareLogSchema>;

export const qualDocDownloadSchema = z
  .object({
    id: z.uuid(),
    userName: z.string().meta({ description: 'Who downloaded, or who sent the link if linkRecipient is set.' }),
    linkRecipient: z.string().nullable(),
    docCount: z.int(),
    downloadedAt: z.date(),
  })
  .meta({ id: 'QualDocDownload' });
export type QualDocDownload = z.infer<typeof qualDocDownloadSchema>;
