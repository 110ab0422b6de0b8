import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import type { Role } from '../domain/roles.js';
import { authenticateRequest, requireAnyRole, type CurrentUser } from './authentication.js';
import { runIdempotently, type KeyRetention } from './idempotency.js';
import { createRateCounter } from './rate-limit.js';
import { parseInput } from './validation.js';

export const idParamsSchema = z.object({ id: z.uuid() });

/** One declaration gives a route its validation, its handler's types and its OpenAPI operation. */
interface RouteDeclaration<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/offers/{id}/accept`. */
  path: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Properties that the schema does not list are removed from the result. Without a schema the status is 204. */
  response?: z.ZodType<unknown, Result>;
  status?: 201;
}

interface HandlerInput<Params, Query, Body> {
  context: AppContext;
  request: Request;
  params: Params;
  query: Query;
  body: Body;
}

interface PublicRouteDefinition<Params, Query, Body, Result> extends RouteDeclaration<Params, Query, Body, Result> {
  /** Declares the `Idempotency-Key` header. Keys belong to a user, so a public handler has to honour it itself. */
  idempotency?: KeyRetention;
  handler(input: HandlerInput<Params, Query, Body>): Promise<NoInfer<Result>>;
}

interface AccessRules {
  /** The caller needs one of these roles. Operations check access to the row itself. */
  access: 'signedIn' | Role[];
  /** The calls that one user may make in 15 minutes. It is checked before a multipart body is read. */
  rateLimit?: number;
}

interface RouteDefinition<Params, Query, Body, Result, Input = HandlerInput<Params, Query, Body>>
  extends RouteDeclaration<Params, Query, Body, Result>, AccessRules {
  /** Honours `Idempotency-Key`. With that header, the handler's `context.db` is a transaction. */
  idempotency?: KeyRetention;
  handler(input: Input & { user: CurrentUser }): Promise<NoInfer<Result>>;
}

/** Reads a `multipart/form-data` body, and describes that body for OpenAPI. */
interface MultipartBody {
  parser: RequestHandler;
  schema: z.ZodType;
}

interface UploadRouteDefinition<Params, Query, Body, Result, Upload> extends RouteDefinition<
  Params,
  Query,
  Body,
  Result,
  HandlerInput<Params, Query, Body> & { upload: Upload }
> {
  multipart: MultipartBody;
  /** Slow work that writes nothing. It runs before the handler's transaction begins, and for a repetition too. */
  prepareUpload(input: HandlerInput<Params, Query, Body>): Promise<Upload>;
}

export interface Route extends RouteDeclaration {
  access: 'public' | 'signedIn' | Role[];
  idempotency?: KeyRetention;
  multipart?: MultipartBody;
  /** Returns the response body. */
  execute(context: AppContext, request: Request, response: Response): Promise<unknown>;
}

function parseRequest<Params, Query, Body>(
  declaration: RouteDeclaration<Params, Query, Body>,
  request: Request,
): Omit<HandlerInput<Params, Query, Body>, 'context'> {
  // A part without a schema is not readable by the handler: its type parameter is inferred as `unknown`.
  return {
    request,
    params: parseInput<Params>(declaration.params ?? z.custom<Params>(), request.params),
    query: parseInput<Query>(declaration.query ?? z.custom<Query>(), request.query),
    body: parseInput(declaration.body ?? z.custom<Body>(), request.body ?? {}),
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: PublicRouteDefinition<Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'public',
    async execute(context, request) {
      const result = await definition.handler({ ...parseRequest(definition, request), context });
      return definition.response?.parse(result);
    },
  };
}

async function authorizeRequest(
  { operationId, access, rateLimit }: AccessRules & { operationId: string },
  context: AppContext,
  request: Request,
): Promise<CurrentUser> {
  const user = await authenticateRequest(context, request);
  if (access !== 'signedIn') requireAnyRole(user, access);
  if (rateLimit) await createRateCounter(context, `${operationId}:${user.id}`, rateLimit).increment();
  return user;
}

function runHandler<Input extends { context: AppContext; request: Request; user: CurrentUser }>(
  definition: Pick<Route, 'response' | 'idempotency'> & { handler(input: NoInfer<Input>): Promise<unknown> },
  input: Input,
): Promise<unknown> {
  const createResponseBody = async (context: AppContext): Promise<unknown> => {
    const result = await definition.handler({ ...input, context });
    return definition.response?.parse(result);
  };
  const { context, request, user } = input;
  if (!definition.idempotency) return createResponseBody(context);
  return runIdempotently(context, { request, userId: user.id, retention: definition.idempotency }, createResponseBody);
}

export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    async execute(context, request) {
      const user = await authorizeRequest(definition, context, request);
      return runHandler(definition, { ...parseRequest(definition, request), context, user });
    },
  };
}

/** The body is read only after the caller is authorised. */
export function defineUploadRoute<Params, Query, Body, Result, Upload>(
  definition: UploadRouteDefinition<Params, Query, Body, Result, Upload>,
): Route {
  return {
    ...definition,
    async execute(context, request, response) {
      const user = await authorizeRequest(definition, context, request);
      await promisify(definition.multipart.parser)(request, response);
      const input = { ...parseRequest(definition, request), context };
      return runHandler(definition, { ...input, user, upload: await definition.prepareUpload(input) });
    },
  };
}

export function getSuccessStatus(route: Route): number {
  return route.response ? (route.status ?? 200) : 204;
}
