import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/services/apiTypes';
import {
  deleteSubject,
  fetchFleetSummary,
  fetchOwnEquipment,
  fetchOwnEquipmentPage,
  fetchOwnOperator,
  fetchOwnOperatorPage,
  fetchSubject,
  saveEquipment,
  saveOperator,
  setEquipmentActive,
  type EquipmentInput,
  type OperatorInput,
  type OwnEquipment,
  type OwnOperator,
  type Subject,
  type SubjectKey,
} from '@/services/fleetService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

function getSubjectQueryKey({ subjectType, subjectId }: SubjectKey): string[] {
  return ['fleet', subjectType, subjectId];
}

export function useFleetSummary(): UseQueryResult<Schema<'FleetSummary'>> {
  return useQuery({
    queryKey: ['fleet', 'summary'],
    queryFn: ({ signal }) => fetchFleetSummary(signal),
    meta: { persist: true },
  });
}

export function useOwnEquipmentList(): PagedQuery<OwnEquipment> {
  const queryKey = ['fleet', 'equipmentList'];
  return usePagedQuery({ queryKey, fetchPage: fetchOwnEquipmentPage, meta: { persist: true } });
}

export function useOwnOperatorList(): PagedQuery<OwnOperator> {
  const queryKey = ['fleet', 'operatorList'];
  return usePagedQuery({ queryKey, fetchPage: fetchOwnOperatorPage, meta: { persist: true } });
}

export function useOwnEquipment(id: string): UseQueryResult<OwnEquipment> {
  return useQuery({
    queryKey: getSubjectQueryKey({ subjectType: 'equipment', subjectId: id }),
    queryFn: ({ signal }) => fetchOwnEquipment(id, signal),
  });
}

export function useOwnOperator(id: string): UseQueryResult<OwnOperator> {
  return useQuery({
    queryKey: getSubjectQueryKey({ subjectType: 'operator', subjectId: id }),
    queryFn: ({ signal }) => fetchOwnOperator(id, signal),
  });
}

/** Shares its cache entry with `useOwnEquipment` or `useOwnOperator`. */
export function useSubject(key: SubjectKey): UseQueryResult<Subject> {
  return useQuery({ queryKey: getSubjectQueryKey(key), queryFn: ({ signal }) => fetchSubject(key, signal) });
}

export function useSaveEquipment(id: string | undefined): UseMutationResult<OwnEquipment, Error, EquipmentInput> {
  return useMutation({ mutationFn: (input: EquipmentInput) => saveEquipment(id, input) });
}

export function useSaveOperator(id: string | undefined): UseMutationResult<OwnOperator, Error, OperatorInput> {
  return useMutation({ mutationFn: (input: OperatorInput) => saveOperator(id, input) });
}

export function useSetEquipmentActive(id: string): Action<boolean> {
  return useAction((active: boolean) => setEquipmentActive(id, active));
}

export function useDeleteSubject(options: ActionOptions<void, SubjectKey>): Action<SubjectKey> {
  return useAction(deleteSubject, options);
}
