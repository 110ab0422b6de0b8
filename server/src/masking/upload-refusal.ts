import { MAX_FILE_MEGABYTES, MAX_MEGAPIXELS, MAX_PAGE_COUNT, MAX_UPLOAD_MEGABYTES } from './limits.js';

const REFUSAL_MESSAGES = {
  fileTooLarge: `A file exceeds the limit of ${MAX_FILE_MEGABYTES} MB, or all files together ${MAX_UPLOAD_MEGABYTES} MB.`,
  tooManyPages: `The upload exceeds the limit of ${MAX_PAGE_COUNT} pages, or 1 for a work photo.`,
  tooManyPixels: `An image exceeds the limit of ${MAX_MEGAPIXELS} megapixels.`,
  unsupportedFileType: 'The content is not JPEG, PNG, WebP, HEIC, TIFF or PDF.',
  unreadableFile: 'The file is truncated or corrupt.',
  passwordProtectedPdf: 'The PDF has an open password. Upload an unlocked copy or a photo.',
  maskingBusy: 'The masking queue is full.',
};

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export class UploadRefusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(REFUSAL_MESSAGES[code]);
  }
}
