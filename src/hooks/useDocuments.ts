import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  approveDocument,
  fetchDocument,
  fetchApprovals,
  reissueDocument,
  rejectDocument,
  requestApproval,
  type ApprovalFilter,
  type ApprovalRequest,
  type GeneratedDoc,
  type ReviewedDocument,
} from '@/services/documentService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { RENDERING_POLL_INTERVAL_MS } from './useDispatches';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useDocument(documentId: string): UseQueryResult<GeneratedDoc> {
  return useQuery({
    queryKey: ['documents', documentId],
    queryFn: ({ signal }) => fetchDocument(documentId, signal),
    refetchInterval: ({ state }) => (state.data?.fileKey === null && !state.error ? RENDERING_POLL_INTERVAL_MS : false),
  });
}

export function useApprovals(approval: ApprovalFilter): PagedQuery<ApprovalRequest> {
  return usePagedQuery({
    queryKey: ['approvals', approval],
    fetchPage: (cursor, signal) => fetchApprovals({ approval, cursor }, signal),
    meta: { persist: true },
  });
}

export function useRequestApproval(): Action<string> {
  return useAction(requestApproval);
}

export function useApproveDocument(): Action<ReviewedDocument> {
  return useAction(approveDocument);
}

export function useRejectDocument(document: GeneratedDoc): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (reason) => rejectDocument(document, reason) });
}

export function useReissueDocument(options: ActionOptions<GeneratedDoc, string>): Action<string> {
  return useAction(reissueDocument, options);
}
