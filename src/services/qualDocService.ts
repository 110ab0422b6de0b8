import type { LocalFile } from '@/adapters/types';
import { api } from './api';
import type { RequestBody, ResponseBody, Schema } from './apiTypes';
import type { TransferOptions } from './transfer';
import { uploadFile } from './upload';

export type QualDocType = Schema<'QualDocType'>;
export type QualDocInput = RequestBody<'post', '/qual-docs'>;
export type UploadedFile = Schema<'UploadedFile'>;
export type UploadResult = Schema<'UploadResult'>;
export type FilePage = Schema<'FilePage'>;
export type MaskBox = Schema<'MaskBox'>;

/** The server joins `files` into one document, and masks it before it responds. */
export function uploadQualDocFiles(
  docType: QualDocType,
  files: LocalFile[],
  options: TransferOptions,
): Promise<UploadResult> {
  return uploadFile('/files', { file: files, fields: { purpose: docType, name: files[0]?.name ?? '' }, ...options });
}

export function fetchUploadedFile(key: string, signal: AbortSignal): Promise<UploadedFile> {
  return api.get('/files/{key}/metadata', { path: { key }, signal });
}

export function addMasks(key: string, boxes: MaskBox[]): Promise<UploadedFile> {
  return api.post('/files/{key}/masks', { path: { key }, body: { boxes } });
}

export function confirmNoNumber(key: string): Promise<UploadedFile> {
  return api.post('/files/{key}/no-number-statement', { path: { key } });
}

export function attachQualDoc(body: QualDocInput): Promise<ResponseBody<'post', '/qual-docs'>> {
  return api.post('/qual-docs', { body });
}

export function deleteQualDoc(id: string): Promise<void> {
  return api.delete('/qual-docs/{id}', { path: { id } });
}
