import { api } from './api';
import type { Page, Schema } from './apiTypes';

export type GeneratedDoc = Schema<'GeneratedDoc'>;
export type GeneratedDocSummary = Schema<'GeneratedDocSummary'>;
export type ApprovalRequest = Schema<'ApprovalRequest'>;
export type ApprovalFilter = Exclude<Schema<'ApprovalStatus'>, 'draft'>;

/** The version and the file that the approver is looking at. */
export interface ReviewedDocument {
  id: string;
  version: number;
  sha256: string;
}

export function fetchDocument(id: string, signal: AbortSignal): Promise<GeneratedDoc> {
  return api.get('/documents/{id}', { path: { id }, signal });
}

export function fetchApprovals(
  query: { approval: ApprovalFilter; cursor?: string },
  signal: AbortSignal,
): Promise<Page<ApprovalRequest>> {
  return api.get('/approvals', { query, signal });
}

export function requestApproval(id: string): Promise<void> {
  return api.post('/documents/{id}/request-approval', { path: { id } });
}

export function approveDocument({ id, version, sha256 }: ReviewedDocument): Promise<void> {
  return api.post('/documents/{id}/approve', { path: { id }, body: { version, sha256 } });
}

export function rejectDocument({ id, version }: GeneratedDocSummary, reason: string): Promise<void> {
  return api.post('/documents/{id}/reject', { path: { id }, body: { version, reason } });
}

export function reissueDocument(id: string): Promise<GeneratedDoc> {
  return api.post('/documents/{id}/reissue', { path: { id } });
}
