import type { ApiPath, HttpMethod, RequestOptions, ResponseBody } from './apiTypes';
import { sendRequest } from './httpClient';
import { submitWithIdempotencyKey } from './idempotency';

interface UntypedOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  idempotencyKey?: string;
}

/** The options argument may be omitted when the operation requires none of its properties. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type ApiCall<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<Method, Path>>
) => Promise<ResponseBody<Method, Path>>;

function buildUrl(template: string, pathParameters: unknown): string {
  return Object.entries(pathParameters ?? {}).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

function createApiCall<Method extends HttpMethod>(method: Method): ApiCall<Method> {
  return async <Body>(template: string, options: UntypedOptions = {}): Promise<Body> => {
    const { path, query, body, signal, idempotencyKey } = options;
    const url = buildUrl(template, path);
    const sendWithKey = async (key: string | undefined): Promise<Body> => {
      const headers = { 'Idempotency-Key': key };
      return (await sendRequest<Body>({ method, url, params: query, data: body, signal, headers })).data;
    };
    if (method !== 'post' || idempotencyKey) return sendWithKey(idempotencyKey);
    return submitWithIdempotencyKey(JSON.stringify([url, body]), sendWithKey);
  };
}

/** Calls typed by the server's OpenAPI file. Each resolves to the response body or rejects with an `ApiError`. */
export const api = {
  get: createApiCall('get'),
  post: createApiCall('post'),
  put: createApiCall('put'),
  patch: createApiCall('patch'),
  delete: createApiCall('delete'),
};
