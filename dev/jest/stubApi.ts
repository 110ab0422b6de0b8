import { AxiosError, AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { FieldError } from '@/services/apiError';
import { httpClient } from '@/services/httpClient';

export interface RecordedRequest {
  /** Method and path, such as `POST /sites`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

class StubFailure {
  constructor(readonly problem?: { status: number; code: string; errors?: FieldError[] }) {}
}

/** A response body, a failure, or a function that returns either, possibly through a promise. */
type Stub = object | string | undefined | ((request: RecordedRequest) => unknown);

export interface StubbedApi {
  requests: RecordedRequest[];
  getRequests(route: string): RecordedRequest[];
  setStub(route: string, stub: Stub): void;
}

export function createProblem(status: number, code: string, errors?: FieldError[]): StubFailure {
  return new StubFailure({ status, code, errors });
}

export const TIMEOUT = new StubFailure();

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const isDownload = config.responseType === 'arraybuffer';
  const json = JSON.stringify(body);
  const successType = isDownload ? 'application/pdf' : 'application/json';
  const headers = new AxiosHeaders({ 'content-type': status < 400 ? successType : 'application/problem+json' });
  return { config, status, statusText: '', headers, data: isDownload ? new TextEncoder().encode(json).buffer : json };
}

/** Replaces the network below the real API client. Keys are a method and a path without its query: `GET /sites/1`. */
export function stubApi(initialStubs: Record<string, Stub> = {}): StubbedApi {
  const stubs = new Map(Object.entries(initialStubs));
  const requests: RecordedRequest[] = [];

  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url?.replace(/\?.*/, '')}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, query: { ...config.params }, body, headers: config.headers.toJSON() };
    requests.push(request);

    const stub = stubs.has(route) ? stubs.get(route) : createProblem(404, 'notFound');
    const result: unknown = await (typeof stub === 'function' ? stub(request) : stub);
    if (!(result instanceof StubFailure)) return createResponse(config, 200, result);
    if (!result.problem) throw new AxiosError('Stubbed timeout', AxiosError.ECONNABORTED, config);
    const response = createResponse(config, result.problem.status, result.problem);
    throw new AxiosError('Stubbed failure', AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  };

  return {
    requests,
    getRequests: (route) => requests.filter((request) => request.route === route),
    setStub: (route, stub) => void stubs.set(route, stub),
  };
}

beforeEach(() => {
  stubApi();
});
