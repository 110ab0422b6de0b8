import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { openCanvas, toColorImage, type ColorImage } from '../image.js';
import { MAX_PAGE_SIDE } from '../limits.js';
import { FALLBACK_FONT_PATH } from '../ocr-data.js';
import { UploadRefusal } from '../upload-refusal.js';
import type { PageSource } from './page-source.js';
import { listPdfImageSizes } from './pdf-image-sizes.js';
import { assertWithinPixelLimit, MAX_PIXEL_COUNT } from './pixel-limit.js';

const PIXELS_PER_POINT = 200 / 72;
const MIN_PAGE_SIDE = 1280;
const RENDER_TIMEOUT_MS = 30_000;

// pdf.js draws a font that the PDF does not embed with one of these generic families.
for (const family of ['serif', 'sans-serif', 'monospace']) GlobalFonts.registerFromPath(FALLBACK_FONT_PATH, family);

function resolvePdfJsDirectory(name: string): string {
  return fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));
}

async function loadDocument(content: Uint8Array): Promise<PDFDocumentProxy> {
  const loadingTask = getDocument({
    data: new Uint8Array(content),
    cMapUrl: resolvePdfJsDirectory('cmaps'),
    standardFontDataUrl: resolvePdfJsDirectory('standard_fonts'),
    wasmUrl: resolvePdfJsDirectory('wasm'),
    maxImageSize: MAX_PIXEL_COUNT,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw needsPassword ? new UploadRefusal('passwordProtectedPdf') : error;
  }
}

async function renderPage(document: PDFDocumentProxy, pageIndex: number): Promise<ColorImage> {
  const page = await document.getPage(pageIndex + 1);
  const size = page.getViewport({ scale: 1 });
  const sideInPoints = Math.max(size.width, size.height);
  const sideInPixels = Math.min(MAX_PAGE_SIDE, Math.max(MIN_PAGE_SIDE, sideInPoints * PIXELS_PER_POINT));
  const viewport = page.getViewport({ scale: sideInPixels / sideInPoints });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));

  const renderTask = page.render({ canvas, viewport });
  const timeout = setTimeout(() => renderTask.cancel(), RENDER_TIMEOUT_MS);
  await renderTask.promise.finally(() => clearTimeout(timeout));
  return toColorImage(openCanvas(canvas.getContext('2d')));
}

export async function openPdfSource(content: Uint8Array): Promise<PageSource> {
  const document = await loadDocument(content);
  return {
    isPdf: true,
    pageCount: document.numPages,
    async decodePage(pageIndex) {
      // pdf.js would leave an oversized image out of the page without an error.
      (await listPdfImageSizes(content)).forEach(assertWithinPixelLimit);
      return renderPage(document, pageIndex);
    },
    close: () => document.destroy(),
  };
}
