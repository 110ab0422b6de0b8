import { z } from 'zod';
import { qualDocTypeSchema, verificationSchema } from '../../domain/equipment.js';
import { allowBlank, dateSchema } from '../../http/input-schemas.js';
import { maskStatusSchema } from '../files/schemas.js';
import { subjectSchema } from './subjects.js';
import {
  checkStatusSchema,
  isExpiryDateRequired,
  REQUIRED_DOC_TYPES,
  verificationReasonSchema,
} from './verification.js';

export const qualDocInputSchema = subjectSchema
  .extend({
    docType: qualDocTypeSchema,
    fileKey: z.uuid(),
    expiresOn: allowBlank(dateSchema),
    isRegistrationAndInspection: z
      .boolean()
      .default(false)
      .meta({ description: 'Saves the file as both documents. `expiresOn` is then the date of the inspection.' }),
  })
  .refine((input) => REQUIRED_DOC_TYPES[input.subjectType].includes(input.docType), { path: ['docType'] })
  .refine((input) => !input.isRegistrationAndInspection || ['registration', 'inspection'].includes(input.docType), {
    path: ['isRegistrationAndInspection'],
  })
  .refine((input) => input.expiresOn || !(input.isRegistrationAndInspection || isExpiryDateRequired(input.docType)), {
    path: ['expiresOn'],
    error: 'required',
  });
export type QualDocInput = z.infer<typeof qualDocInputSchema>;

export const qualDocSchema = subjectSchema
  .extend({
    id: z.uuid(),
    docType: qualDocTypeSchema,
    fileKey: z.uuid(),
    expiresOn: z.iso.date().nullable(),
    maskStatus: maskStatusSchema,
    reviewDeadline: z.date().nullable().meta({ description: 'When a `needsReview` file is deleted.' }),
    checkStatus: checkStatusSchema,
    uploadedAt: z.date(),
  })
  .meta({ id: 'QualDoc' });
export type QualDoc = z.infer<typeof qualDocSchema>;

const requiredDocumentSchema = z
  .object({
    docType: qualDocTypeSchema,
    checkStatus: checkStatusSchema,
    isExpiryDateRequired: z.boolean(),
    document: z.union([qualDocSchema, z.null()]),
  })
  .meta({ id: 'RequiredDocument' });

/** What the owner sees of the verification of a unit or an operator. */
export const qualificationSchema = z.object({
  verification: verificationSchema,
  rejectReason: z.string().nullable(),
  reasons: z.array(verificationReasonSchema).meta({ description: 'Most urgent first.' }),
  documentsValidUntil: z.iso.date().nullable(),
  requiredDocuments: z.array(requiredDocumentSchema),
  allowedActions: z.array(z.enum(['delete', 'deleteDocuments', 'changePlateOrKind', 'changeName'])),
});
export type Qualification = z.infer<typeof qualificationSchema>;
