import type { AxiosResponse } from 'axios';
import { getAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import type { ApiPath, ResponseBody } from './apiTypes';
import { submitWithIdempotencyKey } from './idempotency';
import { sendTransfer, type TransferOptions } from './transfer';

interface UploadOptions extends TransferOptions {
  /** Several files become one part each, in order. */
  file: LocalFile | LocalFile[];
  /** Text parts, sent before the part named `file`. */
  fields?: Record<string, string>;
  /** Replaces the automatic key, for an upload that the app makes in the background. */
  idempotencyKey?: string;
}

export async function uploadFile<Path extends ApiPath<'post'>>(
  path: Path,
  { file, fields = {}, idempotencyKey, ...transferOptions }: UploadOptions,
): Promise<ResponseBody<'post', Path>> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  for (const part of [file].flat()) await getAdapters().upload.appendFile(formData, 'file', part);

  const sendWithKey = (key: string): Promise<AxiosResponse<ResponseBody<'post', Path>>> =>
    sendTransfer(
      {
        method: 'post',
        url: path,
        data: formData,
        // Without it axios labels React Native's FormData as URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': key },
      },
      'onUploadProgress',
      transferOptions,
    );
  const response = idempotencyKey
    ? await sendWithKey(idempotencyKey)
    : await submitWithIdempotencyKey(JSON.stringify([path, file, fields]), sendWithKey);
  return response.data;
}
