import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { rawResponseSchema } from '../../http/raw-response.js';
import { definePublicRoute, defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { createBundle } from './create-bundle.js';
import { downloadFile } from './download-file.js';
import { listDownloads } from './downloads.js';
import { getDispatchFiles } from './get-dispatch-files.js';
import { downloadLinkBundle, openLink } from './open-link.js';
import { revokeLink } from './revoke-links.js';
import {
  bundleQuerySchema,
  dispatchFilesSchema,
  qualDocDownloadSchema,
  shareInputSchema,
  shareLogSchema,
} from './schemas.js';
import { shareDocuments } from './share-documents.js';
import { listShareLogs } from './share-logs.js';

const linkParamsSchema = z.object({ token: z.string() });

export const sharingRoutes: Route[] = [
  defineRoute({
    operationId: 'downloadFile',
    summary: "Download a file; a counterparty's copy of a qualification document is a watermarked PDF",
    method: 'get',
    path: '/files/{key}',
    access: 'signedIn',
    params: z.object({ key: z.uuid() }),
    response: rawResponseSchema,
    handler: ({ context, user, params }) => downloadFile(context, user, params.key),
  }),
  defineRoute({
    operationId: 'getDispatchFiles',
    summary: 'List the documents of a dispatch that can be downloaded and shared',
    method: 'get',
    path: '/dispatches/{id}/files',
    access: 'signedIn',
    params: idParamsSchema,
    response: dispatchFilesSchema,
    handler: ({ context, user, params }) => getDispatchFiles(context, user, params.id),
  }),
  defineRoute({
    operationId: 'downloadBundle',
    summary: 'Download chosen documents as one watermarked PDF',
    method: 'get',
    path: '/dispatches/{id}/bundle',
    access: 'signedIn',
    params: idParamsSchema,
    query: bundleQuerySchema,
    response: rawResponseSchema,
    handler: ({ context, user, params, query }) =>
      createBundle(context, user, { dispatchId: params.id, docIds: query.docIds }),
  }),
  defineRoute({
    operationId: 'listQualDocDownloads',
    summary: "List who downloaded the supplier's qualification documents",
    method: 'get',
    path: '/dispatches/{id}/downloads',
    access: ['supplier'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(qualDocDownloadSchema),
    handler: ({ context, user, params, query }) => listDownloads(context, user, params.id, query),
  }),
  defineRoute({
    operationId: 'shareDocuments',
    summary: 'E-mail a link, or record a completed share through the system share sheet',
    method: 'post',
    path: '/dispatches/{id}/share-logs',
    access: 'signedIn',
    idempotency: 'expiring',
    params: idParamsSchema,
    body: shareInputSchema,
    response: shareLogSchema,
    status: 201,
    handler: ({ context, user, params, body }) => shareDocuments(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'listShareLogs',
    summary: 'List the shares of a dispatch, newest first',
    method: 'get',
    path: '/dispatches/{id}/share-logs',
    access: 'signedIn',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(shareLogSchema),
    handler: ({ context, user, params, query }) => listShareLogs(context, user, params.id, query),
  }),
  defineRoute({
    operationId: 'revokeLink',
    summary: 'Revoke an e-mailed link',
    method: 'post',
    path: '/share-logs/{id}/revoke',
    access: 'signedIn',
    params: idParamsSchema,
    response: shareLogSchema,
    handler: ({ context, user, params }) => revokeLink(context, user, params.id),
  }),
  definePublicRoute({
    operationId: 'openLink',
    summary: 'Show the page of an e-mailed link',
    method: 'get',
    path: '/links/{token}',
    params: linkParamsSchema,
    response: rawResponseSchema,
    handler: ({ context, params }) => openLink(context, params.token),
  }),
  definePublicRoute({
    operationId: 'downloadLinkBundle',
    summary: "Download an e-mailed link's documents as one watermarked PDF",
    method: 'get',
    path: '/links/{token}/bundle',
    params: linkParamsSchema,
    response: rawResponseSchema,
    // Express sends HEAD here too. A link scanner's HEAD receives no document, so it must not count as a download.
    handler: ({ context, params, request }) =>
      request.method === 'HEAD' ? openLink(context, params.token) : downloadLinkBundle(context, params.token),
  }),
];
