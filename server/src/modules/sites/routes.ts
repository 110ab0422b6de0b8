import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { deleteSite } from './delete-site.js';
import { getSite, listSites } from './read-sites.js';
import { createSite, updateSite } from './save-site.js';
import { siteInputSchema, siteSchema } from './schemas.js';

export const siteRoutes: Route[] = [
  defineRoute({
    operationId: 'listSites',
    summary: "List the company's sites, newest first",
    method: 'get',
    path: '/sites',
    access: ['requester', 'approver'],
    query: pageQuerySchema,
    response: createPageSchema(siteSchema),
    handler: ({ context, user, query }) => listSites(context.db, user, query),
  }),
  defineRoute({
    operationId: 'createSite',
    summary: 'Add a site',
    method: 'post',
    path: '/sites',
    access: ['requester'],
    idempotency: 'expiring',
    body: siteInputSchema,
    response: siteSchema,
    status: 201,
    handler: ({ context, user, body }) => createSite(context, user, body),
  }),
  defineRoute({
    operationId: 'getSite',
    summary: 'Get a site',
    method: 'get',
    path: '/sites/{id}',
    access: ['requester', 'approver'],
    params: idParamsSchema,
    response: siteSchema,
    handler: ({ context, user, params }) => getSite(context.db, user, params.id),
  }),
  defineRoute({
    operationId: 'updateSite',
    summary: "Replace a site's details",
    method: 'put',
    path: '/sites/{id}',
    access: ['requester'],
    params: idParamsSchema,
    body: siteInputSchema,
    response: siteSchema,
    handler: ({ context, user, params, body }) => updateSite(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteSite',
    summary: 'Delete a site that has no active dispatch, and cancel its unmatched requests',
    method: 'delete',
    path: '/sites/{id}',
    access: ['requester'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => deleteSite(context, user, params.id),
  }),
];
