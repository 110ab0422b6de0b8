import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { recordServerTime } from '@/stores/useServerTimeStore';
import { ApiError } from './apiError';
import type { ResponseBody } from './apiTypes';
import { convertHttpError } from './httpError';
import { endSession } from './session';
import { getTokens, saveTokens, type SessionTokens } from './tokenStorage';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays become `kind=a&kind=b`, which is what Express parses.
  paramsSerializer: { indexes: null },
});

let pendingRefresh: Promise<void> | undefined;

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function sendOnce<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<AxiosResponse<Body>> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');
  const startTime = Date.now();
  try {
    const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    const response = await httpClient.request<Body>({ ...config, headers });
    const serverTime: unknown = response.headers['x-server-time'];
    if (typeof serverTime === 'string') recordServerTime(serverTime);
    return response;
  } catch (error) {
    throw convertHttpError(error, Date.now() - startTime);
  }
}

/** Only a 401 ends the session: after a timeout the server accepts the same refresh token again. */
async function refreshTokens(expiredTokens: SessionTokens): Promise<void> {
  try {
    const { data } = await sendOnce<ResponseBody<'post', '/auth/refresh'>>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: expiredTokens.refreshToken },
    });
    if (getTokens() === expiredTokens) await saveTokens({ ...data, userId: expiredTokens.userId });
  } catch (error) {
    if (isUnauthorized(error) && getTokens() === expiredTokens) await endSession('expired');
    throw error;
  }
}

/** Sends a request as the signed-in user. Calls that meet the same expired access token share one refresh. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const sentTokens = getTokens();
  try {
    return await sendOnce<Body>(config, sentTokens?.accessToken);
  } catch (error) {
    if (!sentTokens || !isUnauthorized(error)) throw error;
    if (getTokens() === sentTokens) {
      pendingRefresh ??= refreshTokens(sentTokens).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    const currentTokens = getTokens();
    // The user may have changed meanwhile, and one account's request is never repeated as another's.
    if (currentTokens?.userId !== sentTokens.userId) throw error;
    return sendOnce<Body>(config, currentTokens.accessToken);
  }
}
