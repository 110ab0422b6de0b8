import { z } from 'zod';
import { MASK_STATUSES, UPLOAD_PURPOSES } from '../../masking/assess-scans.js';
import { MAX_PAGE_COUNT } from '../../masking/limits.js';

const MAX_BOX_COUNT = 100;
/** A smaller box cannot cover a digit, and is an accidental tap. */
const MIN_BOX_SIDE = 0.002;

export const maskStatusSchema = z.enum(MASK_STATUSES).meta({ id: 'MaskStatus' });

export const fileParamsSchema = z.object({ key: z.uuid() });
export const pageParamsSchema = fileParamsSchema.extend({ pageIndex: z.coerce.number().int().min(0) });

export const uploadFieldsSchema = z.object({
  purpose: z.enum(UPLOAD_PURPOSES).meta({ id: 'UploadPurpose' }),
  name: z.string().optional().meta({ description: 'The file name, raw or percent-encoded.' }),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadFormSchema = uploadFieldsSchema.extend({
  file: z
    .array(z.string().meta({ format: 'binary' }))
    .min(1)
    .max(MAX_PAGE_COUNT)
    .meta({ description: 'One part for each photo or file of the document, in page order.' }),
});

const maskBoxSchema = z
  .object({
    pageIndex: z.int().min(0),
    x: z.number().min(0).lt(1),
    y: z.number().min(0).lt(1),
    width: z.number().min(MIN_BOX_SIDE).max(1),
    height: z.number().min(MIN_BOX_SIDE).max(1),
  })
  .meta({ id: 'MaskBox', description: 'In fractions of the page image, from its top left corner.' });

export const masksInputSchema = z.object({ boxes: z.array(maskBoxSchema).min(1).max(MAX_BOX_COUNT) });

const filePageSchema = z
  .object({
    width: z.int(),
    height: z.int(),
    path: z.string().meta({ description: 'The API path of the page image. It changes with the content.' }),
    needsReview: z.boolean().meta({ description: 'Whether the scan had a doubt about this page in particular.' }),
  })
  .meta({ id: 'FilePage' });

export const uploadedFileSchema = z
  .object({
    fileKey: z.uuid(),
    name: z.string(),
    contentType: z.string(),
    maskStatus: maskStatusSchema,
    pages: z.array(filePageSchema),
    reviewDeadline: z.date().nullable().meta({ description: 'When a `needsReview` file is deleted.' }),
    allowedActions: z.array(z.enum(['addMasks', 'confirmNoNumber'])),
  })
  .meta({ id: 'UploadedFile' });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

export const uploadResultSchema = uploadedFileSchema
  .extend({ suggestedExpiresOn: z.iso.date().nullable() })
  .meta({ id: 'UploadResult' });
export type UploadResult = z.infer<typeof uploadResultSchema>;
