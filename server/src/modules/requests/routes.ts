import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { getRequestForUser } from './access.js';
import { cancelRequest, widenRadius } from './change-request.js';
import { createRequest } from './create-request.js';
import { getRequestDraft } from './draft.js';
import { getRequest } from './get-request.js';
import { listRequests } from './list-requests.js';
import { findCandidates } from './matching.js';
import { getUnitMatch } from './preferred-unit.js';
import {
  candidatePageSchema,
  candidateQuerySchema,
  createdRequestSchema,
  draftQuerySchema,
  radiusInputSchema,
  requestDraftSchema,
  requestInputSchema,
  requestPageSchema,
  requestSchema,
  unitMatchQuerySchema,
  unitMatchSchema,
} from './schemas.js';

export const requestRoutes: Route[] = [
  defineRoute({
    operationId: 'getRequestDraft',
    summary: 'Get the starting values of a new request',
    method: 'get',
    path: '/request-draft',
    access: ['requester'],
    query: draftQuerySchema,
    response: requestDraftSchema,
    handler: ({ context, user, query }) => getRequestDraft(context, user, query),
  }),
  defineRoute({
    operationId: 'getUnitMatch',
    summary: 'Check whether a unit can serve a site on given dates',
    method: 'get',
    path: '/equipment/{id}/match',
    access: ['requester'],
    params: idParamsSchema,
    query: unitMatchQuerySchema,
    response: unitMatchSchema,
    handler: ({ context, user, params, query }) => getUnitMatch(context, user, params.id, query),
  }),
  defineRoute({
    operationId: 'createRequest',
    summary: 'Save a request and run matching',
    method: 'post',
    path: '/requests',
    access: ['requester'],
    idempotency: 'expiring',
    body: requestInputSchema,
    response: createdRequestSchema,
    status: 201,
    handler: ({ context, user, body }) => createRequest(context, user, body),
  }),
  defineRoute({
    operationId: 'listRequests',
    summary: "List the company's requests, newest first",
    method: 'get',
    path: '/requests',
    access: ['requester', 'approver'],
    query: pageQuerySchema,
    response: requestPageSchema,
    handler: ({ context, user, query }) => listRequests(context, user, query),
  }),
  defineRoute({
    operationId: 'getRequest',
    summary: 'Get a request with its offers and timeline',
    method: 'get',
    path: '/requests/{id}',
    access: ['requester', 'approver'],
    params: idParamsSchema,
    response: requestSchema,
    handler: ({ context, user, params }) => getRequest(context, user, params.id),
  }),
  defineRoute({
    operationId: 'listCandidates',
    summary: "List a request's candidates, nearest first",
    method: 'get',
    path: '/requests/{id}/candidates',
    access: ['requester'],
    params: idParamsSchema,
    query: candidateQuerySchema,
    response: candidatePageSchema,
    handler: async ({ context, user, params, query }) =>
      findCandidates(context, await getRequestForUser(context.db, user, params.id), query),
  }),
  defineRoute({
    operationId: 'widenRequestRadius',
    summary: "Widen a request's search radius",
    method: 'put',
    path: '/requests/{id}/radius',
    access: ['requester'],
    params: idParamsSchema,
    body: radiusInputSchema,
    response: requestSchema,
    handler: ({ context, user, params, body }) => widenRadius(context, user, params.id, body.radiusKm),
  }),
  defineRoute({
    operationId: 'cancelRequest',
    summary: 'Cancel a request and withdraw its open offer',
    method: 'post',
    path: '/requests/{id}/cancel',
    access: ['requester'],
    params: idParamsSchema,
    response: requestSchema,
    handler: ({ context, user, params }) => cancelRequest(context, user, params.id),
  }),
];
