import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  createSite,
  deleteSite,
  fetchSite,
  fetchSites,
  updateSite,
  type Site,
  type SiteInput,
} from '@/services/siteService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useSites(): PagedQuery<Site> {
  return usePagedQuery({ queryKey: ['sites'], fetchPage: fetchSites, meta: { persist: true } });
}

export function useSite(siteId: string): UseQueryResult<Site> {
  return useQuery({ queryKey: ['site', siteId], queryFn: ({ signal }) => fetchSite(siteId, signal) });
}

/** Creates a site when `siteId` is undefined. */
export function useSaveSite(siteId: string | undefined): UseMutationResult<Site, Error, SiteInput> {
  return useMutation({ mutationFn: (input) => (siteId ? updateSite(siteId, input) : createSite(input)) });
}

export function useDeleteSite(options: ActionOptions<void, string>): Action<string> {
  return useAction(deleteSite, options);
}
