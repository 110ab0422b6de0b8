import type { AppContext } from '../../context.js';
import { createRateCounter, type RateCounter } from '../../http/rate-limit.js';

export const MAX_FAILURES_PER_SUBJECT = 10;
/** Higher, because a site office or a mobile carrier puts many users behind one address. */
const MAX_FAILURES_PER_ADDRESS = 100;

interface AttemptSource {
  /** What is being guessed, such as `password:01012345678`. */
  subject?: string;
  ipAddress?: string;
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
  const counters: RateCounter[] = [];
  if (ipAddress) {
    counters.push(createRateCounter(context, `address:${ipAddress}`, MAX_FAILURES_PER_ADDRESS, 'tooManyAttempts'));
  }
  if (subject) counters.push(createRateCounter(context, subject, MAX_FAILURES_PER_SUBJECT, 'tooManyAttempts'));

  for (const counter of counters) await counter.increment();
  const result = await attempt();
  for (const counter of counters) await counter.decrement();
  return result;
}
