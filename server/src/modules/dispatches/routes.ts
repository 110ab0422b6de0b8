import { createPageSchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { renderPendingDocuments } from '../documents/render-documents.js';
import { getDispatchForUser } from './access.js';
import { agreeToRevision } from './agree-revision.js';
import { closeRevision } from './close-revision.js';
import { cancelDispatch, finishDispatchEarly } from './end-dispatch.js';
import { getDispatch } from './get-dispatch.js';
import { listDispatches } from './list-dispatches.js';
import { listReplacementOperators } from './list-replacement-operators.js';
import { proposeRevision } from './propose-revision.js';
import {
  dispatchListQuerySchema,
  dispatchSchema,
  dispatchSummarySchema,
  optionalReasonSchema,
  replacementOperatorsSchema,
  requiredReasonSchema,
  revisionInputSchema,
  workDetailsInputSchema,
} from './schemas.js';
import { updateWorkDetails } from './update-work-details.js';

/** A change that either side may make to the dispatch or the revision that `{id}` names. */
const EITHER_SIDE_ACTION = {
  method: 'post',
  access: ['requester', 'supplier'],
  params: idParamsSchema,
} satisfies Partial<Route>;

export const dispatchRoutes: Route[] = [
  defineRoute({
    operationId: 'listDispatches',
    summary: "List the caller's dispatches, newest first",
    method: 'get',
    path: '/dispatches',
    access: 'signedIn',
    query: dispatchListQuerySchema,
    response: createPageSchema(dispatchSummarySchema),
    handler: ({ context, user, query }) => listDispatches(context, user, query),
  }),
  defineRoute({
    operationId: 'getDispatch',
    summary: 'Get a dispatch with its terms and documents',
    method: 'get',
    path: '/dispatches/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    response: dispatchSchema,
    handler: ({ context, user, params }) => getDispatch(context, user, params.id),
  }),
  defineRoute({
    operationId: 'retryDispatchDocuments',
    summary: 'Render the pending documents now instead of at the next automatic retry',
    method: 'post',
    path: '/dispatches/{id}/retry-documents',
    access: 'signedIn',
    params: idParamsSchema,
    response: dispatchSchema,
    handler: async ({ context, user, params }) => {
      const dispatch = await getDispatchForUser(context.db, user, params.id);
      await renderPendingDocuments(context, dispatch.id);
      return getDispatch(context, user, dispatch.id);
    },
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'cancelDispatch',
    summary: 'Cancel a dispatch before its start date',
    path: '/dispatches/{id}/cancel',
    body: requiredReasonSchema,
    handler: ({ context, user, params, body }) => cancelDispatch(context, user, params.id, body.reason),
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'finishDispatchEarly',
    summary: 'Finish a dispatch as of today',
    path: '/dispatches/{id}/finish',
    body: optionalReasonSchema,
    handler: ({ context, user, params, body }) => finishDispatchEarly(context, user, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'updateWorkDetails',
    summary: 'Replace the work details and reissue the documents that print them',
    method: 'put',
    path: '/dispatches/{id}/work-details',
    access: ['requester'],
    params: idParamsSchema,
    body: workDetailsInputSchema,
    response: dispatchSchema,
    handler: async ({ context, user, params, body }) => {
      await updateWorkDetails(context, user, params.id, body);
      return getDispatch(context, user, params.id);
    },
  }),
  defineRoute({
    operationId: 'listReplacementOperators',
    summary: 'List the operators who could take over a dispatch',
    method: 'get',
    path: '/dispatches/{id}/replacement-operators',
    access: ['supplier'],
    params: idParamsSchema,
    response: replacementOperatorsSchema,
    handler: async ({ context, user, params }) => ({ items: await listReplacementOperators(context, user, params.id) }),
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'proposeRevision',
    summary: 'Propose changed terms, an extension or another operator',
    path: '/dispatches/{id}/revisions',
    idempotency: 'expiring',
    body: revisionInputSchema,
    response: dispatchSchema,
    status: 201,
    handler: async ({ context, user, params, body }) => {
      await proposeRevision(context, user, params.id, body);
      return getDispatch(context, user, params.id);
    },
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'agreeToRevision',
    summary: "Sign the other side's revision and apply it",
    path: '/revisions/{id}/agree',
    handler: ({ context, user, params }) => agreeToRevision(context, user, params.id),
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'declineRevision',
    summary: "Decline the other side's revision",
    path: '/revisions/{id}/decline',
    body: optionalReasonSchema,
    handler: ({ context, user, params, body }) =>
      closeRevision(context, user, params.id, { action: 'decline', ...body }),
  }),
  defineRoute({
    ...EITHER_SIDE_ACTION,
    operationId: 'withdrawRevision',
    summary: "Withdraw the revision of the caller's side",
    path: '/revisions/{id}/withdraw',
    handler: ({ context, user, params }) => closeRevision(context, user, params.id, { action: 'withdraw' }),
  }),
];
