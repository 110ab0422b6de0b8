import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

interface RequestTiming {
  responseTime: number;
}

function createRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.set('X-Request-Id', requestId);
  return requestId;
}

/** Logs the operation id instead of the URL and headers, which contain link tokens and access tokens. */
function describeRequest(response: Response, { responseTime }: RequestTiming): object {
  const operationId: unknown = response.locals.operationId;
  return { operationId, status: response.statusCode, responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: createRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (_request, response, defaults: RequestTiming) => describeRequest(response, defaults),
    customErrorObject: (_request, response, _error, defaults: RequestTiming) => describeRequest(response, defaults),
  });
}
