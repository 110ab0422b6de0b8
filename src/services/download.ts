import { getAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import { sendTransfer, type TransferOptions } from './transfer';

interface DownloadOptions extends TransferOptions {
  /** An API path, with its query string if it has one. */
  path: string;
  fileName: string;
}

/** Downloads to the cache directory. An error response rejects before anything is written. */
export async function downloadFile({ path, fileName, ...transferOptions }: DownloadOptions): Promise<LocalFile> {
  const response = await sendTransfer<ArrayBuffer>(
    // The path can come from a navigation parameter, and the access token must reach the API only.
    { url: path, responseType: 'arraybuffer', allowAbsoluteUrls: false },
    'onDownloadProgress',
    transferOptions,
  );
  const mimeType = String(response.headers['content-type']).replace(/;.*/, '');
  return getAdapters().fileSystem.writeCacheFile({ name: fileName, mimeType, bytes: response.data });
}
