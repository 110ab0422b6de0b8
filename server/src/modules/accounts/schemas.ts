import { z } from 'zod';
import { roleSchema } from '../../domain/roles.js';
import {
  allowBlank,
  compactText,
  createLineSchema,
  emailSchema,
  parsePhone,
  phoneSchema,
} from '../../http/input-schemas.js';
import { companyIdentitySchema, companySchema, invitationCodeSchema } from '../companies/schemas.js';
import { statementSummarySchema } from '../statements/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const languageSchema = z.enum(['ko', 'en']).meta({ id: 'Language' });

const selectableRoleSchema = z.enum(['requester', 'supplier']);
const displayNameSchema = createLineSchema(40).min(1);

function parseIdentifier(text: string): string | undefined {
  return parsePhone(text) ?? emailSchema.safeParse(text).data;
}

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}

/** A phone number or an e-mail address, normalised. */
const identifierSchema = z
  .string()
  .overwrite((text) => parseIdentifier(text) ?? text)
  .refine((text) => parseIdentifier(text) !== undefined, 'invalidIdentifier');

// Keyboards differ in how they encode the same characters.
const normalizedPasswordSchema = z.string().normalize('NFKC').max(MAX_PASSWORD_LENGTH);
const passwordSchema = normalizedPasswordSchema.min(1);
const newPasswordSchema = normalizedPasswordSchema.min(MIN_PASSWORD_LENGTH);

const accountActionSchema = z.enum([
  'editCompany',
  'addRequesterRole',
  'addSupplierRole',
  'addApproverRole',
  'inviteApprover',
  'inviteRequester',
  'leaveCompany',
]);
export type AccountAction = z.infer<typeof accountActionSchema>;

export const accountSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    roles: z.array(roleSchema),
    language: languageSchema,
    companyId: z.uuid(),
    company: companySchema,
    allowedActions: z.array(accountActionSchema),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = z.object({ ...tokensSchema.shape, account: accountSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const signUpSchema = z.object({
  identifier: identifierSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  language: languageSchema.default('ko'),
  roles: z.array(selectableRoleSchema).min(1).optional().meta({ description: 'Required without `invitationCode`.' }),
  company: companyIdentitySchema.optional().meta({ description: 'Required without `invitationCode`.' }),
  invitationCode: invitationCodeSchema.optional().meta({ description: 'Determines the company and the role.' }),
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ identifier: identifierSchema, password: passwordSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().min(1) });

export const profileSchema = z.object({
  displayName: displayNameSchema.optional(),
  language: languageSchema.optional(),
});
export type ProfileInput = z.infer<typeof profileSchema>;

export const contactSchema = z
  .object({ phone: allowBlank(phoneSchema), email: allowBlank(emailSchema), password: passwordSchema })
  .refine(({ phone, email }) => phone !== null || email !== null, { error: 'contactRequired', path: ['email'] });
export type ContactInput = z.infer<typeof contactSchema>;

export const addRoleSchema = z.object({ role: roleSchema });

export const changePasswordSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export const requestResetSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z.string().overwrite(compactText).min(1).max(32),
  newPassword: newPasswordSchema,
});
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;

export const deleteAccountSchema = z.object({ password: passwordSchema });

export const deletionPreviewSchema = z
  .object({
    activeDispatchCount: z.int().meta({ description: 'Deletion is refused unless this is 0.' }),
    unconfirmedReportCount: z
      .int()
      .meta({ description: "Reports that await a company's last member. Also must be 0." }),
    unpaidStatements: z.array(statementSummarySchema).meta({ description: 'The oldest 20 on each side.' }),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
