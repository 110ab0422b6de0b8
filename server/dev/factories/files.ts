import sharp from 'sharp';
import type { AppContext } from '../../src/context.js';
import { storeFile, type NewFile } from '../../src/modules/files/store-file.js';

const blankPage = await sharp({ create: { width: 210, height: 297, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

/** Stores a masked upload without running OCR, and returns its key. */
export function createFile(
  context: AppContext,
  owner: { id: string },
  overrides: Partial<NewFile> = {},
): Promise<string> {
  return storeFile(context, {
    ownerUserId: owner.id,
    purpose: 'qualDoc',
    fileName: 'document.jpg',
    contentType: 'image/jpeg',
    maskStatus: 'masked',
    content: blankPage,
    ...overrides,
  });
}
