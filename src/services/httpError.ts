import { AxiosError, isAxiosError, isCancel } from 'axios';
import { ApiError, type FieldError } from './apiError';

interface Problem {
  code?: string;
  detail?: string;
  errors?: FieldError[];
}

/** A download's error body arrives as bytes. Problem codes are ASCII, so no UTF-8 decoder is needed. */
function parseProblemBytes(bytes: ArrayBuffer): Problem {
  return JSON.parse(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('')) as Problem;
}

function readProblem({ config, response }: AxiosError<Problem | ArrayBuffer>): Problem {
  if (!response || !String(response.headers['content-type']).includes('json')) return {};
  return config?.responseType === 'arraybuffer'
    ? parseProblemBytes(response.data as ArrayBuffer)
    : (response.data as Problem);
}

/** Converts an axios failure to an `ApiError`, and returns any other error unchanged. */
export function convertHttpError(error: unknown, elapsedMs: number): unknown {
  if (!isAxiosError<Problem | ArrayBuffer>(error)) return error;
  if (error.response) {
    const { code = 'unknown', detail, errors } = readProblem(error);
    return new ApiError(code, { status: error.response.status, detail, fieldErrors: errors });
  }
  const isTimeout = error.code === AxiosError.ETIMEDOUT || error.code === AxiosError.ECONNABORTED;
  // React Native on Android reports OkHttp's call timeout as a network error.
  const timeoutMs = error.config?.timeout;
  if (isTimeout || (timeoutMs && elapsedMs >= timeoutMs)) return new ApiError('timeout');
  return new ApiError(isCancel(error) ? 'cancelled' : 'offline');
}
