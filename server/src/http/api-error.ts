import { z } from 'zod';
import { ERROR_STATUSES } from './error-codes.js';

export type ErrorCode = keyof typeof ERROR_STATUSES;

function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, text);
}

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES).filter(isErrorCode)).meta({ id: 'ErrorCode' });

const fieldErrorSchema = z
  .object({
    field: z.string().meta({ description: 'Dot-separated path within the body or query.' }),
    code: errorCodeSchema,
    limit: z.number().optional().meta({ description: 'The bound that a length or value violated.' }),
  })
  .meta({ id: 'FieldError' });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;

interface ApiErrorOptions {
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

/** A refusal that the caller can act on. `detail` is sent to the caller, so it must hold no secret. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
    this.status = ERROR_STATUSES[code];
  }
}

/** Creates an error that the app shows beside `field`. */
export function createFieldError(field: string, code: ErrorCode, detail: string): ApiError {
  return new ApiError(code, detail, { errors: [{ field, code }] });
}

/** Also used for a row that exists but is hidden from the caller, so that ids cannot be probed. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('notFound', `${entityName} ${id} was not found.`);
}
