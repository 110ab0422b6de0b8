import assert from 'node:assert/strict';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import sharp, { type Region } from 'sharp';
import type { Schema } from '@/services/apiTypes';
import { callApi, type TestAccount } from './api';
import { PROJECT_ROOT } from './environment';

/** Shows the resident number 900101-1234567. */
export const ID_CARD_PATH = path.join(PROJECT_ROOT, 'e2e/fixtures/id-card.png');

export const ID_CARD_SIZE = { width: 1012, height: 638 };
/** Where the ID card shows `234567`. */
export const LAST_DIGITS_REGION: Region = { left: 278, top: 262, width: 152, height: 34 };

/** Drags a box over the last digits on the mask editor's image of the ID card. */
export async function drawBoxOverLastDigits(pageImage: Locator): Promise<void> {
  const { mouse } = pageImage.page();
  const frame = await pageImage.boundingBox();
  assert(frame, 'pageImage is not visible');
  const scale = frame.width / ID_CARD_SIZE.width;
  const { left, top, width, height } = LAST_DIGITS_REGION;
  await mouse.move(frame.x + left * scale, frame.y + top * scale);
  await mouse.down();
  await mouse.move(frame.x + (left + width) * scale, frame.y + (top + height) * scale, { steps: 5 });
  await mouse.up();
}

/** Uploads `images` as the pages of one document, through the real masking. */
export function uploadImages(
  account: TestAccount,
  purpose: Schema<'QualDocType'> | 'workPhoto',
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
