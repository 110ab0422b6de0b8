import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { z } from 'zod/v3';
import { parseJson } from '@/utils/parseJson';
import { ApiError } from './apiError';

const problemSchema = z.object({
  code: z.string(),
  detail: z.string().optional(),
  errors: z.array(z.object({ field: z.string(), code: z.string(), limit: z.number().optional() })).optional(),
});

/** Problem codes are ASCII, so no UTF-8 decoder is needed. */
function decodeAscii(bytes: ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
}

/** A body that is not one of the API's problems, such as a proxy's error page, gives the code `unknown`. */
function convertErrorResponse({ config, data, status }: AxiosResponse): ApiError {
  const problem =
    config.responseType === 'arraybuffer'
      ? parseJson(decodeAscii(data), problemSchema)
      : problemSchema.safeParse(data).data;
  return new ApiError(problem?.code ?? 'unknown', { status, detail: problem?.detail, fieldErrors: problem?.errors });
}

/** Converts an axios failure to an `ApiError`, and returns any other error unchanged. */
export function convertHttpError(error: unknown, elapsedMs: number): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response) return convertErrorResponse(error.response);
  const isTimeout = error.code === AxiosError.ETIMEDOUT || error.code === AxiosError.ECONNABORTED;
  // React Native on Android reports OkHttp's call timeout as a network error.
  const timeoutMs = error.config?.timeout;
  if (isTimeout || (timeoutMs && elapsedMs >= timeoutMs)) return new ApiError('timeout');
  return new ApiError(isCancel(error) ? 'cancelled' : 'offline');
}
