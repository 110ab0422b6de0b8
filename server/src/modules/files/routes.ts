import { rawResponseSchema } from '../../http/raw-response.js';
import { defineRoute, defineUploadRoute, type Route } from '../../http/route.js';
import { getUploadedContents, parseUpload } from './multipart.js';
import { getFileMetadata, getPageImage } from './read-file.js';
import { addMasks, confirmNoNumber } from './review-file.js';
import {
  fileParamsSchema,
  masksInputSchema,
  pageParamsSchema,
  uploadedFileSchema,
  uploadFieldsSchema,
  uploadFormSchema,
  uploadResultSchema,
} from './schemas.js';
import { maskUpload, storeUpload } from './upload-file.js';

export const UPLOAD_RATE_LIMIT = 120;

export const fileRoutes: Route[] = [
  defineUploadRoute({
    operationId: 'uploadFile',
    summary: 'Upload a document or a work photo, and mask its resident numbers',
    method: 'post',
    path: '/files',
    access: ['requester', 'supplier'],
    rateLimit: UPLOAD_RATE_LIMIT,
    multipart: { parser: parseUpload, schema: uploadFormSchema },
    body: uploadFieldsSchema,
    response: uploadResultSchema,
    status: 201,
    idempotency: 'expiring',
    prepareUpload: ({ context, body, request }) => maskUpload(context, body, getUploadedContents(request)),
    handler: ({ context, user, body, upload }) => storeUpload(context, user, body, upload),
  }),
  defineRoute({
    operationId: 'getFileMetadata',
    summary: "Get the mask status and pages of the caller's upload",
    method: 'get',
    path: '/files/{key}/metadata',
    access: 'signedIn',
    params: fileParamsSchema,
    response: uploadedFileSchema,
    handler: ({ context, user, params }) => getFileMetadata(context, user, params.key),
  }),
  defineRoute({
    operationId: 'getFilePage',
    summary: "Get one page of the caller's upload as a JPEG",
    method: 'get',
    path: '/files/{key}/pages/{pageIndex}',
    access: 'signedIn',
    params: pageParamsSchema,
    response: rawResponseSchema,
    handler: ({ context, user, params }) => getPageImage(context, user, params.key, params.pageIndex),
  }),
  defineRoute({
    operationId: 'addFileMasks',
    summary: "Burn boxes into the caller's upload and delete the previous copy",
    method: 'post',
    path: '/files/{key}/masks',
    access: 'signedIn',
    params: fileParamsSchema,
    rateLimit: UPLOAD_RATE_LIMIT,
    body: masksInputSchema,
    response: uploadedFileSchema,
    handler: ({ context, user, params, body }) => addMasks(context, user, params.key, body.boxes),
  }),
  defineRoute({
    operationId: 'confirmFileShowsNoNumber',
    summary: "End the review of the caller's upload by stating that it shows no resident number",
    method: 'post',
    path: '/files/{key}/no-number-statement',
    access: 'signedIn',
    params: fileParamsSchema,
    response: uploadedFileSchema,
    handler: ({ context, user, params }) => confirmNoNumber(context, user, params.key),
  }),
];
