import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { deleteOwnSubject } from '../equipment/delete-fleet.js';
import { getOwnOperator, listOwnOperators } from './read-operators.js';
import { createOperator, updateOperator } from './save-operator.js';
import { newOperatorSchema, operatorInputSchema, ownOperatorSchema } from './schemas.js';

export const operatorRoutes: Route[] = [
  defineRoute({
    operationId: 'listOwnOperators',
    summary: "List the caller's operators, newest first",
    method: 'get',
    path: '/my/operators',
    access: ['supplier'],
    query: pageQuerySchema,
    response: createPageSchema(ownOperatorSchema),
    handler: ({ context, user, query }) => listOwnOperators(context, user, query),
  }),
  defineRoute({
    operationId: 'createOperator',
    summary: 'Add an operator',
    method: 'post',
    path: '/my/operators',
    access: ['supplier'],
    idempotency: 'expiring',
    body: newOperatorSchema,
    response: ownOperatorSchema,
    status: 201,
    handler: ({ context, user, body }) => createOperator(context, user, body),
  }),
  defineRoute({
    operationId: 'getOwnOperator',
    summary: "Get one of the caller's operators with their documents",
    method: 'get',
    path: '/my/operators/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    response: ownOperatorSchema,
    handler: ({ context, user, params }) => getOwnOperator(context, user, params.id),
  }),
  defineRoute({
    operationId: 'updateOperator',
    summary: 'Edit an operator. Another name needs new documents',
    method: 'put',
    path: '/my/operators/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    body: operatorInputSchema,
    response: ownOperatorSchema,
    handler: ({ context, user, params, body }) => updateOperator(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteOperator',
    summary: 'Delete an operator and their documents',
    method: 'delete',
    path: '/my/operators/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) =>
      deleteOwnSubject(context, user, { subjectType: 'operator', subjectId: params.id }),
  }),
];
