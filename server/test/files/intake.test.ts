import { EventEmitter, once } from 'node:events';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMaskingPool } from '../../src/masking/masking-pool.js';
import { UploadRefusal } from '../../src/masking/upload-refusal.js';
import { MAX_HELD_UPLOAD_BYTES } from '../../src/modules/files/multipart.js';
import { setUpTestServer } from '../support/test-server.js';
import { createBlankImage, createPdf, createUploader, readFixture } from './support.js';

const server = setUpTestServer();
const blankPng = await createBlankImage().png().toBuffer();

async function uploadFiles(contents: Buffer[], fields = {}) {
  return (await createUploader(server)).uploadFiles(contents, fields);
}

/** A PNG whose header claims the given size. */
function createOversizedPng(width: number, height: number) {
  const png = Buffer.from(blankPng);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

function createOversizedPdf() {
  return createPdf((pdf) => pdf.image(createOversizedPng(11_000, 10_001), { width: 400 }));
}

function createBlankPdf(pageCount: number) {
  return createPdf((pdf) => Array.from({ length: pageCount - 1 }, () => pdf.addPage()));
}

describe('a file name', () => {
  test.each([
    ['raw', '보험증권.pdf'],
    ['percent-encoded', encodeURIComponent('보험증권.pdf')],
    ['decomposed', '보험증권.pdf'.normalize('NFD')],
  ])('that is %s is stored composed', async (_spelling, name) => {
    expect((await uploadFiles([await createBlankPdf(1)], { name })).body.name).toBe('보험증권.pdf');
  });

  test('loses its directories and gets the extension of the stored type', async () => {
    expect((await uploadFiles([blankPng], { name: '../100%.heic' })).body.name).toBe('100%.jpg');
  });
});

test('keeps each page of a TIFF', async () => {
  const tiff = await sharp([blankPng, blankPng], { join: { animated: true } })
    .tiff()
    .toBuffer();
  expect((await uploadFiles([tiff])).body.pages).toHaveLength(2);
});

describe('an upload is refused', () => {
  test.each([
    ['over 25 MB', async () => [Buffer.alloc(25 * 1024 * 1024 + 1)], 'fileTooLarge', '25 MB'],
    ['over 50 MB in total', async () => Array(3).fill(Buffer.alloc(17 * 1024 * 1024)), 'fileTooLarge', '50 MB'],
    ['with 11 files', async () => Array(11).fill(blankPng), 'tooManyPages', '10 pages'],
    ['with 11 pages in total', async () => [await createBlankPdf(10), blankPng], 'tooManyPages', '10 pages'],
    ['over 110 megapixels', async () => [createOversizedPng(11_000, 10_001)], 'tooManyPixels', '110 megapixels'],
    ['with such an image in a PDF', async () => [await createOversizedPdf()], 'tooManyPixels', '110 megapixels'],
    [
      'with SVG content',
      async () => [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
      'unsupportedFileType',
      'JPEG',
    ],
    ['with an empty file', async () => [Buffer.alloc(0)], 'unsupportedFileType', 'JPEG'],
    [
      'with a truncated image',
      async () => [(await readFixture('id-card.png')).subarray(0, 9000)],
      'unreadableFile',
      'truncated',
    ],
    ['with a corrupt PDF', async () => [Buffer.from('%PDF-1.7\nbroken')], 'unreadableFile', 'corrupt'],
    [
      'with an open password',
      async () => [await createPdf(() => {}, { userPassword: 'open' })],
      'passwordProtectedPdf',
      'unlocked copy',
    ],
    ['without a file', async () => [], 'required', '"file"'],
  ])('%s', async (_condition, createContents, code, detail) => {
    const { body } = await uploadFiles(await createContents());
    expect(body).toMatchObject({ code, detail: expect.stringContaining(detail) });
  });

  test('as a work photo with two pages', async () => {
    expect((await uploadFiles([blankPng, blankPng], { purpose: 'workPhoto' })).body.code).toBe('tooManyPages');
  });
});

test('refuses an Idempotency-Key that was used with other content', async () => {
  const uploader = await createUploader(server);
  await uploader.uploadFiles([blankPng]).set('Idempotency-Key', 'upload-key').expect(201);

  const { body } = await uploader.uploadFiles([await createBlankPdf(1)]).set('Idempotency-Key', 'upload-key');

  expect(body.code).toBe('idempotencyKeyReused');
});

test('returns 503 while open uploads fill the memory limit, and accepts uploads after them', async () => {
  const content = Buffer.alloc(25 * 1024 * 1024);
  const scans = new EventEmitter();
  const scanEnd = once(scans, 'end');
  const maskUpload = vi.spyOn(server.context.maskingPool, 'maskUpload').mockImplementation(async () => {
    await scanEnd;
    throw new UploadRefusal('unreadableFile');
  });
  const openUploads = Array.from({ length: MAX_HELD_UPLOAD_BYTES / content.length }, () => uploadFiles([content]));
  await vi.waitFor(() => expect(maskUpload).toHaveBeenCalledTimes(openUploads.length), { timeout: 30_000 });
  maskUpload.mockRestore();

  const refusedResponse = await uploadFiles([blankPng]);
  scans.emit('end');
  await Promise.all(openUploads);

  expect(refusedResponse).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
  expect((await uploadFiles([blankPng])).status).toBe(201);
});

describe('a saturated pool', () => {
  function replacePool(options: { scanTimeoutMs: number }) {
    const pool = createMaskingPool({ threadCount: 1, maxQueueLength: 0, ...options });
    vi.spyOn(server.context.maskingPool, 'maskUpload').mockImplementation(pool.maskUpload);
    onTestFinished(() => pool.close());
  }

  test('returns 503 with Retry-After when its queue is full', async () => {
    replacePool({ scanTimeoutMs: 0 });
    const responses = await Promise.all([uploadFiles([blankPng]), uploadFiles([blankPng])]);
    expect(responses.map(({ status, headers }) => [status, headers['retry-after']]).sort()).toEqual([
      [201, undefined],
      [503, '5'],
    ]);
  });

  test('returns needsReview when the scan times out', async () => {
    replacePool({ scanTimeoutMs: 0 });
    const { body } = await uploadFiles([await readFixture('id-card.png')], { purpose: 'workPhoto' });
    expect(body).toMatchObject({ maskStatus: 'needsReview', pages: [{ needsReview: true }] });
  });
});
