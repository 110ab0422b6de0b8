import { api } from './api';
import type { Page, RequestBody, ResponseBody, Schema } from './apiTypes';
import { createIdempotencyKey } from './idempotency';

export type Dispatch = Schema<'Dispatch'>;
export type DispatchSummary = Schema<'DispatchSummary'>;
export type DispatchStatus = Schema<'DispatchStatus'>;
export type Revision = NonNullable<Dispatch['latestProposal']>;
export type RevisionInput = RequestBody<'post', '/dispatches/{id}/revisions'>;
export type WorkDetailsInput = RequestBody<'put', '/dispatches/{id}/work-details'>;
export type ReplacementOperator = ResponseBody<'get', '/dispatches/{id}/replacement-operators'>['items'][number];

export function fetchDispatches(
  query: { status?: DispatchStatus; cursor?: string },
  signal: AbortSignal,
): Promise<Page<DispatchSummary>> {
  return api.get('/dispatches', { query, signal });
}

export function fetchDispatch(id: string, signal: AbortSignal): Promise<Dispatch> {
  return api.get('/dispatches/{id}', { path: { id }, signal });
}

export function retryDocuments(id: string): Promise<Dispatch> {
  return api.post('/dispatches/{id}/retry-documents', { path: { id }, idempotencyKey: createIdempotencyKey() });
}

export function cancelDispatch(id: string, reason: string): Promise<void> {
  return api.post('/dispatches/{id}/cancel', { path: { id }, body: { reason } });
}

export function finishDispatchEarly(id: string, reason: string): Promise<void> {
  return api.post('/dispatches/{id}/finish', { path: { id }, body: { reason } });
}

export function updateWorkDetails(id: string, body: WorkDetailsInput): Promise<Dispatch> {
  return api.put('/dispatches/{id}/work-details', { path: { id }, body });
}

export async function fetchReplacementOperators(id: string, signal: AbortSignal): Promise<ReplacementOperator[]> {
  return (await api.get('/dispatches/{id}/replacement-operators', { path: { id }, signal })).items;
}

export function proposeRevision(id: string, body: RevisionInput): Promise<Dispatch> {
  return api.post('/dispatches/{id}/revisions', { path: { id }, body });
}

export function agreeToRevision(id: string): Promise<void> {
  return api.post('/revisions/{id}/agree', { path: { id } });
}

export function declineRevision(id: string, reason: string): Promise<void> {
  return api.post('/revisions/{id}/decline', { path: { id }, body: { reason } });
}

export function withdrawRevision(id: string): Promise<void> {
  return api.post('/revisions/{id}/withdraw', { path: { id } });
}
