import { z } from 'zod';
import { roleSchema } from '../../domain/roles.js';
import {
  allowBlank,
  bizRegNoSchema,
  createLineSchema,
  emailSchema,
  phoneSchema,
  removeSeparators,
} from '../../http/input-schemas.js';

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    bizRegNo: z.string().meta({ description: 'Empty until a former member of another company fills it in.' }),
    ownerUserId: z.uuid(),
    representativeName: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Company' });

export const companyIdentitySchema = z.object({ name: createLineSchema(60).min(1), bizRegNo: bizRegNoSchema });
export type CompanyIdentity = z.infer<typeof companyIdentitySchema>;

export const companyDetailsSchema = companyIdentitySchema.extend({
  representativeName: allowBlank(createLineSchema(40)),
  address: allowBlank(createLineSchema(200)),
  phone: allowBlank(phoneSchema),
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

const invitedRoleSchema = z.enum(['approver', 'requester']).meta({ id: 'InvitedRole' });
export type InvitedRole = z.infer<typeof invitedRoleSchema>;

/** Crockford's Base32, which reads O as 0, and I and L as 1. */
function normalizeInvitationCode(text: string): string {
  return removeSeparators(text).toUpperCase().replaceAll('O', '0').replaceAll(/[IL]/g, '1');
}

export const invitationCodeSchema = z
  .string()
  .overwrite(normalizeInvitationCode)
  .regex(/^[0-9A-Z]{10}$/, 'invalidInvitation');

export const invitationCodeBodySchema = z.object({ invitationCode: invitationCodeSchema });

export const inviteSchema = z.object({ email: emailSchema, role: invitedRoleSchema });
export type InviteInput = z.infer<typeof inviteSchema>;

export const invitationSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: invitedRoleSchema,
    expiresAt: z.date(),
    allowedActions: z.array(z.enum(['revoke'])),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationPreviewSchema = z
  .object({ companyName: z.string(), inviterName: z.string(), email: z.string(), role: invitedRoleSchema })
  .meta({ id: 'InvitationPreview' });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

const memberSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    roles: z.array(roleSchema),
    isOwner: z.boolean(),
    isSelfApprover: z.boolean(),
    allowedActions: z.array(z.enum(['remove'])),
  })
  .meta({ id: 'Member' });

export const companyOverviewSchema = z
  .object({ siteCount: z.int(), members: z.array(memberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'CompanyOverview' });
export type CompanyOverview = z.infer<typeof companyOverviewSchema>;
