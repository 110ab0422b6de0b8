import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  enqueueReport,
  getQueueQueryKey,
  readQueue,
  removeQueuedReport,
  type QueuedReport,
  type ReportDraft,
} from '@/services/reportQueue';
import { replayReportQueue } from '@/services/reportReplay';
import { useAction, type Action, type ActionOptions } from './useAction';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

const REPLAY_INTERVAL_MS = 30_000;
const EMPTY_QUEUE: QueuedReport[] = [];

export function useReportQueueQuery(): UseQueryResult<QueuedReport[]> {
  const { id: userId } = useCurrentUser();
  return useQuery({ queryKey: getQueueQueryKey(userId), queryFn: () => readQueue(userId), staleTime: 'static' });
}

/** The signed-in account's reports that the server does not have yet. */
export function useQueuedReports(): QueuedReport[] {
  return useReportQueueQuery().data ?? EMPTY_QUEUE;
}

export function useEnqueueReport(): (draft: ReportDraft, replacedId?: string) => Promise<void> {
  const { id: userId } = useCurrentUser();
  return (draft, replacedId) => enqueueReport(userId, draft, replacedId);
}

export function useDiscardQueuedReport(options: ActionOptions<void, string>): Action<string> {
  const { id: userId } = useCurrentUser();
  return useAction((id: string) => removeQueuedReport(userId, id), { ...options, invalidates: false });
}

/** Sends waiting reports when one is added, when the connection returns, and at intervals after a failure. */
export function useReportReplay(): void {
  const { id: userId } = useCurrentUser();
  const isOnline = useIsOnline();
  const nextReportId = useQueuedReports().find(({ refusalCode }) => refusalCode === null)?.id;

  useEffect(() => {
    if (!isOnline || !nextReportId) return;
    void replayReportQueue(userId);
    const timer = setInterval(() => void replayReportQueue(userId), REPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, nextReportId, userId]);
}
