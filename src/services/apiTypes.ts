import type { components, paths } from '@/generated/api';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A named schema of the server's OpenAPI file. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<paths[Path][Method]>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : undefined;

type OperationParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters extends { path?: unknown; query?: unknown } }
    ? Parameters
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never;

export type RequestQuery<Path extends ApiPath<'get'>> = NonNullable<OperationParameters<'get', Path>['query']>;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type BodyOption<Body> = [Body] extends [never] ? { body?: never } : { body: Body };

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = Pick<
  OperationParameters<Method, Path>,
  'path' | 'query'
> &
  BodyOption<RequestBody<Method, Path>> & {
    signal?: AbortSignal;
    /** Replaces the automatic key, for a call that the app makes in the background. */
    idempotencyKey?: string;
  };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
