import { z } from 'zod';
import { rawResponseSchema } from '../../http/raw-response.js';
import { definePublicRoute, defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { limitFailedAttempts } from '../accounts/attempt-limit.js';
import { accountSchema } from '../accounts/schemas.js';
import { updateCompany } from './company.js';
import { getCompanyOverview } from './get-overview.js';
import { previewInvitation } from './invitation-code.js';
import { renderInvitationPage } from './invitation-text.js';
import { createInvitation, revokeInvitation } from './invitations.js';
import { redeemInvitation } from './join-company.js';
import { leaveCompany, removeMember } from './membership.js';
import {
  companyDetailsSchema,
  companyOverviewSchema,
  invitationCodeBodySchema,
  invitationCodeSchema,
  invitationPreviewSchema,
  invitationSchema,
  inviteSchema,
} from './schemas.js';

export const companyRoutes: Route[] = [
  defineRoute({
    operationId: 'getCompanyOverview',
    summary: 'List the company’s members and open invitations, and count its sites',
    method: 'get',
    path: '/company',
    access: 'signedIn',
    response: companyOverviewSchema,
    handler: ({ context, user }) => getCompanyOverview(context, user),
  }),
  defineRoute({
    operationId: 'updateCompany',
    summary: 'Replace the company details that new contracts print (owner only)',
    method: 'put',
    path: '/company',
    access: 'signedIn',
    body: companyDetailsSchema,
    response: accountSchema,
    handler: ({ context, user, body }) => updateCompany(context, user, body),
  }),
  defineRoute({
    operationId: 'removeMember',
    summary: 'Move a member to an empty company of their own (owner only)',
    method: 'delete',
    path: '/company/members/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    handler: ({ context, user, params }) => removeMember(context, user, params.id),
  }),
  defineRoute({
    operationId: 'leaveCompany',
    summary: 'Move to an empty company of one’s own',
    method: 'post',
    path: '/company/leave',
    access: 'signedIn',
    response: accountSchema,
    idempotency: 'expiring',
    handler: ({ context, user }) => leaveCompany(context, user),
  }),
  defineRoute({
    operationId: 'createInvitation',
    summary: 'E-mail a single-use code that joins the company',
    method: 'post',
    path: '/company/invitations',
    access: ['requester'],
    body: inviteSchema,
    response: invitationSchema,
    status: 201,
    idempotency: 'expiring',
    handler: ({ context, user, body }) => createInvitation(context, user, body),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    method: 'delete',
    path: '/company/invitations/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    handler: ({ context, user, params }) => revokeInvitation(context, user, params.id),
  }),
  definePublicRoute({
    operationId: 'previewInvitation',
    summary: 'Show who sent an invitation, without consuming its code',
    method: 'post',
    path: '/invitations/preview',
    body: invitationCodeBodySchema,
    response: invitationPreviewSchema,
    handler: ({ context, body, request }) =>
      limitFailedAttempts(context, { ipAddress: request.ip }, () => previewInvitation(context, body.invitationCode)),
  }),
  defineRoute({
    operationId: 'redeemInvitation',
    summary: 'Join a company, or gain a role in one’s own',
    method: 'post',
    path: '/invitations/redeem',
    access: 'signedIn',
    body: invitationCodeBodySchema,
    response: accountSchema,
    handler: ({ context, user, body }) =>
      limitFailedAttempts(context, { subject: `invitation:${user.id}` }, () =>
        redeemInvitation(context, user, body.invitationCode),
      ),
  }),
  definePublicRoute({
    operationId: 'getInvitationPage',
    summary: 'The web page that an invitation e-mail links to',
    method: 'get',
    path: '/invitations/{code}',
    params: z.object({ code: invitationCodeSchema }),
    response: rawResponseSchema,
    handler: ({ params }) => Promise.resolve(renderInvitationPage(params.code)),
  }),
];
