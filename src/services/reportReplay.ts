import { ApiError, isTransientError } from './apiError';
import { queryClient } from './queryClient';
import { readQueue, removeQueuedReport, updateQueuedReport, type QueuedReport } from './reportQueue';
import { getTokens } from './tokenStorage';
import { submitWorkReport, uploadWorkPhoto } from './workReportService';

/** An ended session and a rate limit say nothing about the report itself. */
const RETRYABLE_STATUSES = [401, 429];

let activeReplay: Promise<void> | undefined;

function isRetryable(error: unknown): boolean {
  return isTransientError(error) || (error instanceof ApiError && RETRYABLE_STATUSES.includes(error.status ?? 0));
}

function getRefusalCode(error: unknown): string {
  return error instanceof ApiError ? (error.fieldErrors[0]?.code ?? error.code) : 'unknown';
}

/**
 * Sends one request: the photo if it is not uploaded yet, else the report. The photo's key is stored in between, so that
 * every replay of the report has the same body.
 */
async function sendNextRequest(userId: string, { id, dispatchId, input, photo }: QueuedReport): Promise<void> {
  if (photo && !input.photoKey) {
    const photoKey = await uploadWorkPhoto(photo);
    return updateQueuedReport(userId, id, { input: { ...input, photoKey } });
  }
  await submitWorkReport(dispatchId, input, id);
  // Refetching first keeps the day from showing as unreported in between.
  await queryClient.invalidateQueries();
  await removeQueuedReport(userId, id);
}

async function sendWaitingReports(userId: string): Promise<void> {
  for (;;) {
    const report = (await readQueue(userId)).find(({ refusalCode }) => refusalCode === null);
    if (!report || getTokens()?.userId !== userId) return;
    try {
      await sendNextRequest(userId, report);
    } catch (error) {
      if (isRetryable(error)) return;
      await updateQueuedReport(userId, report.id, { refusalCode: getRefusalCode(error) });
      void queryClient.invalidateQueries();
    }
  }
}

/** Sends the waiting reports in order, while `userId` is signed in. A refused report is marked and skipped. */
export function replayReportQueue(userId: string): Promise<void> {
  activeReplay ??= sendWaitingReports(userId).finally(() => {
    activeReplay = undefined;
  });
  return activeReplay;
}
