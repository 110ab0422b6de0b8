import { rawResponseSchema } from '../../http/raw-response.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { createEvidenceBundle } from './evidence-bundle.js';
import { getGuarantee, setGuaranteeFiled } from './guarantee.js';
import { guaranteeSchema } from './schemas.js';

export const guaranteeRoutes: Route[] = [
  defineRoute({
    operationId: 'getGuarantee',
    summary: "Get the site's payment guarantee and the dispatch's filing deadline",
    method: 'get',
    path: '/dispatches/{id}/guarantee',
    access: 'signedIn',
    params: idParamsSchema,
    response: guaranteeSchema,
    handler: ({ context, user, params }) => getGuarantee(context, user, params.id),
  }),
  defineRoute({
    operationId: 'markGuaranteeFiled',
    summary: 'Record that the contract was sent to the guarantor',
    method: 'put',
    path: '/dispatches/{id}/guarantee/filing',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => setGuaranteeFiled(context, user, params.id, true),
  }),
  defineRoute({
    operationId: 'markGuaranteeUnfiled',
    summary: 'Remove the filing record',
    method: 'delete',
    path: '/dispatches/{id}/guarantee/filing',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => setGuaranteeFiled(context, user, params.id, false),
  }),
  defineRoute({
    operationId: 'downloadEvidenceBundle',
    summary: "Download the contracts, confirmed reports, statements and the unit's registration as one PDF",
    method: 'get',
    path: '/dispatches/{id}/evidence-bundle',
    access: ['supplier'],
    params: idParamsSchema,
    response: rawResponseSchema,
    handler: ({ context, user, params }) => createEvidenceBundle(context, user, params.id),
  }),
];
