import type { LocalFile } from '@/adapters/types';
import { api } from './api';
import type { RequestBody, Schema } from './apiTypes';
import { downloadFile } from './download';
import { createIdempotencyKey } from './idempotency';
import { uploadFile } from './upload';

export type WorkReport = Schema<'WorkReport'>;
export type WorkReportInput = RequestBody<'post', '/dispatches/{id}/work-reports'>;

export function fetchWorkReports(dispatchId: string, signal: AbortSignal): Promise<Schema<'WorkReportList'>> {
  return api.get('/dispatches/{id}/work-reports', { path: { id: dispatchId }, signal });
}

export function submitWorkReport(
  dispatchId: string,
  body: WorkReportInput,
  idempotencyKey: string,
): Promise<WorkReport> {
  return api.post('/dispatches/{id}/work-reports', { path: { id: dispatchId }, body, idempotencyKey });
}

export function confirmWorkReports(dispatchId: string, reports: WorkReport[]): Promise<void> {
  const body = { reports: reports.map(({ id, version }) => ({ id, version })) };
  return api.post('/dispatches/{id}/work-reports/confirm', { path: { id: dispatchId }, body });
}

export function returnWorkReport({ id, version }: WorkReport, reason: string): Promise<WorkReport> {
  return api.post('/work-reports/{id}/return', { path: { id }, body: { version, reason } });
}

/** Returns the stored photo's key. */
export async function uploadWorkPhoto(photo: LocalFile): Promise<string> {
  const { fileKey } = await uploadFile('/files', {
    file: photo,
    fields: { purpose: 'workPhoto', name: photo.name },
    idempotencyKey: createIdempotencyKey(),
  });
  return fileKey;
}

export function downloadWorkPhoto(photoKey: string, signal: AbortSignal): Promise<LocalFile> {
  return downloadFile({ path: `/files/${photoKey}`, fileName: `${photoKey}.jpg`, signal });
}
