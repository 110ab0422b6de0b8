import { api } from './api';
import type { Page, RequestBody, RequestQuery, Schema } from './apiTypes';

export type DispatchRequest = Schema<'DispatchRequest'>;
export type RequestSummary = Schema<'RequestSummary'>;
export type RequestDraft = Schema<'RequestDraft'>;
export type Candidate = Schema<'Candidate'>;
export type UnitMatch = Schema<'UnitMatch'>;
export type RequestInput = RequestBody<'post', '/requests'>;
export type DraftQuery = RequestQuery<'/request-draft'>;
export type UnitMatchQuery = RequestQuery<'/equipment/{id}/match'>;

export function fetchRequests(cursor: string | undefined, signal: AbortSignal): Promise<Page<RequestSummary>> {
  return api.get('/requests', { query: { cursor }, signal });
}

export function fetchRequest(id: string, signal: AbortSignal): Promise<DispatchRequest> {
  return api.get('/requests/{id}', { path: { id }, signal });
}

export function fetchRequestDraft(query: DraftQuery, signal: AbortSignal): Promise<RequestDraft> {
  return api.get('/request-draft', { query, signal });
}

export function fetchUnitMatch(id: string, query: UnitMatchQuery, signal: AbortSignal): Promise<UnitMatch> {
  return api.get('/equipment/{id}/match', { path: { id }, query, signal });
}

export function fetchCandidates(
  id: string,
  { cursor, hideLabelled }: { cursor: string | undefined; hideLabelled: boolean },
  signal: AbortSignal,
): Promise<Page<Candidate>> {
  return api.get('/requests/{id}/candidates', {
    path: { id },
    query: { cursor, hideLabelled: String(hideLabelled) },
    signal,
  });
}

export function createRequest(body: RequestInput): Promise<DispatchRequest> {
  return api.post('/requests', { body });
}

export function widenRadius(id: string, radiusKm: number): Promise<DispatchRequest> {
  return api.put('/requests/{id}/radius', { path: { id }, body: { radiusKm } });
}

export function cancelRequest(id: string): Promise<DispatchRequest> {
  return api.post('/requests/{id}/cancel', { path: { id } });
}
