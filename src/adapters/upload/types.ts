import type { LocalFile } from '../types';

export interface UploadAdapter {
  /** Adds `file` to a multipart body. React Native percent-encodes the part's file name. */
  appendFile(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
}
