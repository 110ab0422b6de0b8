import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.js';
import { computeSha256 } from '../domain/hash.js';
import { ApiError, type ErrorCode } from './api-error.js';

const WINDOW_SECONDS = 15 * 60;

export interface RateCounter {
  /** Counts one event. Throws, with `Retry-After`, once the window holds more than the limit. */
  increment(): Promise<void>;
  decrement(): Promise<void>;
}

/** Counts the events called `name` in 15-minute windows, in a table that all API processes share. */
export function createRateCounter(
  { connectionPool }: AppContext,
  name: string,
  limit: number,
  errorCode: ErrorCode = 'tooManyRequests',
): RateCounter {
  const limiter = new RateLimiterPostgres({
    storeClient: connectionPool,
    storeType: 'pool',
    tableName: 'attempt_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit,
    duration: WINDOW_SECONDS,
  });
  // A name can hold a phone number or an IP address.
  const key = computeSha256(name);

  return {
    async increment() {
      try {
        await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ApiError(errorCode, `The rate limit is reached; retry in ${retryAfterSeconds} s.`, {
          retryAfterSeconds,
        });
      }
    },
    async decrement() {
      await limiter.reward(key);
    },
  };
}
