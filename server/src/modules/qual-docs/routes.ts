import { z } from 'zod';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { attachDocument } from './attach-document.js';
import { deleteQualDoc } from './remove-documents.js';
import { qualDocInputSchema, qualDocSchema } from './schemas.js';

export const qualDocRoutes: Route[] = [
  defineRoute({
    operationId: 'attachQualDoc',
    summary: 'Save an upload as a qualification document, replacing the current one of its type',
    method: 'post',
    path: '/qual-docs',
    access: ['supplier'],
    idempotency: 'expiring',
    body: qualDocInputSchema,
    response: z.object({ items: z.array(qualDocSchema) }),
    status: 201,
    handler: async ({ context, user, body }) => ({ items: await attachDocument(context, user, body) }),
  }),
  defineRoute({
    operationId: 'deleteQualDoc',
    summary: 'Delete a qualification document',
    method: 'delete',
    path: '/qual-docs/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => deleteQualDoc(context, user, params.id),
  }),
];
