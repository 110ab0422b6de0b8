import { api } from './api';
import type { Page, RequestBody, Schema } from './apiTypes';

export type Site = Schema<'Site'>;
export type SiteInput = RequestBody<'post', '/sites'>;

/** The API's largest page, so that a site picker rarely needs a second one. */
const PAGE_SIZE = 100;

export function fetchSites(cursor: string | undefined, signal: AbortSignal): Promise<Page<Site>> {
  return api.get('/sites', { query: { cursor, limit: PAGE_SIZE }, signal });
}

export function fetchSite(id: string, signal: AbortSignal): Promise<Site> {
  return api.get('/sites/{id}', { path: { id }, signal });
}

export function createSite(body: SiteInput): Promise<Site> {
  return api.post('/sites', { body });
}

export function updateSite(id: string, body: SiteInput): Promise<Site> {
  return api.put('/sites/{id}', { path: { id }, body });
}

export function deleteSite(id: string): Promise<void> {
  return api.delete('/sites/{id}', { path: { id } });
}
