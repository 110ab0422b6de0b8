import { create } from 'zustand';
import type { RequestQuery } from '@/services/apiTypes';

type CatalogFilter = RequestQuery<'/equipment/counts'>;

/** The kind, tonnage and dates that Home and the region map share. */
export const useFilterStore = create<{ filter: CatalogFilter }>(() => ({ filter: {} }));

export function updateFilter(changes: CatalogFilter): void {
  useFilterStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** Also clears the tonnage, because each kind has its own classes. */
export function selectFilterKind(kind: CatalogFilter['kind']): void {
  updateFilter({ kind, minTonnage: undefined, maxTonnage: undefined });
}

export function clearFilter(): void {
  useFilterStore.setState({ filter: {} });
}
