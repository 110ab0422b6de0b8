import type { LocalFile } from '../types';

interface FileContent {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export interface FileSystemAdapter {
  /**
   * Writes a download to the cache, under a new URI each time. `bytes` is the body of a successful API response, so the
   * API client has already refreshed the token and rejected error bodies.
   */
  writeCacheFile(content: FileContent): Promise<LocalFile>;
  /** Copies a picked or captured file to storage that the system does not purge. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Gives a persisted file its current URI. iOS moves the app's directories on every app update. */
  resolvePersistedFile(file: LocalFile): Promise<LocalFile>;
  /** Does nothing if the file no longer exists. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Opens the system's save dialog. */
  saveCopy(file: LocalFile): Promise<'saved' | 'cancelled'>;
  /** Deletes downloads and picked or captured files. Persisted files remain: they belong to queued work reports. */
  clearCache(): Promise<void>;
}
