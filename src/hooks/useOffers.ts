import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  acceptOffer,
  declineOffer,
  fetchOffer,
  fetchOffers,
  sendOffer,
  withdrawOffer,
  type Acceptance,
  type Offer,
  type OfferInput,
  type OfferState,
  type OfferSummary,
} from '@/services/offerService';
import type { DispatchRequest } from '@/services/requestService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useTasks } from './useTasks';

/** There is no push service, so a screen that waits on the other party asks again at this interval. */
export const OFFER_POLL_INTERVAL_MS = 30_000;

export function useOffers(state: OfferState, { enabled = true } = {}): PagedQuery<OfferSummary> {
  return usePagedQuery({
    queryKey: ['offers', 'list', state],
    fetchPage: (cursor, signal) => fetchOffers(state, cursor, signal),
    enabled,
    refetchInterval: state === 'open' && OFFER_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** The list is paged, so beyond its loaded pages the count comes from the task list, which has one task per open offer. */
export function useOpenOfferCount(options: { enabled: boolean }): number | undefined {
  const { data: offers, hasNextPage } = useOffers('open', options);
  const { data: taskList } = useTasks();
  if (!hasNextPage || !taskList) return offers?.length;
  return Math.max(offers?.length ?? 0, taskList.items.filter(({ type }) => type === 'answerOffer').length);
}

export function useOffer(id: string): UseQueryResult<Offer> {
  return useQuery({
    queryKey: ['offers', id],
    queryFn: ({ signal }) => fetchOffer(id, signal),
    refetchInterval: ({ state }) => (state.data?.status === 'sent' ? OFFER_POLL_INTERVAL_MS : false),
  });
}

export function useSendOffer(requestId: string): UseMutationResult<DispatchRequest, Error, OfferInput> {
  return useMutation({ mutationFn: (input) => sendOffer(requestId, input) });
}

export function useWithdrawOffer(options: ActionOptions<DispatchRequest, string>): Action<string> {
  return useAction(withdrawOffer, options);
}

export function useDeclineOffer(options: ActionOptions<Offer, string>): Action<string> {
  return useAction(declineOffer, options);
}

/** The action takes the operator's id. */
export function useAcceptOffer(id: string, options: ActionOptions<Acceptance, string>): Action<string> {
  return useAction((operatorId: string) => acceptOffer(id, operatorId), options);
}
