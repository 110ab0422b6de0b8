import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  fetchDispatchFiles,
  fetchQualDocDownloads,
  fetchShareLogs,
  revokeLink,
  shareDocuments,
  type DispatchFiles,
  type QualDocDownload,
  type ShareInput,
  type ShareLog,
} from '@/services/sharingService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const DELIVERY_POLL_INTERVAL_MS = 5000;

export function useDispatchFiles(dispatchId: string): UseQueryResult<DispatchFiles> {
  return useQuery({
    queryKey: ['dispatches', dispatchId, 'files'],
    queryFn: ({ signal }) => fetchDispatchFiles(dispatchId, signal),
  });
}

/** Polls while an e-mail is queued, so that its delivery shows without a refresh. */
export function useShareLogs(dispatchId: string): PagedQuery<ShareLog> {
  return usePagedQuery({
    queryKey: ['dispatches', dispatchId, 'shareLogs'],
    fetchPage: (cursor, signal) => fetchShareLogs(dispatchId, cursor, signal),
    refetchInterval: ({ state }) => {
      const shareLogs = state.data?.pages.flatMap((page) => page.items) ?? [];
      return shareLogs.some(({ deliveryStatus }) => deliveryStatus === 'queued') && DELIVERY_POLL_INTERVAL_MS;
    },
  });
}

export function useQualDocDownloads(dispatchId: string): PagedQuery<QualDocDownload> {
  return usePagedQuery({
    queryKey: ['dispatches', dispatchId, 'downloads'],
    fetchPage: (cursor, signal) => fetchQualDocDownloads(dispatchId, cursor, signal),
  });
}

export function useSendLink(
  dispatchId: string,
): UseMutationResult<ShareLog, Error, { docIds: string[]; recipient: string }> {
  return useMutation({ mutationFn: (input) => shareDocuments(dispatchId, { channel: 'email', ...input }) });
}

/** The file has already left the phone, so a failure offers to retry the record alone. */
export function useRecordShare(dispatchId: string): Action<ShareInput> {
  const { t } = useTranslation();
  return useAction((input: ShareInput) => shareDocuments(dispatchId, input), {
    successMessage: t('sharing.sheet.shared'),
  });
}

export function useRevokeLink(options: ActionOptions<ShareLog, string>): Action<string> {
  return useAction(revokeLink, options);
}
