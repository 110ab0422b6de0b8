import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { LocalFile } from '@/adapters/types';
import type { Schema } from '@/services/apiTypes';
import {
  confirmWorkReports,
  downloadWorkPhoto,
  fetchWorkReports,
  returnWorkReport,
  type WorkReport,
} from '@/services/workReportService';
import { useAction, type Action, type ActionOptions } from './useAction';

export function useWorkReports(dispatchId: string): UseQueryResult<Schema<'WorkReportList'>> {
  return useQuery({
    queryKey: ['dispatches', dispatchId, 'workReports'],
    queryFn: ({ signal }) => fetchWorkReports(dispatchId, signal),
    meta: { persist: true },
  });
}

export function useConfirmReports(
  dispatchId: string,
  options: ActionOptions<void, WorkReport[]>,
): Action<WorkReport[]> {
  return useAction((reports: WorkReport[]) => confirmWorkReports(dispatchId, reports), options);
}

export function useReturnReport(): UseMutationResult<WorkReport, Error, { report: WorkReport; reason: string }> {
  return useMutation({ mutationFn: ({ report, reason }) => returnWorkReport(report, reason) });
}

/** Not cached after use, because masking changes the photo and keeps its key. */
export function useWorkPhoto(photoKey: string): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: ['workPhotos', photoKey],
    queryFn: ({ signal }) => downloadWorkPhoto(photoKey, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}
