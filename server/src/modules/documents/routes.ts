import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { approveDocument, rejectDocument } from './decide-approval.js';
import { getDocument } from './get-document.js';
import { listApprovals } from './list-approvals.js';
import { reissueDocument } from './reissue-document.js';
import { requestApproval } from './request-approval.js';
import {
  approvalInputSchema,
  approvalListQuerySchema,
  approvalPageSchema,
  documentSchema,
  rejectionInputSchema,
} from './schemas.js';

export const documentRoutes: Route[] = [
  defineRoute({
    operationId: 'getDocument',
    summary: 'Get one version of a generated document, with its version history',
    method: 'get',
    path: '/documents/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    response: documentSchema,
    handler: ({ context, user, params }) => getDocument(context, user, params.id),
  }),
  defineRoute({
    operationId: 'requestApproval',
    summary: "Send a draft to the company's approvers",
    method: 'post',
    path: '/documents/{id}/request-approval',
    access: ['requester'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => requestApproval(context, user, params.id),
  }),
  defineRoute({
    operationId: 'approveDocument',
    summary: 'Approve the version and file that the approver saw',
    method: 'post',
    path: '/documents/{id}/approve',
    access: ['approver'],
    params: idParamsSchema,
    body: approvalInputSchema,
    handler: ({ context, user, params, body }) => approveDocument(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'rejectDocument',
    summary: 'Reject a document with a reason',
    method: 'post',
    path: '/documents/{id}/reject',
    access: ['approver'],
    params: idParamsSchema,
    body: rejectionInputSchema,
    handler: ({ context, user, params, body }) => rejectDocument(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'reissueDocument',
    summary: 'Draft the next version of a rejected document without changing it',
    method: 'post',
    path: '/documents/{id}/reissue',
    access: ['requester'],
    idempotency: 'expiring',
    params: idParamsSchema,
    response: documentSchema,
    status: 201,
    handler: async ({ context, user, params }) =>
      getDocument(context, user, await reissueDocument(context, user, params.id)),
  }),
  defineRoute({
    operationId: 'listApprovals',
    summary: "List the documents sent to the approvers of the caller's company",
    method: 'get',
    path: '/approvals',
    access: ['approver'],
    query: approvalListQuerySchema,
    response: approvalPageSchema,
    handler: ({ context, user, query }) => listApprovals(context, user, query),
  }),
];
