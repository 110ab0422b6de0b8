import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError, createFieldError } from '../../http/api-error.js';
import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT, MAX_UPLOAD_MEGABYTES } from '../../masking/limits.js';
import { UploadRefusal } from '../../masking/upload-refusal.js';
import { UploadMemory } from './upload-memory.js';

const BUSY_RETRY_SECONDS = 5;
const MEGABYTE = 1024 * 1024;
export const MAX_HELD_UPLOAD_BYTES = 6 * MAX_UPLOAD_MEGABYTES * MEGABYTE;

const PART_LIMITS = {
  fileSize: MAX_FILE_MEGABYTES * MEGABYTE,
  files: MAX_PAGE_COUNT,
  fields: 10,
  fieldSize: 4096,
  fieldNestingDepth: 0,
};

const uploadMemory = new UploadMemory({
  maxUploadBytes: MAX_UPLOAD_MEGABYTES * MEGABYTE,
  maxTotalBytes: MAX_HELD_UPLOAD_BYTES,
});

export function convertRefusal({ code, message }: UploadRefusal): ApiError {
  return new ApiError(code, message, { retryAfterSeconds: code === 'maskingBusy' ? BUSY_RETRY_SECONDS : undefined });
}

function convertParserError(error: unknown): ApiError {
  if (error instanceof UploadRefusal) return convertRefusal(error);
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') return convertRefusal(new UploadRefusal('fileTooLarge'));
  if (code === 'LIMIT_FILE_COUNT') return convertRefusal(new UploadRefusal('tooManyPages'));
  return new ApiError('malformedRequest', 'The multipart body is malformed, or has a file part not named "file".');
}

export const parseUpload: RequestHandler = (request, response, next) => {
  const parseParts = multer({ storage: uploadMemory.createStorage(response), limits: PART_LIMITS }).array('file');
  void parseParts(request, response, (error: unknown) => next(error ? convertParserError(error) : undefined));
};

export function getUploadedContents({ files }: Request): Buffer[] {
  if (!Array.isArray(files) || files.length === 0)
    throw createFieldError('file', 'required', 'The body has no "file" part.');
  return files.map(({ buffer }) => buffer);
}
