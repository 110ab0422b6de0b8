import type { LocalFile } from '../types';

export type PickResult = { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePickerAdapter {
  /** One photo from the library. Rejects when the photo cannot be read. */
  pickImage(): Promise<PickResult>;
}

export interface DocumentPickerAdapter {
  /** One file, copied to the cache. Needs no permission. Rejects when the file cannot be read. */
  pickDocument(accept: 'image' | 'imageOrPdf'): Promise<PickResult>;
}
