import path from 'node:path';
import sharp from 'sharp';
import type { Schema } from '@/services/apiTypes';
import { callApi, type TestAccount } from './api';
import { PROJECT_ROOT } from './environment';

/** Shows the resident number 900101-1234567. */
export const ID_CARD_PATH = path.join(PROJECT_ROOT, 'e2e/fixtures/id-card.png');

/** Uploads `images` as the pages of one document, through the real masking. */
export function uploadImages(
  account: TestAccount,
  purpose: Schema<'QualDocType'>,
  images: Buffer[],
): Promise<Schema<'UploadResult'>> {
  const form = new FormData();
  form.append('purpose', purpose);
  for (const image of images) form.append('file', new Blob([new Uint8Array(image)]), 'photo.png');
  return callApi(account, 'POST', '/files', form);
}

/** A photo of the ID card that is too blurred for OCR. */
export function createUnreadableIdCard(): Promise<Buffer> {
  return sharp(ID_CARD_PATH).blur(9).toBuffer();
}
