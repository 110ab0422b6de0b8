import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchEquipmentCounts,
  fetchListedEquipment,
  fetchListedEquipmentPage,
  type CatalogFilter,
  type EquipmentCounts,
  type ListedEquipment,
  type ListedEquipmentDetail,
  type RegionSelection,
} from '@/services/catalogService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useEquipmentCounts(filter: CatalogFilter): UseQueryResult<EquipmentCounts> {
  return useQuery({
    queryKey: ['catalog', 'counts', filter],
    queryFn: ({ signal }) => fetchEquipmentCounts(filter, signal),
    // Chips and markers stay where they are while a changed filter loads.
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}

export function useEquipmentList(filter: CatalogFilter & RegionSelection): PagedQuery<ListedEquipment> {
  return usePagedQuery({
    queryKey: ['catalog', 'list', filter],
    fetchPage: (cursor, signal) => fetchListedEquipmentPage({ ...filter, cursor }, signal),
    meta: { persist: true },
  });
}

export function useListedEquipment(equipmentId: string): UseQueryResult<ListedEquipmentDetail> {
  return useQuery({
    queryKey: ['catalog', 'detail', equipmentId],
    queryFn: ({ signal }) => fetchListedEquipment(equipmentId, signal),
  });
}
