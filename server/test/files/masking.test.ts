import { readFile } from 'node:fs/promises';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { extractPages } from '../../src/masking/output/stored-document.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createBlankImage,
  createPdf,
  createUploader,
  listStoredPaths,
  measureDarkShare,
  readFixture,
} from './support.js';

const server = setUpTestServer();
const idCard = await readFixture('id-card.png');
const LAST_SIX_DIGITS = { left: 277, top: 259, width: 156, height: 39 };
const READABLE_PREFIX = { left: 70, top: 259, width: 199, height: 39 };
/** The rest of a mask is its white asterisks. */
const MIN_MASK_DARK_SHARE = 0.8;

async function uploadAndDownload(content: Buffer, purpose: string) {
  const uploader = await createUploader(server);
  const { body } = await uploader.uploadFiles([content], { purpose, name: '900101_1234567.jpg' }).expect(201);
  return { uploader, body, storedContent: await uploader.downloadContent(`/files/${body.fileKey}`) };
}

describe('acceptance check 4: an ID image containing 900101-1234567', () => {
  let upload: Awaited<ReturnType<typeof uploadAndDownload>>;
  beforeAll(async () => {
    const photo = sharp(idCard).withExif({ IFD0: { ImageDescription: '900101-1234567' } });
    upload = await uploadAndDownload(await photo.jpeg().toBuffer(), 'idCard');
  });

  it('is masked', () => {
    expect(upload.body).toMatchObject({ maskStatus: 'masked', reviewDeadline: null, allowedActions: ['addMasks'] });
  });

  it('is stored with a dark box over the last six digits', async () => {
    expect(await measureDarkShare(upload.storedContent, LAST_SIX_DIGITS)).toBeGreaterThan(MIN_MASK_DARK_SHARE);
  });

  it('is stored with the birth date and the seventh digit unchanged', async () => {
    const expectedShare = await measureDarkShare(idCard, READABLE_PREFIX);
    expect(await measureDarkShare(upload.storedContent, READABLE_PREFIX)).toBeCloseTo(expectedShare, 1.5);
  });

  it('is previewed with the stored pixels', async () => {
    const preview = await upload.uploader.downloadContent(upload.body.pages[0].path);
    expect(preview.equals(upload.storedContent)).toBe(true);
  });

  it('reads as an already masked number when it is scanned again', async () => {
    const contents = [upload.storedContent];
    const { pages } = await server.context.maskingPool.maskUpload({ contents, purpose: 'idCard', today: '2027-05-20' });
    expect(pages[0]?.scan?.numbers).toMatchObject([{ mask: null }]);
  });

  it('loses its EXIF data', () => {
    expect(upload.storedContent.includes('1234567')).toBe(false);
  });

  it('loses the digits in its file name', () => {
    expect(upload.body.name).toBe('900101_1xxxxxx.jpg');
  });

  it('reaches the disk only encrypted', async () => {
    const storedFiles = await Promise.all((await listStoredPaths(server)).map((path) => readFile(path)));
    expect(storedFiles.map((file) => file.includes(upload.storedContent.subarray(1000, 1032)))).toEqual([false]);
  });
});

it('logs no recognised text', async () => {
  await uploadAndDownload(idCard, 'idCard');
  expect(server.logLines.join('')).not.toMatch(/900101|홍길동/);
});

it('converts and masks a HEIC photo that is named .jpg', async () => {
  const { body } = await uploadAndDownload(await readFixture('id-card.heic'), 'idCard');
  expect(body).toMatchObject({ maskStatus: 'masked', contentType: 'image/jpeg' });
});

it('joins the front and back of a card into one PDF', async () => {
  const uploader = await createUploader(server);
  const back = await createBlankImage().webp().toBuffer();
  const { body } = await uploader.uploadFiles([idCard, back], { purpose: 'idCard' }).expect(201);
  expect(body).toMatchObject({
    maskStatus: 'masked',
    contentType: 'application/pdf',
    pages: [{ width: 1012 }, { width: 60 }],
  });
});

it('releases a work photo with no text as a JPEG', async () => {
  const { body } = await uploadAndDownload(await createBlankImage().png().toBuffer(), 'workPhoto');
  expect(body).toMatchObject({ maskStatus: 'notApplicable', contentType: 'image/jpeg' });
});

describe('a PDF', () => {
  const drawPolicy = (pdf: PDFKit.PDFDocument) =>
    pdf
      .fontSize(14)
      .text('POLICY 2026-12345678', 40, 40)
      .text('900101-1234567', 40, 80)
      .text('2027.03.02 ~ 2028.03.01', 40, 120)
      .text('010-1234-5678', 40, 160);

  async function extractText(content: Buffer) {
    const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
    return (await (await pdf.getPage(1)).getTextContent()).items;
  }

  it('with text keeps none of it', async () => {
    const { body, storedContent } = await uploadAndDownload(await createPdf(drawPolicy), 'insurance');
    expect(body.maskStatus).toBe('masked');
    expect(await extractText(storedContent)).toEqual([]);
  });

  it('of a scan keeps neither its hidden text nor its original image', async () => {
    const scan = await createPdf((pdf) => pdf.text('900101-1234567', 20, 90).image(idCard, 0, 0, { width: 1012 }), {
      size: [1012, 638],
    });
    const { storedContent } = await uploadAndDownload(scan, 'idCard');
    const images = await extractPages({ content: storedContent, contentType: 'application/pdf' });
    const pageImage = await sharp(images[0]!.jpeg).resize(1012).toBuffer();
    expect(await extractText(storedContent)).toEqual([]);
    expect(images).toHaveLength(1);
    expect(await measureDarkShare(pageImage, LAST_SIX_DIGITS)).toBeGreaterThan(MIN_MASK_DARK_SHARE);
  });

  it('with only an owner password is masked, and its expiry date is suggested', async () => {
    const { body } = await uploadAndDownload(await createPdf(drawPolicy, { ownerPassword: 'owner' }), 'insurance');
    expect(body).toMatchObject({ maskStatus: 'masked', suggestedExpiresOn: '2028-03-01' });
  });
});
