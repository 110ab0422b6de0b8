import type { AxiosProgressEvent, AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError, hasErrorCode } from './apiError';
import { REQUEST_TIMEOUT_MS, sendRequest } from './httpClient';

export interface TransferOptions {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the transfer with the code `cancelled`. */
  signal?: AbortSignal;
}

/** Sends a request that may take any time in total, but times out after `REQUEST_TIMEOUT_MS` without progress. */
export async function sendTransfer<Body>(
  config: AxiosRequestConfig,
  progressEvent: 'onUploadProgress' | 'onDownloadProgress',
  { onProgress, signal }: TransferOptions,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  const handleProgress = ({ progress }: AxiosProgressEvent): void => {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  };

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await sendRequest<Body>({
      ...config,
      [progressEvent]: handleProgress,
      timeout: 0,
      signal: controller.signal,
    });
  } catch (error) {
    throw hasErrorCode(error, 'cancelled') && !signal?.aborted ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
