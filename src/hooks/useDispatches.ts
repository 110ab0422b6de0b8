import {
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import {
  agreeToRevision,
  cancelDispatch,
  declineRevision,
  finishDispatchEarly,
  fetchDispatch,
  fetchDispatches,
  fetchReplacementOperators,
  proposeRevision,
  retryDocuments,
  updateWorkDetails,
  withdrawRevision,
  type Dispatch,
  type DispatchStatus,
  type DispatchSummary,
  type ReplacementOperator,
  type RevisionInput,
  type WorkDetailsInput,
} from '@/services/dispatchService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { useCurrentUser } from './useCurrentUser';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useTasks } from './useTasks';

/** How often a screen asks whether a pending PDF is ready. */
export const RENDERING_POLL_INTERVAL_MS = 1500;
const RENDERING_RETRY_INTERVAL_MS = 15_000;
const PREFETCH_STALE_TIME_MS = 10 * 60 * 1000;

/** Persisted, so that a supplier can write a work report after a cold start offline. */
function getDispatchQueryOptions(dispatchId: string): FetchQueryOptions<Dispatch> {
  return {
    queryKey: ['dispatches', dispatchId],
    queryFn: ({ signal }) => fetchDispatch(dispatchId, signal),
    meta: { persist: true },
  };
}

export function useDispatch(dispatchId: string): UseQueryResult<Dispatch> {
  return useQuery({
    ...getDispatchQueryOptions(dispatchId),
    refetchInterval: ({ state }) => (state.data?.documentsPending && !state.error ? RENDERING_POLL_INTERVAL_MS : false),
  });
}

export function useDispatches(status?: DispatchStatus, { enabled = true } = {}): PagedQuery<DispatchSummary> {
  return usePagedQuery({
    queryKey: ['dispatchList', status ?? 'all'],
    fetchPage: (cursor, signal) => fetchDispatches({ status, cursor }, signal),
    enabled,
    meta: { persist: true },
  });
}

function isActiveSupply({ status, sides }: DispatchSummary): boolean {
  return sides.includes('supplier') && (status === 'scheduled' || status === 'inProgress');
}

/** Caches the dispatches that the user has to report on, so that the report form opens offline. */
export function useReportableDispatchPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: dispatches } = useDispatches(undefined, { enabled: useCurrentUser().roles.includes('supplier') });
  const { data: taskList } = useTasks();

  useEffect(() => {
    const activeIds = (dispatches ?? []).filter(isActiveSupply).map(({ id }) => id);
    const taskIds = (taskList?.items ?? []).flatMap((task) =>
      task.type === 'writeReports' || task.type === 'correctReports' ? task.dispatchId : [],
    );
    for (const id of [...activeIds, ...taskIds]) {
      void queryClient.prefetchQuery({ ...getDispatchQueryOptions(id), staleTime: PREFETCH_STALE_TIME_MS });
    }
  }, [dispatches, taskList, queryClient]);
}

/** Returns a function that refetches the dispatch and every query under its key, such as its files and share log. */
export function useDispatchRefresh(dispatchId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['dispatches', dispatchId] }),
    [queryClient, dispatchId],
  );
}

/** For a component that is mounted while PDFs are pending. It retries on a timer, and returns the manual retry. */
export function useDocumentRetry(dispatchId: string): Action {
  const refreshDispatch = useDispatchRefresh(dispatchId);
  const { mutate: retrySilently } = useMutation({ mutationFn: retryDocuments, meta: { invalidates: false } });

  useEffect(() => {
    const timer = setInterval(() => retrySilently(dispatchId), RENDERING_RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      // The PDFs that became ready belong in the dispatch's list of shareable files.
      void refreshDispatch();
    };
  }, [dispatchId, refreshDispatch, retrySilently]);

  return useAction(() => retryDocuments(dispatchId));
}

export function useReplacementOperators(dispatchId: string): UseQueryResult<ReplacementOperator[]> {
  return useQuery({
    queryKey: ['dispatches', dispatchId, 'replacementOperators'],
    queryFn: ({ signal }) => fetchReplacementOperators(dispatchId, signal),
  });
}

export function useCancelDispatch(dispatchId: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (reason) => cancelDispatch(dispatchId, reason) });
}

export function useFinishDispatchEarly(dispatchId: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (reason) => finishDispatchEarly(dispatchId, reason) });
}

export function useUpdateWorkDetails(dispatchId: string): UseMutationResult<Dispatch, Error, WorkDetailsInput> {
  return useMutation({ mutationFn: (input) => updateWorkDetails(dispatchId, input) });
}

export function useProposeRevision(dispatchId: string): UseMutationResult<Dispatch, Error, RevisionInput> {
  return useMutation({ mutationFn: (input) => proposeRevision(dispatchId, input) });
}

export function useAgreeToRevision(options: ActionOptions<void, string>): Action<string> {
  return useAction(agreeToRevision, options);
}

export function useDeclineRevision(revisionId: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (reason) => declineRevision(revisionId, reason) });
}

export function useWithdrawRevision(options: ActionOptions<void, string>): Action<string> {
  return useAction(withdrawRevision, options);
}
