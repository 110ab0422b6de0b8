import { api } from './api';
import type { Page, Schema } from './apiTypes';

export type DispatchFiles = Schema<'DispatchFiles'>;
export type ShareInput = Schema<'ShareInput'>;
export type ShareLog = Schema<'ShareLog'>;
export type QualDocDownload = Schema<'QualDocDownload'>;
/** A replaced operator's documents form their own group, so that they are not shared by default. */
export type QualDocGroup = 'equipment' | 'operator' | 'formerOperator';

/** Both histories are sections of a longer screen, so they start short. */
const HISTORY_PAGE_SIZE = 5;

export function fetchDispatchFiles(id: string, signal: AbortSignal): Promise<DispatchFiles> {
  return api.get('/dispatches/{id}/files', { path: { id }, signal });
}

export function fetchShareLogs(id: string, cursor: string | undefined, signal: AbortSignal): Promise<Page<ShareLog>> {
  return api.get('/dispatches/{id}/share-logs', { path: { id }, query: { cursor, limit: HISTORY_PAGE_SIZE }, signal });
}

export function fetchQualDocDownloads(
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<QualDocDownload>> {
  return api.get('/dispatches/{id}/downloads', { path: { id }, query: { cursor, limit: HISTORY_PAGE_SIZE }, signal });
}

export function shareDocuments(id: string, body: ShareInput): Promise<ShareLog> {
  return api.post('/dispatches/{id}/share-logs', { path: { id }, body });
}

export function revokeLink(id: string): Promise<ShareLog> {
  return api.post('/share-logs/{id}/revoke', { path: { id } });
}
