export interface FieldError {
  /** Dotted path into the request body, such as `company.bizRegNo`. */
  field: string;
  code: string;
  /** The bound that a length or value violated. */
  limit?: number;
}

interface ApiErrorDetails {
  status?: number;
  detail?: string;
  fieldErrors?: FieldError[];
}

/** A failed API call. `code` is the server's problem code, or `offline` or `timeout` when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  /** HTTP status; undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];

  constructor(code: string, { status, detail, fieldErrors = [] }: ApiErrorDetails = {}) {
    super(detail ?? `API call failed with code=${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when repeating the same call can succeed: no response arrived, or the server was at fault. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
