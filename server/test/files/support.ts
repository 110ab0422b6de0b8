import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp, { type Region } from 'sharp';
import { createAccount } from '../../dev/factories/accounts.js';
import type { TestServer } from '../support/test-server.js';

export function readFixture(name: string) {
  return readFile(new URL(`../fixtures/masking/${name}`, import.meta.url));
}

export function createBlankImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createPdf(drawContent: (pdf: PDFKit.PDFDocument) => void, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({ size: [400, 250], ...options });
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}

/** The share of `region` that is as dark as a mask. */
export async function measureDarkShare(image: Uint8Array, region: Region) {
  const pixels = await sharp(image).extract(region).greyscale().raw().toBuffer();
  return pixels.filter((value) => value < 60).length / pixels.length;
}

export async function listStoredPaths(server: TestServer) {
  const directory = server.context.config.FILE_DIRECTORY;
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => path.length > 2).map((path) => join(directory, path));
}

export async function createUploader(server: TestServer) {
  const account = await createAccount(server.context, { roles: ['supplier'] });
  const http = server.requestAs(account);
  return {
    account,
    http,
    uploadFiles(contents: Buffer[], fields: { purpose?: string; name?: string } = {}) {
      const request = http.post('/files').field({ purpose: 'registration', ...fields });
      for (const content of contents) request.attach('file', content, 'upload.jpg');
      return request;
    },
    async downloadContent(path: string): Promise<Buffer> {
      return (await http.get(path).responseType('blob').expect(200)).body;
    },
  };
}
