import { nanoid } from 'nanoid/non-secure';
import { isTransientError } from './apiError';

interface Submission {
  fingerprint: string;
  key: string;
}

/** The latest submission, for as long as it is unknown whether the server processed it. */
let unsettledSubmission: Submission | undefined;

/** A call that the app makes by itself passes its own key, so that it does not displace the user's unsettled submission. */
export function createIdempotencyKey(): string {
  return nanoid();
}

/** Reuses the previous key when a submission with the same `fingerprint` is retried after a transient error. */
export async function submitWithIdempotencyKey<Result>(
  fingerprint: string,
  submit: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = unsettledSubmission?.fingerprint === fingerprint ? unsettledSubmission.key : createIdempotencyKey();
  unsettledSubmission = undefined;
  try {
    return await submit(key);
  } catch (error) {
    if (isTransientError(error)) unsettledSubmission = { fingerprint, key };
    throw error;
  }
}
