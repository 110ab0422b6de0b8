import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  cancelRequest,
  createRequest,
  fetchCandidates,
  fetchRequest,
  fetchRequestDraft,
  fetchRequests,
  fetchUnitMatch,
  widenRadius,
  type Candidate,
  type DispatchRequest,
  type DraftQuery,
  type RequestDraft,
  type RequestInput,
  type RequestSummary,
  type UnitMatch,
  type UnitMatchQuery,
} from '@/services/requestService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { OFFER_POLL_INTERVAL_MS } from './useOffers';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useRequests(): PagedQuery<RequestSummary> {
  return usePagedQuery({ queryKey: ['requests', 'list'], fetchPage: fetchRequests, meta: { persist: true } });
}

export function useRequest(id: string): UseQueryResult<DispatchRequest> {
  return useQuery({
    queryKey: ['requests', id],
    queryFn: ({ signal }) => fetchRequest(id, signal),
    refetchInterval: ({ state }) => (state.data?.status === 'offered' ? OFFER_POLL_INTERVAL_MS : false),
  });
}

export function useCandidates(request: DispatchRequest, hideLabelled: boolean): PagedQuery<Candidate> {
  return usePagedQuery({
    queryKey: ['requests', request.id, 'candidates', request.radiusKm, hideLabelled],
    fetchPage: (cursor, signal) => fetchCandidates(request.id, { cursor, hideLabelled }, signal),
  });
}

/** Not cached after use: a form reads its starting values once, so they must be current. */
export function useRequestDraft(query: DraftQuery): UseQueryResult<RequestDraft> {
  return useQuery({
    queryKey: ['requestDraft', query],
    queryFn: ({ signal }) => fetchRequestDraft(query, signal),
    gcTime: 0,
  });
}

export function useUnitMatch(equipmentId: string, query: UnitMatchQuery): UseQueryResult<UnitMatch> {
  return useQuery({
    queryKey: ['unitMatch', equipmentId, query],
    queryFn: ({ signal }) => fetchUnitMatch(equipmentId, query, signal),
  });
}

export function useCreateRequest(): UseMutationResult<DispatchRequest, Error, RequestInput> {
  return useMutation({ mutationFn: createRequest });
}

export function useWidenRadius(id: string): Action<number> {
  return useAction((radiusKm: number) => widenRadius(id, radiusKm));
}

export function useCancelRequest(options: ActionOptions<DispatchRequest, string>): Action<string> {
  return useAction(cancelRequest, options);
}
