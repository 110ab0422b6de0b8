import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

function createRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.set('X-Request-Id', requestId);
  return requestId;
}

/** Logs the operation id instead of the URL and headers, which contain link tokens and access tokens. */
function describeRequest(_request: Request, response: Response): object {
  return { operationId: response.locals.operationId, status: response.statusCode };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: createRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: describeRequest,
  });
}
