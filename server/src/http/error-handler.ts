import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError, type Problem } from './api-error.js';

const DATABASE_RETRY_SECONDS = 5;

// Express and its body parser mark a fault of the caller with a 4xx `status`. Their messages can quote the body.
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function convertToApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  if (clientErrorSchema.safeParse(error).success) {
    return new ApiError('malformedRequest', 'The URL or body is malformed, or the JSON body exceeds 100 kB.');
  }
  request.log.error({ error }, 'Request failed');
  if (isDatabaseUnavailable(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable.', {
      retryAfterSeconds: DATABASE_RETRY_SECONDS,
    });
  }
  return new ApiError('internalError', 'The server could not complete the request.');
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const { status, code, message, options } = convertToApiError(error, request);
  const problem: Problem = { title: STATUS_CODES[status] ?? '', status, code, detail: message, errors: options.errors };
  if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));
  response.status(status).type('application/problem+json').json(problem);
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('notFound', `No ${request.method} operation exists at this path.`);
}
