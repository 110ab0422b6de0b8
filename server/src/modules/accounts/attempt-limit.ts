import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../../context.js';
import { computeSha256 } from '../../domain/hash.js';
import { ApiError } from '../../http/api-error.js';

const WINDOW_SECONDS = 15 * 60;
export const MAX_FAILURES_PER_SUBJECT = 10;
/** Higher, because a site office or a mobile carrier puts many users behind one address. */
const MAX_FAILURES_PER_ADDRESS = 100;

interface AttemptSource {
  /** What is being guessed, such as `password:01012345678`. */
  subject?: string;
  ipAddress?: string;
}

interface AttemptCounter {
  limiter: RateLimiterPostgres;
  key: string;
}

function createCounter({ connectionPool }: AppContext, name: string, maxFailureCount: number): AttemptCounter {
  const limiter = new RateLimiterPostgres({
    storeClient: connectionPool,
    storeType: 'pool',
    tableName: 'attempt_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: maxFailureCount,
    duration: WINDOW_SECONDS,
  });
  return { limiter, key: computeSha256(name) };
}

async function countAttempt({ limiter, key }: AttemptCounter): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError('tooManyAttempts', `Too many failed attempts; retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

/**
 * Runs `attempt`, or throws `tooManyAttempts` after repeated failures in any API process. Each attempt is counted
 * beforehand and refunded on success, so that concurrent guesses cannot exceed the limit.
 */
export async function limitFailedAttempts<Result>(
  context: AppContext,
  { subject, ipAddress }: AttemptSource,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counters: AttemptCounter[] = [];
  if (ipAddress) counters.push(createCounter(context, `address:${ipAddress}`, MAX_FAILURES_PER_ADDRESS));
  if (subject) counters.push(createCounter(context, subject, MAX_FAILURES_PER_SUBJECT));

  for (const counter of counters) await countAttempt(counter);
  const result = await attempt();
  for (const { limiter, key } of counters) await limiter.reward(key);
  return result;
}
