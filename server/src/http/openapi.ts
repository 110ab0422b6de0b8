import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { equipmentKindSchema, qualDocTypeSchema, verificationSchema } from '../domain/equipment.js';
import { roleSchema } from '../domain/roles.js';
import { problemSchema } from './api-error.js';
import { idempotencyHeadersSchema } from './idempotency.js';
import { rawResponseSchema } from './raw-response.js';
import { getSuccessStatus, type Route } from './route.js';

type RequestBodyConfig = NonNullable<RouteConfig['request']>['body'];

function describeRequestBody({ body, multipart }: Route): RequestBodyConfig {
  if (multipart) return { required: true, content: { 'multipart/form-data': { schema: multipart.schema } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response }: Route): ResponseConfig {
  if (!response) return { description: 'No content' };
  if (response === rawResponseSchema) {
    return { description: 'A file or a page', content: { '*/*': { schema: { type: 'string', format: 'binary' } } } };
  }
  return { description: 'Success', content: { 'application/json': { schema: response } } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.access === 'public' ? [] : [{ accessToken: route.access === 'signedIn' ? [] : route.access }],
    request: {
      params: route.params,
      query: route.query,
      headers: route.idempotency && idempotencyHeadersSchema,
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: describeSuccess(route),
      default: { description: 'Failure', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer', description: 'An operation lists the roles that may call it.' },
    },
    ...[equipmentKindSchema, qualDocTypeSchema, verificationSchema, roleSchema],
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Jangbiro API', version: '1.0.0' } });
}
