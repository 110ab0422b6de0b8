import { api } from './api';
import type { Page, RequestQuery, Schema } from './apiTypes';

export type CatalogFilter = RequestQuery<'/equipment/counts'>;
export type RegionSelection = Pick<RequestQuery<'/equipment'>, 'region' | 'district'>;
export type EquipmentCounts = Schema<'EquipmentCounts'>;
export type ListedEquipment = Schema<'ListedEquipment'>;
export type ListedEquipmentDetail = Schema<'ListedEquipmentDetail'>;

export function fetchEquipmentCounts(filter: CatalogFilter, signal: AbortSignal): Promise<EquipmentCounts> {
  return api.get('/equipment/counts', { query: filter, signal });
}

export function fetchListedEquipmentPage(
  query: RequestQuery<'/equipment'>,
  signal: AbortSignal,
): Promise<Page<ListedEquipment>> {
  return api.get('/equipment', { query, signal });
}

export function fetchListedEquipment(id: string, signal: AbortSignal): Promise<ListedEquipmentDetail> {
  return api.get('/equipment/{id}', { path: { id }, signal });
}
